import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export interface SwitchProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** For when several on a screen share a label. It should contain the label. */
  'aria-label'?: string;
}

interface RowProps extends SwitchProps {
  role: 'switch' | 'checkbox' | 'radio';
  children: ReactNode;
}

/** The words are part of the target. */
function CheckableRow({ label, detail, value, onChange, children, ...props }: RowProps) {
  return (
    <Pressable
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={`min-h-target max-w-full items-center gap-3 py-1 active:opacity-70 ${props.role === 'switch' ? 'flex-row-reverse' : 'flex-row'} ${props.disabled ? 'opacity-50' : ''}`}
      {...props}
    >
      {children}
      <View className="shrink grow">
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

export function Toggle(props: SwitchProps) {
  return (
    <CheckableRow role="switch" {...props}>
      <View
        className={`w-12 rounded-full p-[3px] ${props.value ? 'items-end bg-primary' : 'items-start bg-edge'}`}
      >
        <View className="size-[22px] rounded-full bg-card" />
      </View>
    </CheckableRow>
  );
}

export function Checkbox(props: SwitchProps) {
  return (
    <CheckableRow role="checkbox" {...props}>
      <Icon
        name={props.value ? 'checkbox' : 'square-outline'}
        size={24}
        color={props.value ? 'primary' : 'muted'}
      />
    </CheckableRow>
  );
}
