import type { DateFieldProps } from './DateField';
import { controlBox, Field } from './Field';

export function DateField({ value, onChange, ...field }: DateFieldProps) {
  return (
    <Field {...field}>
      <input
        type="date"
        max="9999-12-31"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        disabled={field.disabled}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={`w-full px-3 py-2 font-regular text-base text-ink outline-primary ${controlBox(field)}`}
      />
    </Field>
  );
}
