import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { DateField } from '../DateField';
import type { FieldProps } from '../Field';
import { NumberField, type NumberFieldProps } from '../NumberField';
import type { SelectProps } from '../OptionPicker';
import { Select } from '../Select';
import { Toggle, type SwitchProps } from '../switches';
import { TextField, type TextFieldProps } from '../TextField';

type Bound<Props, Values extends FieldValues, Output> = Omit<Props, 'value' | 'onChange' | 'error'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

interface Followed {
  /** Runs after the user has changed the value, to adjust the fields that depend on it. */
  onChanged?: () => void;
}

function useBinding<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
  onChanged?: () => void,
) {
  const { field, fieldState } = useController({ control, name, rules: { onChange: onChanged } });
  // Which kind of value a path holds is the caller's word.
  return { ...field, value: field.value as never, error: fieldState.error?.message };
}

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Output>) {
  const { ref, value, onChange, onBlur, error } = useBinding(control, name);
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}

export function FormNumber<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<NumberFieldProps, Values, Output>) {
  const { ref, value, onChange, onBlur, error } = useBinding(control, name);
  return (
    <NumberField
      ref={ref}
      value={value ?? NaN}
      onChange={onChange}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}

export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  onChanged,
  ...props
}: Bound<SelectProps<string> & Followed, Values, Output>) {
  const { value, onChange, error } = useBinding(control, name, onChanged);
  // A schema's own words for a missing id or enum value are meant for programs.
  return (
    <Select<string>
      value={value}
      onChange={onChange}
      error={error && (value ? error : 'Choose one.')}
      {...props}
    />
  );
}

export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  onChanged,
  ...props
}: Bound<FieldProps & Followed, Values, Output>) {
  const { value, onChange, error } = useBinding(control, name, onChanged);
  return <DateField value={value ?? ''} onChange={onChange} error={error} {...props} />;
}

export function FormToggle<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SwitchProps, Values, Output>) {
  const { value, onChange } = useBinding(control, name);
  return <Toggle value={Boolean(value)} onChange={onChange} {...props} />;
}
