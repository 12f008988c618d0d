import type { BatchResult } from '@/domain/schemas/answer';
import type { Sql } from '../db/database';
import { conclude, findItems, removeItems, updatePending } from '../db/outbox';
import { keyOf, ofKind, type Item, type ItemError } from '../db/outboxItem';
import { adoptAnswers } from '../db/serverCopy';

// What the server's verdicts do to the outbox.

const markRecorded = (sql: Sql, evidence: readonly Item[], error: ItemError | null = null) =>
  updatePending(sql, evidence, 'recorded = 1, attempts = 0, error = ?', error && JSON.stringify(error));

/** Returns the evidence that a deletion has removed, whose files can now go. */
export async function acknowledge(sql: Sql, item: Item, carried: readonly Item[]): Promise<Item[]> {
  await conclude(sql, [item], 'sent');
  await markRecorded(sql, carried);
  if (item.kind !== 'deletion') return [];
  const deleted = await findItems(sql, 'key = ?', keyOf('evidence', item.payload.evidenceId));
  await removeItems(sql, deleted);
  return deleted;
}

/** A refused section reopens, and "Submit audit" is withdrawn with it. */
export async function refuse(sql: Sql, items: readonly Item[], error: ItemError): Promise<void> {
  await conclude(sql, items, 'failed', error);
  for (const section of ofKind(items, 'section')) {
    await sql.run(`DELETE FROM outbox WHERE key = ? AND state = 'pending'`, keyOf('submit', section.auditId));
  }
}

export async function recordBatch(sql: Sql, auditId: string, items: readonly Item[], result: BatchResult) {
  const refusals = new Map(
    result.refused.map((refusal) => [refusal.evidenceId ?? refusal.questionId, refusal]),
  );
  const errorOf = (id: string): ItemError | undefined => {
    const refusal = refusals.get(id);
    return refusal && { code: refusal.code, detail: refusal.detail, kept: refusal.kept };
  };

  const lostIds = new Set(result.conflicts.map((standing) => standing.questionId));
  const applied: Item[] = [];
  const lost: Item[] = [];
  for (const item of ofKind(items, 'answer')) {
    const error = errorOf(item.payload.questionId);
    if (error) await refuse(sql, [item], error);
    else (lostIds.has(item.payload.questionId) ? lost : applied).push(item);
  }
  await conclude(sql, applied, 'sent');
  await conclude(sql, lost, 'settled');
  await adoptAnswers(sql, auditId, result.conflicts);

  for (const item of ofKind(items, 'evidence')) {
    const error = errorOf(item.payload.id);
    // The file of a late record is still sent.
    if (error && !error.kept) await refuse(sql, [item], error);
    else await markRecorded(sql, [item], error);
  }
}
