import { selectionAsync } from 'expo-haptics';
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

interface Props {
  type: keyof typeof choices;
  label: string;
  value: string | null | undefined;
  readOnly: boolean;
  onChoose: (value: string) => void;
}

export function AnswerChoices({ type, label, value, readOnly, onChoose }: Props) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices[type].map((choice) => {
        const isChosen = choice.value === value;
        const idle = readOnly ? 'border-line bg-page' : 'border-edge bg-card';
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-label={choice.label}
            aria-checked={isChosen}
            disabled={readOnly}
            onPress={() => {
              onChoose(choice.value);
              selectionAsync().catch(() => undefined);
            }}
            className={`min-h-target min-w-target grow basis-0 flex-row items-center justify-center gap-1 rounded-control border active:opacity-70 ${isChosen ? choice.fill : idle}`}
          >
            {isChosen && <Icon name="checkmark" size={18} color="inverse" />}
            <Text variant="strong" color={isChosen ? 'inverse' : readOnly ? 'muted' : 'ink'}>
              {choice.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
