import { View } from 'react-native';
import type { PagerProps } from './Pager';

export function Pager({ page, children }: PagerProps) {
  return (
    <View key={page} className="flex-1">
      {children[page]}
    </View>
  );
}
