import { manages } from './access';
import type { Issue, IssueStatus, ResponseKind } from './schemas/issue';
import type { Person } from './schemas/organisation';

type Actor = Pick<Person, 'id' | 'role' | 'unitIds'>;

export const openIssueStatuses: readonly IssueStatus[] = ['open', 'responded', 'reopened'];
const isOpenIssue = (issue: Pick<Issue, 'status'>): boolean => openIssueStatuses.includes(issue.status);

export const isOverdue = (issue: Pick<Issue, 'status' | 'dueDate'>, today: string): boolean =>
  isOpenIssue(issue) && issue.dueDate < today;

export const isAuditeeOf = (person: Actor, unitId: string): boolean =>
  person.role === 'auditee' && person.unitIds.includes(unitId);

/** The kinds of response a person may ever give on an issue, whatever its status. */
export function permittedResponses(issue: Pick<Issue, 'unitId' | 'raisedBy'>, actor: Actor): ResponseKind[] {
  if (manages(actor.role)) return ['comment', 'closed', 'reopened'];
  if (isAuditeeOf(actor, issue.unitId)) return ['comment', 'complied'];
  return actor.role === 'auditor' && issue.raisedBy === actor.id ? ['comment'] : [];
}

/** A response that no longer fits, because the issue moved on meanwhile, leaves the status alone. */
export function statusAfter(
  status: IssueStatus,
  kind: ResponseKind,
  actor: Pick<Actor, 'role'>,
): IssueStatus {
  const isOpen = isOpenIssue({ status });
  switch (kind) {
    case 'comment':
      return isOpen && actor.role === 'auditee' ? 'responded' : status;
    case 'complied':
      return isOpen ? 'complied' : status;
    case 'closed':
      return 'closed';
    case 'reopened':
      return isOpen ? status : 'reopened';
  }
}

/** The responses worth offering now. */
export const offeredResponses = (issue: Issue, actor: Actor): ResponseKind[] =>
  permittedResponses(issue, actor).filter(
    (kind) => kind === 'comment' || statusAfter(issue.status, kind, actor) !== issue.status,
  );
