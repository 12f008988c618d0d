import { screen, waitFor } from '@testing-library/react-native';
import { worldPerTest } from '../world';
import { setAirplaneMode, tap, typeInto } from '../setup';
import { answer, inRunner, question, submitSection } from './fieldwork';

const given = worldPerTest();

test('search and filters narrow a section, and an answered row stays under the thumb', async () => {
  await inRunner(given.world, {
    template: [[{ text: 'Fire exit' }, { text: 'Till' }, { text: 'Fire log' }]],
  });
  await answer(1, 'Yes');
  await tap('Search and filter');
  await typeInto('Search questions', 'FIRE');
  await waitFor(() => expect(screen.queryByText(/Till/)).not.toBeOnTheScreen());
  await tap('Unanswered', 'radio');
  await waitFor(() => expect(screen.queryByText(/Fire exit/)).not.toBeOnTheScreen());

  await answer(3, 'No');
  expect(screen.getByText('3. Fire log')).toBeOnTheScreen();
});

test('a critical no holds up the section until its issue is raised', async () => {
  const audit = await inRunner(given.world, { template: [[{ riskGrade: 'critical' }], [{}]] });
  setAirplaneMode(true);
  await answer(1, 'No');
  await submitSection();
  await screen.findByText('Raise an issue or dismiss it.');

  await tap('Raise issue');
  await tap('Save issue');
  await screen.findByText(/^Issue raised/);
  expect(question(1).getByRole('switch', { name: 'Flag issue' })).toBeChecked();
  await submitSection();
  await screen.findByText(/^Read-only: you submitted this section/);

  setAirplaneMode(false);
  await screen.findByText('All sent');
  expect(await given.world.read(audit)).toMatchObject({
    status: 'partially_submitted',
    issues: [{ questionId: audit.questions[0].id, riskGrade: 'critical' }],
  });
});

test('a queued submission that the server refuses reopens the section at the question', async () => {
  const { world } = given;
  const template = [[{}, { riskGrade: 'critical' as const, mandatory: false }]];
  const audit = await inRunner(world, { template, auditors: [world.auditorA, world.auditorB] });
  setAirplaneMode(true);
  await answer(1, 'Yes');
  await submitSection();
  await screen.findByText(/^Read-only/);
  await world.auditorB.answer(audit, audit.questions[1], 'no');

  setAirplaneMode(false);
  await screen.findByText(/^The submission was refused/);
  await question(2).findByText('Raise an issue or dismiss it.');
  expect(question(1).getByRole('radio', { name: 'No' })).toBeEnabled();
});

test("an answer that loses to a colleague's newer one is shown in the remark history", async () => {
  const { world } = given;
  const audit = await inRunner(world, { auditors: [world.auditorA, world.auditorB] });
  setAirplaneMode(true);
  await answer(1, 'Yes');
  await world.auditorB.answer(audit, audit.questions[0], 'no');

  setAirplaneMode(false);
  await question(1).findByText(`${world.auditorA.user.displayName}: Yes (replaced by a newer answer)`);
  expect(question(1).getByRole('radio', { name: 'No' })).toBeChecked();
});
