import { View } from 'react-native';
import { Text } from '@/components/ui';
import type { Answer } from '@/domain/schemas/answer';
import type { Question } from '@/domain/schemas/template';
import { describeValue } from '@/domain/wording';
import { usePersonName } from '@/hooks/useNames';

const reasons = { conflict: 'replaced by a newer answer', late: 'late work, not applied' };

export function AnswerHistory({ question, history }: { question: Question; history: Answer['history'] }) {
  const nameOf = usePersonName();
  return (
    <View className="gap-1 rounded-control bg-page p-3">
      <Text variant="tag" color="muted">
        Remark history
      </Text>
      {history.map(({ value, remark, answeredBy, why }, index) => (
        <Text key={index} variant="small" color="muted">
          {`${nameOf(answeredBy)}: ${describeValue(question, value)}${remark ? `, “${remark}”` : ''} (${reasons[why]})`}
        </Text>
      ))}
    </View>
  );
}
