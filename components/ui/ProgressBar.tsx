import { View } from 'react-native';
import { palette } from '@/constants/palette';
import type { Tone } from './theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, tone = 'info' }: Props) {
  const percent = Math.round(100 * Math.min(1, Math.max(0, value || 0)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-line"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: palette[tone].mark }}
      />
    </View>
  );
}
