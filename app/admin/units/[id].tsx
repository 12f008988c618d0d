import { useLocalSearchParams } from 'expo-router';
import { OfficePage } from '@/components/admin/OfficePage';
import { SavedUnitForm } from '@/components/admin/UnitForm';

export default function EditUnitRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OfficePage title="Edit unit">
      <SavedUnitForm id={id} />
    </OfficePage>
  );
}
