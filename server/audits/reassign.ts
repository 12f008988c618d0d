import { assignmentOf, submissionOf } from '@/domain/access';
import { Problem } from '@/domain/problems';
import type { Assignment, Audit, AuditDetail } from '@/domain/schemas/audit';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { write } from '../db/change';
import { log } from '../log/log';
import { managedAudit, refuseIfPast } from './access';
import { detailOf } from './detail';
import { settleAudit } from './store';
import { announceSchedule, namesOf, newAssignment, saveTeam } from './team';

/** A successor who is already on the audit adds the place to their own, and an acceptance stands. */
function succeed(audit: Audit, leaver: Assignment, userId: string): Assignment {
  const own = assignmentOf(audit, userId) ?? newAssignment(audit.id, userId);
  const replaced = new Set([...own.replacedUserIds, ...leaver.replacedUserIds, leaver.userId]);
  replaced.delete(userId);
  return {
    ...own,
    isLead: own.isLead || leaver.isLead,
    response: own.response === 'accepted' ? 'accepted' : 'pending',
    reason: null,
    sectionIds: [...own.sectionIds, ...leaver.sectionIds.filter((id) => !submissionOf(audit, id))],
    replacedUserIds: [...replaced],
  };
}

export const reassign = (
  server: ServerContext,
  caller: Caller,
  id: string,
  { fromUserId, toUserId }: { fromUserId: string; toUserId: string },
): Promise<AuditDetail> =>
  write(server, caller, async (change) => {
    const { audit: before } = await managedAudit(change.db, caller, id);
    const leaver = assignmentOf(before, fromUserId);
    if (!leaver) {
      const isRepeat = assignmentOf(before, toUserId)?.replacedUserIds.includes(fromUserId);
      if (isRepeat) return detailOf(change, before);
      throw new Problem('invalid_value', 'fromUserId: This person is not on the audit.');
    }
    if (fromUserId === toUserId) throw new Problem('invalid_value', 'toUserId: Choose another auditor.');
    refuseIfPast(before);

    const team = before.assignments
      .filter((member) => member.userId !== toUserId)
      .map((member) => (member === leaver ? succeed(before, leaver, toUserId) : member));
    await saveTeam(change, id, before.assignments, team);
    const audit = await settleAudit(change, id);
    await announceSchedule(change, before, audit);
    const [from, to] = [await namesOf(change, [fromUserId]), await namesOf(change, [toUserId])];
    await log(change, 'reassigned', `Reassigned the audit from ${from} to ${to}.`, id);
    return detailOf(change, audit);
  });
