import { Stack } from 'expo-router';
import { PendingUploads } from '@/components/settings/PendingUploads';

export default function PendingUploadsRoute() {
  return (
    <>
      <Stack.Screen options={{ title: 'Pending uploads' }} />
      <PendingUploads />
    </>
  );
}
