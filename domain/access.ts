import { isAnswered } from './answers';
import type { Answer } from './schemas/answer';
import type { Assignment, Audit } from './schemas/audit';
import type { Role } from './schemas/common';
import type { Evidence } from './schemas/evidence';
import { allSectionsSubmitted } from './status';

/** Leads and admins schedule, reassign, review and close. */
export const manages = (role: Role): boolean => role === 'lead' || role === 'admin';
export const canAudit = (role: Role): boolean => role !== 'auditee';

export const assignmentOf = (audit: Audit, userId: string): Assignment | undefined =>
  audit.assignments.find((member) => member.userId === userId);

export const sectionOwnerOf = (audit: Audit, sectionId: string): Assignment | undefined =>
  audit.assignments.find((member) => member.sectionIds.includes(sectionId));

export const submissionOf = (audit: Audit, sectionId: string) =>
  audit.sectionSubmissions.find((submission) => submission.sectionId === sectionId);

export type SectionLock = 'not_assigned' | 'not_started' | 'section_submitted' | 'section_not_yours';

/** Why a user cannot change a section, or null if they can. No section means the audit as a whole. */
export function sectionLockOf(audit: Audit, sectionId: string | null, userId: string): SectionLock | null {
  if (assignmentOf(audit, userId)?.response !== 'accepted') return 'not_assigned';
  if (audit.startedAt === null || audit.calledOffReason !== null) return 'not_started';
  if (sectionId === null) return allSectionsSubmitted(audit) ? 'section_submitted' : null;
  if (submissionOf(audit, sectionId)) return 'section_submitted';
  const owner = sectionOwnerOf(audit, sectionId);
  return owner && owner.userId !== userId ? 'section_not_yours' : null;
}

/** Only an answer's author, or whoever took their place, can clear it. */
export function canClear(
  audit: Audit,
  standing: Pick<Answer, 'value' | 'answeredBy'> | undefined,
  userId: string,
): boolean {
  if (!standing || !isAnswered(standing) || standing.answeredBy === userId) return true;
  return assignmentOf(audit, userId)?.replacedUserIds.includes(standing.answeredBy) ?? false;
}

/** Why a user cannot delete evidence, or null if they can. An issue's history is never deleted. */
export function deletionLockOf(
  audit: Audit,
  item: Pick<Evidence, 'capturedBy' | 'issueId' | 'late'>,
  sectionId: string | null,
  userId: string,
): 'not_your_evidence' | 'evidence_locked' | null {
  if (item.capturedBy !== userId) return 'not_your_evidence';
  const isSealed = sectionId === null ? allSectionsSubmitted(audit) : submissionOf(audit, sectionId);
  return isSealed || item.issueId !== null || item.late ? 'evidence_locked' : null;
}
