import { EmptyCaptureError, type Camera } from './capturing';
import { fitPhoto } from './photoFit';
import { recordStream } from './streamRecording';

export function openCameraStream(mode: 'photo' | 'video', withSound: boolean): Promise<MediaStream> {
  const size =
    mode === 'photo'
      ? { width: { ideal: 2560 }, height: { ideal: 1920 } }
      : { width: { ideal: 1280, max: 1280 }, height: { ideal: 720, max: 720 } };
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', ...size },
    audio: mode === 'video' && withSound,
  });
}

export const cameraOf = (preview: HTMLVideoElement, stream: MediaStream): Camera => ({
  async takePhoto() {
    const frame = await createImageBitmap(preview);
    try {
      return await fitPhoto(frame, async ({ width, height }, quality) => {
        const canvas = Object.assign(document.createElement('canvas'), { width, height });
        canvas.getContext('2d')?.drawImage(frame, 0, 0, width, height);
        const jpeg = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg', quality));
        if (!jpeg) throw new EmptyCaptureError();
        return { uri: URL.createObjectURL(jpeg), sizeBytes: jpeg.size };
      });
    } finally {
      frame.close();
    }
  },
  startVideo: async () => recordStream('video', stream),
});
