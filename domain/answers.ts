import type { Answer, AnswersByQuestion } from './schemas/answer';
import type { Question, QuestionType } from './schemas/template';

type Valued = Pick<Answer, 'value'> | undefined;

const valuePatterns: Record<QuestionType, RegExp> = {
  yesno: /^(yes|no|na)$/,
  rating: /^[1-5]$/,
  number: /^-?\d+(\.\d+)?$/,
  text: /^/,
};

export const isValidValue = (type: QuestionType, value: string | null): boolean =>
  value === null || valuePatterns[type].test(value);

export const isAnswered = (answer: Valued): boolean => answer?.value != null && answer.value.trim() !== '';

export const isCriticalFailure = (question: Question, answer: Valued): boolean =>
  question.riskGrade === 'critical' && question.type === 'yesno' && answer?.value === 'no';

/** What a reviewer should read first: a "no", or a rating in the lower half. */
export const isFailure = (question: Question, answer: Valued): boolean =>
  (question.type === 'yesno' && answer?.value === 'no') ||
  (question.type === 'rating' && (answer?.value === '1' || answer?.value === '2'));

export const countAnswered = (questions: readonly Question[], answers: AnswersByQuestion): number =>
  questions.reduce((count, question) => count + Number(isAnswered(answers[question.id])), 0);

/** The first unanswered question at or after a position, going round to the top. */
export function nextUnanswered(
  questions: readonly Question[],
  answers: AnswersByQuestion,
  from: number,
): Question | undefined {
  const isOpen = (question: Question) => !isAnswered(answers[question.id]);
  return questions.slice(from).find(isOpen) ?? questions.find(isOpen);
}

/** Where the runner opens: the first unanswered question from the last one this user touched. */
export function resumeQuestion(
  questions: readonly Question[],
  answers: AnswersByQuestion,
  userId: string,
): Question | undefined {
  let lastTouched = 0;
  let latest = '';
  questions.forEach((question, position) => {
    const answer = answers[question.id];
    if (answer?.answeredBy === userId && answer.answeredAt >= latest) {
      latest = answer.answeredAt;
      lastTouched = position;
    }
  });
  return nextUnanswered(questions, answers, lastTouched) ?? questions[lastTouched];
}

export const indexAnswers = (answers: readonly Answer[]): Record<string, Answer | undefined> =>
  Object.fromEntries(answers.map((answer) => [answer.questionId, answer]));
