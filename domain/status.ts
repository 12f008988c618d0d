import { dateIn, shiftDate } from './dates';
import { Problem } from './problems';
import type { Audit, AuditStatus } from './schemas/audit';

const pastStatuses: readonly AuditStatus[] = ['in_review', 'approved', 'rejected'];
export const isPast = (audit: Pick<Audit, 'status'>): boolean => pastStatuses.includes(audit.status);

type Progress = Pick<
  Audit,
  | 'assignments'
  | 'calledOffReason'
  | 'rescheduleRequests'
  | 'sectionCount'
  | 'sectionSubmissions'
  | 'startedAt'
  | 'workflowStep'
  | 'workflowSteps'
>;

export const allSectionsSubmitted = (audit: Pick<Audit, 'sectionSubmissions' | 'sectionCount'>): boolean =>
  audit.sectionSubmissions.length >= audit.sectionCount;

/** Status follows from what has happened to an audit, so no order of events can move it back. */
export function statusOf(audit: Progress): AuditStatus {
  if (audit.calledOffReason !== null) return 'rejected';
  if (audit.workflowStep >= audit.workflowSteps.length) return 'approved';
  if (audit.workflowStep > 0) return 'in_review';
  if (allSectionsSubmitted(audit)) return 'submitted';
  if (audit.sectionSubmissions.length > 0) return 'partially_submitted';
  if (audit.startedAt !== null) return 'in_progress';
  if (audit.rescheduleRequests.some((request) => request.status === 'open')) return 'reschedule_requested';
  return audit.assignments.every((member) => member.response === 'accepted') ? 'accepted' : 'scheduled';
}

export const needsReassignment = (audit: Audit): boolean =>
  !isPast(audit) &&
  !allSectionsSubmitted(audit) &&
  audit.assignments.some((member) => member.response === 'rejected');

export const canCallOff = (audit: Audit): boolean => !isPast(audit) && audit.sectionSubmissions.length === 0;

type Dates = Pick<Audit, 'startDate' | 'endDate'>;

export const startWindowOf = ({ startDate, endDate }: Dates) => ({
  opens: shiftDate(startDate, -1),
  closes: shiftDate(endDate, 3),
});

/** `schedules` are all the dates the audit has had: a start made offline may predate a move. */
export function isInStartWindow(schedules: readonly Dates[], timeZone: string, startedAt: number): boolean {
  const day = dateIn(timeZone, startedAt);
  return schedules.map(startWindowOf).some(({ opens, closes }) => day >= opens && day <= closes);
}

export const isLate = (audit: Audit, today: string): boolean => !isPast(audit) && audit.endDate < today;

/** The day an audit is listed under: today for an unfinished one that spans it. */
export function listingDate(audit: Audit, today: string): string {
  if (isPast(audit)) return audit.endDate;
  return audit.startDate <= today && today <= audit.endDate ? today : audit.startDate;
}

export const nextStepOf = (audit: Audit): string | undefined =>
  allSectionsSubmitted(audit) ? audit.workflowSteps[audit.workflowStep] : undefined;

/** Whether a workflow step is new or a repeat. Throws when it cannot be taken. */
export function checkStep(audit: Audit, step: string): 'new' | 'repeat' {
  const position = audit.workflowSteps.indexOf(step);
  if (position < 0) throw new Problem('invalid_value', `"${step}" is not a step of this audit's workflow.`);
  if (position < audit.workflowStep) return 'repeat';
  if (!allSectionsSubmitted(audit)) throw new Problem('sections_open');
  if (position > audit.workflowStep) throw new Problem('step_out_of_turn');
  return 'new';
}
