import { View } from 'react-native';
import { EvidenceStrip } from '@/components/evidence/EvidenceStrip';
import { Card, Icon, softFills, Text } from '@/components/ui';
import { describeMoment } from '@/components/shell/moment';
import { usePersonName } from '@/hooks/useNames';
import type { IssueView, ResponseView } from '@/services/work/views';
import { UnsentChip } from './IssueChips';
import { responseWords, type Deed } from './wording';

type Step = Deed & Pick<ResponseView, 'id' | 'byUserId' | 'createdAt' | 'text' | 'evidence' | 'unsent'>;

const raising: Deed = { done: 'Raised', icon: 'flag-outline', tone: 'danger' };

export function Timeline({ issue }: { issue: IssueView }) {
  const nameOf = usePersonName();
  const steps: Step[] = [
    { ...issue, ...raising, byUserId: issue.raisedBy, text: issue.description },
    ...issue.responses.map((response) => ({ ...response, ...responseWords[response.kind] })),
  ];
  return (
    <Card role="list" aria-label="Timeline">
      {steps.map((step, index) => (
        <View key={step.id} role="listitem" className="flex-row gap-3">
          <View className="items-center gap-2">
            <View className={`size-9 items-center justify-center rounded-full ${softFills[step.tone]}`}>
              <Icon name={step.icon} color={step.tone} />
            </View>
            {index < steps.length - 1 && <View className="w-0.5 grow bg-line" />}
          </View>
          <View className="flex-1 gap-2 pb-2">
            <View>
              <Text variant="strong">{`${step.done} by ${nameOf(step.byUserId)}`}</Text>
              <Text variant="caption" color="muted">
                {describeMoment(step.createdAt)}
              </Text>
            </View>
            {step.text !== '' && <Text selectable>{step.text}</Text>}
            <EvidenceStrip items={step.evidence} />
            {step.unsent && <UnsentChip />}
          </View>
        </View>
      ))}
    </Card>
  );
}
