import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type Sqlite from 'better-sqlite3';
import type { Fix } from '@/domain/location';
import type { Fetch } from '@/services/api/transport';
import { Channel } from '@/services/events';
import type { Clock, Locator, MediaFolder, SqlConnection, TokenStore } from '@/services/ports';
import { UNIT_PLACE } from './worldMember';

/** Follows real time unless it is given a time of its own, and then only `advance` runs its timers. */
export class SettableClock implements Clock {
  /** Moves the wall clock alone, as a user does in the phone's settings. */
  wrongByMs = 0;
  private skippedMs = 0;
  private readonly timers = new Set<{ dueAt: number; fire(): void; cancel(): void }>();

  constructor(private readonly ownTime?: () => number) {}

  now = () => (this.ownTime ?? Date.now)() + this.skippedMs + this.wrongByMs;
  elapsed = () => (this.ownTime?.() ?? performance.now()) + this.skippedMs;

  after(delayMs: number, run: () => void) {
    const cancel = () => {
      clearTimeout(real);
      this.timers.delete(timer);
    };
    const timer = { dueAt: this.elapsed() + delayMs, cancel, fire: () => (cancel(), run()) };
    const real = this.ownTime ? undefined : setTimeout(timer.fire, delayMs).unref();
    this.timers.add(timer);
    return cancel;
  }

  /** Infinity when no timer is set. */
  get nextTimerInMs(): number {
    return Math.min(...[...this.timers].map(({ dueAt }) => dueAt)) - this.elapsed();
  }

  advance(ms: number): void {
    this.skippedMs += ms;
    for (const timer of [...this.timers]) {
      if (this.timers.has(timer) && timer.dueAt <= this.elapsed() + 0.001) timer.fire();
    }
  }

  cancelAll(): void {
    this.timers.forEach((timer) => timer.cancel());
  }
}

/** Has a fresh fix at the unit at every moment, until `holdFix` is called. */
export class SettableLocator implements Locator {
  isAllowed = true;
  private held?: Fix | null;
  private fixes = new Channel<Fix>();

  constructor(private readonly clock: Clock) {}

  latest = () => (this.held === undefined ? this.fixOf({}) : this.held);
  requestFix = () => this.isAllowed;
  onFix = (listener: (fix: Fix) => void) => this.fixes.subscribe(listener);

  /** Makes this the last known fix, which then ages. Null is no fix at all. */
  holdFix(fix: Partial<Fix> | null): void {
    this.held = fix && this.fixOf(fix);
    if (this.held) this.fixes.publish(this.held);
  }

  forgetListeners(): void {
    this.fixes = new Channel();
  }

  private fixOf(fix: Partial<Fix>): Fix {
    return { ...UNIT_PLACE, accuracyM: 8, fixedAt: this.clock.now(), mocked: false, ...fix };
  }
}

export function sqliteConnection(database: Sqlite.Database, fsync = true): SqlConnection {
  if (!fsync) database.pragma('synchronous = OFF');
  const statements = new Map<string, Sqlite.Statement>();
  const prepared = (source: string) =>
    statements.get(source) ?? statements.set(source, database.prepare(source)).get(source)!;
  return {
    execAsync: async (script) =>
      void database.exec(fsync ? script : script.replace('synchronous = FULL', 'synchronous = OFF')),
    runAsync: async (statement, params) => prepared(statement).run(params),
    getAllAsync: async <Row>(query: string, params: unknown[]) => prepared(query).all(params) as Row[],
    closeAsync: async () => void database.close(),
  };
}

export function tokenFile(file: string): TokenStore {
  return {
    read: async () => (fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')) : {}),
    write: async (tokens) => fs.writeFileSync(file, JSON.stringify(tokens)),
    clear: async () => fs.rmSync(file, { force: true }),
  };
}

export function mediaFolder(folder: string, fetch: Fetch): MediaFolder {
  fs.mkdirSync(folder, { recursive: true });
  const at = (localPath: string) => path.join(folder, localPath);
  return {
    async keep({ uri }, localPath) {
      const bytes = fs.readFileSync(uri);
      if (bytes.length === 0) throw new Error('The capture is empty.');
      fs.writeFileSync(at(localPath), bytes);
      return { localPath, sizeBytes: bytes.length, sha256: createHash('sha256').update(bytes).digest('hex') };
    },
    sizeOf: async (localPath) => fs.statSync(at(localPath), { throwIfNoEntry: false })?.size ?? null,
    uriOf: async (localPath) => pathToFileURL(at(localPath)).href,
    list: async () => fs.readdirSync(folder),
    remove: async (localPath) => fs.rmSync(at(localPath), { force: true }),
    async sendPiece({ localPath, start, end, url, headers, signal, onProgress }) {
      const body = new Uint8Array(end - start);
      const file = fs.openSync(at(localPath), 'r');
      fs.readSync(file, body, 0, body.length, start);
      fs.closeSync(file);
      const reply = await fetch(url, { method: 'PUT', headers, body, signal, redirect: 'manual' });
      onProgress(body.length);
      return { status: reply.status, body: await reply.text() };
    },
  };
}
