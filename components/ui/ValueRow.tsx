import { View } from 'react-native';
import { Text } from './Text';

export function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      <Text variant="small" color="muted" className="shrink grow basis-[6rem]">
        {label}
      </Text>
      <Text variant="label" className="shrink">
        {value}
      </Text>
    </View>
  );
}
