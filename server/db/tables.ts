import type { Kysely } from 'kysely';
import type { HistoryEntry } from '@/domain/schemas/answer';
import type { Assignment, AuditStatus, RescheduleRequest } from '@/domain/schemas/audit';
import type { RiskGrade, Role } from '@/domain/schemas/common';
import type { EvidenceKind } from '@/domain/schemas/evidence';
import type { IssueStatus, ResponseKind } from '@/domain/schemas/issue';

// Only types that both engines read back alike: times are ISO 8601 text, and flags are 0 or 1.
type Flag = number;
type Json = string;

/** A row that the pull follows. `revision` is the organisation's counter at its last change. */
interface Followed {
  id: string;
  orgId: string;
  revision: number;
}

interface AnswerEdit {
  auditId: string;
  questionId: string;
  userId: string;
  deviceId: string;
  seq: number;
}

export interface Tables {
  organisations: {
    id: string;
    code: string;
    name: string;
    subscriptionActive: Flag;
    timeZone: string;
    gradeBands: Json;
    riskMultipliers: Json;
    /** The counter that orders all of the organisation's changes. */
    revision: number;
    settingsRevision: number;
  };
  /** A random mark for each revision, by which a cursor from a lost history is recognised. */
  revisions: { orgId: string; revision: number; nonce: string };
  users: Followed & {
    username: string;
    displayName: string;
    role: Role;
    unitIds: Json;
    active: Flag;
    passwordHash: string;
    /** When the role or the units last changed. */
    accessRevision: number;
  };
  /** One row for each pair of tokens. Every refresh adds a pair of the next generation. */
  sessionTokens: {
    accessHash: string;
    refreshHash: string;
    sessionId: string;
    generation: number;
    userId: string;
    accessExpiresAt: number;
    refreshExpiresAt: number;
  };
  failedSignIns: { orgId: string; username: string; failures: number; expiresAt: number };
  apiKeys: { id: string; orgId: string; name: string; createdAt: string; revokedAt: string | null };
  apiKeySecrets: { hash: string; keyId: string };
  units: Followed & { name: string; lat: number; lng: number; radiusM: number };
  templates: {
    id: string;
    version: number;
    orgId: string;
    name: string;
    workflowSteps: Json;
    sectionCount: number;
    questionCount: number;
    sections: Json;
  };
  audits: Followed & {
    unitId: string;
    templateId: string;
    templateVersion: number;
    templateName: string;
    sectionCount: number;
    startDate: string;
    endDate: string;
    /** The dates that the audit had before it was moved. */
    earlierDates: Json;
    status: AuditStatus;
    startedAt: string | null;
    startedBy: string | null;
    calledOffReason: string | null;
    workflowSteps: Json;
    riskMultipliers: Json;
    gradeBands: Json;
    score: number | null;
    grade: string | null;
    criticalFailures: number | null;
    approvedAt: string | null;
    updatedAt: string;
    answerCount: number;
    /** When the team's members or the template last changed. */
    teamRevision: number;
    evidenceRevision: number;
  };
  assignments: {
    auditId: string;
    userId: string;
    position: number;
    isLead: Flag;
    response: Assignment['response'];
    reason: string | null;
    sectionIds: Json;
    replacedUserIds: Json;
    /** Set for someone taken off the audit. The row stays, so that their late work is still taken. */
    removedRevision: number | null;
  };
  assignmentReceipts: { auditId: string; userId: string; id: string };
  rescheduleRequests: RescheduleRequest & { revision: number };
  sectionSubmissions: {
    auditId: string;
    sectionId: string;
    submittedBy: string;
    submittedAt: string;
    revision: number;
  };
  auditSteps: {
    auditId: string;
    position: number;
    step: string;
    byUserId: string;
    takenAt: string;
    note: string | null;
    overrideReason: string | null;
  };
  /** The standing answers. `line` is the answer as `packAnswer` writes it, without its history. */
  answers: AnswerEdit & { sectionId: string; line: string; revision: number };
  answerHistory: AnswerEdit & { why: HistoryEntry['why']; line: string; revision: number };
  /** The last edit taken from each device whose answer is not the standing one. */
  answerReceipts: AnswerEdit & { lost: Flag };
  evidence: {
    id: string;
    orgId: string;
    auditId: string;
    sectionId: string | null;
    questionId: string | null;
    issueId: string | null;
    responseId: string | null;
    kind: EvidenceKind;
    mimeType: string;
    sizeBytes: number;
    sha256: string;
    durationS: number | null;
    capturedAt: string;
    capturedBy: string;
    place: Json;
    late: Flag;
    uploaded: Flag;
  };
  /** `remoteKey` is set until the deleted evidence's file has been swept. */
  evidenceTombstones: { id: string; userId: string; remoteKey: string | null };
  issues: Followed & {
    auditId: string;
    unitId: string;
    questionId: string | null;
    title: string;
    description: string;
    riskGrade: RiskGrade;
    ownerId: string | null;
    dueDate: string;
    status: IssueStatus;
    raisedBy: string;
    createdAt: string;
  };
  issueResponses: {
    id: string;
    issueId: string;
    byUserId: string;
    kind: ResponseKind;
    text: string;
    createdAt: string;
    revision: number;
  };
  notices: Followed & {
    userId: string;
    kind: string;
    text: string;
    auditId: string | null;
    issueId: string | null;
    createdAt: string;
    read: Flag;
  };
  logEntries: {
    orgId: string;
    revision: number;
    auditId: string | null;
    at: string;
    actorId: string;
    actorName: string;
    action: string;
    detail: string;
  };
}

export type Db = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';
