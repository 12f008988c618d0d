import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import type { Foreground } from './theme';
import { useSinglePress } from './useSinglePress';

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  color?: Foreground;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  busy,
  disabled,
  className = '',
}: Props) {
  const { running, press } = useSinglePress(onPress);
  const isBusy = busy || running;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={press}
      className={`size-target items-center justify-center rounded-full active:bg-shade ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy ? <Spinner color={color} /> : <Icon name={icon} size={24} color={color} />}
    </Pressable>
  );
}
