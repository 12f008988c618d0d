import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { FormDate } from './fields';

interface Props<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  start: { name: FieldPath<Values>; label: string };
  end: { name: FieldPath<Values>; label: string };
}

/** A first and a last day. A start that is moved past the end takes the end along. */
export function FormDates<Values extends FieldValues, Output>({ form, start, end }: Props<Values, Output>) {
  function keepEndAfterStart() {
    const first = form.getValues(start.name);
    if (form.getValues(end.name) < first) form.setValue(end.name, first, { shouldValidate: true });
  }

  return (
    <>
      <FormDate control={form.control} {...start} onChanged={keepEndAfterStart} />
      <FormDate control={form.control} {...end} />
    </>
  );
}
