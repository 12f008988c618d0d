import { router } from 'expo-router';
import { Card, Text, ValueRow } from '@/components/ui';
import { submissionOf } from '@/domain/access';
import { checklistOf } from '@/domain/checklist';
import type { Template } from '@/domain/schemas/template';
import { resultOf, scoreOf } from '@/domain/scoring';
import { describeScore } from '@/domain/wording';
import { useWork } from '@/hooks/useWork';
import type { AuditView } from '@/services/work/views';
import { SubmitPage } from './SubmitPage';

export function AuditSummary({ view, template }: { view: AuditView; template: Template }) {
  const { audit, answers } = view;
  const result = resultOf(audit, checklistOf(template).questions, answers);
  const work = useWork();

  async function submit() {
    await work.submitAudit(audit.id);
    router.dismissTo(`/audit/${audit.id}`);
  }

  return (
    <SubmitPage label="Submit audit" onSubmit={submit}>
      <Card>
        <Text variant="heading">{audit.templateName}</Text>
        <ValueRow
          label={result.isProvisional ? 'Provisional score' : 'Score'}
          value={describeScore(result)}
        />
        <ValueRow label="Issues raised" value={String(view.issues.length)} />
        <Text variant="small" color="muted">
          Submitting hands the audit to a lead for review.
        </Text>
      </Card>
      <Card>
        {template.sections.map(({ id, title, questions }) => (
          <ValueRow
            key={id}
            label={title}
            value={
              submissionOf(audit, id) ? describeScore(scoreOf(questions, answers, audit)) : 'Not submitted'
            }
          />
        ))}
      </Card>
    </SubmitPage>
  );
}
