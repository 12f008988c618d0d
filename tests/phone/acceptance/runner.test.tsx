import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { worldPerTest } from '../world';
import { palette } from '@/constants/palette';
import { UNIT_PLACE } from '../../support/worldMember';
import { hardware } from '../fakes';
import { addPhoto, answer, continueFromHome, inRunner, question, submitSection } from '../runner/fieldwork';
import { goBack, restartApp, setAirplaneMode, tap } from '../setup';

const given = worldPerTest();

test('offline run and sync: five answers and a photo survive a restart, then reach the server', async () => {
  const { world } = given;
  const audit = await inRunner(world, { template: [[{}, {}, {}, {}, {}]] });
  setAirplaneMode(true);
  for (const number of [1, 2, 3, 4, 5]) await answer(number, number === 3 ? 'No' : 'Yes');
  await addPhoto(1);

  restartApp();
  await continueFromHome(world);
  await screen.findByText('5 of 5 answered');
  await screen.findByText('6 to send');
  await tap('Search and filter');
  expect(question(3).getByRole('radio', { name: 'No' })).toBeChecked();
  expect(question(1).getByRole('button', { name: 'Delete photo 1' })).toBeOnTheScreen();
  expect((await world.read(audit)).answers).toEqual([]);

  setAirplaneMode(false);
  await screen.findByText('All sent');
  const { answers, evidence } = await world.read(audit);
  const values = audit.questions.map(({ id }) => answers.find((held) => held.questionId === id)?.value);
  expect(values).toEqual(['yes', 'yes', 'no', 'yes', 'yes']);
  expect(evidence).toMatchObject([{ kind: 'photo', uploadState: 'done' }]);
});

test('offline geo-tag: an answer given with GPS and no network has a live position', async () => {
  const { world } = given;
  const audit = await inRunner(world);
  setAirplaneMode(true);
  const here = { lat: Number((UNIT_PLACE.lat + 0.0002).toFixed(6)), lng: UNIT_PLACE.lng };
  hardware.gps.setFix({ ...here, accuracyM: 7 });
  await screen.findByText(/^GPS.*7 m/);
  await answer(1, 'Yes');

  setAirplaneMode(false);
  await question(1).findByText('Sent');
  expect((await world.read(audit)).answers).toMatchObject([{ ...here, locationSource: 'live', site: 'on' }]);
});

test('partial submission: the first of three sections is sealed and the audit is partially submitted', async () => {
  const { world } = given;
  const audit = await inRunner(world, { template: [[{}], [{}], [{}]] });
  await answer(1, 'Yes');
  await submitSection();

  await screen.findByText(/^Read-only: .*submitted this section/);
  expect(question(1).getByRole('radio', { name: 'No' })).toBeDisabled();
  goBack();
  await screen.findByText('Partially submitted');
  await waitFor(async () => expect((await world.read(audit)).status).toBe('partially_submitted'));
});

test('mandatory question gate: the submission is refused and the question is highlighted', async () => {
  const { world } = given;
  const audit = await inRunner(world, { template: [[{}, { mandatory: false }, {}]] });
  await answer(1, 'Yes');
  await submitSection();

  await screen.findByText('This question must be answered.');
  expect(question(3).getByText('This question must be answered.')).toBeOnTheScreen();
  expect(screen.getByTestId('question-3')).toHaveStyle({ borderColor: palette.danger.DEFAULT });
  await screen.findByText('All sent');
  expect((await world.read(audit)).sectionSubmissions).toEqual([]);

  await answer(3, 'NA');
  expect(screen.queryByText('This question must be answered.')).toBeNull();
});

test('weighted score: a low yes and a critical no score 16.7, grade D', async () => {
  const { world } = given;
  const audit = await inRunner(world, { template: [[{ riskGrade: 'low' }, { riskGrade: 'critical' }]] });
  await answer(1, 'Yes');
  await answer(2, 'No');
  await screen.findByText('Provisional: 16.7 · Grade D · 1 critical failure');
  await tap('Dismiss');
  await screen.findByText(/^Issue dismissed/);
  await submitSection();
  await tap('Submit audit');
  await screen.findByText('Submitting hands the audit to a lead for review.');
  await tap('Submit audit');

  await screen.findByText('In review');
  expect(screen.getByText(/16\.7 · Grade D/)).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await world.read(audit)).toMatchObject({ status: 'in_review', score: 16.7, grade: 'D' }),
  );
});

test("co-auditor sections: a colleague's section is read-only and says whose it is", async () => {
  const { world } = given;
  await inRunner(world, {
    template: [[{}], [{}]],
    auditors: [world.auditorA, world.auditorB],
    sections: [[0], [1]],
  });
  await tap('Next section');

  await screen.findByText(`Read-only: this section is assigned to ${world.auditorB.user.displayName}.`);
  const yes = question(1).getByRole('radio', { name: 'Yes' });
  fireEvent.press(yes);
  expect(yes).toBeDisabled();
  expect(yes).not.toBeChecked();
  expect(screen.queryByRole('button', { name: 'Add evidence' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Submit section' })).toBeNull();
});

test('submitted evidence locked: once its section is submitted, a photo has no delete control', async () => {
  await inRunner(given.world, { template: [[{ evidenceRequired: true }], [{}]] });
  await answer(1, 'Yes');
  await addPhoto(1);
  await question(1).findByRole('button', { name: 'Delete photo 1' });
  await submitSection();

  await screen.findByText(/^Read-only/);
  expect(question(1).getByRole('button', { name: /photo 1/i })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
});
