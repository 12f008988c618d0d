import { ChecklistList } from '@/components/admin/checklists/ChecklistList';
import { OfficePage } from '@/components/admin/OfficePage';

export default function ChecklistsRoute() {
  return (
    <OfficePage title="Checklists">
      <ChecklistList />
    </OfficePage>
  );
}
