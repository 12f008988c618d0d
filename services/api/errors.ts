import { describeProblem } from '@/domain/problems';
import type { ProblemReply } from '@/domain/schemas/common';

const explanations = {
  offline: 'The server cannot be reached. Check your connection.',
  timeout: 'The server took too long to answer.',
  busy: 'The server is unavailable right now.',
  fault: describeProblem('internal'),
  expired: 'Your sign-in has expired. Sign in again to send your work.',
  subscription_inactive: describeProblem('subscription_inactive'),
  account_inactive: describeProblem('account_inactive'),
  server_restored: describeProblem('server_restored'),
};
export type LinkFailure = keyof typeof explanations;

/** The request got no verdict. Whatever it carried stays pending. */
export class LinkError extends Error {
  constructor(readonly code: LinkFailure) {
    super(explanations[code]);
  }
}

/** The server read the request and said no. */
export class Refused extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly problem: ProblemReply,
  ) {
    super(problem.detail);
    this.code = problem.code;
  }
}
