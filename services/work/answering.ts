import { canClear } from '@/domain/access';
import { isAnswered, isValidValue } from '@/domain/answers';
import { editTime } from '@/domain/conflicts';
import { isoTime } from '@/domain/dates';
import { Problem } from '@/domain/problems';
import { answerInput, type Answer } from '@/domain/schemas/answer';
import { enqueue } from '../db/outbox';
import { keyOf } from '../db/outboxItem';
import { belongingTo, checkUnlocked, questionOf, valid, type WorkContext } from './context';
import { ownAnswer } from './overlay';

export type AnswerChange = Partial<Pick<Answer, 'value' | 'remark' | 'issueDismissed'>>;

const content = answerInput.pick({ value: true, remark: true });

/** Saves one change to one answer, as one small row. */
export async function saveAnswer(
  { store, stamper, onQueued }: WorkContext,
  auditId: string,
  questionId: string,
  change: AnswerChange,
): Promise<void> {
  const replacesRefusal = await store.use(async (sql) => {
    const userId = store.settings.me.id;
    const view = await store.viewOf(sql, auditId);
    const question = questionOf(view, questionId);
    const previous = view.answers[questionId];
    const next = valid(content, { value: previous?.value ?? null, remark: previous?.remark, ...change });
    const value = isAnswered(next) ? next.value : null;
    checkUnlocked(view, question.sectionId, userId);
    if (!isValidValue(question.type, value)) throw new Problem('invalid_value');
    if (value === null && !canClear(view.audit, previous, userId)) throw new Problem('not_your_answer');

    const answeredAt = editTime(store.now(), previous);
    const { stamp, follow } = stamper.stampAt(answeredAt);
    const payload = {
      questionId,
      value,
      remark: next.remark || undefined,
      // A dismissal is of one "no", and goes when the value changes.
      issueDismissed:
        (change.issueDismissed ?? (value === previous?.value && previous.issueDismissed)) || undefined,
      answeredAt: isoTime(answeredAt),
      ...stamp,
    };
    const key = keyOf('answer', auditId, questionId);
    const { sectionId, text: title } = question;
    await enqueue(sql, { key, kind: 'answer', ...belongingTo(view), sectionId, title, payload });
    follow(key);
    store.showAnswer(auditId, ownAnswer({ payload, state: 'pending' }, previous, view.unit, userId));
    return view.refusals[questionId]?.key === key;
  });
  onQueued();
  if (replacesRefusal) await store.refresh();
}
