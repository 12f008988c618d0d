import { useLocalSearchParams } from 'expo-router';
import { OfficePage } from '@/components/admin/OfficePage';
import { SavedUserForm } from '@/components/admin/UserForm';

export default function EditUserRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OfficePage title="Edit user">
      <SavedUserForm id={id} />
    </OfficePage>
  );
}
