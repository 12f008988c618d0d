import { useState } from 'react';
import { View } from 'react-native';
import type { Option } from './choices';
import { Field, type FieldProps } from './Field';
import { matchesSearch, SearchBox } from './SearchBox';
import { Checkbox } from './switches';
import { Text } from './Text';

const SHOWN_AT_ONCE = 8;

interface Props extends FieldProps {
  options: readonly (Option & { detail?: string })[];
  value: readonly string[];
  onChange: (value: string[]) => void;
}

/** Checkboxes. Of a long list it shows what is ticked and the first few, and a search finds the rest. */
export function MultiSelect({ options, value, onChange, ...field }: Props) {
  const [search, setSearch] = useState('');
  const matches = options.filter((option) => matchesSearch(search, option.label));
  const shown = matches.filter((option, index) => index < SHOWN_AT_ONCE || value.includes(option.value));

  return (
    <Field {...field}>
      {options.length > SHOWN_AT_ONCE && (
        <SearchBox label={`Search ${field.label.toLowerCase()}`} value={search} onChangeText={setSearch} />
      )}
      <View role="group" aria-label={field.label}>
        {shown.map(({ value: key, label, detail }) => (
          <Checkbox
            key={key}
            label={label}
            detail={detail}
            value={value.includes(key)}
            disabled={field.disabled}
            onChange={(isTicked) =>
              onChange(isTicked ? [...value, key] : value.filter((other) => other !== key))
            }
          />
        ))}
      </View>
      {shown.length < options.length && (
        <Text variant="small" color="muted">
          Showing {shown.length} of {options.length}. Search for the others.
        </Text>
      )}
    </Field>
  );
}
