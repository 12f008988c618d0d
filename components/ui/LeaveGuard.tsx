import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import { useUnloadWarning } from './useUnloadWarning';

/** Asks before the screen is left while `when` holds. */
export function LeaveGuard({ when }: { when: boolean }) {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setHeldBack(data.action));
  useUnloadWarning(when);

  if (!heldBack) return null;
  return (
    <ConfirmDialog
      danger
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(heldBack)}
      onClose={() => setHeldBack(undefined)}
    />
  );
}
