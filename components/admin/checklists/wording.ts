import type { QuestionInput } from '@/domain/schemas/template';
import { questionTypeLabels, riskLabels } from '@/domain/wording';

export const describeWorkflow = (steps: readonly string[]): string => steps.join(' → ');

export const describeQuestion = (question: QuestionInput): string =>
  [
    `${riskLabels[question.riskGrade]} risk`,
    questionTypeLabels[question.type],
    `Weight ${question.weight}`,
    question.mandatory ? 'Mandatory' : 'Optional',
    ...(question.evidenceRequired ? ['Evidence required'] : []),
  ].join(' · ');
