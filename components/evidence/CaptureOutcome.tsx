import { useState } from 'react';
import { View } from 'react-native';
import { Banner, Button, ConfirmDialog, errorMessage } from '@/components/ui';
import { evidenceKindLabels } from '@/domain/wording';
import type { CaptureSession, CaptureState, Outcome } from '@/services/device/captureSession';
import { describeSeconds } from './wording';

function OutcomeBanner({ outcome }: { outcome: Outcome }) {
  if ('error' in outcome)
    return <Banner tone="danger" message={`Not saved. ${errorMessage(outcome.error)}`} />;
  const { kind, durationS = 0 } = outcome.saved;
  const length = describeSeconds(durationS);
  if (outcome.ending === 'interrupted') {
    return <Banner tone="warning" message={`The recording was interrupted. Its first ${length} is saved.`} />;
  }
  const limit = outcome.ending === 'limit' ? ` at its limit of ${length}` : '';
  return <Banner tone="success" message={`${evidenceKindLabels[kind]} saved${limit}`} />;
}

export function DiscardCaptureDialog(props: { onConfirm: () => void; onClose: () => void }) {
  return (
    <ConfirmDialog
      danger
      title="Discard this evidence?"
      message="It has not been saved, and cannot be brought back."
      confirmLabel="Discard"
      cancelLabel="Keep it"
      {...props}
    />
  );
}

/** How the last capture ended. One that could not be saved waits here for another try. */
export function CaptureOutcome({ state, session }: { state: CaptureState; session: CaptureSession }) {
  const [isDiscarding, setIsDiscarding] = useState(false);
  if (state.step === 'ready' && state.outcome) return <OutcomeBanner outcome={state.outcome} />;
  if (state.step !== 'unsaved') return null;
  return (
    <View className="gap-2 rounded-card bg-card p-2">
      <Banner
        tone="danger"
        message={`This ${state.capture.kind} is not saved yet. ${errorMessage(state.error)}`}
      />
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button variant="danger" label="Discard" onPress={() => setIsDiscarding(true)} />
        <Button label="Save again" onPress={() => session.retry()} />
      </View>
      {isDiscarding && (
        <DiscardCaptureDialog onConfirm={() => session.discard()} onClose={() => setIsDiscarding(false)} />
      )}
    </View>
  );
}
