import { submissionOf } from '@/domain/access';
import { groupBy } from '@/domain/groupBy';
import { statusAfter } from '@/domain/issues';
import { placeOf } from '@/domain/location';
import type { Audit } from '@/domain/schemas/audit';
import type { Evidence } from '@/domain/schemas/evidence';
import type { Issue } from '@/domain/schemas/issue';
import type { Person, Unit } from '@/domain/schemas/organisation';
import { SUBMIT_STEP } from '@/domain/schemas/template';
import { statusOf } from '@/domain/status';
import { isInEffect, keyOf, ofKind, type Item, type ItemOf, type Payloads } from '../db/outboxItem';
import type { AnswerView, EvidenceView, IssueView } from './views';

export const AUDIT_LEVEL_KINDS = `('assignment', 'start', 'section', 'submit')`;

const unsentMark = (item: Pick<Item, 'state'>) => (item.state === 'pending' ? { unsent: true as const } : {});

function withItem(audit: Audit, item: Item, userId: string): Audit {
  if (item.kind === 'assignment') {
    const { response, reason = null } = item.payload;
    const assignments = audit.assignments.map((member) =>
      member.userId === userId ? { ...member, response, reason } : member,
    );
    return { ...audit, assignments };
  }
  if (item.kind === 'start') return { ...audit, startedAt: audit.startedAt ?? item.payload.startedAt };
  if (item.kind === 'section' && item.sectionId && !submissionOf(audit, item.sectionId)) {
    const submission = { auditId: audit.id, sectionId: item.sectionId, submittedBy: userId, ...item.payload };
    return { ...audit, sectionSubmissions: [...audit.sectionSubmissions, submission] };
  }
  if (item.kind === 'submit' && audit.workflowStep === 0) {
    const step = { step: SUBMIT_STEP, byUserId: userId, note: null, overrideReason: null, ...item.payload };
    return { ...audit, workflowStep: 1, steps: [step] };
  }
  return audit;
}

export function overlayAudit(held: Audit, items: readonly Item[], userId: string): Audit {
  const audit = items.filter(isInEffect).reduce((soFar, item) => withItem(soFar, item, userId), held);
  return audit === held ? held : { ...audit, status: statusOf(audit) };
}

export function ownAnswer(
  item: { payload: Payloads['answer']; state: Item['state'] },
  replaced: AnswerView | undefined,
  unit: Unit | undefined,
  userId: string,
): AnswerView {
  const { payload } = item;
  return {
    questionId: payload.questionId,
    value: payload.value,
    remark: payload.remark ?? null,
    issueDismissed: payload.issueDismissed ?? false,
    answeredBy: userId,
    answeredAt: payload.answeredAt,
    ...placeOf(payload, payload.answeredAt, unit),
    history: replaced?.history ?? [],
    ...unsentMark(item),
  };
}

function uploadStateOf(item: ItemOf<'evidence'>): Evidence['uploadState'] {
  if (item.state === 'failed') return item.error?.kept ? 'done' : 'failed';
  return item.state === 'sent' || item.state === 'settled' ? 'done' : 'pending';
}

export function ownEvidence(item: ItemOf<'evidence'>, unit: Unit | undefined, userId: string): EvidenceView {
  const { id, questionId, kind, mimeType, sizeBytes, sha256, durationS, capturedAt } = item.payload;
  return {
    id,
    auditId: item.auditId,
    questionId: questionId ?? null,
    issueId: item.issueId,
    responseId: null,
    kind,
    mimeType,
    sizeBytes,
    sha256,
    durationS: durationS ?? null,
    capturedAt,
    capturedBy: userId,
    ...placeOf(item.payload, capturedAt, unit),
    remoteKey: null,
    uploadState: uploadStateOf(item),
    late: item.error?.kept ?? false,
    localPath: item.localPath,
  };
}

/** The evidence of one holder: the server's list, with this phone's files, additions and deletions. */
export function overlayEvidence(
  held: readonly Evidence[],
  items: readonly Item[],
  parent: string | null,
  unit: Unit | undefined,
  userId: string,
): EvidenceView[] {
  const byId = new Map<string, EvidenceView>(
    held.map((record) => [record.id, { ...record, localPath: null }]),
  );
  for (const item of ofKind(items, 'evidence').filter((candidate) => candidate.parent === parent)) {
    const known = byId.get(item.payload.id);
    const own = ownEvidence(item, unit, userId);
    if (known) byId.set(own.id, { ...known, localPath: own.localPath, uploadState: own.uploadState });
    else if (item.state !== 'settled') byId.set(own.id, own);
  }
  for (const deletion of ofKind(items, 'deletion').filter(isInEffect))
    byId.delete(deletion.payload.evidenceId);
  return [...byId.values()];
}

/** `items` are those of the issues in question; ones raised on this phone are added to the list. */
export function overlayIssues(
  held: readonly Issue[],
  items: readonly Item[],
  unitOf: (unitId: string) => Unit | undefined,
  me: Person,
): IssueView[] {
  const itemsByIssue = groupBy(items, (item) => item.issueId);

  const issues = new Map<string, Issue>(held.map((issue) => [issue.id, issue]));
  for (const item of ofKind(items, 'issue').filter(isInEffect)) {
    const { payload, auditId } = item;
    const fresh = { auditId, status: 'open' as const, raisedBy: me.id, evidence: [], responses: [] };
    if (!issues.has(payload.id)) {
      issues.set(payload.id, { ...payload, ...fresh, ownerId: payload.ownerId ?? null, ...unsentMark(item) });
    }
  }

  return [...issues.values()].map((issue) => {
    const own = itemsByIssue.get(issue.id) ?? [];
    const evidenceOf = (list: readonly Evidence[], parent: string) =>
      overlayEvidence(list, own, parent, unitOf(issue.unitId), me.id);
    const added = ofKind(own, 'response')
      .filter((item) => isInEffect(item) && !issue.responses.some(({ id }) => id === item.payload.id))
      .map((item) => ({
        ...item.payload,
        issueId: issue.id,
        byUserId: me.id,
        evidence: [],
        ...unsentMark(item),
      }));
    return {
      ...issue,
      status: added.reduce((status, response) => statusAfter(status, response.kind, me), issue.status),
      evidence: evidenceOf(issue.evidence, keyOf('issue', issue.id)),
      responses: [...issue.responses, ...added].map((response) => ({
        ...response,
        evidence: evidenceOf(response.evidence, keyOf('response', response.id)),
      })),
    };
  });
}
