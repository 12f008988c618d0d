import { describeProblem } from '@/domain/problems';
import type { ProblemReply } from '@/domain/schemas/common';
import { LinkError, Refused } from '@/services/api/errors';

/** An error as the store can hold it. */
export type Failure = Partial<ProblemReply> & { message: string };

export const NOT_FOUND: Failure = { message: describeProblem('not_found') };

export function failureOf(error: unknown): Failure {
  if (error instanceof Refused) return { ...error.problem, message: error.message };
  if (error instanceof LinkError) return { code: error.code, message: error.message };
  return { message: error instanceof Error ? error.message : String(error) };
}

export const resultOf = <Data>(work: () => Promise<Data>) =>
  Promise.resolve()
    .then(work)
    .then(
      (data) => ({ data }),
      (error: unknown) => ({ error: failureOf(error) }),
    );
