import { OfficePage } from '@/components/admin/OfficePage';
import { UnitForm } from '@/components/admin/UnitForm';

export default function NewUnitRoute() {
  return (
    <OfficePage title="New unit">
      <UnitForm />
    </OfficePage>
  );
}
