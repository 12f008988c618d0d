import type { LogEntry } from '@/domain/schemas/audit';
import type { Change } from '../db/change';
import type { Db } from '../db/tables';

/** Writes a change's one line in the append-only log. */
export async function log(change: Change, action: string, detail: string, auditId?: string): Promise<void> {
  const { db, caller, revision, at } = change;
  await db
    .insertInto('logEntries')
    .values({
      orgId: caller.orgId,
      revision,
      auditId,
      at,
      actorId: caller.id,
      actorName: caller.name,
      action,
      detail,
    })
    .execute();
}

export const logOfAudit = (db: Db, auditId: string): Promise<LogEntry[]> =>
  db
    .selectFrom('logEntries')
    .select(['at', 'actorId', 'actorName', 'action', 'detail'])
    .where('auditId', '=', auditId)
    .orderBy('revision')
    .execute();
