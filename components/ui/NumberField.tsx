import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { Platform } from 'react-native';
import { readTypedNumber } from '@/domain/typedNumber';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  /** NaN while the text is blank or no number, which a schema then refuses. */
  value: number;
  onChange: (value: number) => void;
  /** The decimal keypad has no minus sign on iOS. */
  signed?: boolean;
}

export const signedKeypad = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);

export function NumberField({ value, onChange, signed, ...props }: NumberFieldProps) {
  const mark = useLocales()[0]?.decimalSeparator ?? '.';
  const read = (text: string) => Number(readTypedNumber(text, mark) ?? NaN);
  const [typed, setTyped] = useState('');
  // What was typed stays for as long as it means the value, so "1." and "1.0" survive.
  const shown = Object.is(read(typed), value)
    ? typed
    : Number.isNaN(value)
      ? ''
      : String(value).replace('.', mark);

  return (
    <TextField
      keyboardType={signed ? signedKeypad : 'decimal-pad'}
      value={shown}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
      {...props}
    />
  );
}
