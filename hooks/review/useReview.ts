import type { Audit, StepInput } from '@/domain/schemas/audit';
import { useSyncNow } from '@/hooks/useSync';
import { reviewApi } from '@/store/reviewApi';

export function useTakeStep(auditId: string) {
  const [takeStep] = reviewApi.useTakeStepMutation();
  const syncNow = useSyncNow();
  return async (input: StepInput) => {
    const { error } = await takeStep({ auditId, ...input });
    if (!error) return syncNow();
    // The server may have refused over late work that this device has not heard of yet.
    void syncNow();
    throw error;
  };
}

export const useAuditLog = ({ id, updatedAt }: Audit, isWanted: boolean) =>
  reviewApi.useAuditLogQuery({ id, updatedAt }, { skip: !isWanted });
