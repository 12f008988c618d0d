import type { Recording } from './capturing';
import { closeStream, recordStream } from './streamRecording';

export async function startAudio(): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  try {
    const { finished, stop } = recordStream('audio', stream);
    return { finished: finished.finally(() => closeStream(stream)), stop };
  } catch (error) {
    closeStream(stream);
    throw error;
  }
}
