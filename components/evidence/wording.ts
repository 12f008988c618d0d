import type { IconName } from '@/components/ui';
import type { EvidenceKind } from '@/domain/schemas/evidence';

export const kindIcons: Record<EvidenceKind, IconName> = {
  photo: 'image-outline',
  video: 'videocam-outline',
  audio: 'mic-outline',
};

export function describeSeconds(seconds: number): string {
  const whole = Math.max(0, Math.round(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export const describeSize = (bytes: number): string =>
  bytes < 1024 ** 2 ? `${Math.ceil(bytes / 1024)} kB` : `${(bytes / 1024 ** 2).toFixed(1)} MB`;
