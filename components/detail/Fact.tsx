import { View } from 'react-native';
import { Icon, Text, type IconName } from '@/components/ui';

export function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} size={16} />
      <Text variant="small" color="muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}
