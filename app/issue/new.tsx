import { Stack, useLocalSearchParams } from 'expo-router';
import { NewIssueScreen } from '@/components/issues/NewIssueScreen';

export default function NewIssueRoute() {
  const { auditId = '', questionId } = useLocalSearchParams<{ auditId?: string; questionId?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: 'New issue' }} />
      <NewIssueScreen key={`${auditId} ${questionId}`} auditId={auditId} questionId={questionId} />
    </>
  );
}
