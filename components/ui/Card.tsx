import { Pressable, View, type ViewProps } from 'react-native';
import { raised, type Tone } from './theme';

const stripes: Record<Tone, string> = {
  info: 'border-l-4 border-info-mark',
  success: 'border-l-4 border-success-mark',
  warning: 'border-l-4 border-warning-mark',
  caution: 'border-l-4 border-caution-mark',
  danger: 'border-l-4 border-danger-mark',
  neutral: 'border-l-4 border-neutral-mark',
};

interface Props extends Omit<ViewProps, 'style'> {
  stripe?: Tone;
  /** Makes the whole card one button, which may then hold no other control. */
  onPress?: () => void;
  /** No padding, for a card of rows that run to its edges. */
  flush?: boolean;
}

export function Card({ stripe, onPress, flush, className = '', ...props }: Props) {
  const classes = `rounded-card bg-card ${flush ? 'overflow-hidden' : 'gap-2 p-4'} ${stripe ? stripes[stripe] : ''} ${className}`;
  if (!onPress) return <View style={raised} className={classes} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={raised}
      className={`active:bg-info-soft ${classes}`}
      {...props}
    />
  );
}
