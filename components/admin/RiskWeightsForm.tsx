import { FormNumber, useSchemaForm } from '@/components/ui';
import { riskGrades } from '@/domain/schemas/common';
import { organisationPatch, type Organisation } from '@/domain/schemas/organisation';
import { riskLabels } from '@/domain/wording';
import { KEPT_BY_SCHEDULED_AUDITS, OrganisationForm } from './OrganisationForm';

export function RiskWeightsForm({ riskMultipliers }: Pick<Organisation, 'riskMultipliers'>) {
  const form = useSchemaForm(organisationPatch, { riskMultipliers });
  return (
    <OrganisationForm
      form={form}
      explanation={`In the score, a question's weight is multiplied by the figure for its risk. ${KEPT_BY_SCHEDULED_AUDITS}`}
    >
      {riskGrades.map((grade) => (
        <FormNumber
          key={grade}
          control={form.control}
          name={`riskMultipliers.${grade}`}
          label={riskLabels[grade]}
        />
      ))}
    </OrganisationForm>
  );
}
