import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { WithHeldAudit } from '@/components/report/WithHeldAudit';
import { ReviewScreen } from '@/components/review/ReviewScreen';
import { manages } from '@/domain/access';
import { useSignedIn } from '@/hooks/useSession';

export default function ReviewRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useSignedIn();
  if (!manages(user.role)) return <Redirect href={`/report/${id}`} />;
  return (
    <>
      <Stack.Screen options={{ title: 'Review audit' }} />
      <WithHeldAudit auditId={id}>{(view) => <ReviewScreen view={view} />}</WithHeldAudit>
    </>
  );
}
