import { useMemo } from 'react';
import { issueRow } from '@/components/issues/IssueCard';
import { CardList } from '@/components/shell/CardList';
import { headed, mixedRows, type Row } from '@/components/shell/mixedRows';
import { Card, ProgressBar, Screen, Text } from '@/components/ui';
import type { Score } from '@/domain/scoring';
import { describeScore } from '@/domain/wording';
import { ReportActions } from './ReportActions';
import { resultTone, sectionResultsOf, type HeldAudit } from './result';
import { ResultCard } from './ResultCard';

const sectionRow = (section: Score & { id: string; title: string }): Row => ({
  key: section.id,
  kind: 'section',
  draw: () => (
    <Card>
      <Text variant="strong">{section.title}</Text>
      {section.score !== null && (
        <ProgressBar
          label={`Score of ${section.title}`}
          value={section.score / 100}
          tone={resultTone(section)}
        />
      )}
      <Text variant="small" color="muted">
        {describeScore(section)}
      </Text>
    </Card>
  ),
});

const noIssues: Row = {
  key: 'none',
  kind: 'note',
  draw: () => <Text color="muted">No issues were raised.</Text>,
};

export function ReportScreen({ view }: { view: HeldAudit }) {
  const rows = useMemo(
    () => [
      ...headed('Section scores', sectionResultsOf(view).map(sectionRow)),
      ...headed('Issues', view.issues.length > 0 ? view.issues.map(issueRow) : [noIssues]),
    ],
    [view],
  );
  return (
    <Screen scroll={false} footer={<ReportActions view={view} />}>
      <CardList {...mixedRows} items={rows} header={<ResultCard view={view} />} />
    </Screen>
  );
}
