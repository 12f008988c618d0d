import { z } from 'zod';
import { calendarDate, id, instant, requiredText, riskGrade, text } from './common';
import { evidence, evidenceInput } from './evidence';

const attachments = z.array(evidenceInput).max(200).optional();

export const issueFields = z.object({
  title: requiredText('Enter a title.', 500),
  description: text().default(''),
  riskGrade,
  ownerId: id.nullish(),
  dueDate: calendarDate,
});
export type IssueFields = z.infer<typeof issueFields>;

export const issueInput = issueFields.extend({
  id: id.optional(),
  auditId: id,
  questionId: id.nullish(),
  createdAt: instant.optional(),
  evidence: attachments,
});
export type IssueInput = z.infer<typeof issueInput>;

export const issuePatch = z.object({ ownerId: id });

const responseKind = z.enum(['comment', 'complied', 'closed', 'reopened']);
export type ResponseKind = z.infer<typeof responseKind>;

export const responseInput = z.object({
  id: id.optional(),
  kind: responseKind,
  text: text().default(''),
  createdAt: instant.optional(),
  evidence: attachments,
});
export type ResponseInput = z.infer<typeof responseInput>;

const issueResponse = z.object({
  id: z.string(),
  issueId: z.string(),
  byUserId: z.string(),
  kind: responseKind,
  text: z.string(),
  createdAt: z.string(),
  evidence: z.array(evidence),
});
export type IssueResponse = z.infer<typeof issueResponse>;

export const issue = z.object({
  id: z.string(),
  auditId: z.string(),
  unitId: z.string(),
  questionId: z.string().nullable(),
  title: z.string(),
  description: z.string(),
  riskGrade,
  ownerId: z.string().nullable(),
  dueDate: z.string(),
  status: z.enum(['open', 'responded', 'complied', 'closed', 'reopened']),
  raisedBy: z.string(),
  createdAt: z.string(),
  evidence: z.array(evidence),
  responses: z.array(issueResponse),
});
export type Issue = z.infer<typeof issue>;
export type IssueStatus = Issue['status'];
