import { assignmentOf, canAudit } from '@/domain/access';
import { Problem } from '@/domain/problems';
import type { Assignment, Audit } from '@/domain/schemas/audit';
import { describeDates } from '@/domain/wording';
import type { Change } from '../db/change';
import { notify } from '../notices/notifier';
import { managerIds, peopleById } from '../users/store';
import { touchAudit } from './store';

type Member = Pick<Assignment, 'userId'>;

export const userIdsOf = (team: readonly Member[]): string[] => team.map((member) => member.userId);

const missingFrom = (team: readonly Member[], candidates: readonly Member[]) =>
  userIdsOf(candidates).filter((id) => !userIdsOf(team).includes(id));

export const newAssignment = (auditId: string, userId: string): Assignment => ({
  auditId,
  userId,
  isLead: false,
  response: 'pending',
  reason: null,
  sectionIds: [],
  replacedUserIds: [],
});

/** Leads, admins and whoever heads the audit. */
export const supervisorsOf = async ({ db }: Change, audit: Audit): Promise<string[]> => [
  ...(await managerIds(db, audit.orgId)),
  ...userIdsOf(audit.assignments.filter((member) => member.isLead)),
];

/** The names of people, for the log. */
export const namesOf = async ({ db, caller }: Change, ids: readonly string[]): Promise<string> =>
  (await peopleById(db, caller.orgId, ids)).map((person) => person.displayName).join(', ');

/** Replaces an audit's team. Those who leave keep their row, and their open requests are declined. */
export async function saveTeam(
  change: Change,
  auditId: string,
  before: readonly Assignment[],
  team: readonly Assignment[],
): Promise<void> {
  const { db, caller, revision } = change;
  const [joining, leaving] = [missingFrom(before, team), missingFrom(team, before)];
  const able = (await peopleById(db, caller.orgId, joining)).filter(
    ({ role, active }) => active && canAudit(role),
  );
  if (able.length < joining.length) {
    throw new Problem('invalid_value', 'Only an active auditor, lead or admin can be assigned to an audit.');
  }

  await db
    .deleteFrom('assignments')
    .where('auditId', '=', auditId)
    .where('userId', 'in', userIdsOf(team))
    .execute();
  const rows = team.map((member, position) => ({
    ...member,
    position,
    isLead: Number(member.isLead),
    sectionIds: JSON.stringify(member.sectionIds),
    replacedUserIds: JSON.stringify(member.replacedUserIds),
  }));
  await db.insertInto('assignments').values(rows).execute();

  if (leaving.length > 0) {
    await db
      .updateTable('assignments')
      .set({ removedRevision: revision })
      .where('auditId', '=', auditId)
      .where('userId', 'in', leaving)
      .execute();
    await db
      .updateTable('rescheduleRequests')
      .set({ status: 'declined' })
      .where((eb) => eb.and({ auditId, status: 'open' }))
      .where('byUserId', 'in', leaving)
      .execute();
  }
  if (joining.length + leaving.length > 0) {
    await touchAudit(change, auditId, { teamRevision: revision });
    // A newcomer's pull has passed these issues by.
    await db.updateTable('issues').set({ revision }).where('auditId', '=', auditId).execute();
  }
}

const termsFor = (audit: Audit, userId: string) => {
  const { isLead, sectionIds = [] } = assignmentOf(audit, userId) ?? {};
  return [
    audit.unitId,
    audit.templateId,
    audit.startDate,
    audit.endDate,
    isLead,
    ...[...sectionIds].sort(),
  ].join();
};

/** Tells those who joined, those who left, and those who stay on different terms. */
export async function announceSchedule(
  change: Change,
  before: Audit | undefined,
  audit: Audit,
): Promise<void> {
  const actor = change.caller.name;
  const dates = describeDates(audit.startDate, audit.endDate);
  const joining = missingFrom(before?.assignments ?? [], audit.assignments);
  await notify(change, audit, {
    kind: 'assigned',
    to: joining,
    text: (name) => `${actor} assigned you to ${name}, ${dates}.`,
  });
  if (!before) return;
  await notify(change, before, {
    kind: 'unassigned',
    to: missingFrom(audit.assignments, before.assignments),
    text: (name) => `${actor} took you off ${name}.`,
  });
  await notify(change, audit, {
    kind: 'schedule_changed',
    to: userIdsOf(audit.assignments).filter(
      (id) => !joining.includes(id) && termsFor(before, id) !== termsFor(audit, id),
    ),
    text: (name) => `${actor} changed the schedule of ${name}, which is set for ${dates}.`,
  });
}
