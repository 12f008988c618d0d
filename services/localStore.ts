import { Problem } from '@/domain/problems';
import type { Organisation, User } from '@/domain/schemas/organisation';
import type { Database, Sql } from './db/database';
import { readSettings, writeSettings } from './db/settings';
import { Channel } from './events';
import type { Clock, Unsubscribe } from './ports';
import { auditReader, type AuditReader } from './work/auditView';
import type { AnswerView, AuditView } from './work/views';

export interface Settings {
  deviceId: string;
  me: User;
  organisation?: Organisation;
  cursor?: string;
  /** A reset has begun, and its last page has not arrived. */
  resetting?: boolean;
  /** The server's time at the last pull, and how far ahead of this phone's it was. */
  serverTime?: number;
  clockOffset?: number;
  lastSyncAt?: number;
  blockedBy?: 'subscription_inactive' | 'account_inactive' | null;
}

export type LocalChange =
  | { type: 'answer'; auditId: string; answer: AnswerView }
  | { type: 'view'; auditId: string; view: AuditView | null }
  | { type: 'data' };

interface Watched {
  watchers: number;
  read: AuditReader;
  view?: AuditView | null;
}

/** One user's database, with the audits that are on screen kept ready in memory. */
export class LocalStore {
  readonly changes = new Channel<LocalChange>();
  private readonly watched = new Map<string, Watched>();
  private lastAside: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    public settings: Readonly<Settings>,
  ) {}

  static async open(database: Database, clock: Clock, me: User): Promise<LocalStore> {
    return new LocalStore(database, clock, {
      me,
      ...(await database.use(readSettings<Omit<Settings, 'me'>>)),
    });
  }

  /** The phone's clock corrected by the server's, and never earlier than the server was last seen. */
  now(): number {
    const { clockOffset = 0, serverTime = 0 } = this.settings;
    return Math.round(Math.max(this.clock.now() + clockOffset, serverTime));
  }

  /** A turn on the database that announces nothing: for reads, and for writes that announce themselves. */
  use<Result>(job: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.database.use(job);
  }

  /** A read for a list or a count. They join the queue one at a time, so a tap waits behind at most one. */
  readAside<Result>(job: (sql: Sql) => Promise<Result>): Promise<Result> {
    const turn = this.lastAside.then(() => this.use(job));
    this.lastAside = turn.catch(() => undefined);
    return turn;
  }

  /** One transaction, after which the open audits and the lists are told. */
  write<Result>(job: (sql: Sql) => Promise<Result>, settings: Partial<Settings> = {}): Promise<Result> {
    return this.use(async (sql) => {
      const result = await sql.transaction(async () => {
        await writeSettings(sql, settings);
        return job(sql);
      });
      this.settings = { ...this.settings, ...settings };
      await this.announce(sql);
      return result;
    });
  }

  refresh(): Promise<void> {
    return this.use((sql) => this.announce(sql));
  }

  saveSettings(settings: Partial<Settings>): Promise<void> {
    return this.use(async (sql) => {
      await writeSettings(sql, settings);
      this.settings = { ...this.settings, ...settings };
    });
  }

  /** Publishes an audit's view now and whenever it changes. */
  watch(auditId: string, onError: (error: unknown) => void): Unsubscribe {
    const entry = this.watched.get(auditId) ?? { watchers: 0, read: auditReader(auditId) };
    this.watched.set(auditId, entry);
    entry.watchers += 1;
    if (entry.view === undefined) this.use((sql) => this.rebuild(sql, auditId)).catch(onError);
    return () => {
      entry.watchers -= 1;
      if (entry.watchers === 0) this.watched.delete(auditId);
    };
  }

  async viewOf(sql: Sql, auditId: string): Promise<AuditView> {
    const view = this.watched.get(auditId)?.view ?? (await auditReader(auditId)(sql, this.settings.me));
    if (!view) throw new Problem('not_found');
    return view;
  }

  /** A tap changes one answer of the view in place, so its cost does not grow with the checklist. */
  showAnswer(auditId: string, answer: AnswerView): void {
    const view = this.watched.get(auditId)?.view;
    if (view) view.answers[answer.questionId] = answer;
    this.changes.publish({ type: 'answer', auditId, answer });
  }

  close(): Promise<void> {
    return this.database.close();
  }

  private async announce(sql: Sql): Promise<void> {
    for (const auditId of this.watched.keys()) await this.rebuild(sql, auditId);
    this.changes.publish({ type: 'data' });
  }

  private async rebuild(sql: Sql, auditId: string): Promise<void> {
    const entry = this.watched.get(auditId);
    if (!entry) return;
    const view = await entry.read(sql, this.settings.me);
    entry.view = view && { ...view, answers: { ...view.answers } };
    this.changes.publish({ type: 'view', auditId, view });
  }
}
