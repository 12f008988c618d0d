import { submissionOf } from '@/domain/access';
import { checklistOf } from '@/domain/checklist';
import { approvalHoldOf, checkGates, looseEndsOf } from '@/domain/gates';
import { unpackValues } from '@/domain/packedAnswers';
import { Problem } from '@/domain/problems';
import type { Audit, StepInput } from '@/domain/schemas/audit';
import { SUBMIT_STEP } from '@/domain/schemas/template';
import { scoreOf } from '@/domain/scoring';
import { allSectionsSubmitted, checkStep } from '@/domain/status';
import { describeScore } from '@/domain/wording';
import { standingLines } from '../answers/store';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { type Change, receivedTime, write } from '../db/change';
import { found } from '../db/rows';
import { evidenceOfAudits } from '../evidence/store';
import { log } from '../log/log';
import { notify } from '../notices/notifier';
import { managerIds } from '../users/store';
import { lockFor, managedAudit, reachableAudit, seesAudit, workedAudit } from './access';
import { detailOf } from './detail';
import { advanceAudit } from './store';
import { userIdsOf } from './team';

export const submitSection = (
  server: ServerContext,
  caller: Caller,
  auditId: string,
  sectionId: string,
  input: { submittedAt?: string },
): Promise<Audit> =>
  write(server, caller, async (change) => {
    const { db, revision } = change;
    const { audit } = await workedAudit(db, caller, auditId);
    const template = await server.templates.get(db, audit);
    const section = found(template.sections.find(({ id }) => id === sectionId));
    if (submissionOf(audit, sectionId)?.submittedBy === caller.id) return audit;
    const lock = lockFor(audit, sectionId, caller);
    if (lock) throw new Problem(lock);

    const submission = {
      auditId,
      sectionId,
      submittedBy: caller.id,
      submittedAt: receivedTime(change, input.submittedAt),
    };
    const submitted = { ...audit, sectionSubmissions: [...audit.sectionSubmissions, submission] };
    const isLast = allSectionsSubmitted(submitted);
    const checklist = checklistOf(template);
    // The last section is followed by the score, which needs every answer.
    const scope = isLast ? { auditId } : { auditId, sectionId };
    const answers = unpackValues(await standingLines(db, scope), checklist.questions);
    checkGates(section.questions, {
      answers,
      evidence: await evidenceOfAudits(db, [auditId]),
      issues: await db.selectFrom('issues').select('questionId').where('auditId', '=', auditId).execute(),
    });
    await db
      .insertInto('sectionSubmissions')
      .values({ ...submission, revision })
      .execute();

    const result = isLast ? scoreOf(checklist.questions, answers, audit) : undefined;
    const outcome = result ? ` Result: ${describeScore(result)}.` : '';
    await log(change, 'section_submitted', `Submitted the section “${section.title}”.${outcome}`, auditId);
    return advanceAudit(change, { ...submitted, ...result }, result);
  });

/** The reason that lets the last step pass over missing files or late work, or null if there are none. */
async function overrideFor(change: Change, audit: Audit, reason: StepInput['overrideReason']) {
  const hold = approvalHoldOf(looseEndsOf(await detailOf(change, audit)));
  if (!hold) return null;
  if (!reason) throw new Problem(hold);
  return reason;
}

async function announceStep(change: Change, audit: Audit, step: string): Promise<void> {
  const actor = change.caller.name;
  if (step === SUBMIT_STEP) {
    const to = await managerIds(change.db, audit.orgId);
    await notify(change, audit, {
      kind: 'submitted',
      to,
      text: (name) => `${actor} submitted ${name} for review.`,
    });
  } else if (audit.status === 'approved') {
    const to = userIdsOf(audit.assignments);
    await notify(change, audit, { kind: 'approved', to, text: (name) => `${actor} approved ${name}.` });
  }
}

export const takeStep = (
  server: ServerContext,
  caller: Caller,
  auditId: string,
  input: StepInput,
): Promise<Audit> =>
  write(server, caller, async (change) => {
    const { db, at } = change;
    const { step } = input;
    const { audit: before } = await (step === SUBMIT_STEP ? reachableAudit : managedAudit)(
      db,
      caller,
      auditId,
    );
    if (checkStep(before, step) === 'repeat') return before;
    if (!seesAudit(caller, before)) throw new Problem('not_assigned', 'You are no longer on this audit.');

    const isLast = step === before.workflowSteps.at(-1);
    const overrideReason = isLast ? await overrideFor(change, before, input.overrideReason) : null;
    const note = input.note || null;
    const position = before.workflowStep;
    const taken = { step, byUserId: caller.id, takenAt: at, note, overrideReason };
    await db
      .insertInto('auditSteps')
      .values({ ...taken, auditId, position })
      .execute();
    const steps = [...before.steps, taken];
    const audit = await advanceAudit(change, { ...before, steps, workflowStep: position + 1 });
    await announceStep(change, audit, step);
    const remarks = [
      note && ` Note: “${note}”`,
      overrideReason && ` Reason to go ahead: “${overrideReason}”`,
    ];
    await log(change, 'step_taken', `Took the step “${step}”.${remarks.filter(Boolean).join('')}`, auditId);
    return audit;
  });
