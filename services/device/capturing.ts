import type { Capture } from '../ports';

// What capture means on every platform.

export const VIDEO_BITS_PER_SECOND = 2_500_000;
export const AUDIO_BITS_PER_SECOND = 64_000;

export interface Recording {
  /** Settles however the recording ends: by `stop`, at its limit, or when the system takes the device. */
  finished: Promise<Capture>;
  stop(): void;
}

export interface Camera {
  takePhoto(): Promise<Capture>;
  startVideo(): Promise<Recording>;
}

export class EmptyCaptureError extends Error {
  constructor() {
    super('Nothing was captured. Try again.');
  }
}

export const secondsSince = (startedAt: number, limitS: number): number =>
  Math.min(limitS, Math.max(1, Math.round((performance.now() - startedAt) / 1000)));
