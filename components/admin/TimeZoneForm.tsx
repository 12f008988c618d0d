import { Button, FormText, useSchemaForm } from '@/components/ui';
import { organisationPatch, type Organisation } from '@/domain/schemas/organisation';
import { OrganisationForm } from './OrganisationForm';

export function TimeZoneForm({ timeZone }: Pick<Organisation, 'timeZone'>) {
  const form = useSchemaForm(organisationPatch, { timeZone });
  const here = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return (
    <OrganisationForm
      form={form}
      explanation="The time zone settles which day it is when an audit is started, an issue falls due and a month ends."
    >
      <FormText
        control={form.control}
        name="timeZone"
        label="Time zone name"
        hint="Such as Europe/Berlin or Asia/Kolkata."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        variant="secondary"
        label={`Use this device's: ${here}`}
        onPress={() => form.setValue('timeZone', here, { shouldDirty: true, shouldValidate: true })}
      />
    </OrganisationForm>
  );
}
