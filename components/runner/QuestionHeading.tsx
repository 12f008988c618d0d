import { View } from 'react-native';
import { Chip, Icon, riskTone, Text } from '@/components/ui';
import type { Question } from '@/domain/schemas/template';
import { riskLabels } from '@/domain/wording';
import type { AnswerView } from '@/services/work/views';
import { RowAction } from './RowAction';

interface Props {
  question: Question;
  number: number;
  answer: AnswerView | undefined;
  onClear?: () => void;
}

export function QuestionHeading({ question, number, answer, onClear }: Props) {
  const needs = [!question.mandatory && 'Optional', question.evidenceRequired && 'Evidence required'];
  return (
    <>
      <View className="-mt-2 min-h-target flex-row flex-wrap content-center items-center gap-x-2">
        <View>
          <Chip label={riskLabels[question.riskGrade]} tone={riskTone[question.riskGrade]} />
        </View>
        <View className="grow flex-row items-center justify-end gap-1">
          {answer && (
            <>
              <Icon name={answer.unsent ? 'save-outline' : 'cloud-done-outline'} size={16} color="muted" />
              <Text variant="caption" color="muted">
                {answer.unsent ? 'Saved' : 'Sent'}
              </Text>
            </>
          )}
        </View>
        {onClear && <RowAction icon="close-circle-outline" label="Clear" onPress={onClear} />}
      </View>
      <Text variant="strong" className="-mt-2">
        {number}. {question.text}
      </Text>
      {needs.some(Boolean) && (
        <Text variant="caption" color="muted">
          {needs.filter(Boolean).join(' · ')}
        </Text>
      )}
    </>
  );
}
