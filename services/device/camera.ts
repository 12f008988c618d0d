import type { CameraView } from 'expo-camera';
import { limits } from '@/domain/limits';
import type { Capture } from '../ports';
import { EmptyCaptureError, secondsSince, type Camera, type Recording } from './capturing';
import { shrinkPhoto } from './photo';

const REPEAT_STOP_MS = 500;

async function record(view: CameraView): Promise<Capture> {
  const startedAt = performance.now();
  // H.264 plays in every browser, and iOS applies the bit rate only when a codec is named.
  const video = await view.recordAsync({ maxDuration: limits.videoSeconds, codec: 'avc1' });
  if (!video) throw new EmptyCaptureError();
  return {
    kind: 'video',
    uri: video.uri,
    mimeType: video.uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4',
    durationS: secondsSince(startedAt, limits.videoSeconds),
  };
}

function startVideo(view: CameraView): Recording {
  let repeating: ReturnType<typeof setInterval> | undefined;
  return {
    finished: record(view).finally(() => clearInterval(repeating)),
    stop() {
      view.stopRecording();
      // The camera starts in its own time, and ignores a stop that comes before it has.
      repeating ??= setInterval(() => view.stopRecording(), REPEAT_STOP_MS);
    },
  };
}

export const cameraOf = (view: CameraView): Camera => ({
  takePhoto: async () => shrinkPhoto((await view.takePictureAsync({ quality: 0.95 })).uri),
  startVideo: async () => startVideo(view),
});
