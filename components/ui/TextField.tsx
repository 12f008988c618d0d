import { useState } from 'react';
import { View } from 'react-native';
import { controlBox, Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends FieldProps, InputProps {
  password?: boolean;
}

export function TextField({ label, hint, error, disabled, password, ...props }: TextFieldProps) {
  const [isRevealed, setRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View className={`flex-row ${controlBox({ error, disabled })}`}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          readOnly={disabled}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={props.multiline ? 'min-h-24 px-3' : 'px-3'}
          {...(password && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
          {...props}
        />
        {password && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide what is typed' : 'Show what is typed'}
            color="muted"
            className="self-center"
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}
