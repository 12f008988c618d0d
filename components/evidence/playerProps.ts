import type { MediaSource } from '@/services/device/mediaSource';

export interface PlayerProps {
  kind: 'video' | 'audio';
  source: MediaSource;
  label: string;
  onFailure: () => void;
}
