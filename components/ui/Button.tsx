import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useSinglePress } from './useSinglePress';

const variants = {
  primary: { box: 'bg-primary px-4 active:bg-primary-dark', color: 'inverse' },
  secondary: { box: 'border border-primary bg-card px-4 active:bg-info-soft', color: 'link' },
  danger: { box: 'bg-danger-soft px-4 active:opacity-70', color: 'danger' },
  quiet: { box: 'px-2 active:bg-shade', color: 'link' },
} as const;

interface Props {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof variants;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  /** For when several buttons on a screen share a label. It should contain the label. */
  'aria-label'?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  className = '',
  ...props
}: Props) {
  const { running, press } = useSinglePress(onPress);
  const { box, color } = variants[variant];
  const isBusy = busy || running;
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={disabled || busy}
      onPress={press}
      className={`min-h-target min-w-target max-w-full flex-row items-center justify-center gap-2 rounded-control py-2 ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text variant={variant === 'quiet' ? 'label' : 'strong'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
