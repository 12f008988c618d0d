import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { AnswerView, AuditView } from '@/services/work/views';

/** The audits on screen. Null for one that is not on this device. */
type OpenAudits = Readonly<Record<string, AuditView | null | undefined>>;

export const auditShown = createAction<{ auditId: string; view: AuditView | null }>('openAudits/shown');
export const answerSaved = createAction<{ auditId: string; answer: AnswerView }>('openAudits/answerSaved');
export const auditClosed = createAction<string>('openAudits/closed');

/** A plain reducer, since this is the path of every tap and Immer would walk each answer of the audit. */
export function openAudits(state: OpenAudits = {}, action: UnknownAction): OpenAudits {
  if (answerSaved.match(action)) {
    const { auditId, answer } = action.payload;
    const view = state[auditId];
    if (!view) return state;
    return { ...state, [auditId]: { ...view, answers: { ...view.answers, [answer.questionId]: answer } } };
  }
  if (auditShown.match(action)) {
    // What has not changed keeps its identity, so its row is not drawn again.
    const { auditId, view } = action.payload;
    return { ...state, [auditId]: copyWithStructuralSharing(state[auditId], view) };
  }
  return auditClosed.match(action) ? { ...state, [action.payload]: undefined } : state;
}
