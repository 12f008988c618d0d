import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { worldPerTest } from '../world';
import { palette } from '@/constants/palette';
import { phone, restartApp, setAirplaneMode, setAppState, sqlite, tap, network } from '../setup';
import { answer, continueFromHome, inRunner, openSummary, question, submitSection } from './fieldwork';

const given = worldPerTest();
const REMARK = 'The extinguisher by the back door is out of date.';

/** One keystroke after another, each added to what the field shows, with no wait for a save. */
function typeQuickly(label: string, text: string, number = 1) {
  for (const character of text) {
    const field = question(number).getByLabelText(label);
    fireEvent.changeText(field, field.props.value + character);
  }
}

test('a remark is whole when Submit is tapped in the middle of typing it', async () => {
  const audit = await inRunner(given.world, { template: [[{}], [{}]] });
  await answer(1, 'No');
  await tap('Remark');
  typeQuickly('Remark', REMARK);
  await submitSection();

  await waitFor(async () => expect((await given.world.read(audit)).sectionSubmissions).toHaveLength(1));
  expect((await given.world.read(audit)).answers).toMatchObject([{ value: 'no', remark: REMARK }]);
});

test('a remark is whole when the app goes to the background in the middle of typing it', async () => {
  const audit = await inRunner(given.world);
  fireEvent.press(question(1).getByRole('button', { name: 'Remark' }));
  typeQuickly('Remark', REMARK);
  setAppState('background');

  await waitFor(async () =>
    expect((await given.world.read(audit)).answers).toMatchObject([{ value: null, remark: REMARK }]),
  );
});

test('Submit tapped three times makes one submission', async () => {
  const audit = await inRunner(given.world, { template: [[{}], [{}]] });
  await answer(1, 'Yes');
  await openSummary();
  const submit = screen.getByRole('button', { name: 'Submit section' });
  for (let taps = 0; taps < 3; taps += 1) fireEvent.press(submit);

  await screen.findByText(/^Read-only: (?!you)/);
  expect((await given.world.read(audit)).sectionSubmissions).toHaveLength(1);
  expect(network.requests.filter(({ url }) => url.endsWith('/submit'))).toHaveLength(1);
});

test('a German phone reads 3,5 and ٣٫٥ as 3.5, takes 0 as an answer and spaces as none', async () => {
  phone.locale = { ...phone.locale, languageTag: 'de-DE', decimalSeparator: ',' };
  const number = { type: 'number' } as const;
  const audit = await inRunner(given.world, { template: [[number, number, number, number]] });
  ['3,5', '٣٫٥', '0', '  '].forEach((text, index) => typeQuickly('Number', text, index + 1));

  await screen.findByText('3 of 4 answered');
  expect(screen.getAllByText('Read as 3.5')).toHaveLength(2);
  await question(4).findByText('Sent');
  const { answers } = await given.world.read(audit);
  const values = audit.questions.map(({ id }) => answers.find((held) => held.questionId === id)?.value);
  expect(values).toEqual(['3.5', '3.5', '0', null]);
});

test('a save that fails on a full disk is shown at its question, and can be made again', async () => {
  const audit = await inRunner(given.world);
  await answer(1, 'Yes');
  sqlite.beforeStatement = (sql) => {
    if (/INTO outbox/.test(sql)) throw new Error('database or disk is full');
  };
  fireEvent.press(question(2).getByRole('radio', { name: 'No' }));

  await question(2).findByText(/^Not saved: .*disk is full/);
  expect(question(2).getByRole('radio', { name: 'No' })).not.toBeChecked();
  await question(1).findByText('Sent');

  sqlite.beforeStatement = undefined;
  await tap('Save again');
  await question(2).findByText('Sent');
  expect(screen.queryByText(/^Not saved/)).toBeNull();
  expect((await given.world.read(audit)).answers).toHaveLength(2);
});

test('an audit whose scorable answers are all NA is not scored', async () => {
  const audit = await inRunner(given.world);
  await answer(1, 'NA');
  await answer(2, 'NA');
  await submitSection();

  await screen.findByText('Score: Not scored');
  expect(await given.world.read(audit)).toMatchObject({ status: 'submitted', score: null, grade: null });
});

test('after a restart the runner resumes at the first unanswered question from the last one touched', async () => {
  await inRunner(given.world, { template: [[{}], [{}, {}, {}]] });
  setAirplaneMode(true);
  await tap('Next section');
  await screen.findByText('0 of 3 answered');
  await answer(2, 'Yes');

  restartApp();
  await continueFromHome(given.world);
  await screen.findByText('Section 2 of 2');
  expect(screen.getByTestId('question-3')).toHaveStyle({ borderColor: palette.primary.DEFAULT });
  expect(screen.getByTestId('question-1')).not.toHaveStyle({ borderColor: palette.primary.DEFAULT });
});
