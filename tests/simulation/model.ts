// The rules for one audit, written a second time. It takes nothing but types from the product.
import type { Question } from '@/domain/schemas/template';
import { ModelQuestion } from './modelQuestion';

interface Place {
  response: string;
  sectionIds: string[];
  replaced: string[];
}

type Sender = { userId: string; role: string };

export const OK = 'ok';

export class Model {
  readonly team = new Map<string, Place>();
  readonly answers: Map<string, ModelQuestion>;
  readonly evidence = new Map<string, { questionId: string | null; late: boolean }>();
  readonly deleted = new Set<string>();
  readonly issues = new Map<string, { questionId: string | null; status: string; responseIds: string[] }>();
  /** By section, who submitted it. */
  readonly sealed = new Map<string, string>();
  startedBy?: string;
  isSubmitted = false;
  private readonly former = new Map<string, Place>();
  private readonly repliesTaken = new Set<string>();

  constructor(readonly questions: readonly Question[]) {
    this.answers = new Map(questions.map(({ id }) => [id, new ModelQuestion()]));
  }

  get isAllSealed(): boolean {
    return this.questions.every(({ sectionId }) => this.sealed.has(sectionId));
  }

  valueOf = (questionId: string) => this.answers.get(questionId)!.standing?.value ?? null;
  sectionOf = (questionId: string) => this.questions.find(({ id }) => id === questionId)!.sectionId;

  reassign(fromId: string, toId: string): void {
    const leaver = this.team.get(fromId)!;
    const own = this.team.get(toId);
    this.team.delete(fromId);
    this.former.set(fromId, leaver);
    this.team.set(toId, {
      response: own?.response === 'accepted' ? 'accepted' : 'pending',
      sectionIds: [...(own?.sectionIds ?? []), ...leaver.sectionIds],
      replaced: [...(own?.replaced ?? []), ...leaver.replaced, fromId],
    });
  }

  reply({ userId }: Sender, { id, response }: { id: string; response: string }): string {
    const place = this.team.get(userId);
    if (this.repliesTaken.has(id)) return OK;
    if ((place ?? this.former.get(userId))!.response !== response) {
      if (!place) return 'not_assigned';
      if (response === 'rejected' && this.isSubmitted) return 'wrong_status';
      place.response = response;
    }
    this.repliesTaken.add(id);
    return OK;
  }

  start({ userId }: Sender): string {
    const hasAccepted = (place?: Place) => place?.response === 'accepted';
    const lastPlace = this.team.get(userId) ?? this.former.get(userId);
    if (this.startedBy && (this.startedBy === userId || hasAccepted(lastPlace))) return OK;
    if (!hasAccepted(this.team.get(userId))) return 'not_assigned';
    this.startedBy = userId;
    return OK;
  }

  answer({ userId }: Sender, deviceId: string, sent: any, now: number): string {
    const { questionId, seq, value, remark = null, issueDismissed = false } = sent;
    const at = Math.min(Date.parse(sent.answeredAt), now);
    const edit = { userId, deviceId, seq, value, remark, issueDismissed, at };
    const mayClear = (authorId: string) =>
      authorId === userId || Boolean(this.team.get(userId)?.replaced.includes(authorId));
    return this.answers
      .get(questionId)!
      .receive(edit, this.lock(userId, this.sectionOf(questionId)), mayClear);
  }

  record({ userId }: Sender, { id, questionId }: { id: string; questionId: string }): string {
    if (this.deleted.has(id) || this.evidence.get(id)?.late === false) return OK;
    const lock = this.lock(userId, this.sectionOf(questionId));
    this.evidence.set(id, { questionId, late: lock !== null });
    return lock ?? OK;
  }

  remove(id: string): string {
    const item = this.evidence.get(id);
    if (item && (item.late || this.sealed.has(this.sectionOf(item.questionId!)))) return 'evidence_locked';
    this.evidence.delete(id);
    this.deleted.add(id);
    return OK;
  }

  raise({ id, questionId, evidence }: any): string {
    if (this.issues.has(id)) return OK;
    this.issues.set(id, { questionId, status: 'open', responseIds: [] });
    return this.attach(evidence);
  }

  respond({ role }: Sender, issueId: string, { id, kind, evidence }: any): string {
    const issue = this.issues.get(issueId);
    if (!issue) return 'not_found';
    if (issue.responseIds.includes(id)) return OK;
    issue.responseIds.push(id);
    const isDone = issue.status === 'complied' || issue.status === 'closed';
    if (kind === 'closed' || (kind === 'reopened' && isDone) || (kind === 'complied' && !isDone)) {
      issue.status = kind;
    } else if (kind === 'comment' && role === 'auditee' && !isDone) issue.status = 'responded';
    return this.attach(evidence);
  }

  submitSection({ userId }: Sender, sectionId: string): string {
    if (this.sealed.get(sectionId) === userId) return OK;
    const refusal = this.lock(userId, sectionId) ?? this.gate(sectionId);
    if (!refusal) this.sealed.set(sectionId, userId);
    return refusal ?? OK;
  }

  submitAudit({ userId }: Sender): string {
    if (this.isSubmitted) return OK;
    if (!this.isAllSealed) return 'sections_open';
    if (!this.team.has(userId)) return 'not_assigned';
    this.isSubmitted = true;
    return OK;
  }

  private attach(records: { id: string }[]): string {
    for (const { id } of records) this.evidence.set(id, { questionId: null, late: false });
    return OK;
  }

  private lock(userId: string, sectionId: string): string | null {
    if (this.team.get(userId)?.response !== 'accepted') return 'not_assigned';
    if (!this.startedBy) return 'not_started';
    if (this.sealed.has(sectionId)) return 'section_submitted';
    const isAnothers = [...this.team].some(
      ([id, place]) => id !== userId && place.sectionIds.includes(sectionId),
    );
    return isAnothers ? 'section_not_yours' : null;
  }

  private gate(sectionId: string): string | null {
    const questions = this.questions.filter((question) => question.sectionId === sectionId);
    const shown = [...this.evidence.values()].filter(({ late }) => !late).map(({ questionId }) => questionId);
    const raised = [...this.issues.values()].map(({ questionId }) => questionId);
    const isUndecided = ({ id, riskGrade, type }: Question) =>
      riskGrade === 'critical' &&
      type === 'yesno' &&
      this.valueOf(id) === 'no' &&
      !raised.includes(id) &&
      !this.answers.get(id)!.standing!.issueDismissed;
    if (questions.some(({ id, mandatory }) => mandatory && this.valueOf(id) === null))
      return 'mandatory_unanswered';
    if (questions.some(({ id, evidenceRequired }) => evidenceRequired && !shown.includes(id)))
      return 'evidence_missing';
    return questions.some(isUndecided) ? 'issue_undecided' : null;
  }
}
