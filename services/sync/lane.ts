import type { Clock, Unsubscribe } from '../ports';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 30_000;

/**
 * Runs one job at a time, again after a failure with backoff and jitter, and never for a last time.
 * The job resolves with whether it succeeded, and does not reject.
 */
export class Lane {
  private running?: Promise<void>;
  private following?: Promise<void>;
  private timer?: { dueAt: number; cancel: Unsubscribe };
  private cancelPause?: Unsubscribe;
  private failures = 0;
  private isAutomatic = false;

  constructor(
    private readonly clock: Clock,
    private readonly job: () => Promise<boolean>,
  ) {}

  /** Resolves after a whole run that began after this call. */
  now(): Promise<void> {
    if (this.running) {
      this.following ??= this.running.then(() => {
        this.following = undefined;
        return this.now();
      });
      return this.following;
    }
    this.clearTimer();
    this.cancelPause?.();
    this.running = this.job().then((succeeded) => {
      this.running = undefined;
      this.failures = succeeded ? 0 : this.failures + 1;
      if (succeeded) return;
      const backoff = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (this.failures - 1));
      this.clearTimer();
      this.schedule(backoff * (0.5 + Math.random() / 2));
    });
    return this.running;
  }

  /** Runs within the delay, unless it is backing off. */
  within(delayMs: number): void {
    if (!this.isBackingOff) this.schedule(delayMs);
  }

  /** As `within`, once the delay has passed with no further call. */
  afterPause(delayMs: number): void {
    this.cancelPause?.();
    if (!this.isAutomatic || this.isBackingOff) return;
    this.cancelPause = this.clock.after(delayMs, () => this.isAutomatic && void this.now());
  }

  forgetFailures(): void {
    this.failures = 0;
  }

  /** Whether timers may start runs. */
  setAutomatic(isAutomatic: boolean): void {
    this.isAutomatic = isAutomatic;
    if (!isAutomatic) this.clearTimer();
  }

  private get isBackingOff(): boolean {
    return this.failures > 0 && !this.running && this.timer !== undefined;
  }

  private schedule(delayMs: number): void {
    const dueAt = this.clock.elapsed() + delayMs;
    if (!this.isAutomatic || (this.timer && this.timer.dueAt <= dueAt)) return;
    this.clearTimer();
    const cancel = this.clock.after(delayMs, () => {
      this.timer = undefined;
      void this.now();
    });
    this.timer = { dueAt, cancel };
  }

  private clearTimer(): void {
    this.timer?.cancel();
    this.timer = undefined;
  }
}
