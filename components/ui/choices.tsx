import { Pressable, ScrollView, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

/** Options from a table of labels, such as `riskLabels`. */
export const optionsOf = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));

interface Props<Value extends string> {
  /** Names the group to a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Two or three views of one screen, as tabs. */
export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-card bg-neutral-soft">
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            className="min-h-target flex-1 p-1 active:opacity-70"
          >
            <View className={`grow justify-center rounded-lg px-2 py-1 ${isChosen ? 'bg-card' : ''}`}>
              <Text
                variant={isChosen ? 'label' : 'small'}
                color={isChosen ? 'link' : 'muted'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

/** One choice among several, on a line that scrolls sideways. */
export function FilterChips<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2"
      >
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              className="min-h-target justify-center active:opacity-70"
            >
              <View
                className={`flex-row items-center gap-1 rounded-full border px-3 py-2 ${isChosen ? 'border-primary bg-primary' : 'border-line bg-card'}`}
              >
                {isChosen && <Icon name="checkmark" size={16} color="inverse" />}
                <Text variant="label" color={isChosen ? 'inverse' : 'muted'}>
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
