import { router } from 'expo-router';
import { Card, FormNumber, FormScreen, FormText, QueryState, useSchemaForm } from '@/components/ui';
import { unitInput, type Unit } from '@/domain/schemas/organisation';
import { useSaveUnit } from '@/hooks/admin/mutations';
import { useUnit } from '@/hooks/admin/queries';

export function UnitForm({ unit }: { unit?: Unit }) {
  const save = useSaveUnit(unit?.id);
  const form = useSchemaForm(unitInput, unit ?? { name: '', radiusM: 150 });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      submitLabel="Save unit"
      onSubmit={async (values) => {
        await save(values);
        router.dismissTo('/admin/units');
      }}
    >
      <Card className="gap-4">
        <FormText control={control} name="name" label="Name" autoCapitalize="words" />
        <FormNumber
          control={control}
          name="lat"
          label="Latitude"
          hint="In decimal degrees. South is negative."
          signed
        />
        <FormNumber
          control={control}
          name="lng"
          label="Longitude"
          hint="In decimal degrees. West is negative."
          signed
        />
        <FormNumber
          control={control}
          name="radiusM"
          label="Radius in metres"
          hint="Work done farther away than this is marked off site."
        />
      </Card>
    </FormScreen>
  );
}

export function SavedUnitForm({ id }: { id: string }) {
  return <QueryState query={useUnit(id)}>{(unit) => <UnitForm unit={unit} />}</QueryState>;
}
