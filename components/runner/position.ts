import { sectionLockOf } from '@/domain/access';
import { resumeQuestion } from '@/domain/answers';
import { checklistOf } from '@/domain/checklist';
import type { AuditView } from '@/services/work/views';

/** Where the runner is asked to open. */
export interface Destination {
  sectionId?: string;
  questionId?: string;
  /** Set, and new each time, when a refused submission leads here. */
  refusedAt?: string;
}

/** The question to open at: the one asked for, or where this user left off, in the section or in their own sections. */
export function questionAt(
  view: AuditView | undefined,
  { sectionId, questionId }: Destination,
  userId: string,
) {
  if (!view?.template) return undefined;
  const asked = questionId ? checklistOf(view.template).byId.get(questionId) : undefined;
  const questions = view.template.sections
    .filter(({ id }) => (sectionId ? id === sectionId : sectionLockOf(view.audit, id, userId) === null))
    .flatMap((section) => section.questions);
  return asked ?? resumeQuestion(questions, view.answers, userId);
}
