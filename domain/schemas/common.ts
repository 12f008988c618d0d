import { z } from 'zod';
import { limits } from '../limits';

/** PostgreSQL refuses a NUL, and half a surrogate pair is not UTF-8. */
const storable = (value: string) => value.replace(/[\0\ud800-\udfff]/gu, '');

export const text = (max: number = limits.textLength) =>
  z
    .string()
    .overwrite(storable)
    .max(max, `Use at most ${max.toLocaleString('en')} characters.`);

export const requiredText = (whenBlank: string, max: number = limits.textLength) =>
  text(max).trim().min(1, whenBlank);

export const name = requiredText('Enter a name.', limits.nameLength);
export const id = z.guid('This is not a valid id.').toLowerCase();
export const calendarDate = z.iso.date('Choose a date.');
export const instant = z.iso.datetime({ offset: true });
export const latitude = z.number('Enter a latitude.').min(-90).max(90);
export const longitude = z.number('Enter a longitude.').min(-180).max(180);

export const roles = ['auditor', 'lead', 'auditee', 'admin'] as const;
export const riskGrades = ['low', 'medium', 'high', 'critical'] as const;
export const role = z.enum(roles);
export const riskGrade = z.enum(riskGrades);
export type Role = z.infer<typeof role>;
export type RiskGrade = z.infer<typeof riskGrade>;

export const allDistinct = (values: readonly unknown[]) => new Set(values).size === values.length;

export const problemReply = z.object({
  type: z.string().optional(),
  title: z.string().optional(),
  status: z.number().optional(),
  code: z.string(),
  detail: z.string(),
  questionIds: z.array(z.string()).optional(),
  headings: z.array(z.string()).optional(),
  rows: z.array(z.object({ row: z.number(), detail: z.string() })).optional(),
});
export type ProblemReply = z.infer<typeof problemReply>;
