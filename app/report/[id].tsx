import { Stack, useLocalSearchParams } from 'expo-router';
import { ReportScreen } from '@/components/report/ReportScreen';
import { WithHeldAudit } from '@/components/report/WithHeldAudit';

export default function ReportRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: 'Report' }} />
      <WithHeldAudit auditId={id}>{(view) => <ReportScreen view={view} />}</WithHeldAudit>
    </>
  );
}
