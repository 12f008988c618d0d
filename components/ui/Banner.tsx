import { View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { softFills, type Tone } from './theme';

const icons: Record<Tone, IconName> = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  caution: 'warning-outline',
  danger: 'alert-circle-outline',
  neutral: 'information-circle-outline',
};

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  /** Square corners, for a banner that spans the screen. */
  flush?: boolean;
}

export function Banner({ message, tone = 'info', icon = icons[tone], action, flush }: Props) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row flex-wrap items-center justify-end ${flush ? 'px-4' : 'rounded-control px-3'} ${softFills[tone]}`}
    >
      <View className="shrink grow basis-[12rem] flex-row items-center gap-2 py-2.5">
        <Icon name={icon} color={tone} />
        <Text variant="small" color={tone} className="flex-1">
          {message}
        </Text>
      </View>
      {action && <Button variant="quiet" {...action} />}
    </View>
  );
}

/** Draws nothing until there is a message. */
export function FailureBanner({ message, flush }: Partial<Pick<Props, 'message' | 'flush'>>) {
  return message ? <Banner tone="danger" message={message} flush={flush} /> : null;
}
