import { screen, waitFor } from '@testing-library/react-native';
import { recordOf } from '../../support/worldMember';
import { openAs, worldPerTest } from '../world';
import { makeJpeg } from '../fakes';
import { currentPath, goBack, setAirplaneMode, tap, typeInto } from '../setup';
import { submitted } from './audits';

const here = worldPerTest();

const questionsShown = () => screen.queryAllByText(/^\d\.\d /).map((line) => line.props.children.slice(0, 3));

test('a lead finds a submitted audit and takes its steps to approved', async () => {
  const { world } = here;
  const template = [[{ riskGrade: 'low' }, { riskGrade: 'critical' }]];
  const audit = await submitted(world, { template }, ['yes', ['no', { issueDismissed: true }]]);
  await openAs(here, 'lead', '/review');
  expect(await screen.findByText('16.7 · Grade D · 1 critical failure')).toBeVisible();
  await tap(/Waiting for: Review/);
  expect(await screen.findByLabelText('Critical failures: 1')).toBeVisible();

  await tap('Next step: Review');
  await typeInto('Note (optional)', 'Checked by phone');
  await tap('Complete step');
  expect(await screen.findByText('Note: Checked by phone')).toBeVisible();
  await tap('Next step: Approve');
  await screen.findByText('Step 3 of 3: Approve');
  expect(screen.queryByLabelText('Reason to approve anyway')).toBeNull();
  await tap('Approve audit');
  expect(await screen.findByText('Approved')).toBeVisible();
  expect((await world.read(audit)).status).toBe('approved');

  await tap('Log', 'tab');
  expect(await screen.findByText('Took the step “approve”.')).toBeVisible();
  goBack();
  expect(await screen.findByText('Nothing awaits you')).toBeVisible();
});

test('findings come first, by how pressing they are, and their evidence opens', async () => {
  const { world } = here;
  const template = [[{}, {}, {}, {}, { riskGrade: 'critical' }, {}]];
  const answers = [
    'yes',
    ['yes', { lat: 52.6 }],
    ['yes', { mocked: true }],
    ['no', { remark: 'Torn' }],
    ['no', { issueDismissed: true }],
    ['yes', { locationSource: 'none' }],
  ];
  const audit = await submitted(world, { template }, answers, async (started) =>
    world.auditorA.attach(started, started.questions[3], await makeJpeg()),
  );
  await openAs(here, 'lead', `/review/${audit.id}`);

  await waitFor(() => expect(questionsShown().slice(0, 4)).toEqual(['1.5', '1.4', '1.3', '1.2']));
  expect(screen.getByText('Issue dismissed')).toBeVisible();
  expect(screen.getByText('Torn')).toBeVisible();
  expect(screen.getByText('Off site · 8.9 km from the unit')).toBeVisible();
  expect(screen.getByText('1 of 1 file received')).toBeVisible();
  await tap(/^Open photo 1/);
  expect(await screen.findByText('Photo 1 of 1')).toBeVisible();
  await tap('Close');

  await tap('All answers', 'tab');
  await waitFor(() => expect(questionsShown().sort()).toEqual(['1.1', '1.2', '1.3', '1.4', '1.5', '1.6']));
});

test('a file that has not arrived needs a reason to approve', async () => {
  const { world } = here;
  const audit = await submitted(world, {}, ['yes', 'yes'], async (started) => {
    await world.auditorA.attach(started, started.questions[0], await makeJpeg());
    await world.auditorA.push(
      started,
      [],
      [recordOf(Buffer.from('unsent'), { questionId: started.questions[1].id })],
    );
  });
  await world.lead.step(audit, 'review');
  await openAs(here, 'lead', `/review/${audit.id}`);
  expect(await screen.findByText('1 of 2 files received')).toBeVisible();

  await tap('Next step: Approve');
  await tap('Approve audit');
  expect(await screen.findByText('Give a reason.')).toBeVisible();
  await typeInto('Reason to approve anyway', 'The phone was lost');
  await tap('Approve audit');
  expect(await screen.findByText('Reason to approve anyway: The phone was lost')).toBeVisible();
  expect((await world.read(audit)).status).toBe('approved');
});

test('late work that arrives during the review is shown before the audit can be approved', async () => {
  const { world } = here;
  const audit = await submitted(world, { auditors: [world.auditorA, world.auditorB] }, ['yes', 'yes']);
  await world.lead.step(audit, 'review');
  await openAs(here, 'lead', `/review/${audit.id}`);
  await screen.findByText('Nothing stands out');
  await tap('Next step: Approve');

  await world.auditorB.push(audit, [
    world.auditorB.edit(audit.questions[1], 'no', { remark: 'Safe left open' }),
  ]);
  await tap('Approve audit');
  await typeInto('Reason to approve anyway', 'Checked again on site');
  expect(screen.getAllByText('1 late answer, not counted in the score')).not.toHaveLength(0);
  expect((await world.read(audit)).status).toBe('in_review');

  await tap('Approve audit');
  expect(await screen.findByText('Approved')).toBeVisible();
  expect(await screen.findByText(/Auditor B: No, “Safe left open” \(late work/)).toBeVisible();
  expect(screen.getByLabelText('Score: 100.0')).toBeVisible();
});

test('offline, the answers stay and the step waits', async () => {
  const audit = await submitted(here.world, {}, ['yes', 'no']);
  await openAs(here, 'lead', `/review/${audit.id}`);
  await screen.findByRole('button', { name: 'Next step: Review' });
  setAirplaneMode(true);
  expect(await screen.findByRole('button', { name: 'The next step needs a connection' })).toBeDisabled();
  expect(questionsShown()).toEqual(['1.2']);
  await tap('Log', 'tab');
  expect(await screen.findByText(/server cannot be reached/)).toBeVisible();
});

test('a rejected assignment and a complied issue await the lead too', async () => {
  const { world } = here;
  const issue = await world.auditorA.raise(await world.started());
  await world.auditee.post(`/issues/${issue.id}/responses`, { kind: 'complied' });
  const audit = await world.scheduled();
  await world.auditorA.post(`/audits/${audit.id}/assignment-response`, {
    response: 'rejected',
    reason: 'Away',
  });
  await openAs(here, 'lead', '/review');
  expect(await screen.findByText('Exit blocked')).toBeVisible();
  await tap(/Needs reassignment/);
  await waitFor(() => expect(currentPath()).toBe(`/audit/${audit.id}`));
});

test('an auditor who follows a link to a review gets the report', async () => {
  const audit = await submitted(here.world, {}, ['yes', 'yes']);
  await openAs(here, 'auditor-a', `/review/${audit.id}`);
  expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeVisible();
  expect(currentPath()).toBe(`/report/${audit.id}`);
});
