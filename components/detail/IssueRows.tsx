import { router } from 'expo-router';
import { Chip, IconRow, riskTone } from '@/components/ui';
import { describeDate, issueStatusLabels, riskLabels } from '@/domain/wording';
import type { IssueView } from '@/services/work/views';
import { Rows } from './Rows';

export function IssueRows({ issues }: { issues: IssueView[] }) {
  return (
    <Rows title="Issues raised">
      {issues.map(({ id, title, riskGrade, dueDate, status }) => (
        <IconRow
          key={id}
          icon="flag-outline"
          tone={riskTone[riskGrade]}
          title={title}
          detail={`${riskLabels[riskGrade]} risk · due ${describeDate(dueDate)}`}
          right={<Chip label={issueStatusLabels[status]} tone="neutral" />}
          onPress={() => router.push(`/issue/${id}`)}
        />
      ))}
    </Rows>
  );
}
