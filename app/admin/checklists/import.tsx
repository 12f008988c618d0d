import { ImportScreen } from '@/components/admin/import/ImportScreen';
import { OfficePage } from '@/components/admin/OfficePage';

export default function ImportRoute() {
  return (
    <OfficePage title="Import a checklist">
      <ImportScreen />
    </OfficePage>
  );
}
