import DateTimePicker from '@react-native-community/datetimepicker';
import androidDateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { describeDate } from '@/domain/wording';

/** Waits for the control to be there and enabled. Of several, it takes the last, which is a dialog's. */
export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1)!);
}

export async function typeInto(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** On iOS a picker unfolds below its field, and folds again at a second tap. */
async function withUnfolded(label: string, pick: () => Promise<void>) {
  if (Platform.OS === 'ios') await tap(label);
  await pick();
  if (Platform.OS === 'ios') await tap(label);
}

/** Picks an option of a `Select` by its words. */
export const choose = (label: string, option: string | RegExp) =>
  withUnfolded(label, async () => {
    const { onValueChange, value } = await waitFor(() => {
      const { props } = screen
        .UNSAFE_getAllByType(Picker)
        .findLast((picker) => picker.props.prompt === label)!;
      const labels: string[] = props.children.map((item) => item.props.label);
      const index = labels.findIndex((text) =>
        option instanceof RegExp ? option.test(text) : text === option,
      );
      if (index < 0) throw new Error(`${label} offers ${labels.join(', ')}, and not ${option}.`);
      return { onValueChange: props.onValueChange, value: props.children[index].props.value };
    });
    await act(async () => onValueChange(value));
  });

/** Picks `YYYY-MM-DD` in a `DateField`. */
export const pickDate = (label: string, date: string) =>
  withUnfolded(label, async () => {
    const day = parseISO(date);
    if (Platform.OS === 'android') {
      androidDateDialog.open.mockResolvedValueOnce({
        action: 'dateSetAction',
        timestamp: day.getTime(),
        utcOffset: 0,
      });
      await tap(label);
    } else {
      screen.UNSAFE_getByType(DateTimePicker).props.onChange({ type: 'set' }, day);
    }
    await waitFor(() =>
      expect(screen.getByRole('button', { name: label })).toHaveTextContent(describeDate(date), {
        exact: false,
      }),
    );
  });

export const swipeToPage = (position: number) =>
  fireEvent(screen.getByTestId('pager'), 'pageSelected', { nativeEvent: { position } });
