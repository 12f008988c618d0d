import type { HeldAudit } from '@/components/report/result';
import type { Tone } from '@/components/ui';
import { isCriticalFailure, isFailure } from '@/domain/answers';
import { groupBy } from '@/domain/groupBy';
import type { Place } from '@/domain/schemas/location';
import type { Question } from '@/domain/schemas/template';
import type { AnswerView, EvidenceView } from '@/services/work/views';

/** A question with all that was recorded on it. */
interface Recorded {
  /** Such as "2.14", as in the PDF. */
  number: string;
  question: Question;
  answer: AnswerView | undefined;
  evidence: EvidenceView[];
}

export interface Flag {
  label: string;
  tone: Tone;
  holds: (recorded: Recorded) => boolean;
}

export type Reviewed = Recorded & { flags: Flag[] };

/** False for an answer that was cleared, or that is there only to hold late work. */
export const isGiven = (answer: AnswerView | undefined): answer is AnswerView =>
  answer !== undefined && (answer.value !== null || Boolean(answer.remark));

const placesOf = ({ answer, evidence }: Recorded): Place[] =>
  isGiven(answer) ? [answer, ...evidence] : evidence;

/** What a lead should see, the most pressing first. */
const flags: Flag[] = [
  {
    label: 'Late work',
    tone: 'caution',
    holds: ({ answer, evidence }) =>
      Boolean(answer?.history.some(({ why }) => why === 'late')) || evidence.some(({ late }) => late),
  },
  {
    label: 'Critical failure',
    tone: 'danger',
    holds: ({ question, answer }) => isCriticalFailure(question, answer),
  },
  {
    label: 'Issue dismissed',
    tone: 'caution',
    holds: ({ question, answer }) => isCriticalFailure(question, answer) && Boolean(answer?.issueDismissed),
  },
  {
    label: 'File not received',
    tone: 'warning',
    holds: ({ evidence }) => evidence.some(({ uploadState }) => uploadState !== 'done'),
  },
  {
    label: 'Failure',
    tone: 'caution',
    holds: ({ question, answer }) => isFailure(question, answer) && !isCriticalFailure(question, answer),
  },
  {
    label: 'Mocked location',
    tone: 'danger',
    holds: (recorded) => placesOf(recorded).some(({ mocked }) => mocked),
  },
  {
    label: 'Off site',
    tone: 'caution',
    holds: (recorded) => placesOf(recorded).some(({ site }) => site === 'off'),
  },
  { label: 'Has evidence', tone: 'info', holds: ({ evidence }) => evidence.length > 0 },
  {
    label: 'Place unverified',
    tone: 'neutral',
    holds: (recorded) => placesOf(recorded).some(({ site }) => site === 'unverified'),
  },
];

export function reviewedSectionsOf({ template, answers, evidence }: HeldAudit) {
  const evidenceOn = groupBy(evidence, (item) => item.questionId);

  return template.sections.map((section, sectionIndex) => ({
    title: section.title,
    questions: section.questions.map((question, index): Reviewed => {
      const recorded = {
        number: `${sectionIndex + 1}.${index + 1}`,
        question,
        answer: answers[question.id],
        evidence: evidenceOn.get(question.id) ?? [],
      };
      return { ...recorded, flags: flags.filter((flag) => flag.holds(recorded)) };
    }),
  }));
}

/** The flagged questions, each once, under its most pressing flag. */
export const findingsOf = (questions: Reviewed[]) =>
  flags.map((flag) => ({ title: flag.label, questions: questions.filter((item) => item.flags[0] === flag) }));
