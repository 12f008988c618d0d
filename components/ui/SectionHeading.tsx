import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function SectionHeading({ title, right }: { title: string; right?: ReactNode }) {
  return (
    <View className="mt-2 flex-row flex-wrap items-center justify-between gap-x-2">
      <Text role="heading" aria-level={2} variant="heading" color="link" className="shrink">
        {title}
      </Text>
      {right}
    </View>
  );
}
