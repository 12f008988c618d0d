import type { Notice } from '@/domain/schemas/pull';
import type { Sql } from '../db/database';
import { enqueue } from '../db/outbox';
import { keyOf } from '../db/outboxItem';
import type { WorkContext } from './context';

export const listUnreadNotices = (sql: Sql) =>
  sql.documents<Notice>(
    `SELECT json FROM notices WHERE NOT EXISTS (SELECT 1 FROM outbox WHERE key = 'noticeRead:' || notices.id)
     ORDER BY json_extract(json, '$.createdAt') DESC`,
  );

export async function markNoticesRead(
  { store, onQueued }: WorkContext,
  ids: readonly string[],
): Promise<void> {
  await store.write(async (sql) => {
    for (const id of ids) {
      const key = keyOf('noticeRead', id);
      await enqueue(sql, { key, kind: 'noticeRead', auditId: '', title: '', unitName: '', payload: { id } });
    }
  });
  onQueued();
}
