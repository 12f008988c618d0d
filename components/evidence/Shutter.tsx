import { Pressable, View } from 'react-native';
import { Spinner } from '@/components/ui';
import type { EvidenceKind } from '@/domain/schemas/evidence';
import type { CaptureState } from '@/services/device/captureSession';

const startLabels: Record<EvidenceKind, string> = {
  photo: 'Take photo',
  video: 'Record video',
  audio: 'Record audio',
};

interface Props {
  kind: EvidenceKind;
  step: CaptureState['step'];
  /** Absent while this kind cannot be captured. */
  onStart?: () => void;
  onStop: () => void;
}

export function Shutter({ kind, step, onStart, onStop }: Props) {
  const isRecording = step === 'recording';
  const isBusy = step === 'starting' || step === 'saving';
  const canPress = isRecording || (step === 'ready' && onStart !== undefined);
  const face = isRecording
    ? 'size-8 rounded-md bg-danger-mark'
    : `size-[58px] rounded-full ${kind === 'photo' ? 'bg-inverse' : 'bg-danger-mark'}`;
  return (
    <Pressable
      role="button"
      aria-label={isRecording ? 'Stop recording' : startLabels[kind]}
      aria-busy={isBusy}
      disabled={!canPress}
      onPress={isRecording ? onStop : onStart}
      className={`size-[76px] items-center justify-center rounded-full border-4 border-inverse active:opacity-70 ${canPress || isBusy ? '' : 'opacity-40'}`}
    >
      {isBusy ? <Spinner color="inverse" /> : <View className={face} />}
    </Pressable>
  );
}
