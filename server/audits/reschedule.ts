import { randomUUID } from 'node:crypto';
import { Problem } from '@/domain/problems';
import type {
  Assignment,
  Audit,
  AuditDetail,
  RescheduleInput,
  RescheduleRequest,
} from '@/domain/schemas/audit';
import { describeDates } from '@/domain/wording';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { type Change, write } from '../db/change';
import { found, isRepeat } from '../db/rows';
import { log } from '../log/log';
import { notify } from '../notices/notifier';
import { managedAudit, placeOn, refuseIfPast, visibleAudit } from './access';
import { detailOf } from './detail';
import { movedTo, settleAudit } from './store';
import { saveTeam, supervisorsOf, userIdsOf } from './team';

export const requestReschedule = (
  server: ServerContext,
  caller: Caller,
  auditId: string,
  { id = randomUUID(), ...proposal }: RescheduleInput,
): Promise<AuditDetail> =>
  write(server, caller, async (change) => {
    const { db, revision } = change;
    const { audit: before } = await visibleAudit(db, caller, auditId);
    if (!placeOn(before, caller)) throw new Problem('not_assigned');
    const stored = before.rescheduleRequests.find((request) => request.id === id);
    if (isRepeat(stored, ({ byUserId }) => byUserId === caller.id)) return detailOf(change, before);
    refuseIfPast(before);

    await db
      .insertInto('rescheduleRequests')
      .values({ ...proposal, id, auditId, byUserId: caller.id, status: 'open', revision })
      .execute();
    const audit = await settleAudit(change, auditId);
    const wish = `to ${describeDates(proposal.proposedStart, proposal.proposedEnd)}: “${proposal.reason}”`;
    await notify(change, audit, {
      kind: 'reschedule_requested',
      to: await supervisorsOf(change, audit),
      text: (name) => `${caller.name} asked to move ${name} ${wish}`,
    });
    await log(change, 'reschedule_requested', `Asked to move the audit ${wish}`, auditId);
    return detailOf(change, audit);
  });

/** Whoever proposed the dates has accepted them. The others are asked again, unless they are at work already. */
async function askAgain(change: Change, audit: Audit, request: RescheduleRequest): Promise<void> {
  const team = audit.assignments.map((member): Assignment => {
    if (member.userId === request.byUserId) return { ...member, response: 'accepted', reason: null };
    return audit.startedAt === null ? { ...member, response: 'pending', reason: null } : member;
  });
  await saveTeam(change, audit.id, audit.assignments, team);
}

export const decideReschedule = (
  server: ServerContext,
  caller: Caller,
  { id: auditId, requestId }: { id: string; requestId: string },
  decision: 'approved' | 'declined',
): Promise<AuditDetail> =>
  write(server, caller, async (change) => {
    const stored = await managedAudit(change.db, caller, auditId);
    const request = found(stored.audit.rescheduleRequests.find(({ id }) => id === requestId));
    if (request.status === decision) return detailOf(change, stored.audit);
    if (request.status !== 'open')
      throw new Problem('wrong_status', `This request was already ${request.status}.`);

    const isApproved = decision === 'approved';
    if (isApproved) {
      refuseIfPast(stored.audit);
      await askAgain(change, stored.audit, request);
    }
    await change.db
      .updateTable('rescheduleRequests')
      .set({ status: decision })
      .where((eb) => eb.and({ auditId, id: requestId }))
      .execute();
    const { proposedStart, proposedEnd } = request;
    const audit = await settleAudit(
      change,
      auditId,
      isApproved ? movedTo(stored, proposedStart, proposedEnd) : {},
    );
    const dates = describeDates(proposedStart, proposedEnd);
    await notify(change, audit, {
      kind: `reschedule_${decision}`,
      to: isApproved ? userIdsOf(audit.assignments) : [request.byUserId],
      text: (name) => `${caller.name} ${isApproved ? 'moved' : 'declined to move'} ${name} to ${dates}.`,
    });
    await log(change, `reschedule_${decision}`, `The request to move to ${dates} was ${decision}.`, auditId);
    return detailOf(change, audit);
  });
