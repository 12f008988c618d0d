import { Stack, useLocalSearchParams } from 'expo-router';
import { WithHeldAudit } from '@/components/report/WithHeldAudit';
import { ReviewScreen } from '@/components/review/ReviewScreen';

export default function ReviewRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: 'Review audit' }} />
      <WithHeldAudit auditId={id}>{(view) => <ReviewScreen view={view} />}</WithHeldAudit>
    </>
  );
}
