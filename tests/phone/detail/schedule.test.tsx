import { screen, waitFor } from '@testing-library/react-native';
import { describeDate } from '@/domain/wording';
import { openAs, worldPerTest } from '../world';
import { pickDate, setAirplaneMode, switchToNewPhone, tap, typeInto } from '../setup';

const here = worldPerTest();
const button = (name: string) => screen.queryByRole('button', { name });

test('an auditor asks for other dates, and a lead approves them', async () => {
  const { world } = here;
  const audit = await world.accepted({ auditors: [world.auditorA, world.auditorB] });
  await openAs(here, 'auditor-a', `/audit/${audit.id}`);
  await tap('Request reschedule');
  await pickDate('Proposed start', world.day(7));
  await tap('Send request');
  expect(await screen.findByText('Give a reason.')).toBeVisible();
  await typeInto('Reason', 'The branch is shut');
  await tap('Send request');
  expect(await screen.findByText('Waiting for a lead to decide.')).toBeVisible();
  expect(button('Approve')).toBeNull();

  switchToNewPhone();
  await openAs(here, 'lead', `/audit/${audit.id}`);
  expect(await screen.findByText('“The branch is shut”')).toBeVisible();
  await tap('Approve');
  expect(await screen.findByText('Response pending')).toBeVisible();
  expect(await world.read(audit)).toMatchObject({
    startDate: world.day(7),
    endDate: world.day(7),
    assignments: [{ response: 'accepted' }, { response: 'pending' }],
  });
});

test('a declined request leaves the dates and the status as they were', async () => {
  const { world } = here;
  const audit = await world.accepted();
  const proposal = { proposedStart: world.day(7), proposedEnd: world.day(8), reason: 'Training' };
  await world.auditorA.post(`/audits/${audit.id}/reschedule-requests`, proposal);
  await openAs(here, 'lead', `/audit/${audit.id}`);
  await tap('Decline');
  expect(await screen.findByText(/The request was declined/)).toBeVisible();
  expect(await world.read(audit)).toMatchObject({ status: 'accepted', startDate: world.day() });
});

test('a lead calls an audit off, with a reason', async () => {
  const { world } = here;
  const audit = await world.started();
  await openAs(here, 'lead', `/audit/${audit.id}`);
  await tap('Call off');
  await tap('Call off audit');
  expect(await screen.findByText('Give a reason.')).toBeVisible();
  await typeInto('Reason', 'The branch has closed');
  await tap('Call off audit');
  expect(await screen.findByText('Called off: “The branch has closed”')).toBeVisible();
  expect(button('Reassign')).toBeNull();
  expect((await world.auditorA.pull()).notices).toContainEqual(
    expect.objectContaining({ kind: 'called_off' }),
  );
});

test('offline, accepting works and changing the schedule says that it needs a connection', async () => {
  const { world } = here;
  const audit = await world.scheduled({ auditors: [world.lead] });
  await openAs(here, 'lead', `/audit/${audit.id}`);
  await screen.findByText('Section 1');
  setAirplaneMode(true);
  await tap('Accept');
  expect(await screen.findByRole('button', { name: 'Start' })).toBeEnabled();
  expect(await screen.findByText('Changing the schedule needs a connection.')).toBeVisible();
  for (const name of ['Request reschedule', 'Edit schedule', 'Add co-auditor', 'Reassign', 'Call off']) {
    expect(button(name)).toBeDisabled();
  }

  setAirplaneMode(false);
  await waitFor(async () => expect((await world.read(audit)).status).toBe('accepted'));
  await waitFor(() => expect(button('Reassign')).toBeEnabled());
});

test.each([
  ['is yet to open', 5, 4, 'You can start from'],
  ['has closed', -6, -3, 'The last day to start was'],
])('Start says so when its window %s', async (_state, offset, edge, words) => {
  const { world } = here;
  const audit = await world.accepted({ startDate: world.day(offset) });
  await openAs(here, 'auditor-a', `/audit/${audit.id}`);
  expect(
    await screen.findByText(`${words} ${describeDate(world.day(edge))}`, { exact: false }),
  ).toBeVisible();
  expect(button('Start')).toBeDisabled();
  expect(button('Reassign')).toBeNull();
});
