import { router } from 'expo-router';
import { describeCoordinates, describeDistance } from '@/domain/wording';
import { useUnits } from '@/hooks/admin/queries';
import { AdminList } from './AdminList';
import { EntryCard } from './EntryCard';

export function UnitList() {
  return (
    <AdminList
      plural="units"
      icon="business-outline"
      query={useUnits()}
      textsOf={(unit) => [unit.name]}
      cardOf={(unit) => (
        <EntryCard
          title={unit.name}
          lines={[`${describeCoordinates(unit.lat, unit.lng)} · within ${describeDistance(unit.radiusM)}`]}
          onPress={() => router.push(`/admin/units/${unit.id}`)}
        />
      )}
      whenEmpty="A unit is a place that is audited, such as a branch or a shop."
      add={{ label: 'Add unit', onPress: () => router.push('/admin/units/new') }}
    />
  );
}
