import { limits } from '@/domain/limits';
import { mediaTypes } from '@/domain/schemas/evidence';
import type { Capture } from '../ports';
import { AUDIO_BITS_PER_SECOND, secondsSince, VIDEO_BITS_PER_SECOND, type Recording } from './capturing';

/** Records a browser's stream. The recorder also stops by itself when the device is taken away. */
export function recordStream(kind: 'video' | 'audio', stream: MediaStream): Recording {
  const limitS = kind === 'video' ? limits.videoSeconds : limits.audioSeconds;
  const mimeType = [`${kind}/webm`, ...Object.keys(mediaTypes[kind])].find((type) =>
    MediaRecorder.isTypeSupported(type),
  );
  if (!mimeType) throw new Error(`This browser cannot record ${kind}.`);
  const recorder = new MediaRecorder(stream, {
    mimeType,
    audioBitsPerSecond: AUDIO_BITS_PER_SECOND,
    videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
  });
  const stop = () => recorder.stop();
  const parts: Blob[] = [];
  recorder.ondataavailable = ({ data }) => parts.push(data);
  recorder.start();
  const startedAt = performance.now();
  const limit = setTimeout(stop, limitS * 1000);
  for (const track of stream.getTracks()) track.addEventListener('ended', stop);
  const finished = new Promise<Capture>((resolve) => {
    recorder.onstop = () => {
      clearTimeout(limit);
      const uri = URL.createObjectURL(new Blob(parts, { type: mimeType }));
      resolve({ kind, uri, mimeType, durationS: secondsSince(startedAt, limitS) });
    };
  });
  return { finished, stop };
}

export function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
