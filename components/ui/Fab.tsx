import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { raised } from './theme';

interface Props {
  label: string;
  onPress: () => void;
}

/** Floats in its parent's corner. The list under it needs `isUnderFab`. */
export function Fab({ label, onPress }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={raised}
      className="absolute bottom-5 right-5 size-14 items-center justify-center rounded-full bg-primary active:bg-primary-dark"
    >
      <Icon name="add" size={28} color="inverse" />
    </Pressable>
  );
}
