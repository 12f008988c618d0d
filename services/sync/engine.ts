import { LinkError, type LinkFailure } from '../api/errors';
import { Channel } from '../events';
import type { SyncContext } from './context';
import { Lane } from './lane';
import { PullNotifier } from './notifier';
import { Puller } from './pull';
import { Pusher } from './push';
import { releaseFiles } from './sweep';
import { Uploader } from './upload';

const AFTER_CHANGE_MS = 1_500;
const AFTER_STAMP_MS = 5_000;
const POLL_MS = 30_000;

export interface LinkState {
  syncing: boolean;
  /** Why the last sync fell short. `local` is a failure on this device, such as a full disk. */
  failure: { code: LinkFailure | 'local'; detail: string } | null;
  blockedBy: 'subscription_inactive' | 'account_inactive' | null;
  lastSyncAt: number | null;
}

/** Keeps one user's device and the server level. Files have a lane of their own, so answers never wait for one. */
export class SyncEngine {
  readonly link = new Channel<LinkState>();
  readonly uploads = new Channel<{ evidenceId: string; fraction: number | null }>();
  readonly notifier: PullNotifier;
  state: LinkState;

  private readonly pusher: Pusher;
  private readonly puller: Puller;
  private readonly uploader: Uploader;
  private readonly records: Lane;
  private readonly files: Lane;

  constructor(private readonly context: SyncContext) {
    const { deviceId, blockedBy = null, lastSyncAt = null } = context.store.settings;
    this.state = { syncing: false, failure: null, blockedBy, lastSyncAt };
    this.notifier = new PullNotifier(deviceId);
    this.pusher = new Pusher(context);
    this.puller = new Puller(context, (notice) => this.notifier.raise(notice));
    this.uploader = new Uploader(
      context,
      (evidenceId, fraction) => this.uploads.publish({ evidenceId, fraction }),
      () => this.soon(),
    );
    this.records = new Lane(context.clock, () => this.exchangeRecords());
    this.files = new Lane(context.clock, () => this.sendFiles());
  }

  /** Pushes and pulls now, whatever the backoff or the network's own report. Never rejects: see `state`. */
  now(): Promise<void> {
    return this.records.now();
  }

  /** Sends the files that are ready. Never rejects. */
  uploadNow(): Promise<void> {
    return this.files.now();
  }

  /** At the next pause in the user's work, so that a sync is not in a tap's way. Without a pause, at the next poll. */
  afterWork(): void {
    this.records.afterPause(AFTER_CHANGE_MS);
  }

  /** From here on it syncs by itself. */
  start(): void {
    this.records.setAutomatic(true);
    this.files.setAutomatic(true);
    void this.now();
  }

  pause(): void {
    this.records.setAutomatic(false);
    this.files.setAutomatic(false);
  }

  stop(): void {
    this.pause();
    this.uploader.stop();
  }

  private async exchangeRecords(): Promise<boolean> {
    const wasDown = this.state.failure !== null;
    this.update({ syncing: true });
    const error = await this.pushAndPull().catch((thrown: unknown) => thrown as Error);
    const code = error instanceof LinkError ? error.code : 'local';
    const failure: LinkState['failure'] = error && { code, detail: error.message };
    const { store, waitingKeys } = this.context;

    let { blockedBy } = this.state;
    if (code === 'subscription_inactive' || code === 'account_inactive') blockedBy = code;
    else if (!error || code === 'expired') blockedBy = null;
    if (blockedBy !== this.state.blockedBy) await store.saveSettings({ blockedBy }).catch(() => undefined);
    this.update({ syncing: false, failure, blockedBy, lastSyncAt: store.settings.lastSyncAt ?? null });

    if (wasDown && !error) this.files.forgetFailures();
    if (!error || code === 'fault' || code === 'local') this.files.within(0);
    this.records.within(waitingKeys().size > 0 ? AFTER_STAMP_MS : POLL_MS);
    return !error;
  }

  private async pushAndPull(): Promise<Error | null> {
    for (let hasChanged = false; ; hasChanged = true) {
      const fault = await this.pusher.push().catch((error: unknown) => {
        // The pull will bring the reset that queues everything again, in order.
        if (error instanceof LinkError && error.code === 'server_restored') return error;
        throw error;
      });
      const outcome = await this.puller.pull();
      if (outcome === 'reset') continue;
      if (hasChanged || outcome === 'changed') await releaseFiles(this.context);
      return fault;
    }
  }

  private async sendFiles(): Promise<boolean> {
    const error = await this.uploader.uploadAll().catch((thrown: unknown) => thrown);
    // The records lane finds out what is wrong with the link, and says so.
    if (error) this.soon();
    return !error;
  }

  private soon(): void {
    this.records.within(AFTER_CHANGE_MS);
  }

  private update(change: Partial<LinkState>): void {
    this.state = { ...this.state, ...change };
    this.link.publish(this.state);
  }
}
