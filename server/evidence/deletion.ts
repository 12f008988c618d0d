import { deletionLockOf } from '@/domain/access';
import { Problem } from '@/domain/problems';
import { auditInOrganisation } from '../audits/access';
import { touchAudit } from '../audits/store';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { type Change, write } from '../db/change';
import { log } from '../log/log';
import { removeFiles } from './files';
import { type EvidenceRow, findVisibleEvidence, remoteKeyOf } from './store';

async function deleteRecord(change: Change, row: EvidenceRow): Promise<void> {
  const { db, caller, revision } = change;
  const { audit } = await auditInOrganisation(db, caller, row.auditId);
  const lock = deletionLockOf(audit, { ...row, late: Boolean(row.late) }, row.sectionId, caller.id);
  if (lock) throw new Problem(lock);
  await db.deleteFrom('evidence').where('id', '=', row.id).execute();
  await touchAudit(change, audit.id, { evidenceRevision: revision });
  await log(change, 'evidence_deleted', `Deleted a ${row.kind} file with SHA-256 ${row.sha256}.`, audit.id);
}

export async function deleteEvidence(server: ServerContext, caller: Caller, id: string): Promise<void> {
  const { row, isRepeat } = await write(server, caller, async (change) => {
    const visible = await findVisibleEvidence(change.db, caller, id);
    if (visible) await deleteRecord(change, visible);
    // An unknown id gets a tombstone too: its record may still be on its way.
    const tombstone = await change.db
      .insertInto('evidenceTombstones')
      .values({ id, userId: caller.id, remoteKey: visible && remoteKeyOf(visible) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    return { row: visible, isRepeat: tombstone === undefined };
  });
  if (row) await removeFiles(server, id, remoteKeyOf(row));
  else if (!isRepeat) throw new Problem('not_found');
}
