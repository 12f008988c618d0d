import type { Camera } from '@/services/device/capturing';

export interface CameraPreviewProps {
  /** Fixed for the life of a preview, as is `withSound`: give it a new key to change either. */
  mode: 'photo' | 'video';
  withSound: boolean;
  isLit: boolean;
  onReady: (camera: Camera) => void;
  onFailure: (error: unknown) => void;
}
