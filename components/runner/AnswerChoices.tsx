import { selectionAsync } from 'expo-haptics';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '@/components/ui';

const fills = {
  good: 'border-success bg-success',
  bad: 'border-danger bg-danger',
  plain: 'border-primary-dark bg-primary-dark',
};

const choices = {
  yesno: [
    { value: 'yes', label: 'Yes', fill: fills.good },
    { value: 'no', label: 'No', fill: fills.bad },
    { value: 'na', label: 'NA', fill: fills.plain },
  ],
  rating: ['1', '2', '3', '4', '5'].map((value) => ({ value, label: value, fill: fills.plain })),
};

interface ChoiceProps {
  value: string;
  label: string;
  fill: string;
  isChosen: boolean;
  readOnly: boolean;
  onChoose: (value: string) => void;
}

const Choice = memo(function Choice({ value, label, fill, isChosen, readOnly, onChoose }: ChoiceProps) {
  const idle = readOnly ? 'border-line bg-page' : 'border-edge bg-card';
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      disabled={readOnly}
      onPress={() => {
        onChoose(value);
        selectionAsync().catch(() => undefined);
      }}
      className={`min-h-target min-w-target grow basis-0 flex-row items-center justify-center gap-1 rounded-control border active:opacity-70 ${isChosen ? fill : idle}`}
    >
      {isChosen && <Icon name="checkmark" size={18} color="inverse" />}
      <Text variant="strong" color={isChosen ? 'inverse' : readOnly ? 'muted' : 'ink'}>
        {label}
      </Text>
    </Pressable>
  );
});

interface Props extends Pick<ChoiceProps, 'readOnly' | 'onChoose'> {
  type: keyof typeof choices;
  label: string;
  value: string | null | undefined;
}

export function AnswerChoices({ type, label, value, ...props }: Props) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices[type].map((choice) => (
        <Choice key={choice.value} {...choice} isChosen={choice.value === value} {...props} />
      ))}
    </View>
  );
}
