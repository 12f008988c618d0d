import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Two columns on a phone, and more as the window widens. */
export function TileGrid({ children }: { children: ReactNode }) {
  return <View className="-m-1.5 flex-row flex-wrap">{children}</View>;
}

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function Tile({ icon, label, onPress }: Props) {
  return (
    <View className="w-1/2 p-1.5 md:w-1/4">
      <Card onPress={onPress} className="grow items-center">
        <Icon name={icon} size={32} color="primary" />
        <Text variant="label" color="muted" className="max-w-full text-center">
          {label}
        </Text>
      </Card>
    </View>
  );
}
