import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { palette } from '@/constants/palette';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The bare text box inside `TextField` and `SearchBox`. */
export function Input({ className = '', ...props }: InputProps) {
  return (
    <TextInput
      placeholderTextColor={palette.hint}
      // A size without a line height, which would push the text off centre on iOS.
      className={`min-w-0 flex-1 rounded-control py-3 font-regular text-[1rem] text-ink web:outline-primary ${className}`}
      {...props}
    />
  );
}
