import type { ZodType } from 'zod';
import type { Checklist } from '@/domain/checklist';
import { describeProblem, type ProblemCode } from '@/domain/problems';
import type { Refusal } from '@/domain/schemas/answer';
import type { Audit } from '@/domain/schemas/audit';
import type { Unit } from '@/domain/schemas/organisation';
import { describeInvalid } from '../http/errors';

/** What a batch's items are judged against. */
export interface Worksite {
  audit: Audit;
  checklist: Checklist;
  unit: Unit;
}

/** What became of a batch's answers, or of its evidence records. A replay counts as neither. */
export interface Tally {
  applied: number;
  late: number;
  refused: Refusal[];
}

export const refusal = (
  item: Pick<Refusal, 'questionId' | 'evidenceId'>,
  code: ProblemCode,
  { kept = false, detail = describeProblem(code) } = {},
): Refusal => ({ ...item, code, detail, kept });

/** Checks each item alone, so that a bad one never fails its batch. */
export function sift<Item>(
  schema: ZodType<Item>,
  items: readonly unknown[],
  as: 'questionId' | 'evidenceId',
) {
  const valid: Item[] = [];
  const refused: Refusal[] = [];
  for (const item of items) {
    const { data, error } = schema.safeParse(item);
    if (!error) {
      valid.push(data);
      continue;
    }
    const id: unknown = Object(item)[as === 'questionId' ? as : 'id'];
    const code = error.issues.some(({ path }) => path[0] === 'questionId')
      ? 'unknown_question'
      : 'invalid_value';
    refused.push(
      refusal(typeof id === 'string' ? { [as]: id } : {}, code, { detail: describeInvalid(error) }),
    );
  }
  return { valid, refused };
}
