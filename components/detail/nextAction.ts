import { assignmentOf, manages, sectionLockOf } from '@/domain/access';
import type { Person } from '@/domain/schemas/organisation';
import { allSectionsSubmitted, isPast } from '@/domain/status';
import type { AuditView } from '@/services/work/views';

export type NextAction = 'respond' | 'start' | 'continue' | 'wait' | 'submit' | 'review' | 'report';

/** The one thing this user should do next with an audit, if any. */
export function nextActionOf({ audit, template }: AuditView, user: Person): NextAction | undefined {
  const mine = assignmentOf(audit, user.id);
  if (audit.status === 'rejected') return undefined;
  if (audit.status === 'in_review' && manages(user.role)) return 'review';
  if (isPast(audit)) return 'report';
  if (allSectionsSubmitted(audit)) return mine || manages(user.role) ? 'submit' : undefined;
  if (!mine) return undefined;
  if (mine.response !== 'accepted') return 'respond';
  if (audit.startedAt === null) return 'start';
  const isDone = template?.sections.every(({ id }) => sectionLockOf(audit, id, user.id) !== null);
  return isDone ? 'wait' : 'continue';
}
