import { View } from 'react-native';
import { Chip, riskTone } from '@/components/ui';
import { isOverdue } from '@/domain/issues';
import { issueStatusLabels, riskLabels } from '@/domain/wording';
import { useToday } from '@/hooks/useSession';
import type { IssueView } from '@/services/work/views';
import { issueStatusTones } from './wording';

export const UnsentChip = () => <Chip label="Not sent yet" tone="warning" icon="cloud-upload-outline" />;

export function IssueChips({ issue }: { issue: IssueView }) {
  const today = useToday();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Chip label={issueStatusLabels[issue.status]} tone={issueStatusTones[issue.status]} />
      <Chip label={`${riskLabels[issue.riskGrade]} risk`} tone={riskTone[issue.riskGrade]} />
      {isOverdue(issue, today) && <Chip label="Overdue" tone="danger" icon="alarm-outline" />}
      {[issue, ...issue.responses].some((step) => step.unsent) && <UnsentChip />}
    </View>
  );
}
