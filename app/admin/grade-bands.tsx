import { GradeBandsForm } from '@/components/admin/GradeBandsForm';
import { OfficePage } from '@/components/admin/OfficePage';
import { WithOrganisation } from '@/components/admin/OrganisationForm';

export default function GradeBandsRoute() {
  return (
    <OfficePage title="Grade bands">
      <WithOrganisation Form={GradeBandsForm} />
    </OfficePage>
  );
}
