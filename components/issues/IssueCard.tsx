import { router } from 'expo-router';
import type { Row } from '@/components/shell/mixedRows';
import { Card, riskTone, Text } from '@/components/ui';
import { describeDate } from '@/domain/wording';
import { usePersonName, useUnitName } from '@/hooks/useNames';
import type { IssueView } from '@/services/work/views';
import { IssueChips } from './IssueChips';

export function IssueCard({ issue }: { issue: IssueView }) {
  const nameOf = usePersonName();
  const unitNameOf = useUnitName();
  const owner = issue.ownerId ? nameOf(issue.ownerId) : 'No owner';
  return (
    <Card stripe={riskTone[issue.riskGrade]} onPress={() => router.push(`/issue/${issue.id}`)}>
      <Text variant="strong" numberOfLines={3}>
        {issue.title}
      </Text>
      <Text variant="small" color="muted">
        {`${unitNameOf(issue.unitId)} · ${owner}\nDue ${describeDate(issue.dueDate)}`}
      </Text>
      <IssueChips issue={issue} />
    </Card>
  );
}

export const issueRow = (issue: IssueView): Row => ({
  key: issue.id,
  kind: 'issue',
  draw: () => <IssueCard issue={issue} />,
});
