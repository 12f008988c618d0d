import { Banner } from '@/components/ui';
import type { EvidenceKind } from '@/domain/schemas/evidence';
import type { CaptureAccess } from '@/hooks/evidence/useCaptureAccess';
import { roomMessages } from '@/services/device/room';
import { SettingsBanner } from './SettingsBanner';

const sensorOf = (kind: EvidenceKind) => (kind === 'audio' ? 'microphone' : 'camera');

export const canCapture = (kind: EvidenceKind, access: CaptureAccess): boolean =>
  access.room === 'enough' && access[sensorOf(kind)] === 'granted';

const deniedMessages = {
  camera: 'Camera access is denied, so photos and video are off.',
  microphone: 'Microphone access is denied, so audio is off.',
};

/** Why a kind of evidence is off or reduced, and the way to put that right. */
export function Refusal({ kind, access }: { kind: EvidenceKind; access: CaptureAccess }) {
  const sensor = sensorOf(kind);
  if (access.room === 'low') return <Banner tone="danger" message={roomMessages.low} />;
  if (access.room === 'denied') return <SettingsBanner message={roomMessages.denied} />;
  if (access[sensor] === 'absent') return <Banner tone="caution" message={`No ${sensor} is available.`} />;
  if (access[sensor] !== 'granted') return <SettingsBanner message={deniedMessages[sensor]} />;
  if (kind === 'video' && access.microphone !== 'granted') {
    return <SettingsBanner message="Without the microphone, video has no sound." />;
  }
  return null;
}
