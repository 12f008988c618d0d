import { screen, waitFor } from '@testing-library/react-native';
import { openAs, worldPerTest } from '../world';
import { goTo, switchToNewPhone, tap, typeInto } from '../setup';

const here = worldPerTest();

test('Reject needs a reason', async () => {
  const { world } = here;
  const audit = await world.scheduled();
  await openAs(here, 'auditor-a', '/');
  await tap(/Harbour branch/);
  await tap('Reject');
  await tap('Reject assignment');
  expect(await screen.findByText('Give a reason.')).toBeVisible();
  expect((await world.read(audit)).assignments).toMatchObject([{ response: 'pending' }]);

  await typeInto('Reason', 'I am on leave');
  await tap('Reject assignment');
  expect(await screen.findByText('Rejected')).toBeVisible();
  await waitFor(async () =>
    expect(await world.read(audit)).toMatchObject({
      status: 'scheduled',
      assignments: [{ response: 'rejected', reason: 'I am on leave' }],
    }),
  );

  switchToNewPhone();
  await openAs(here, 'lead', '/');
  expect(await screen.findByText('Needs reassignment')).toBeVisible();
  goTo('/notices');
  expect(await screen.findAllByText(/Auditor A rejected .*I am on leave/)).not.toHaveLength(0);
});
