import { assignmentOf, submissionOf } from '@/domain/access';
import { isoTime } from '@/domain/dates';
import { checkGates } from '@/domain/gates';
import { Problem } from '@/domain/problems';
import { assignmentResponseInput, type AssignmentResponseInput } from '@/domain/schemas/audit';
import { SUBMIT_STEP } from '@/domain/schemas/template';
import { checkStep, isInStartWindow, isPast } from '@/domain/status';
import { enqueue, type NewItem } from '../db/outbox';
import { keyOf, type ItemKind } from '../db/outboxItem';
import { belongingTo, checkUnlocked, valid, type WorkContext } from './context';
import type { AuditView } from './views';

type Action<Kind extends ItemKind> = Pick<NewItem<Kind>, 'kind' | 'title' | 'payload' | 'sectionId'>;

/** Queues what `decide` returns. It returns null when the thing is already done, so a double tap is harmless. */
async function act<Kind extends ItemKind>(
  { store, onQueued }: WorkContext,
  auditId: string,
  decide: (view: AuditView, userId: string, now: number) => Action<Kind> | null,
): Promise<void> {
  await store.write(async (sql) => {
    const view = await store.viewOf(sql, auditId);
    const action = decide(view, store.settings.me.id, store.now());
    if (!action) return;
    const key = keyOf(action.kind, auditId, ...(action.sectionId ? [action.sectionId] : []));
    await enqueue(sql, { ...action, ...belongingTo(view), key });
  });
  onQueued();
}

export const respondToAssignment = (context: WorkContext, auditId: string, input: AssignmentResponseInput) =>
  act(context, auditId, ({ audit }, userId) => {
    const payload = valid(assignmentResponseInput, { ...input, id: context.newId() });
    const mine = assignmentOf(audit, userId);
    if (!mine) throw new Problem('not_assigned');
    if (isPast(audit)) throw new Problem('wrong_status');
    if (payload.response === 'rejected' && !payload.reason) throw new Problem('reason_required');
    if (mine.response === payload.response) return null;
    return { kind: 'assignment', title: payload.response === 'accepted' ? 'Accepted' : 'Rejected', payload };
  });

export const startAudit = (context: WorkContext, auditId: string) =>
  act(context, auditId, ({ audit }, userId, now) => {
    if (assignmentOf(audit, userId)?.response !== 'accepted') throw new Problem('not_assigned');
    if (audit.startedAt !== null) return null;
    if (isPast(audit)) throw new Problem('wrong_status');
    const timeZone = context.store.settings.organisation?.timeZone ?? 'UTC';
    if (!isInStartWindow([audit], timeZone, now)) throw new Problem('outside_window');
    return { kind: 'start', title: audit.templateName, payload: { startedAt: isoTime(now) } };
  });

export const submitSection = (context: WorkContext, auditId: string, sectionId: string) =>
  act(context, auditId, (view, userId, now) => {
    if (submissionOf(view.audit, sectionId)?.submittedBy === userId) return null;
    const section = view.template?.sections.find(({ id }) => id === sectionId);
    if (!section) throw new Problem('not_found');
    checkUnlocked(view, sectionId, userId);
    const questionIds = section.questions.filter(({ id }) => view.refusals[id]).map(({ id }) => id);
    if (questionIds.length > 0) throw new Problem('answers_refused', undefined, { questionIds });
    checkGates(section.questions, view);
    return { kind: 'section', sectionId, title: section.title, payload: { submittedAt: isoTime(now) } };
  });

export const submitAudit = (context: WorkContext, auditId: string) =>
  act(context, auditId, ({ audit }, _userId, now) =>
    checkStep(audit, SUBMIT_STEP) === 'repeat'
      ? null
      : { kind: 'submit', title: audit.templateName, payload: { takenAt: isoTime(now) } },
  );
