import { CameraView } from 'expo-camera';
import { useCallback, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { cameraOf } from '@/services/device/camera';
import { VIDEO_BITS_PER_SECOND } from '@/services/device/capturing';
import type { CameraPreviewProps } from './cameraPreviewProps';

export function CameraPreview({ mode, withSound, isLit, onReady, onFailure }: CameraPreviewProps) {
  const view = useRef<CameraView>(null);
  const ready = useCallback(() => view.current && onReady(cameraOf(view.current)), [onReady]);
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      mode={mode === 'photo' ? 'picture' : 'video'}
      // iOS otherwise takes photos at its video size, too coarse for a document.
      pictureSize={mode === 'photo' && Platform.OS === 'ios' ? 'Photo' : undefined}
      // With a ratio, Android shows the whole frame instead of cropping it.
      ratio={mode === 'photo' ? '4:3' : '16:9'}
      mute={mode === 'photo' || !withSound}
      enableTorch={isLit}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={ready}
      onMountError={onFailure}
    />
  );
}

export const hasTorch = true;
