import { IN_LIST } from '../db/database';
import type { Item } from '../db/outboxItem';
import { removeFiles } from '../work/evidence';
import type { SyncContext } from './context';

type Sweeping = Pick<SyncContext, 'store' | 'media'>;

const RESEND_WINDOW_MS = 30 * 24 * 60 * 60 * 1000;

const resendableSince = ({ store }: Sweeping) => (store.settings.serverTime ?? 0) - RESEND_WINDOW_MS;

/**
 * A file leaves once the server has verified it and its audit is submitted, or else its issue is closed.
 * That of an audit which was called off or taken away leaves when no likely restore would need it.
 */
export async function releaseFiles(context: Sweeping): Promise<void> {
  const { store, media } = context;
  const files = await store.use((sql) =>
    sql.all<Pick<Item, 'seq' | 'localPath'>>(
      `SELECT seq, localPath FROM outbox WHERE state = 'settled' AND kind = 'evidence' AND localPath IS NOT NULL
         AND coalesce(
           (SELECT status IN ('submitted', 'in_review', 'approved') FROM audits
            WHERE id = auditId AND status <> 'rejected'),
           (SELECT status = 'closed' FROM issues WHERE id = issueId),
           settledAt < ?)`,
      resendableSince(context),
    ),
  );
  if (files.length === 0) return;
  const seqs = JSON.stringify(files.map((file) => file.seq));
  await store.write((sql) => sql.run(`UPDATE outbox SET localPath = NULL WHERE seq ${IN_LIST}`, seqs));
  await removeFiles(media, files);
}

/** Removes files that no record points to. Only safe before anything can be captured. */
export async function sweepOrphans({ store, media }: Sweeping): Promise<void> {
  const rows = await store.use((sql) =>
    sql.all<{ localPath: string }>('SELECT localPath FROM outbox WHERE localPath IS NOT NULL'),
  );
  const recorded = new Set(rows.map((row) => row.localPath));
  const orphans = (await media.list()).filter((localPath) => !recorded.has(localPath));
  await removeFiles(
    media,
    orphans.map((localPath) => ({ localPath })),
  );
}

/** Forgets the sent work of finished audits once no likely restore of the server would need it again. */
export const forgetOldWork = (context: Sweeping) =>
  context.store.use((sql) =>
    sql.run(
      `DELETE FROM outbox WHERE state = 'settled' AND auditId IN (
         SELECT auditId FROM outbox WHERE auditId NOT IN (SELECT id FROM audits WHERE past = 0) GROUP BY auditId
         HAVING min(state = 'settled' AND localPath IS NULL) AND max(settledAt) < ?)`,
      resendableSince(context),
    ),
  );
