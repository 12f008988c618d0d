import { useState } from 'react';
import { Keyboard } from 'react-native';
import { palette } from '@/constants/palette';
import { Field, PickerOpener } from './Field';
import { DEFAULT_PLACEHOLDER, OptionPicker, type SelectProps } from './OptionPicker';

/** On iOS the picker is a tall wheel, so it unfolds below the field on a tap. */
export function Select<Value extends string>(props: SelectProps<Value>) {
  const [isOpen, setOpen] = useState(false);
  const chosen = props.options.find((option) => option.value === props.value);
  return (
    <Field {...props}>
      <PickerOpener
        {...props}
        shown={chosen?.label ?? props.placeholder ?? DEFAULT_PLACEHOLDER}
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        isOpen={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!isOpen);
        }}
      />
      {isOpen && <OptionPicker {...props} itemStyle={{ color: palette.ink }} />}
    </Field>
  );
}
