import { memo } from 'react';
import { View } from 'react-native';
import { Chip, Icon, riskTone, Text } from '@/components/ui';
import type { Question } from '@/domain/schemas/template';
import { riskLabels } from '@/domain/wording';
import { RowAction } from './RowAction';

const states = {
  saved: { label: 'Saved', icon: 'save-outline' },
  sent: { label: 'Sent', icon: 'cloud-done-outline' },
} as const;

interface Props {
  question: Question;
  number: number;
  /** Absent without an answer. */
  state?: keyof typeof states;
  onClear?: (value: null) => void;
}

export const QuestionHeading = memo(function QuestionHeading({ question, number, state, onClear }: Props) {
  const needs = [!question.mandatory && 'Optional', question.evidenceRequired && 'Evidence required'];
  return (
    <>
      <View className="-mt-2 min-h-target flex-row flex-wrap content-center items-center gap-x-2">
        <View>
          <Chip label={riskLabels[question.riskGrade]} tone={riskTone[question.riskGrade]} />
        </View>
        <View className="grow flex-row items-center justify-end gap-1">
          {state && (
            <>
              <Icon name={states[state].icon} size={16} color="muted" />
              <Text variant="caption" color="muted">
                {states[state].label}
              </Text>
            </>
          )}
        </View>
        {onClear && <RowAction icon="close-circle-outline" label="Clear" onPress={() => onClear(null)} />}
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
});
