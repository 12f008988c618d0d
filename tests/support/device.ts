// The app's real engine on Node. Benchmarks use it too, so it imports no test runner.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import type { User } from '@/domain/schemas/organisation';
import { baseUrlFor } from '@/services/api/address';
import { findEntryPoint, signInAt } from '@/services/api/signIn';
import { Transport, type Fetch } from '@/services/api/transport';
import type { Capture } from '@/services/ports';
import { readQueue } from '@/services/work/queue';
import { openWorkspace, type Workspace } from '@/services/workspace';
import { mediaFolder, SettableClock, SettableLocator, sqliteConnection, tokenFile } from './deviceHardware';
import { describeRequest, type DeviceRequest, type Interceptor } from './deviceNetwork';
import { tempFolder } from './server';

export interface DeviceOptions {
  /** By default a new folder, which `dispose` removes. */
  folder?: string;
  clock?: SettableClock;
  fetch?: Fetch;
  newId?: () => string;
  /** False is quicker, and changes nothing that a kill can show: only a power cut needs the flush. */
  fsync?: boolean;
}

/** A call from the engine to the phone: `runAsync` with its statement, `keep`, `write` and so on. */
export type Step = { port: 'sql' | 'media' | 'tokens' | 'network'; name: string; statement?: string };

type Login = { url: string; code: string; password: string };
type HasId = { id: string };

const never = () => new Promise<never>(() => {});

/** One user's copy of the app. Nothing syncs by itself until `sync.start()` is called. */
export class Device {
  readonly folder: string;
  readonly clock: SettableClock;
  readonly locator: SettableLocator;
  readonly requests: DeviceRequest[] = [];
  intercept?: Interceptor;
  /** Runs before each step. It may throw, to fail the step, or call `kill`. */
  beforeStep?: (step: Step) => void;
  workspace!: Workspace;
  database!: Sqlite.Database;
  private life = { isOver: true };

  constructor(
    readonly url: string,
    private readonly options: DeviceOptions = {},
  ) {
    this.folder = options.folder ?? tempFolder();
    this.clock = options.clock ?? new SettableClock();
    this.locator = new SettableLocator(this.clock);
  }

  get work() {
    return this.workspace.work;
  }

  get sync() {
    return this.workspace.sync;
  }

  get isRunning(): boolean {
    return !this.life.isOver;
  }

  /** Signs in, or in again, and opens whatever the folder holds. */
  async signIn({ code, password }: Omit<Login, 'url'>, username: string): Promise<this> {
    const transport = new Transport(baseUrlFor(this.url), this.fetch);
    const entry = await findEntryPoint(transport, code);
    const { user, ...tokens } = await signInAt(transport, entry, { username, password });
    fs.writeFileSync(this.pathOf('user.json'), JSON.stringify(user));
    await tokenFile(this.pathOf('tokens.json')).write(tokens);
    await this.restart();
    return this;
  }

  /** Ends the app at once: an open transaction is lost, and nothing that it was waiting for returns. */
  kill(): void {
    this.life.isOver = true;
    this.clock.cancelAll();
    this.locator.forgetListeners();
    this.database?.close();
  }

  async restart(): Promise<void> {
    this.kill();
    this.life = { isOver: false };
    this.database = new Sqlite(this.pathOf('work.db'));
    const { fetch } = this.mortal('network', { fetch: this.fetch });
    this.workspace = await openWorkspace({
      user: JSON.parse(fs.readFileSync(this.pathOf('user.json'), 'utf8')) as User,
      connection: this.mortal('sql', sqliteConnection(this.database, this.options.fsync)),
      transport: new Transport(baseUrlFor(this.url), fetch),
      tokens: this.mortal('tokens', tokenFile(this.pathOf('tokens.json'))),
      media: this.mortal('media', mediaFolder(this.pathOf('media'), this.fetch)),
      locator: this.locator,
      clock: this.clock,
      newId: this.options.newId ?? randomUUID,
    });
  }

  dispose(): void {
    this.kill();
    if (!this.options.folder) fs.rmSync(this.folder, { recursive: true, force: true });
  }

  /** Records, then files, then the pull that shows them. Throws if the link failed. */
  async syncAll(): Promise<void> {
    await this.sync.now();
    await this.sync.uploadNow();
    await this.sync.now();
    if (this.sync.state.failure) throw new Error(`Sync failed: ${this.sync.state.failure.detail}`);
  }

  view = (audit: HasId) => this.workspace.store.use((sql) => this.workspace.store.viewOf(sql, audit.id));
  queue = () => this.workspace.store.use(readQueue);
  files = () => fs.readdirSync(this.pathOf('media'));
  pathOf = (name: string) => path.join(this.folder, name);

  /** Reads what is on disk, whether or not the app is running. */
  readDatabase(query: string): any[] {
    const database = new Sqlite(this.pathOf('work.db'));
    try {
      return database.prepare(query).all();
    } finally {
      database.close();
    }
  }

  answer = (audit: HasId, question: HasId, value: string | null, extra?: object) =>
    this.work.saveAnswer(audit.id, question.id, { value, ...extra });

  /** What the camera hands over: always under the same temporary name. */
  capture(bytes: Uint8Array, kind: 'photo' | 'video' = 'photo'): Capture {
    const uri = this.pathOf('capture.tmp');
    fs.writeFileSync(uri, bytes);
    return { kind, uri, mimeType: kind === 'photo' ? 'image/jpeg' : 'video/mp4' };
  }

  /** Gives the evidence's id. `place` is a question, or the draft key of a form. */
  attach(
    audit: HasId & { unitId: string },
    place: HasId | string,
    bytes: Uint8Array,
    kind?: 'photo' | 'video',
  ) {
    const holder = typeof place === 'string' ? { draftKey: place } : { questionId: place.id };
    const target = { auditId: audit.id, unitId: audit.unitId, ...holder };
    return this.work.addEvidence(target, this.capture(bytes, kind));
  }

  /** Gives the issue's id. */
  async raise(audit: HasId & { unitId: string }, extra?: object): Promise<string> {
    const id = this.work.newId();
    const fields = {
      title: 'Exit blocked',
      description: '',
      riskGrade: 'high',
      dueDate: '2099-01-01',
    } as const;
    await this.work.raiseIssue({ id, auditId: audit.id, unitId: audit.unitId, ...fields, ...extra });
    return id;
  }

  private readonly fetch: Fetch = async (url, init) => {
    const request = describeRequest(url, init);
    this.requests.push({ ...request, init: {} });
    const send = (changed = request) => (this.options.fetch ?? fetch)(changed.url, changed.init);
    return this.intercept ? this.intercept(request, send) : send();
  };

  /** Ties a port to the present run of the app. */
  private mortal<Port extends object>(port: Step['port'], methods: Port): Port {
    const { life } = this;
    const tied = Object.entries(methods).map(([name, method]) => [
      name,
      async (...args: unknown[]) => {
        if (!life.isOver)
          this.beforeStep?.({ port, name, ...(port === 'sql' && { statement: args[0] as string }) });
        if (life.isOver) return never();
        return method(...args).finally(() => life.isOver && never());
      },
    ]);
    return Object.fromEntries(tied);
  }
}

/** A new phone, signed in and level with the server. A `World` is a `Login`. */
export async function deviceFor(login: Login, username: string, options?: DeviceOptions): Promise<Device> {
  const device = await new Device(login.url, options).signIn(login, username);
  await device.syncAll();
  return device;
}
