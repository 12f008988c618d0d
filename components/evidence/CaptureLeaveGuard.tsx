import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useUnloadWarning } from '@/components/ui/useUnloadWarning';
import type { CaptureSession, CaptureState } from '@/services/device/captureSession';
import { DiscardCaptureDialog } from './CaptureOutcome';

/** Leaving ends a recording and waits until it is saved, since iOS drops one whose camera has gone. */
export function CaptureLeaveGuard({ state, session }: { state: CaptureState; session: CaptureSession }) {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<{ action: NavigationAction; wasUnsaved: boolean }>();
  const isUnderWay = state.step !== 'ready';

  useUnloadWarning(isUnderWay);
  usePreventRemove(isUnderWay, ({ data }) => {
    setHeldBack({ action: data.action, wasUnsaved: state.step === 'unsaved' });
    session.stop();
  });

  useEffect(() => {
    if (!heldBack || heldBack.wasUnsaved) return;
    if (state.step !== 'ready' && state.step !== 'unsaved') return;
    setHeldBack(undefined);
    // After a failure the screen stays, to say so.
    if (state.step === 'ready' && state.outcome && 'saved' in state.outcome)
      navigation.dispatch(heldBack.action);
  }, [heldBack, state, navigation]);

  if (!heldBack?.wasUnsaved) return null;
  return (
    <DiscardCaptureDialog
      onConfirm={() => {
        session.discard();
        navigation.dispatch(heldBack.action);
      }}
      onClose={() => setHeldBack(undefined)}
    />
  );
}
