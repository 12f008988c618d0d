import { OfficePage } from '@/components/admin/OfficePage';
import { WithOrganisation } from '@/components/admin/OrganisationForm';
import { RiskWeightsForm } from '@/components/admin/RiskWeightsForm';

export default function RiskWeightsRoute() {
  return (
    <OfficePage title="Risk weights">
      <WithOrganisation Form={RiskWeightsForm} />
    </OfficePage>
  );
}
