import Ionicons from '@expo/vector-icons/Ionicons';
import { foregrounds, type Foreground } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: Foreground;
}

/** Decoration only: the words or the label beside it carry the meaning. */
export function Icon({ name, size = 20, color = 'muted' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={foregrounds[color].value} />;
}
