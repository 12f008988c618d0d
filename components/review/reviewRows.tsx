import { EvidenceStrip } from '@/components/evidence/EvidenceStrip';
import { issueRow } from '@/components/issues/IssueCard';
import { headed, type Row } from '@/components/shell/mixedRows';
import { Card, Text } from '@/components/ui';
import type { LogEntry } from '@/domain/schemas/audit';
import { describeMoment } from '@/components/shell/moment';
import type { EvidenceView } from '@/services/work/views';
import type { HeldAudit } from '@/components/report/result';
import { AnswerCard } from './AnswerCard';
import { findingsOf, reviewedSectionsOf, type Reviewed } from './findings';

const answerRow = (reviewed: Reviewed): Row => ({
  key: reviewed.question.id,
  kind: 'answer',
  draw: () => <AnswerCard {...reviewed} />,
});

const groupRows = (groups: { title: string; questions: Reviewed[] }[]) =>
  groups.flatMap(({ title, questions }) => headed(title, questions.map(answerRow)));

function evidenceRows(key: string, title: string, items: EvidenceView[]): Row[] {
  const draw = () => (
    <Card>
      <Text>{title}</Text>
      <EvidenceStrip items={items} />
    </Card>
  );
  return items.length > 0 ? [{ key: `files of ${key}`, kind: 'evidence', draw }] : [];
}

export function reviewRowsOf(view: HeldAudit): Record<'findings' | 'answers', Row[]> {
  const sections = reviewedSectionsOf(view);
  const onNoQuestion = view.evidence.filter((item) => item.questionId === null);
  const otherEvidence = [
    ...evidenceRows(view.audit.id, 'The audit as a whole', onNoQuestion),
    ...view.issues.flatMap((issue) => evidenceRows(issue.id, `Issue: ${issue.title}`, issue.evidence)),
  ];
  return {
    findings: [
      ...groupRows(findingsOf(sections.flatMap((section) => section.questions))),
      ...headed('Issues', view.issues.map(issueRow)),
      ...headed('Other evidence', otherEvidence),
    ],
    answers: groupRows(sections),
  };
}

export const logRowsOf = (entries: LogEntry[]): Row[] =>
  entries
    .map((entry, index) => ({
      key: String(index),
      kind: 'log',
      draw: () => (
        <Card>
          <Text variant="small">{entry.detail}</Text>
          <Text variant="caption" color="muted">
            {`${entry.actorName} · ${describeMoment(entry.at)}`}
          </Text>
        </Card>
      ),
    }))
    .reverse();
