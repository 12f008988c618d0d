import type { Answer } from '@/domain/schemas/answer';
import type { Audit } from '@/domain/schemas/audit';
import type { Evidence } from '@/domain/schemas/evidence';
import type { Issue, IssueResponse } from '@/domain/schemas/issue';
import type { Unit } from '@/domain/schemas/organisation';
import type { Template } from '@/domain/schemas/template';
import type { ItemError } from '../db/outboxItem';

// What screens show: the server's copy with this user's own changes laid over it.

export interface AnswerView extends Answer {
  /** Saved on this phone, and not yet acknowledged. */
  unsent?: true;
}

export interface EvidenceView extends Evidence {
  /** Null when the file is only on the server. */
  localPath: string | null;
}

export interface ResponseView extends IssueResponse {
  evidence: EvidenceView[];
  unsent?: true;
}

export interface IssueView extends Issue {
  evidence: EvidenceView[];
  responses: ResponseView[];
  unsent?: true;
}

export interface RefusedItem extends ItemError {
  key: string;
  /** For an answer, what the user had given. */
  value?: string | null;
}

export interface AuditView {
  audit: Audit;
  unit: Unit | undefined;
  /** Null until the checklist and answers are on this phone. */
  template: Template | null;
  /** The answers are missing or older than the audit, and `fetchAudit` will bring them. */
  needsFetch: boolean;
  answers: Record<string, AnswerView | undefined>;
  evidence: EvidenceView[];
  issues: IssueView[];
  /** What the server turned down, by question id, by section id, or by audit id for the audit as a whole. */
  refusals: Record<string, RefusedItem | undefined>;
  /** Sections whose submission is queued and not yet acknowledged. */
  queuedSectionIds: string[];
}

export interface AuditListing {
  audit: Audit;
  unitName: string;
  readyOffline: boolean;
}

/** Where a capture belongs: on a question, or on the form of an issue or response that is being written. */
export type EvidenceTarget = { auditId: string; unitId: string } & (
  { questionId: string } | { draftKey: string }
);
