import { Stack } from 'expo-router';
import { NoticeList } from '@/components/shell/NoticeList';

export default function NoticesRoute() {
  return (
    <>
      <Stack.Screen options={{ title: 'Notices' }} />
      <NoticeList />
    </>
  );
}
