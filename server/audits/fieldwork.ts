import { Problem } from '@/domain/problems';
import type { AssignmentResponseInput, Audit } from '@/domain/schemas/audit';
import { isInStartWindow } from '@/domain/status';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { type Change, receivedTime, write } from '../db/change';
import { log } from '../log/log';
import { notify } from '../notices/notifier';
import { lastPlaceOn, placeOn, refuseIfPast, workedAudit } from './access';
import { advanceAudit, datesEverHeld, settleAudit } from './store';
import { supervisorsOf } from './team';

/** Remembers a response's id. A refusal rolls this back with the rest. */
async function isFirstReceipt({ db, caller }: Change, auditId: string, id: string): Promise<boolean> {
  const inserted = await db
    .insertInto('assignmentReceipts')
    .values({ auditId, userId: caller.id, id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted !== undefined;
}

export const respondToAssignment = (
  server: ServerContext,
  caller: Caller,
  auditId: string,
  input: AssignmentResponseInput,
): Promise<Audit> =>
  write(server, caller, async (change) => {
    const stored = await workedAudit(change.db, caller, auditId);
    const { id, response } = input;
    const reason = response === 'rejected' ? input.reason : null;
    if (response === 'rejected' && !reason) throw new Problem('reason_required');
    if (id !== undefined && !(await isFirstReceipt(change, auditId, id))) return stored.audit;
    const last = lastPlaceOn(stored, caller);
    if (last?.response === response && last.reason === reason) return stored.audit;
    if (!placeOn(stored.audit, caller)) throw new Problem('not_assigned', 'You are no longer on this audit.');
    if (response === 'rejected') refuseIfPast(stored.audit);

    await change.db
      .updateTable('assignments')
      .set({ response, reason })
      .where((eb) => eb.and({ auditId, userId: caller.id }))
      .execute();
    const audit = await settleAudit(change, auditId);
    if (reason) {
      await notify(change, audit, {
        kind: 'rejected',
        to: await supervisorsOf(change, audit),
        text: (name) => `${caller.name} rejected ${name}: “${reason}”`,
      });
    }
    await log(
      change,
      response,
      reason ? `Rejected the assignment: “${reason}”` : 'Accepted the assignment.',
      auditId,
    );
    return audit;
  });

export const startAudit = (
  server: ServerContext,
  caller: Caller,
  id: string,
  input: { startedAt?: string },
): Promise<Audit> =>
  write(server, caller, async (change) => {
    const stored = await workedAudit(change.db, caller, id);
    const { audit, row } = stored;
    const hadAccepted = row.startedBy === caller.id || lastPlaceOn(stored, caller)?.response === 'accepted';
    if (audit.startedAt !== null && hadAccepted) return audit;
    if (placeOn(audit, caller)?.response !== 'accepted') throw new Problem('not_assigned');
    refuseIfPast(audit);

    const startedAt = receivedTime(change, input.startedAt);
    if (!isInStartWindow(datesEverHeld(row), change.organisation.timeZone, Date.parse(startedAt))) {
      throw new Problem('outside_window');
    }
    await log(change, 'started', 'Started the audit.', id);
    return advanceAudit(change, { ...audit, startedAt }, { startedAt, startedBy: caller.id });
  });
