import { OfficePage } from '@/components/admin/OfficePage';
import { WithOrganisation } from '@/components/admin/OrganisationForm';
import { TimeZoneForm } from '@/components/admin/TimeZoneForm';

export default function TimeZoneRoute() {
  return (
    <OfficePage title="Time zone">
      <WithOrganisation Form={TimeZoneForm} />
    </OfficePage>
  );
}
