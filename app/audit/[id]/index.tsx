import { Stack, useLocalSearchParams } from 'expo-router';
import { AuditDetailScreen } from '@/components/detail/AuditDetailScreen';

export default function AuditRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: 'Audit' }} />
      <AuditDetailScreen auditId={id} />
    </>
  );
}
