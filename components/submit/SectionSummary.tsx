import { router } from 'expo-router';
import { Banner, Card, IconRow, SectionHeading, Text, ValueRow } from '@/components/ui';
import { sectionOwnerOf } from '@/domain/access';
import { countAnswered } from '@/domain/answers';
import { checklistOf } from '@/domain/checklist';
import { blockersOf, gateCodes, type GateCode } from '@/domain/gates';
import { Problem } from '@/domain/problems';
import type { Section, Template } from '@/domain/schemas/template';
import { scoreOf } from '@/domain/scoring';
import { describeScore } from '@/domain/wording';
import { useUnsavedQuestionIds } from '@/hooks/runner/useQuestion';
import { useWork } from '@/hooks/useWork';
import type { AuditView } from '@/services/work/views';
import { SubmitPage } from './SubmitPage';

const LISTED_PER_GATE = 10;

const gateTitles: Record<GateCode, string> = {
  mandatory_unanswered: 'Unanswered mandatory questions',
  evidence_missing: 'Missing evidence',
  issue_undecided: 'Critical failures to decide',
};

interface Props {
  view: AuditView;
  template: Template;
  section: Section;
}

export function SectionSummary({ view, template, section }: Props) {
  const { audit, answers } = view;
  const { questions } = section;
  const work = useWork();
  const unsavedIds = useUnsavedQuestionIds(audit.id);
  const blockers = blockersOf(questions, view);
  const runner = `/audit/${audit.id}/run`;
  const leadTo = (questionId: string) =>
    router.dismissTo({
      pathname: runner,
      params: { sectionId: section.id, questionId, refusedAt: Date.now() },
    });

  async function submit() {
    const unsaved = questions.find(({ id }) => unsavedIds.includes(id));
    if (unsaved) return leadTo(unsaved.id);
    try {
      await work.submitSection(audit.id, section.id);
    } catch (error) {
      const questionId = error instanceof Problem ? error.extras.questionIds?.[0] : undefined;
      if (!questionId) throw error;
      return leadTo(questionId);
    }
    router.dismissTo({ pathname: runner, params: { sectionId: section.id } });
  }

  return (
    <SubmitPage label="Submit section" onSubmit={submit}>
      <Card>
        <Text variant="heading">{section.title}</Text>
        <ValueRow label="Answered" value={`${countAnswered(questions, answers)} of ${questions.length}`} />
        <ValueRow label="This section" value={describeScore(scoreOf(questions, answers, audit))} />
        <ValueRow
          label="Provisional audit score"
          value={describeScore(scoreOf(checklistOf(template).questions, answers, audit))}
        />
        <Text variant="small" color="muted">
          Once submitted, its answers and evidence cannot be changed.
        </Text>
      </Card>
      {audit.assignments.length > 1 && !sectionOwnerOf(audit, section.id) && (
        <Banner
          tone="warning"
          message="This section is open to your colleagues, who may have unsent answers. Those would be kept as late work, and not scored."
        />
      )}
      {gateCodes
        .filter((code) => blockers[code].length > 0)
        .flatMap((code) => [
          <SectionHeading key={`${code} title`} title={`${gateTitles[code]} (${blockers[code].length})`} />,
          <Card key={code} flush>
            {blockers[code].slice(0, LISTED_PER_GATE).map((question) => (
              <IconRow
                key={question.id}
                icon="alert-circle-outline"
                title={`${questions.indexOf(question) + 1}. ${question.text}`}
                onPress={() => leadTo(question.id)}
              />
            ))}
          </Card>,
        ])}
    </SubmitPage>
  );
}
