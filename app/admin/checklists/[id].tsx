import { useLocalSearchParams } from 'expo-router';
import { SavedChecklistEditor } from '@/components/admin/checklists/ChecklistEditor';
import { OfficePage } from '@/components/admin/OfficePage';

export default function EditChecklistRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OfficePage title="Edit checklist">
      <SavedChecklistEditor id={id} />
    </OfficePage>
  );
}
