import { fireEvent, screen } from '@testing-library/react-native';
import { worldPerTest } from '../world';
import { setAirplaneMode } from '../setup';
import { answer, inRunner, question } from './fieldwork';

// Whatever draws words does so through Text, so its renders show what was drawn again.
const mockDrawn: string[] = [];
jest.mock('@/components/ui/Text', () => {
  const { Text } = jest.requireActual('@/components/ui/Text');
  return {
    Text(props) {
      mockDrawn.push([props.children].flat().join(''));
      return Text(props);
    },
  };
});

const given = worldPerTest();
const longSection = Array.from({ length: 2_000 }, (_, at) => (at === 2 ? { type: 'text' as const } : {}));

test('in a 2,000-question section a tap redraws its own row and the progress line, and nothing else', async () => {
  await inRunner(given.world, { template: [longSection] });
  setAirplaneMode(true);
  await screen.findByRole('button', { name: /^Offline/ });
  await answer(1, 'Yes');
  await screen.findByText('1 to send');

  mockDrawn.length = 0;
  await answer(2, 'No');
  await screen.findByText('2 to send');

  const ownRow = ['Medium', 'Saved', 'Clear', '2. Question 1.2', 'No'];
  const progressLine = [
    '2 of 2000 answered',
    'Provisional: 50.0 · Grade C · 0 critical failures',
    '2 to send',
  ];
  expect(new Set(mockDrawn)).toEqual(new Set([...ownRow, ...progressLine]));
});

test('in a 2,000-question section typing drops no character', async () => {
  const audit = await inRunner(given.world, { template: [longSection] });
  const typed = 'Seal 4471 is broken; see the night log, page 12.';
  for (const character of typed) {
    const field = question(3).getByLabelText('Answer');
    fireEvent.changeText(field, field.props.value + character);
    // Earlier saves finish between keystrokes, as they do under real fingers.
    await new Promise((resolve) => setImmediate(resolve));
  }

  await question(3).findByText('Sent');
  await screen.findByText('All sent');
  expect(question(3).getByLabelText('Answer')).toHaveDisplayValue(typed);
  expect((await given.world.read(audit)).answers).toMatchObject([{ value: typed }]);
});
