import { linesOf, unpackAnswer } from '@/domain/packedAnswers';
import type { Question } from '@/domain/schemas/template';

export const unpackAnswers = (packed: string, questions: readonly Question[]) =>
  linesOf(packed).map((line) => unpackAnswer(line, questions));
