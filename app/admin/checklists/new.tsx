import { ChecklistEditor } from '@/components/admin/checklists/ChecklistEditor';
import { OfficePage } from '@/components/admin/OfficePage';

export default function NewChecklistRoute() {
  return (
    <OfficePage title="New checklist">
      <ChecklistEditor />
    </OfficePage>
  );
}
