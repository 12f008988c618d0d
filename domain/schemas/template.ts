import { z } from 'zod';
import { limits } from '../limits';
import { allDistinct, id, name, requiredText, riskGrade } from './common';
import { positiveFactor } from './organisation';

export const SUBMIT_STEP = 'submit';
export const defaultWorkflow = [SUBMIT_STEP, 'review', 'approve'];

export const questionTypes = ['yesno', 'rating', 'number', 'text'] as const;
export type QuestionType = (typeof questionTypes)[number];

export const workflowSteps = z
  .array(requiredText('Name the step.', 60))
  .min(2, 'A workflow is "submit" and at least one more step.')
  .max(20)
  .refine((steps) => steps[0] === SUBMIT_STEP, 'A workflow starts with "submit".')
  .refine(allDistinct, 'Each step needs its own name.');

export const questionInput = z.object({
  text: requiredText('Enter the question.', limits.questionLength),
  type: z.enum(questionTypes).default('yesno'),
  riskGrade: riskGrade.default('medium'),
  weight: positiveFactor.default(1),
  mandatory: z.boolean().default(true),
  evidenceRequired: z.boolean().default(false),
});
export type QuestionInput = z.infer<typeof questionInput>;

export const sectionInput = z.object({
  title: requiredText('Enter a title.', 500),
  questions: z.array(questionInput).min(1, 'A section needs a question.'),
});

export const templateInput = z.object({
  id: id.optional(),
  name,
  workflowSteps: workflowSteps.default(defaultWorkflow),
  sections: z
    .array(sectionInput)
    .min(1, 'A checklist needs a section.')
    .refine(
      (sections) => sections.flatMap((section) => section.questions).length <= limits.questionsPerTemplate,
      `A checklist holds at most ${limits.questionsPerTemplate.toLocaleString('en')} questions.`,
    ),
});
export type TemplateInput = z.infer<typeof templateInput>;

const question = z.object({
  id: z.string(),
  sectionId: z.string(),
  text: z.string(),
  type: z.enum(questionTypes),
  riskGrade,
  weight: z.number(),
  mandatory: z.boolean(),
  evidenceRequired: z.boolean(),
});
export type Question = z.infer<typeof question>;

const section = z.object({
  id: z.string(),
  templateId: z.string(),
  title: z.string(),
  order: z.number(),
  questions: z.array(question),
});
export type Section = z.infer<typeof section>;

export const template = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  version: z.number(),
  workflowSteps: z.array(z.string()),
  sections: z.array(section),
});
export type Template = z.infer<typeof template>;

export const templateSummary = template.omit({ sections: true }).extend({
  sectionCount: z.number(),
  questionCount: z.number(),
});
export type TemplateSummary = z.infer<typeof templateSummary>;

export const importFields = [
  'section',
  'text',
  'type',
  'riskGrade',
  'weight',
  'mandatory',
  'evidenceRequired',
] as const;
export type ImportField = (typeof importFields)[number];

/** How a file was read: the heading taken for each field, and the default used where there was none. */
export const importReading = z.object({
  headerRow: z.number(),
  headings: z.array(z.string()),
  columns: z.partialRecord(z.enum(importFields), z.string()),
  defaults: z.partialRecord(z.enum(importFields), z.string()),
});
export type ImportReading = z.infer<typeof importReading>;

export const importedTemplate = template.extend({ reading: importReading });
export type ImportedTemplate = z.infer<typeof importedTemplate>;
