import { View } from 'react-native';
import { Chip, type IconName, type Tone } from '@/components/ui';
import { useLocationState, type LocationState } from '@/hooks/location/useLocationState';

const looks: Record<LocationState, { label: string; tone: Tone; icon: IconName }> = {
  searching: { label: 'Finding GPS', tone: 'neutral', icon: 'locate-outline' },
  live: { label: 'GPS', tone: 'info', icon: 'navigate-outline' },
  cached: { label: 'Last fix', tone: 'warning', icon: 'time-outline' },
  mocked: { label: 'Mocked location', tone: 'danger', icon: 'warning-outline' },
  denied: { label: 'Location denied', tone: 'caution', icon: 'ban-outline' },
  off: { label: 'Location off', tone: 'caution', icon: 'ban-outline' },
};

/** What the next answer or photo would be stamped with. */
export function LocationBadge() {
  const { state, detail } = useLocationState();
  const { label, ...look } = looks[state];
  return (
    <View>
      <Chip label={`${label} ${detail}`.trim()} {...look} />
    </View>
  );
}
