import { Problem } from '@/domain/problems';
import { type Evidence, mediaTypes } from '@/domain/schemas/evidence';
import { auditInOrganisation, seesAudit } from '../audits/access';
import type { Caller } from '../auth/caller';
import type { Db, Tables } from '../db/tables';
import { issuesVisibleTo } from '../issues/visibility';

export type EvidenceRow = Tables['evidence'];

/** Where the file lies below the media folder. Every part is an id or comes from our own list of types. */
export const remoteKeyOf = ({ orgId, auditId, id, kind, mimeType }: EvidenceRow): string =>
  `${orgId}/${auditId}/${id}.${mediaTypes[kind][mimeType]}`;

const toEvidence = (row: EvidenceRow): Evidence => ({
  id: row.id,
  auditId: row.auditId,
  questionId: row.questionId,
  issueId: row.issueId,
  responseId: row.responseId,
  kind: row.kind,
  mimeType: row.mimeType,
  sizeBytes: row.sizeBytes,
  sha256: row.sha256,
  durationS: row.durationS,
  capturedAt: row.capturedAt,
  capturedBy: row.capturedBy,
  remoteKey: row.uploaded ? remoteKeyOf(row) : null,
  uploadState: row.uploaded ? 'done' : 'pending',
  late: Boolean(row.late),
  ...JSON.parse(row.place),
});

const inCaptureOrder = (db: Db) => db.selectFrom('evidence').selectAll().orderBy('capturedAt').orderBy('id');

/** The evidence of audits and their questions, without that of their issues. */
export async function evidenceOfAudits(db: Db, auditIds: readonly string[]): Promise<Evidence[]> {
  if (auditIds.length === 0) return [];
  return (
    await inCaptureOrder(db).where('auditId', 'in', auditIds).where('issueId', 'is', null).execute()
  ).map(toEvidence);
}

export const evidenceOfIssues = async (db: Db, issueIds: readonly string[]): Promise<Evidence[]> =>
  (await inCaptureOrder(db).where('issueId', 'in', issueIds).execute()).map(toEvidence);

async function seesEvidence(db: Db, caller: Caller, row: EvidenceRow): Promise<boolean> {
  if (row.capturedBy === caller.id) return true;
  if (row.issueId === null)
    return seesAudit(caller, (await auditInOrganisation(db, caller, row.auditId)).audit);
  return (await issuesVisibleTo(db, caller).select('id').where('id', '=', row.issueId).execute()).length > 0;
}

export async function findVisibleEvidence(
  db: Db,
  caller: Caller,
  id: string,
): Promise<EvidenceRow | undefined> {
  const row = await db
    .selectFrom('evidence')
    .selectAll()
    .where((eb) => eb.and({ id, orgId: caller.orgId }))
    .executeTakeFirst();
  return row && (await seesEvidence(db, caller, row)) ? row : undefined;
}

export async function ownEvidence(db: Db, caller: Caller, id: string): Promise<EvidenceRow> {
  const row = await findVisibleEvidence(db, caller, id);
  if (!row) throw new Problem('not_found', 'The server has no record of this evidence.');
  if (row.capturedBy !== caller.id) {
    throw new Problem('not_your_evidence', 'Only the person who captured this evidence can upload it.');
  }
  return row;
}
