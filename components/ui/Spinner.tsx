import { ActivityIndicator } from 'react-native';
import { foregrounds, type Foreground } from './theme';

export function Spinner({ color = 'primary', size }: { color?: Foreground; size?: 'small' | 'large' }) {
  return <ActivityIndicator aria-hidden size={size} color={foregrounds[color].value} />;
}
