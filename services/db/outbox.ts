import type { SqlValue } from '../ports';
import { IN_LIST, type Sql } from './database';
import type { Item, ItemError, ItemFields, ItemKind, ItemState, Payloads } from './outboxItem';

const TITLE_LENGTH = 120;

type Row = Omit<Item, 'payload' | 'error'> & { payload: string; error: string | null };
type Seen = Pick<Item, 'seq'>;

const seqList = (items: readonly Seen[]) => JSON.stringify(items.map((item) => item.seq));

export async function findItems(sql: Sql, where: string, ...params: SqlValue[]): Promise<Item[]> {
  const rows = await sql.all<Row>(`SELECT * FROM outbox WHERE ${where} ORDER BY seq`, ...params);
  return rows.map(
    (row) =>
      ({ ...row, payload: JSON.parse(row.payload), error: row.error && JSON.parse(row.error) }) as Item,
  );
}

export type NewItem<Kind extends ItemKind> = Pick<ItemFields, 'key' | 'auditId' | 'title' | 'unitName'> &
  Partial<ItemFields> & { kind: Kind; payload: Payloads[Kind] };

/** One statement, so the change, its pending flag and its seq are saved together or not at all. */
export async function enqueue<Kind extends ItemKind>(sql: Sql, item: NewItem<Kind>): Promise<void> {
  await sql.run(
    `INSERT OR REPLACE INTO outbox
       (key, kind, state, auditId, sectionId, issueId, parent, localPath, title, unitName, payload)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    item.key,
    item.kind,
    item.state ?? 'pending',
    item.auditId,
    item.sectionId ?? null,
    item.issueId ?? null,
    item.parent ?? null,
    item.localPath ?? null,
    Array.from(item.title.slice(0, 2 * TITLE_LENGTH))
      .slice(0, TITLE_LENGTH)
      .join(''),
    item.unitName,
    JSON.stringify(item.payload),
  );
}

/** Changes items by the seq that was sent, so one that has been edited since stays pending. */
export async function updatePending(
  sql: Sql,
  items: readonly Seen[],
  assignments: string,
  ...params: SqlValue[]
): Promise<number> {
  if (items.length === 0) return 0;
  const statement = `UPDATE outbox SET ${assignments} WHERE seq ${IN_LIST} AND +state = 'pending'`;
  return (await sql.run(statement, ...params, seqList(items))).changes;
}

export const conclude = (
  sql: Sql,
  items: readonly Seen[],
  state: ItemState,
  error: ItemError | null = null,
) => updatePending(sql, items, 'state = ?, error = ?', state, error && JSON.stringify(error));

export const countAttempt = (sql: Sql, items: readonly Seen[], error: ItemError) =>
  updatePending(
    sql,
    items,
    // Late evidence keeps its explanation while its file is still on the way.
    `attempts = attempts + 1, error = iif(json_extract(error, '$.kept'), error, ?)`,
    JSON.stringify(error),
  );

export const removeItems = (sql: Sql, items: readonly Seen[]) =>
  sql.run(`DELETE FROM outbox WHERE seq ${IN_LIST}`, seqList(items));

export const acknowledgedItems = (sql: Sql) => sql.all<Seen>(`SELECT seq FROM outbox WHERE state = 'sent'`);

export const settle = (sql: Sql, items: readonly Seen[], now: number) =>
  sql.run(
    `UPDATE outbox SET state = 'settled', settledAt = ? WHERE seq ${IN_LIST} AND +state = 'sent'`,
    now,
    seqList(items),
  );

/** Puts items back in the queue. Evidence sends its record again, unless its issue is not being resent. */
export async function requeue(sql: Sql, where: string, ...params: SqlValue[]): Promise<void> {
  await sql.run(
    `WITH chosen AS (SELECT key FROM outbox WHERE ${where})
     UPDATE outbox SET recorded = 0 WHERE key IN chosen AND (parent IS NULL OR parent IN chosen)`,
    ...params,
  );
  await sql.run(`UPDATE outbox SET state = 'pending', attempts = 0, error = NULL WHERE ${where}`, ...params);
}

const SEQ_EPOCH = Date.UTC(2026, 0);

/** A phone restored from its own backup keeps its device id, so its seq must not go back with it. */
export const advanceSeq = (sql: Sql, now: number) =>
  sql.run(
    `UPDATE sqlite_sequence SET seq = max(seq, CAST(? AS INTEGER)) WHERE name = 'outbox'`,
    Math.floor((now - SEQ_EPOCH) / 1000),
  );
