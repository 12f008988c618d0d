import { limits } from '@/domain/limits';
import type { EvidenceKind } from '@/domain/schemas/evidence';
import { Channel } from '../events';
import type { Capture } from '../ports';
import { EmptyCaptureError, type Recording } from './capturing';
import { onLeaveApp } from './foreground';
import { discardCapture } from './media';
import { checkRoom, roomMessages } from './room';

export type RecordingKind = Exclude<EvidenceKind, 'photo'>;

export const secondsAllowed: Record<RecordingKind, number> = {
  video: limits.videoSeconds,
  audio: limits.audioSeconds,
};

type Ending = 'chosen' | 'limit' | 'interrupted';

export type Outcome = { saved: Capture; ending: Ending } | { error: unknown };

export type CaptureState =
  | { step: 'ready'; outcome?: Outcome }
  | { step: 'starting' | 'saving' }
  | { step: 'recording'; kind: RecordingKind; startedAt: number }
  | { step: 'unsaved'; capture: Capture; ending: Ending; error: unknown };

/** One capture at a time, from the shutter until it is saved. Its temporary file lasts until then. */
export class CaptureSession {
  state: CaptureState = { step: 'ready' };
  readonly changes = new Channel<void>();
  private recording?: Recording;
  private isStopChosen = false;

  constructor(private readonly save: (capture: Capture) => Promise<unknown>) {}

  takePhoto(take: () => Promise<Capture>): Promise<void> {
    return this.capture(async () => this.keep(await take(), 'chosen'));
  }

  record(kind: RecordingKind, start: () => Promise<Recording>): Promise<void> {
    return this.capture(async () => {
      const recording = await start();
      this.recording = recording;
      this.moveTo({ step: 'recording', kind, startedAt: performance.now() });
      if (this.isStopChosen) this.stop();
      // Behind another app the system may end this one, and a recording that is still open goes with it.
      const unsubscribe = onLeaveApp(recording.stop);
      const capture = await recording.finished.finally(() => {
        unsubscribe();
        this.recording = undefined;
      });
      const ranToLimit = (capture.durationS ?? 0) >= secondsAllowed[kind];
      await this.keep(capture, this.isStopChosen ? 'chosen' : ranToLimit ? 'limit' : 'interrupted');
    });
  }

  /** Ends a recording, even one that is only starting, and saves it. */
  stop(): void {
    this.isStopChosen = true;
    if (!this.recording) return;
    this.moveTo({ step: 'saving' });
    this.recording.stop();
  }

  async retry(): Promise<void> {
    if (this.state.step === 'unsaved') await this.keep(this.state.capture, this.state.ending);
  }

  discard(): void {
    if (this.state.step !== 'unsaved') return;
    discardCapture(this.state.capture.uri);
    this.moveTo({ step: 'ready' });
  }

  private async capture(run: () => Promise<void>): Promise<void> {
    if (this.state.step !== 'ready') return;
    this.isStopChosen = false;
    this.moveTo({ step: 'starting' });
    try {
      const room = await checkRoom();
      if (room !== 'enough') throw new Error(roomMessages[room]);
      await run();
    } catch (error) {
      this.moveTo({ step: 'ready', outcome: { error } });
    }
  }

  private async keep(capture: Capture, ending: Ending): Promise<void> {
    this.moveTo({ step: 'saving' });
    try {
      await this.save(capture);
    } catch (error) {
      const isWorthRetrying = !(error instanceof EmptyCaptureError);
      return this.moveTo(
        isWorthRetrying ? { step: 'unsaved', capture, ending, error } : { step: 'ready', outcome: { error } },
      );
    }
    this.moveTo({ step: 'ready', outcome: { saved: capture, ending } });
    discardCapture(capture.uri);
  }

  private moveTo(state: CaptureState): void {
    this.state = state;
    this.changes.publish();
  }
}
