import { z } from 'zod';
import { answer } from './answer';
import { allDistinct, calendarDate, id, instant, requiredText, riskGrade, text } from './common';
import { evidence } from './evidence';
import { issue } from './issue';

export const auditStatuses = [
  'scheduled',
  'accepted',
  'rejected',
  'reschedule_requested',
  'in_progress',
  'partially_submitted',
  'submitted',
  'in_review',
  'approved',
] as const;
export type AuditStatus = (typeof auditStatuses)[number];

export const reason = requiredText('Give a reason.');

const assignmentsInput = z
  .array(z.object({ userId: id, isLead: z.boolean().default(false), sectionIds: z.array(id).default([]) }))
  .min(1, 'Choose at least one auditor.')
  .max(100)
  .refine((team) => allDistinct(team.map((member) => member.userId)), 'Each auditor can be listed once.')
  .refine((team) => team.filter((member) => member.isLead).length === 1, 'Mark one auditor as the lead.')
  .refine(
    (team) => allDistinct(team.flatMap((member) => member.sectionIds)),
    'A section can have only one owner.',
  );

const scheduleFields = z.object({
  unitId: id,
  templateId: id,
  startDate: calendarDate,
  endDate: calendarDate,
  assignments: assignmentsInput,
});
const ENDS_BEFORE_START = 'The end date cannot be before the start date.';

export const scheduleInput = scheduleFields
  .extend({ id: id.optional() })
  .refine((input) => input.startDate <= input.endDate, { path: ['endDate'], error: ENDS_BEFORE_START });
export const schedulePatch = scheduleFields.partial();
export type ScheduleInput = z.infer<typeof scheduleInput>;

export const assignmentResponseInput = z.object({
  id: id.optional(),
  response: z.enum(['accepted', 'rejected']),
  reason: text().trim().nullish(),
});
export type AssignmentResponseInput = z.infer<typeof assignmentResponseInput>;

export const rescheduleInput = z
  .object({ id: id.optional(), proposedStart: calendarDate, proposedEnd: calendarDate, reason })
  .refine((input) => input.proposedStart <= input.proposedEnd, {
    path: ['proposedEnd'],
    error: ENDS_BEFORE_START,
  });
export type RescheduleInput = z.infer<typeof rescheduleInput>;

export const rescheduleDecision = z.object({ decision: z.enum(['approved', 'declined']) });
export const reassignInput = z.object({ fromUserId: id, toUserId: id });
export const callOffInput = z.object({ reason });
export const startInput = z.object({ startedAt: instant.optional() });
export const sectionSubmitInput = z.object({ submittedAt: instant.optional() });
export const stepInput = z.object({
  step: requiredText('Name the step.', 60),
  note: text().trim().nullish(),
  overrideReason: text().trim().nullish(),
});
export type StepInput = z.infer<typeof stepInput>;

const assignment = z.object({
  auditId: z.string(),
  userId: z.string(),
  isLead: z.boolean(),
  response: z.enum(['pending', 'accepted', 'rejected']),
  reason: z.string().nullable(),
  sectionIds: z.array(z.string()),
  /** Those whose place this auditor took, directly or down a chain of reassignments. */
  replacedUserIds: z.array(z.string()),
});
export type Assignment = z.infer<typeof assignment>;

const rescheduleRequest = z.object({
  id: z.string(),
  auditId: z.string(),
  byUserId: z.string(),
  proposedStart: z.string(),
  proposedEnd: z.string(),
  reason: z.string(),
  status: z.enum(['open', 'approved', 'declined']),
});
export type RescheduleRequest = z.infer<typeof rescheduleRequest>;

const sectionSubmission = z.object({
  auditId: z.string(),
  sectionId: z.string(),
  submittedBy: z.string(),
  submittedAt: z.string(),
});

const takenStep = z.object({
  step: z.string(),
  byUserId: z.string(),
  takenAt: z.string(),
  note: z.string().nullable(),
  overrideReason: z.string().nullable(),
});

export const audit = z.object({
  id: z.string(),
  orgId: z.string(),
  unitId: z.string(),
  templateId: z.string(),
  templateVersion: z.number(),
  templateName: z.string(),
  sectionCount: z.number(),
  startDate: z.string(),
  endDate: z.string(),
  status: z.enum(auditStatuses),
  startedAt: z.string().nullable(),
  calledOffReason: z.string().nullable(),
  /** How many of `workflowSteps` have been taken. */
  workflowStep: z.number(),
  workflowSteps: z.array(z.string()),
  steps: z.array(takenStep),
  riskMultipliers: z.record(riskGrade, z.number()),
  gradeBands: z.array(z.object({ grade: z.string(), min: z.number() })),
  score: z.number().nullable(),
  grade: z.string().nullable(),
  criticalFailures: z.number().nullable(),
  assignments: z.array(assignment),
  rescheduleRequests: z.array(rescheduleRequest),
  sectionSubmissions: z.array(sectionSubmission),
  updatedAt: z.string(),
});
export type Audit = z.infer<typeof audit>;

/** `evidence` is that of the questions; an issue carries its own. */
export const auditDetail = audit.extend({
  answers: z.array(answer),
  evidence: z.array(evidence),
  issues: z.array(issue),
});
export type AuditDetail = z.infer<typeof auditDetail>;

export const logEntry = z.object({
  at: z.string(),
  actorId: z.string(),
  actorName: z.string(),
  action: z.string(),
  detail: z.string(),
});
export type LogEntry = z.infer<typeof logEntry>;
