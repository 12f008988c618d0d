import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

export const controlBox = ({ error, disabled }: Pick<FieldProps, 'error' | 'disabled'>) =>
  `min-h-target rounded-control border ${error ? 'border-danger' : 'border-edge'} ${disabled ? 'bg-page' : 'bg-card'}`;

export function FieldError({ error }: { error?: string }) {
  if (!error) return null;
  return (
    <Text role="alert" aria-live="polite" variant="small" color="danger">
      {error}
    </Text>
  );
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View className="gap-1">
      <Text variant="label">{label}</Text>
      {children}
      <FieldError error={error} />
      {!error && hint !== undefined && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface OpenerProps extends FieldProps {
  shown: string;
  icon: IconName;
  isOpen: boolean;
  onPress: () => void;
}

/** Shows a field's value, and opens the phone's own picker for it. */
export function PickerOpener({ shown, icon, isOpen, onPress, ...field }: OpenerProps) {
  return (
    <Pressable
      role="button"
      aria-label={field.label}
      aria-valuetext={shown}
      aria-expanded={isOpen}
      disabled={field.disabled}
      onPress={onPress}
      className={`flex-row items-center gap-2 px-3 py-2 active:bg-info-soft ${controlBox(field)}`}
    >
      <Text className="flex-1">{shown}</Text>
      <Icon name={icon} />
    </Pressable>
  );
}
