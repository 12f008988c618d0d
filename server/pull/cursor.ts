import type { Db } from '../db/tables';

/** A record's place in the pull's order: by revision, then by stream, then by id. */
export interface Position {
  revision: number;
  stream: number;
  id: string;
}

export interface Cursor {
  /** The revision at which the cursor was issued. */
  head: number;
  /** The revision at which the last finished pull ended; 0 during a first pull. */
  base: number;
  /** The revision at which the unfinished pull began. */
  began: number;
  /** The last record of the page before. Missing when the pull finished. */
  after?: Position;
}

const FORMAT = /^(\d{1,15})\.([\w-]{12})(?:\.(\d{1,15})\.(\d{1,15})\.(\d{1,15})\.(\d)\.([0-9a-f-]{36}))?$/;

const nonceOf = async (db: Db, orgId: string, revision: number) =>
  (
    await db
      .selectFrom('revisions')
      .select('nonce')
      .where((eb) => eb.and({ orgId, revision }))
      .executeTakeFirst()
  )?.nonce;

export async function issueCursor(
  db: Db,
  orgId: string,
  { head, base, began, after }: Cursor,
): Promise<string> {
  const page = after ? [base, began, after.revision, after.stream, after.id] : [];
  return [head, await nonceOf(db, orgId, head), ...page].join('.');
}

/**
 * Reads a cursor that this database issued. After a restore the counter reaches the same numbers
 * again, but with other nonces, so a cursor from the lost history is never taken for a current one.
 */
export async function knownCursor(db: Db, orgId: string, text: string): Promise<Cursor | undefined> {
  const [, issuedAt, nonce, base, began, revision, stream, id] = FORMAT.exec(text) ?? [];
  const head = Number(issuedAt);
  if (nonce === undefined || nonce !== (await nonceOf(db, orgId, head))) return undefined;
  if (id === undefined) return { head, base: head, began: head };
  const after = { revision: Number(revision), stream: Number(stream), id };
  return { head, base: Number(base), began: Number(began), after };
}
