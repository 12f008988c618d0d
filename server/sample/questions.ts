import type { RiskGrade } from '@/domain/schemas/common';
import type { QuestionInput, QuestionType } from '@/domain/schemas/template';

/** A question, with what an auditor would plausibly note for it in the sample's finished audits. */
export interface SampleQuestion extends QuestionInput {
  /** The answer to a number or text question. */
  reading?: string;
}

export interface SampleChecklist {
  name: string;
  workflowSteps: string[];
  sections: { title: string; questions: SampleQuestion[] }[];
}

const ofType =
  (type: QuestionType) =>
  (riskGrade: RiskGrade, text: string, rest: Partial<SampleQuestion> = {}): SampleQuestion => ({
    text,
    type,
    riskGrade,
    weight: 1,
    mandatory: true,
    evidenceRequired: false,
    ...rest,
  });

export const yesNo = ofType('yesno');
export const rating = ofType('rating');
export const number = ofType('number');
export const text = ofType('text');
