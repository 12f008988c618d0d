import type { Notice } from '@/domain/schemas/pull';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { write } from '../db/change';
import { inSlices } from '../db/rows';
import type { Db } from '../db/tables';

export async function noticesById(db: Db, ids: readonly string[]): Promise<Notice[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('notices')
    .select(['id', 'kind', 'text', 'auditId', 'issueId', 'createdAt', 'read'])
    .where('id', 'in', ids)
    .orderBy('revision')
    .execute();
  return rows.map((row) => ({ ...row, read: Boolean(row.read) }));
}

export const markRead = (server: ServerContext, caller: Caller, ids: readonly string[]): Promise<void> =>
  write(server, caller, ({ db, revision }) =>
    inSlices(ids, (slice) =>
      db
        .updateTable('notices')
        .set({ read: 1, revision })
        .where('id', 'in', slice)
        .where((eb) => eb.and({ userId: caller.id, read: 0 })),
    ),
  );
