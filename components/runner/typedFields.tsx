import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { TextField } from '@/components/ui';
import { signedKeypad } from '@/components/ui/NumberField';
import { readTypedNumber } from '@/domain/typedNumber';

// Every keystroke is saved. While a field has the focus it shows what was typed and not what has been
// saved so far, which would drop characters.

interface Props {
  label: string;
  saved: string | null | undefined;
  readOnly: boolean;
  onSave: (value: string | null) => void;
  autoFocus?: boolean;
}

export function SavingText({ saved, readOnly, onSave, ...field }: Props) {
  const [typed, setTyped] = useState<string>();
  return (
    <TextField
      multiline
      disabled={readOnly}
      value={typed ?? saved ?? ''}
      onChangeText={(text) => {
        setTyped(text);
        onSave(text);
      }}
      onBlur={() => setTyped(undefined)}
      {...field}
    />
  );
}

export function SavingNumber({ saved, readOnly, onSave, label }: Props) {
  const mark = useLocales()[0]?.decimalSeparator ?? '.';
  const [typed, setTyped] = useState<string>();
  const understood = typed === undefined ? saved : readTypedNumber(typed, mark);
  const isUnreadable = typed !== undefined && understood === undefined;
  return (
    <TextField
      label={label}
      keyboardType={signedKeypad}
      disabled={readOnly}
      value={typed ?? saved?.replace('.', mark) ?? ''}
      hint={understood ? `Read as ${understood}` : 'Enter a number.'}
      error={isUnreadable ? 'This is not a number, so the question is unanswered.' : undefined}
      onChangeText={(text) => {
        setTyped(text);
        onSave(readTypedNumber(text, mark) ?? null);
      }}
      onBlur={() => isUnreadable || setTyped(undefined)}
    />
  );
}
