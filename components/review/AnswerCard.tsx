import { View } from 'react-native';
import { EvidenceStrip } from '@/components/evidence/EvidenceStrip';
import { describeMoment } from '@/components/shell/moment';
import { AnswerHistory } from '@/components/runner/AnswerHistory';
import { Card, Chip, riskTone, Text } from '@/components/ui';
import { describePlace, describeValue, riskLabels } from '@/domain/wording';
import { usePersonName } from '@/hooks/useNames';
import { isGiven, type Reviewed } from './findings';

export function AnswerCard({ number, question, answer, evidence, flags }: Reviewed) {
  const nameOf = usePersonName();
  return (
    <Card stripe={riskTone[question.riskGrade]}>
      <Text>{`${number}  ${question.text}`}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Chip label={`${riskLabels[question.riskGrade]} risk`} tone={riskTone[question.riskGrade]} />
        {flags.map(({ label, tone }) => (
          <Chip key={label} label={label} tone={tone} />
        ))}
      </View>
      <Text variant="strong">{describeValue(question, answer?.value)}</Text>
      {isGiven(answer) && (
        <View className="gap-0.5">
          {Boolean(answer.remark) && <Text variant="small">{answer.remark}</Text>}
          <Text variant="caption" color="muted">
            {`${nameOf(answer.answeredBy)} · ${describeMoment(answer.answeredAt)}`}
          </Text>
          <Text variant="caption" color={answer.site === 'off' || answer.mocked ? 'caution' : 'muted'}>
            {describePlace(answer)}
          </Text>
        </View>
      )}
      {answer && answer.history.length > 0 && <AnswerHistory question={question} history={answer.history} />}
      <EvidenceStrip items={evidence} />
    </Card>
  );
}
