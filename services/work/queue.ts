import { IN_LIST, type Sql } from '../db/database';
import { findItems, removeItems, requeue } from '../db/outbox';
import type { ItemError, ItemKind } from '../db/outboxItem';
import type { WorkContext } from './context';
import { removeFiles } from './evidence';

const LISTED_ITEMS = 200;
const UNSENT = `state IN ('pending', 'failed') AND kind <> 'noticeRead'`;

export interface QueueItem {
  key: string;
  kind: ItemKind;
  state: 'pending' | 'failed';
  title: string;
  unitName: string;
  attempts: number;
  error: ItemError | null;
}

export interface Queue {
  /** Pending and failed together. */
  total: number;
  failed: number;
  countByAudit: Record<string, number | undefined>;
  /** The head of the queue, failed items first. */
  items: QueueItem[];
}

export async function readQueue(sql: Sql): Promise<Queue> {
  const counts = await sql.all<{ auditId: string; total: number; failed: number }>(
    `SELECT auditId, count(*) AS total, sum(state = 'failed') AS failed FROM outbox WHERE ${UNSENT} GROUP BY auditId`,
  );
  const rows = await sql.all<Omit<QueueItem, 'error'> & { error: string | null }>(
    `SELECT key, kind, state, title, unitName, attempts, error FROM outbox
     WHERE seq IN (SELECT seq FROM outbox WHERE ${UNSENT} ORDER BY state, seq LIMIT ?) ORDER BY state, seq`,
    LISTED_ITEMS,
  );
  return {
    total: counts.reduce((sum, row) => sum + row.total, 0),
    failed: counts.reduce((sum, row) => sum + row.failed, 0),
    countByAudit: Object.fromEntries(counts.map((row) => [row.auditId, row.total])),
    items: rows.map((row) => ({
      ...row,
      error: row.error === null ? null : (JSON.parse(row.error) as ItemError),
    })),
  };
}

/** No keys means every failed item. */
const failedAmong = (keys?: readonly string[]): [string, ...string[]] =>
  keys ? [`state = 'failed' AND key ${IN_LIST}`, JSON.stringify(keys)] : [`state = 'failed'`];

export async function retryItems({ store, onQueued }: WorkContext, keys?: readonly string[]): Promise<void> {
  await store.write((sql) => requeue(sql, ...failedAmong(keys)));
  onQueued();
}

/** Discards failed items. An issue takes its responses with it, and either takes its evidence. */
export async function discardItems({ store, media }: WorkContext, keys?: readonly string[]): Promise<void> {
  const discarded = await store.write(async (sql) => {
    const chosen = await findItems(sql, ...failedAmong(keys));
    const carried = await findItems(
      sql,
      `state IN ('pending', 'failed') AND (parent ${IN_LIST} OR issueId ${IN_LIST})`,
      JSON.stringify(chosen.map((item) => item.key)),
      JSON.stringify(chosen.filter((item) => item.kind === 'issue').map((item) => item.issueId)),
    );
    await removeItems(sql, [...chosen, ...carried]);
    return [...chosen, ...carried];
  });
  await removeFiles(media, discarded);
}
