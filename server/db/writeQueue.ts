import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Db } from './tables';

const MOST_IN_COMMIT = 16;
// A request is accepted, read and inflated in separate turns of the event loop.
const TURNS_TO_ARRIVE = 8;

interface Write {
  /** Does the work, and gives what to call once it is committed. */
  run(db: Db): Promise<() => void>;
  fail(error: unknown): void;
}

/** Waits for as long as writes keep coming. An idle server's turns take microseconds, so a lone one is not held up. */
async function gather(writes: readonly Write[]): Promise<void> {
  for (let quietTurns = 0; quietTurns < TURNS_TO_ARRIVE && writes.length < MOST_IN_COMMIT;) {
    const seen = writes.length;
    await nextTurn();
    quietTurns = writes.length > seen ? 0 : quietTurns + 1;
  }
}

/** A write that throws is undone alone. Its refusal still waits for the commit of what it saw. */
async function runApart(db: Db, { run, fail }: Write): Promise<() => void> {
  await sql`savepoint one_write`.execute(db);
  try {
    const acknowledge = await run(db);
    // This fails if PostgreSQL has aborted the transaction, whose commit would silently roll back.
    await sql`release savepoint one_write`.execute(db);
    return acknowledge;
  } catch (error) {
    // After a full disk SQLite has already rolled back the whole transaction.
    await sql`rollback to savepoint one_write`.execute(db).catch(() => Promise.reject(error));
    return () => fail(error);
  }
}

/** Runs each organisation's writes in turn. Those that arrive together share one commit, and so one flush. */
export class WriteQueue {
  private readonly waiting = new Map<string, Write[]>();

  constructor(
    private readonly db: Db,
    private readonly onFailedCommit: () => void,
  ) {}

  /** Settles only once the work is on disk, or has been undone. */
  add<Result>(orgId: string, work: (db: Db) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, fail) => {
      const write: Write = { run: (db) => work(db).then((result) => () => resolve(result)), fail };
      const writes = this.waiting.get(orgId);
      if (writes) writes.push(write);
      else void this.drain(orgId, [write]);
    });
  }

  private async drain(orgId: string, writes: Write[]): Promise<void> {
    this.waiting.set(orgId, writes);
    while (writes.length > 0) {
      await gather(writes);
      await this.commit(writes.splice(0, MOST_IN_COMMIT));
    }
    this.waiting.delete(orgId);
  }

  private async commit(group: readonly Write[]): Promise<void> {
    const verdicts: (() => void)[] = [];
    try {
      await this.db.transaction().execute(async (db) => {
        for (const write of group) verdicts.push(await runApart(db, write));
      });
    } catch (error) {
      this.onFailedCommit();
      return group.forEach(({ fail }) => fail(error));
    }
    verdicts.forEach((tell) => tell());
  }
}
