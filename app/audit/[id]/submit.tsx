import { Stack, useLocalSearchParams } from 'expo-router';
import { AuditSummary } from '@/components/submit/AuditSummary';
import { QueryState } from '@/components/ui';
import { useAudit } from '@/hooks/useAudit';

export default function SubmitAuditRoute() {
  const { data: view, ...loading } = useAudit(useLocalSearchParams<{ id: string }>().id);
  return (
    <>
      <Stack.Screen options={{ title: 'Audit summary' }} />
      <QueryState
        query={{ ...loading, data: view?.template ? { view, template: view.template } : undefined }}
      >
        {(ready) => <AuditSummary {...ready} />}
      </QueryState>
    </>
  );
}
