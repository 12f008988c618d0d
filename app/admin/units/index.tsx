import { OfficePage } from '@/components/admin/OfficePage';
import { UnitList } from '@/components/admin/UnitList';

export default function UnitsRoute() {
  return (
    <OfficePage title="Units">
      <UnitList />
    </OfficePage>
  );
}
