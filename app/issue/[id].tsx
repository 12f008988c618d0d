import { Stack, useLocalSearchParams } from 'expo-router';
import { IssueScreen } from '@/components/issues/IssueScreen';

export default function IssueRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: 'Issue' }} />
      <IssueScreen issueId={id} />
    </>
  );
}
