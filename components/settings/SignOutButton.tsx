import { useState } from 'react';
import { Button, ConfirmDialog } from '@/components/ui';
import { counted } from '@/domain/wording';
import { useSessionActions } from '@/hooks/useSession';
import { usePendingCount } from '@/hooks/useSync';

export function SignOutButton() {
  const { signOut } = useSessionActions();
  const pending = usePendingCount();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button variant="danger" icon="log-out-outline" label="Sign out" onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          danger
          title={pending > 0 ? 'Sign out with unsent work?' : 'Sign out?'}
          message={
            pending > 0
              ? `This device keeps your ${counted(pending, 'unsent item')}, but sends nothing until you sign in here again.`
              : 'You will need a connection to sign in again.'
          }
          confirmLabel="Sign out"
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
