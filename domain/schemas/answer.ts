import { z } from 'zod';
import { id, instant, text } from './common';
import type { EvidenceInput } from './evidence';
import { place, stampInput } from './location';

export const deviceId = z.string().regex(/^[\x21-\x7e]{1,100}$/, 'Use 1 to 100 printable ASCII characters.');

export const answerInput = stampInput.extend({
  questionId: id,
  seq: z.int().nonnegative(),
  value: text().nullable(),
  remark: text().nullish(),
  issueDismissed: z.boolean().nullish(),
  answeredAt: instant,
});
export type AnswerInput = z.infer<typeof answerInput>;

export interface AnswerBatch {
  deviceId: string;
  answers: AnswerInput[];
  evidence?: EvidenceInput[];
}

const historyEntry = z.object({
  value: z.string().nullable(),
  remark: z.string().nullable(),
  answeredBy: z.string(),
  answeredAt: z.string(),
  why: z.enum(['conflict', 'late']),
});
export type HistoryEntry = z.infer<typeof historyEntry>;

export const answer = place.extend({
  id: z.string(),
  auditId: z.string(),
  questionId: z.string(),
  value: z.string().nullable(),
  remark: z.string().nullable(),
  issueDismissed: z.boolean(),
  answeredBy: z.string(),
  answeredAt: z.string(),
  history: z.array(historyEntry),
});

/** An answer without the ids that can be derived. */
export type Answer = Omit<z.infer<typeof answer>, 'id' | 'auditId'>;
export type AnswersByQuestion = Readonly<Record<string, Answer | undefined>>;

const refusal = z.object({
  questionId: z.string().optional(),
  evidenceId: z.string().optional(),
  code: z.string(),
  detail: z.string(),
  kept: z.boolean(),
});
export type Refusal = z.infer<typeof refusal>;

export const batchResult = z.object({ conflicts: z.array(answer), refused: z.array(refusal) });
export type BatchResult = z.infer<typeof batchResult>;
