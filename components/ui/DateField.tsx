import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { describeDate } from '@/domain/wording';
import { Field, PickerOpener, type FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChange: (date: string) => void;
}

const calendarDateOf = (date: Date) => formatISO(date, { representation: 'date' });

export function DateField({ value, onChange, ...field }: DateFieldProps) {
  const [isOpen, setOpen] = useState(false);

  function toggle() {
    Keyboard.dismiss();
    // The calendar opens with today marked, and iOS reports no tap on the marked day.
    if (!value) onChange(calendarDateOf(new Date()));
    setOpen(!isOpen);
  }

  return (
    <Field {...field}>
      <PickerOpener
        {...field}
        shown={value ? describeDate(value) : 'Choose a date'}
        icon="calendar-outline"
        isOpen={isOpen}
        onPress={toggle}
      />
      {isOpen && (
        <DateTimePicker
          testID="calendar"
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={value ? parseISO(value) : new Date()}
          onChange={(event, date) => {
            // Android's dialog has closed itself; the inline calendar also reports a change of month.
            if (Platform.OS === 'android') setOpen(false);
            if (event.type === 'set' && date) onChange(calendarDateOf(date));
          }}
        />
      )}
    </Field>
  );
}
