import { Problem } from '@/domain/problems';
import type { AuditView } from '@/services/work/views';
import type { Device, Step } from '../support/device';

/** Something that a user set out to save. One cut short by a kill or a failed write may or may not be there. */
export interface Deed {
  /** Such as `answer <question id>` or `start`. */
  subject: string;
  isConfirmed: boolean;
  content?: any;
}

class DiskError extends Error {}

const isWrite = ({ statement = '' }: Step) => /^\s*(INSERT|UPDATE|DELETE|COMMIT)/.test(statement);

/** A device with its user's own record of what they did, and the accidents that await it. */
export class Phone {
  readonly deeds: Deed[] = [];
  /** By subject, each verdict that the server has given, as the model predicted it. */
  readonly verdicts = new Map<string, string[]>();
  stepsUntilKill = Infinity;
  writesUntilFailure = Infinity;
  isOffline = false;
  private onDeath = new Set<() => void>();

  constructor(
    readonly name: string,
    readonly user: { id: string; username: string; role: string },
    readonly device: Device,
    private readonly auditId: string,
    count: (event: string) => void,
  ) {
    device.beforeStep = (step) => {
      if (this.stepsUntilKill-- <= 0) {
        count(`kill at ${step.port}`);
        if (device.database.inTransaction) count('kill in a transaction');
        this.stepsUntilKill = Infinity;
        device.kill();
        this.onDeath.forEach((notify) => notify());
      } else if (isWrite(step) && this.writesUntilFailure-- <= 0) {
        count('failed write');
        this.writesUntilFailure = Infinity;
        throw new DiskError('database or disk is full');
      }
    };
  }

  get userId(): string {
    return this.user.id;
  }

  get role(): string {
    return this.user.role;
  }

  get deviceId(): string {
    return this.device.workspace.store.settings.deviceId;
  }

  /** Opens the app, with the audit on screen, however often it dies on the way. */
  async revive(): Promise<void> {
    while (!this.device.isRunning) {
      await this.unlessCutShort(async () => {
        await this.device.restart();
        this.device.workspace.store.watch(this.auditId, () => {});
      });
    }
  }

  view(): Promise<AuditView | undefined> {
    return this.unlessCutShort(() => this.device.view({ id: this.auditId }));
  }

  /** Runs a command and records the deed. Gives whether the app confirmed it. */
  async save(subject: string, command: () => Promise<unknown>, content?: unknown): Promise<boolean> {
    const deed = { subject, content, isConfirmed: false };
    this.deeds.push(deed);
    deed.isConfirmed = (await this.unlessCutShort(() => command().then(() => true))) ?? false;
    return deed.isConfirmed;
  }

  /** Gives undefined when the app dies, cannot write, or declines by one of its rules. */
  async unlessCutShort<Result>(job: () => Promise<Result>): Promise<Result | undefined> {
    let notify!: () => void;
    const death = new Promise<undefined>((resolve) => this.onDeath.add((notify = () => resolve(undefined))));
    try {
      const running = job();
      return await (this.device.isRunning ? Promise.race([running, death]) : undefined);
    } catch (error) {
      const isDeclined = error instanceof Problem && error.code !== 'invalid_value';
      if (error instanceof DiskError || isDeclined) return undefined;
      throw error;
    } finally {
      this.onDeath.delete(notify);
    }
  }
}
