import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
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
  const calendar = {
    mode: 'date',
    value: value ? parseISO(value) : new Date(),
    onChange: (event: DateTimePickerEvent, date?: Date) => {
      if (event.type === 'set' && date) onChange(calendarDateOf(date));
    },
  } as const;

  function open() {
    Keyboard.dismiss();
    // As a component, Android's dialog would reset itself at every redraw of the form.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(calendar);
    // The calendar unfolds with today marked, and iOS reports no tap on the marked day.
    if (!value) onChange(calendarDateOf(calendar.value));
    setOpen(!isOpen);
  }

  return (
    <Field {...field}>
      <PickerOpener
        {...field}
        shown={value ? describeDate(value) : 'Choose a date'}
        icon="calendar-outline"
        isOpen={isOpen}
        onPress={open}
      />
      {isOpen && <DateTimePicker display="inline" {...calendar} />}
    </Field>
  );
}
