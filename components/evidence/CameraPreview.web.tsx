import { useEffect, useRef } from 'react';
import { cameraOf, openCameraStream } from '@/services/device/browserCamera';
import { closeStream } from '@/services/device/streamRecording';
import type { CameraPreviewProps } from './cameraPreviewProps';

export function CameraPreview({ mode, withSound, onReady, onFailure }: CameraPreviewProps) {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const preview = video.current;
    if (!preview) return;
    let isShown = true;
    const opening = openCameraStream(mode, withSound);
    opening
      .then(async (stream) => {
        preview.srcObject = stream;
        stream.getVideoTracks()[0]?.addEventListener('ended', onFailure);
        await preview.play();
        if (isShown) onReady(cameraOf(preview, stream));
      })
      .catch((error) => isShown && onFailure(error));
    return () => {
      isShown = false;
      opening.then(closeStream, () => undefined);
    };
  }, [mode, withSound, onReady, onFailure]);

  return (
    <video
      ref={video}
      muted
      playsInline
      aria-hidden
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}

export const hasTorch = false;
