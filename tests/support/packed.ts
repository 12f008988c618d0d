import { indexAnswers } from '@/domain/answers';
import { linesOf, unpackAnswers } from '@/domain/packedAnswers';
import type { Question } from '@/domain/schemas/template';

/** The last answer to each question, in the order of the checklist. */
export function standingIn(packed: string, questions: readonly Question[]) {
  const byQuestion = indexAnswers(unpackAnswers(linesOf(packed), questions));
  return questions.flatMap(({ id }) => byQuestion[id] ?? []);
}
