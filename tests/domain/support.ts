import fc from 'fast-check';
import type { Question } from '@/domain/schemas/template';

/** The same cases on every run. */
export const holds = (property: fc.IProperty<any>, numRuns = 300) =>
  fc.assert(property, { seed: 20_270_106, numRuns });

export const question = (id: string, fields: Partial<Question> = {}): Question => ({
  id,
  sectionId: 's1',
  text: id,
  type: 'yesno',
  riskGrade: 'low',
  weight: 1,
  mandatory: true,
  evidenceRequired: false,
  ...fields,
});
