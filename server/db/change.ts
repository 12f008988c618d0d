import { randomBytes } from 'node:crypto';
import { isoTime } from '@/domain/dates';
import type { Organisation } from '@/domain/schemas/organisation';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { toOrganisation } from '../organisation/store';
import type { Db } from './tables';

/** One write, made whole or not at all. Everything that it stores carries its `revision`. */
export interface Change {
  server: ServerContext;
  db: Db;
  caller: Caller;
  organisation: Organisation;
  revision: number;
  now: number;
  at: string;
}

export const newNonce = (): string => randomBytes(9).toString('base64url');

/**
 * Takes the organisation's next revision. Its row stays locked until commit, so an organisation's
 * writes run one at a time, on any number of servers, and revisions are in commit order.
 */
export async function beginChange(server: ServerContext, db: Db, caller: Caller): Promise<Change> {
  const row = await db
    .updateTable('organisations')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', caller.orgId)
    .returningAll()
    .executeTakeFirstOrThrow();
  const { revision } = row;
  await db.insertInto('revisions').values({ orgId: row.id, revision, nonce: newNonce() }).execute();
  const now = server.now();
  return { server, db, caller, organisation: toOrganisation(row), revision, now, at: isoTime(now) };
}

export const write = <Result>(
  server: ServerContext,
  caller: Caller,
  work: (change: Change) => Promise<Result>,
): Promise<Result> =>
  server.writes.add(caller.orgId, async (db) => work(await beginChange(server, db, caller)));

/** Several reads that see one state of the database. */
export const snapshot = <Result>(server: ServerContext, read: (db: Db) => Promise<Result>): Promise<Result> =>
  server.db.transaction().setIsolationLevel('repeatable read').execute(read);

/** A time from a phone's clock. One that is missing, or in the future, is the time of receipt. */
export const receivedTime = (change: Change, sent: string | undefined): string =>
  sent === undefined ? change.at : isoTime(Math.min(Date.parse(sent), change.now));
