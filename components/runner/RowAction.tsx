import { Pressable } from 'react-native';
import { Icon, Text, type IconName } from '@/components/ui';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes it a toggle. */
  isOn?: boolean;
}

/** Narrower than a button, so that a question's actions share one line. */
export function RowAction({ icon, label, onPress, isOn }: Props) {
  const color = isOn ? 'danger' : 'link';
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      className="min-h-target min-w-target flex-row items-center gap-1 rounded-control px-1 active:bg-shade"
    >
      <Icon name={icon} color={color} />
      <Text variant="label" color={color} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
