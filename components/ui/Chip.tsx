import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { softFills, type Tone } from './theme';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = 'info', icon }: Props) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1 ${softFills[tone]}`}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="tag" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
