import type { Updateable } from 'kysely';
import { groupBy } from '@/domain/groupBy';
import type { Assignment, Audit } from '@/domain/schemas/audit';
import { statusOf } from '@/domain/status';
import type { Change } from '../db/change';
import type { Db, Tables } from '../db/tables';

export interface StoredAudit {
  audit: Audit;
  /** Those who were taken off the audit, as they last stood. */
  former: Assignment[];
  row: Tables['audits'];
}

const toAssignment = (row: Tables['assignments']): Assignment => ({
  auditId: row.auditId,
  userId: row.userId,
  isLead: Boolean(row.isLead),
  response: row.response,
  reason: row.reason,
  sectionIds: JSON.parse(row.sectionIds),
  replacedUserIds: JSON.parse(row.replacedUserIds),
});

const byAudit = async <Row extends { auditId: string }>(query: { execute(): Promise<Row[]> }) =>
  groupBy(await query.execute(), (row) => row.auditId);

/** Any number of audits in five queries, in the order of their last change. */
export async function loadAudits(db: Db, ids: readonly string[]): Promise<StoredAudit[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('audits').selectAll().where('id', 'in', ids).orderBy('revision').execute();
  const members = await byAudit(
    db.selectFrom('assignments').selectAll().where('auditId', 'in', ids).orderBy('position'),
  );
  const steps = await byAudit(
    db.selectFrom('auditSteps').selectAll().where('auditId', 'in', ids).orderBy('position'),
  );
  const requests = await byAudit(
    db
      .selectFrom('rescheduleRequests')
      .select(['id', 'auditId', 'byUserId', 'proposedStart', 'proposedEnd', 'reason', 'status'])
      .where('auditId', 'in', ids)
      .orderBy('revision'),
  );
  const submissions = await byAudit(
    db
      .selectFrom('sectionSubmissions')
      .select(['auditId', 'sectionId', 'submittedBy', 'submittedAt'])
      .where('auditId', 'in', ids)
      .orderBy('revision'),
  );

  return rows.map((row) => {
    const everyone = members.get(row.id) ?? [];
    const taken = steps.get(row.id) ?? [];
    const audit: Audit = {
      id: row.id,
      orgId: row.orgId,
      unitId: row.unitId,
      templateId: row.templateId,
      templateVersion: row.templateVersion,
      templateName: row.templateName,
      sectionCount: row.sectionCount,
      startDate: row.startDate,
      endDate: row.endDate,
      status: row.status,
      startedAt: row.startedAt,
      calledOffReason: row.calledOffReason,
      workflowStep: taken.length,
      workflowSteps: JSON.parse(row.workflowSteps),
      steps: taken.map(({ step, byUserId, takenAt, note, overrideReason }) => ({
        step,
        byUserId,
        takenAt,
        note,
        overrideReason,
      })),
      riskMultipliers: JSON.parse(row.riskMultipliers),
      gradeBands: JSON.parse(row.gradeBands),
      score: row.score,
      grade: row.grade,
      criticalFailures: row.criticalFailures,
      assignments: everyone.filter((member) => member.removedRevision === null).map(toAssignment),
      rescheduleRequests: requests.get(row.id) ?? [],
      sectionSubmissions: submissions.get(row.id) ?? [],
      updatedAt: row.updatedAt,
    };
    return {
      audit,
      former: everyone.filter((member) => member.removedRevision !== null).map(toAssignment),
      row,
    };
  });
}

type Columns = Updateable<Tables['audits']>;

/** Marks an audit as changed, which brings it into the next pull. */
export async function touchAudit(
  { db, revision, at }: Change,
  id: string,
  columns: Columns = {},
): Promise<void> {
  await db
    .updateTable('audits')
    .set({ ...columns, revision, updatedAt: at })
    .where('id', '=', id)
    .execute();
}

/** Ends every change to an audit's progress: stores the columns, and the status that follows from `audit`. */
export async function advanceAudit(change: Change, audit: Audit, columns: Columns = {}): Promise<Audit> {
  const status = statusOf(audit);
  const approvedAt = status === 'approved' && audit.status !== status ? change.at : undefined;
  await touchAudit(change, audit.id, { ...columns, status, approvedAt });
  return { ...audit, status, updatedAt: change.at };
}

/** As `advanceAudit`, for a caller that does not hold the audit as it now stands. */
export async function settleAudit(change: Change, id: string, columns: Columns = {}): Promise<Audit> {
  await touchAudit(change, id, columns);
  const [{ audit }] = (await loadAudits(change.db, [id])) as [StoredAudit];
  return statusOf(audit) === audit.status ? audit : advanceAudit(change, audit);
}

/** The columns that move an audit. Its old dates are kept: a start made offline is judged against them too. */
export function movedTo({ row }: StoredAudit, startDate: string, endDate: string): Columns {
  if (startDate === row.startDate && endDate === row.endDate) return {};
  return { startDate, endDate, earlierDates: JSON.stringify(datesEverHeld(row)) };
}

export const datesEverHeld = ({
  earlierDates,
  startDate,
  endDate,
}: Tables['audits']): Pick<Audit, 'startDate' | 'endDate'>[] => [
  ...JSON.parse(earlierDates),
  { startDate, endDate },
];
