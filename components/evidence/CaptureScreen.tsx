import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LocationBadge } from '@/components/location/LocationBadge';
import { Button, column, Icon, Text } from '@/components/ui';
import type { EvidenceKind } from '@/domain/schemas/evidence';
import { useCaptureAccess } from '@/hooks/evidence/useCaptureAccess';
import { useCaptureSession } from '@/hooks/evidence/useCaptureSession';
import { useLocationWatch } from '@/hooks/location/useLocationWatch';
import { startAudio } from '@/services/device/audio';
import { secondsAllowed } from '@/services/device/captureSession';
import type { Camera } from '@/services/device/capturing';
import type { EvidenceTarget } from '@/services/work/views';
import { CaptureLeaveGuard } from './CaptureLeaveGuard';
import { CaptureOutcome } from './CaptureOutcome';
import { Countdown } from './Countdown';
import { KindTabs } from './KindTabs';
import { canCapture, Refusal } from './Refusal';
import { Shutter } from './Shutter';
import { TargetStrip } from './TargetStrip';
import { Viewfinder } from './Viewfinder';
import { describeSeconds } from './wording';

export function CaptureScreen({ target, onDone }: { target: EvidenceTarget; onDone: () => void }) {
  useLocationWatch();
  const insets = useSafeAreaInsets();
  const [kind, setKind] = useState<EvidenceKind>('photo');
  const [camera, setCamera] = useState<Camera>();
  const access = useCaptureAccess(kind);
  const { session, state } = useCaptureSession(target);
  const isAllowed = access !== undefined && canCapture(kind, access);
  const withSound = kind === 'video' && access?.microphone === 'granted';
  // A refusal that arrives in the middle must not take the camera from under a capture.
  const isUnderWay = state.step !== 'ready' && state.step !== 'unsaved';

  const starts = {
    photo: camera && (() => session.takePhoto(camera.takePhoto)),
    video: camera && (() => session.record('video', camera.startVideo)),
    audio: () => session.record('audio', startAudio),
  };

  return (
    <View className="flex-1 bg-night" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <View className={`${column} flex-row flex-wrap items-center justify-between gap-2 px-4 py-3`}>
        <Text role="heading" aria-level={1} variant="heading" color="inverse">
          Add evidence
        </Text>
        <LocationBadge />
      </View>

      <View className={`${column} flex-1`}>
        {kind !== 'audio' && (isAllowed || isUnderWay) ? (
          <Viewfinder key={`${kind} ${withSound}`} mode={kind} withSound={withSound} onCamera={setCamera} />
        ) : (
          <View className="flex-1 items-center justify-center">
            <Icon name={kind === 'audio' ? 'mic-outline' : 'camera-outline'} size={72} color="inverse" />
          </View>
        )}
        <View className="absolute inset-x-3 bottom-3 gap-2">
          {access && <Refusal kind={kind} access={access} />}
          {state.step === 'recording' && (
            <Countdown startedAt={state.startedAt} limitS={secondsAllowed[state.kind]} />
          )}
          <CaptureOutcome state={state} session={session} />
        </View>
      </View>

      <View className={`${column} gap-1 px-4 pb-3 pt-2`}>
        <View style={{ pointerEvents: isUnderWay ? 'none' : 'auto' }}>
          <TargetStrip target={target} />
        </View>
        <KindTabs value={kind} onChange={setKind} disabled={state.step !== 'ready'} />
        <View className="flex-row items-center gap-2">
          <Text variant="small" color="inverse" className="flex-1">
            {kind !== 'photo' && `Up to ${describeSeconds(secondsAllowed[kind])}`}
          </Text>
          <Shutter
            kind={kind}
            step={state.step}
            onStart={isAllowed ? starts[kind] : undefined}
            onStop={() => session.stop()}
          />
          <View className="flex-1 items-end">
            <Button label="Done" onPress={onDone} />
          </View>
        </View>
      </View>
      <CaptureLeaveGuard state={state} session={session} />
    </View>
  );
}
