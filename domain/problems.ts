/** Every refusal, with its HTTP status and the words a user sees unless the caller has better ones. */
const catalogue = {
  bad_request: [400, 'The request could not be read.'],
  unauthenticated: [401, 'Sign in again to continue.'],
  wrong_credentials: [401, 'The username or password is wrong.'],
  forbidden: [403, 'Your role does not allow this.'],
  subscription_inactive: [403, "Your organisation's subscription is inactive"],
  account_inactive: [403, 'Your account has been deactivated. Ask your administrator.'],
  not_assigned: [403, 'You have no accepted assignment on this audit.'],
  section_not_yours: [403, 'This section is assigned to another auditor.'],
  not_your_answer: [403, 'Only the person who gave this answer can clear it.'],
  not_your_evidence: [403, 'Only the person who captured this evidence can delete it.'],
  not_found: [404, 'This does not exist, or you no longer have access to it.'],
  server_restored: [412, 'The server has been restored. Sync again to resend your work.'],
  too_large: [413, 'The request is too large.'],
  unsupported_type: [415, 'This type of content is not accepted here.'],
  invalid_value: [422, 'This value is not valid.'],
  invalid_rows: [422, 'Some rows cannot be imported, so nothing was.'],
  already_taken: [422, 'This name or id is already in use.'],
  last_admin: [422, 'An organisation needs at least one active admin.'],
  reason_required: [422, 'Give a reason.'],
  wrong_status: [422, 'This cannot be done at this stage of the audit.'],
  outside_window: [422, 'An audit can be started from the day before its dates until three days after.'],
  not_started: [422, 'This audit has not been started, or was called off.'],
  unknown_question: [422, "This question is not in the audit's checklist."],
  section_submitted: [422, 'This section has already been submitted.'],
  evidence_locked: [422, 'Submitted evidence cannot be deleted.'],
  mandatory_unanswered: [422, 'Answer every mandatory question first.'],
  evidence_missing: [422, 'Add evidence to every question that requires it.'],
  issue_undecided: [422, 'Raise or dismiss an issue for every critical "No".'],
  answers_refused: [422, 'The server refused some answers in this section. Retry or discard them first.'],
  sections_open: [422, 'Submit every section first.'],
  step_out_of_turn: [422, 'An earlier workflow step has not been taken.'],
  evidence_awaited: [422, 'Some evidence files have not arrived. Give a reason to approve without them.'],
  late_work: [422, 'This audit holds late work. Give a reason to approve without it.'],
  hash_mismatch: [422, 'The file that arrived is not the one that was captured.'],
  too_many_attempts: [429, 'Too many failed sign-ins. Try again in a few minutes.'],
  internal: [500, 'Something went wrong on the server.'],
} as const satisfies Record<string, readonly [number, string]>;

export type ProblemCode = keyof typeof catalogue;

export interface ProblemExtras {
  questionIds?: string[];
  /** The headings of an imported file, from which the caller can name its columns. */
  headings?: string[];
  rows?: { row: number; detail: string }[];
}

export const describeProblem = (code: ProblemCode): string => catalogue[code][1];

export class Problem extends Error {
  readonly status: number;

  constructor(
    readonly code: ProblemCode,
    detail: string = describeProblem(code),
    readonly extras: ProblemExtras = {},
  ) {
    super(detail);
    this.status = catalogue[code][0];
  }
}
