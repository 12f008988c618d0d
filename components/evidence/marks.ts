import type { IconName, Tone } from '@/components/ui';
import type { EvidenceView } from '@/services/work/views';

export interface Mark {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** `progress` runs from 0 to 1, and is known only on the phone that is sending the file. */
export function uploadMarkOf({ uploadState, localPath }: EvidenceView, progress: number | undefined): Mark {
  if (uploadState === 'done') return { label: 'Received', tone: 'success', icon: 'cloud-done-outline' };
  if (uploadState === 'failed')
    return { label: 'Upload failed', tone: 'danger', icon: 'alert-circle-outline' };
  if (!localPath) return { label: 'Not received yet', tone: 'warning', icon: 'hourglass-outline' };
  if (progress === undefined) return { label: 'To upload', tone: 'warning', icon: 'time-outline' };
  return { label: `${Math.floor(100 * progress)}% sent`, tone: 'info', icon: 'cloud-upload-outline' };
}

export function warningsOf({ site, mocked, late }: EvidenceView): Mark[] {
  const warnings: (Mark | false)[] = [
    site === 'off' && { label: 'Off site', tone: 'caution', icon: 'location-outline' },
    site === 'unverified' && { label: 'Unverified', tone: 'neutral', icon: 'help-circle-outline' },
    mocked && { label: 'Mocked', tone: 'danger', icon: 'warning-outline' },
    late && { label: 'Late', tone: 'caution', icon: 'time-outline' },
  ];
  return warnings.filter((warning) => warning !== false);
}
