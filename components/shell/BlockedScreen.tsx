import { SignOutButton } from '@/components/settings/SignOutButton';
import { EmptyState, Screen } from '@/components/ui';
import { describeProblem, type ProblemCode } from '@/domain/problems';
import { counted } from '@/domain/wording';
import { usePendingCount, useSyncNow } from '@/hooks/useSync';

export function BlockedScreen({ reason }: { reason: ProblemCode }) {
  const pending = usePendingCount();
  const syncNow = useSyncNow();
  return (
    <Screen footer={<SignOutButton />}>
      <EmptyState
        icon="lock-closed-outline"
        title={describeProblem(reason)}
        message={
          pending > 0
            ? `This device keeps your ${counted(pending, 'unsent item')}, to send once access is back.`
            : 'Nothing on this device has been erased.'
        }
        action={{ label: 'Try again', onPress: syncNow }}
      />
    </Screen>
  );
}
