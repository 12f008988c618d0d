import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { raised } from './theme';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, ...props }: Props) {
  return (
    <View style={raised} className="flex-row items-center rounded-card bg-card pl-3">
      <Icon name="search-outline" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-target px-2"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="muted"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

/** Whether any of the texts holds what was typed, in any letter case. A blank search matches everything. */
export function matchesSearch(search: string, ...texts: string[]): boolean {
  const wanted = search.trim().toLowerCase();
  return texts.some((text) => text.toLowerCase().includes(wanted));
}
