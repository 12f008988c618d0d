import { useFieldArray, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Button, FieldError, FormNumber, FormText, IconButton, useSchemaForm } from '@/components/ui';
import { organisationPatch, type Organisation } from '@/domain/schemas/organisation';
import { KEPT_BY_SCHEDULED_AUDITS, OrganisationForm } from './OrganisationForm';

export function GradeBandsForm({ gradeBands }: Pick<Organisation, 'gradeBands'>) {
  const form = useSchemaForm(organisationPatch, {
    gradeBands: [...gradeBands].sort((a, b) => b.min - a.min),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'gradeBands' });
  const fault = useFormState({ control }).errors.gradeBands;

  return (
    <OrganisationForm
      form={form}
      explanation={`A score gets the highest grade whose minimum it reaches. ${KEPT_BY_SCHEDULED_AUDITS}`}
    >
      {fields.map(({ id }, index) => (
        <View key={id} className="flex-row items-start gap-2">
          <View className="flex-1">
            <FormText control={control} name={`gradeBands.${index}.grade`} label={`Grade ${index + 1}`} />
          </View>
          <View className="flex-1">
            <FormNumber
              control={control}
              name={`gradeBands.${index}.min`}
              label="Minimum"
              aria-label={`Minimum of grade ${index + 1}`}
            />
          </View>
          <IconButton
            icon="trash-outline"
            label={`Remove grade ${index + 1}`}
            color="danger"
            className="mt-6"
            onPress={() => remove(index)}
          />
        </View>
      ))}
      <FieldError error={fault?.root?.message ?? fault?.message} />
      <Button
        variant="secondary"
        icon="add"
        label="Add grade"
        onPress={() => append({ grade: '', min: NaN })}
      />
    </OrganisationForm>
  );
}
