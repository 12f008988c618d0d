import { isAnswered, isCriticalFailure } from './answers';
import { Problem } from './problems';
import type { Answer } from './schemas/answer';
import type { Evidence } from './schemas/evidence';
import type { Issue } from './schemas/issue';
import type { Question } from './schemas/template';

type Decided = Pick<Answer, 'value' | 'issueDismissed'> | undefined;

export interface SectionWork {
  answers: Readonly<Record<string, Decided>>;
  evidence: readonly Pick<Evidence, 'questionId' | 'late'>[];
  issues: readonly Pick<Issue, 'questionId'>[];
}

export const gateCodes = ['mandatory_unanswered', 'evidence_missing', 'issue_undecided'] as const;
export type GateCode = (typeof gateCodes)[number];

/** A critical "no" proposes an issue until one is raised or the proposal is dismissed. */
export const awaitsIssueDecision = (question: Question, answer: Decided, hasIssue: boolean): boolean =>
  isCriticalFailure(question, answer) && !hasIssue && !answer?.issueDismissed;

/** The questions that stand between a section and its submission, by reason. */
export function blockersOf(questions: readonly Question[], work: SectionWork): Record<GateCode, Question[]> {
  const withEvidence = new Set(work.evidence.filter((item) => !item.late).map((item) => item.questionId));
  const withIssue = new Set(work.issues.map((issue) => issue.questionId));
  return {
    mandatory_unanswered: questions.filter(({ id, mandatory }) => mandatory && !isAnswered(work.answers[id])),
    evidence_missing: questions.filter(
      ({ id, evidenceRequired }) => evidenceRequired && !withEvidence.has(id),
    ),
    issue_undecided: questions.filter((question) =>
      awaitsIssueDecision(question, work.answers[question.id], withIssue.has(question.id)),
    ),
  };
}

/** Throws the first reason why a section cannot be submitted. */
export function checkGates(questions: readonly Question[], work: SectionWork): void {
  const blockers = blockersOf(questions, work);
  const code = gateCodes.find((candidate) => blockers[candidate].length > 0);
  if (code) throw new Problem(code, undefined, { questionIds: blockers[code].map(({ id }) => id) });
}

export interface LooseEnds<Item> {
  filesExpected: number;
  awaitedFiles: Item[];
  lateAnswers: Answer[];
  lateEvidence: Item[];
}

/** What a lead must account for before approving. */
export function looseEndsOf<Item extends Evidence>(work: {
  answers: readonly Answer[];
  evidence: readonly Item[];
  issues: readonly { evidence: readonly Item[] }[];
}): LooseEnds<Item> {
  const files = [...work.evidence.filter((item) => !item.late), ...work.issues.flatMap((i) => i.evidence)];
  return {
    filesExpected: files.length,
    awaitedFiles: files.filter((item) => item.uploadState !== 'done'),
    lateAnswers: work.answers.filter((answer) => answer.history.some((entry) => entry.why === 'late')),
    lateEvidence: work.evidence.filter((item) => item.late),
  };
}

/** Why the last step needs a reason, or null if it does not. */
export function approvalHoldOf(ends: LooseEnds<unknown>): 'evidence_awaited' | 'late_work' | null {
  if (ends.awaitedFiles.length > 0) return 'evidence_awaited';
  return ends.lateAnswers.length + ends.lateEvidence.length > 0 ? 'late_work' : null;
}
