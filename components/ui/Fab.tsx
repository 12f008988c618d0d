import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import { raised } from './theme';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

/** Floats in its parent's corner. End the content under it with `pb-24`, so that the last row scrolls clear. */
export function Fab({ label, onPress, icon = 'add' }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={raised}
      className="absolute bottom-5 right-5 size-14 items-center justify-center rounded-full bg-primary active:bg-primary-dark"
    >
      <Icon name={icon} size={28} color="inverse" />
    </Pressable>
  );
}
