import { Picker, type PickerProps } from '@react-native-picker/picker';
import type { Option } from './choices';
import type { FieldProps } from './Field';

export interface SelectProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  /** Any value that no option has shows the placeholder. */
  value: Value | '' | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export const DEFAULT_PLACEHOLDER = 'Choose…';

type Props<Value extends string> = SelectProps<Value> & Pick<PickerProps, 'style' | 'itemStyle'>;

/** The platform's own control, inside each `Select`. */
export function OptionPicker<Value extends string>(props: Props<Value>) {
  const { label, options, value, onChange, disabled, placeholder = DEFAULT_PLACEHOLDER } = props;
  const chosen = options.find((option) => option.value === value);
  return (
    <Picker<string>
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={chosen?.value ?? ''}
      onValueChange={(picked) => {
        const option = options.find((candidate) => candidate.value === picked);
        if (option) onChange(option.value);
      }}
      style={props.style}
      itemStyle={props.itemStyle}
    >
      {[...(chosen ? [] : [{ value: '', label: placeholder }]), ...options].map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}
