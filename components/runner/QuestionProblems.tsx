import { Banner } from '@/components/ui';
import { blockersOf, gateCodes, type GateCode } from '@/domain/gates';
import type { Question } from '@/domain/schemas/template';
import { describeValue } from '@/domain/wording';
import type { useQuestion } from '@/hooks/runner/useQuestion';
import { useWork } from '@/hooks/useWork';

type Row = ReturnType<typeof useQuestion>;

const blockerMessages: Record<GateCode, string> = {
  mandatory_unanswered: 'This question must be answered.',
  evidence_missing: 'This question needs evidence.',
  issue_undecided: 'Raise an issue or dismiss it.',
};

/** What this question lacks before its section can be submitted. */
export function lacksOf(question: Question, { answer, evidence, issues }: Row): string[] {
  const blockers = blockersOf([question], { answers: { [question.id]: answer }, evidence, issues });
  return gateCodes.filter((code) => blockers[code].length > 0).map((code) => blockerMessages[code]);
}

interface Props extends Pick<Row, 'failure' | 'refusal'> {
  question: Question;
  onRetrySave: () => unknown;
}

/** A save that failed on this device, and one that the server turned down. */
export function QuestionProblems({ question, failure, refusal, onRetrySave }: Props) {
  const work = useWork();
  const subject =
    refusal?.value === undefined ? 'evidence' : `answer (${describeValue(question, refusal.value)})`;
  return (
    <>
      {failure && (
        <Banner
          tone="danger"
          message={`Not saved: ${failure.message}`}
          action={failure.canRetry ? { label: 'Save again', onPress: onRetrySave } : undefined}
        />
      )}
      {refusal && (
        <Banner
          tone="caution"
          message={`Your ${subject} was not applied. ${refusal.detail}${refusal.kept ? ' The lead can see it as late work.' : ''}`}
          action={{ label: 'Retry', onPress: () => work.retryItems([refusal.key]) }}
        />
      )}
    </>
  );
}
