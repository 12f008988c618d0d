import { matchesSearch } from '@/components/ui';
import { isAnswered, isFailure } from '@/domain/answers';
import { blockersOf } from '@/domain/gates';
import type { Question } from '@/domain/schemas/template';
import type { AuditView } from '@/services/work/views';

export const filterLabels = {
  all: 'All',
  unanswered: 'Unanswered',
  failed: 'Failed',
  blocking: 'Needs attention',
};

export interface Narrowing {
  filter: keyof typeof filterLabels;
  search: string;
}

export interface NumberedQuestion {
  question: Question;
  number: number;
}

export function narrowed(questions: readonly Question[], view: AuditView | undefined, narrowing?: Narrowing) {
  const all = questions.map((question, index): NumberedQuestion => ({ question, number: index + 1 }));
  if (!view || !narrowing) return all;
  const blocking = new Set(Object.values(blockersOf(questions, view)).flat());
  const passes = {
    all: () => true,
    unanswered: (question: Question) => !isAnswered(view.answers[question.id]),
    failed: (question: Question) => isFailure(question, view.answers[question.id]),
    blocking: (question: Question) => blocking.has(question) || view.refusals[question.id] !== undefined,
  }[narrowing.filter];
  return all.filter(
    ({ question, number }) =>
      passes(question) && matchesSearch(narrowing.search, `${number}. ${question.text}`),
  );
}
