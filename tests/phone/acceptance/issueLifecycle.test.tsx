import { screen, waitFor } from '@testing-library/react-native';
import { openAs, worldPerTest } from '../world';
import { goBack, tap, typeInto } from '../setup';

const here = worldPerTest();

test('Issue lifecycle', async () => {
  const { world } = here;
  const issue = await world.auditorA.raise(await world.started(), { ownerId: world.auditee.id });
  const reaches = (status: string) =>
    waitFor(async () => expect((await world.lead.get(`/issues/${issue.id}`)).status).toBe(status));

  await openAs(here, 'auditee', '/issues');
  await tap(/Exit blocked/);
  await typeInto('Your response', 'The boxes have been moved.');
  await tap('Add response');
  expect(await screen.findByText('Responded by Auditee')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Close issue' })).toBeNull();
  await tap('Mark complied');
  await reaches('complied');

  await openAs(here, 'lead', '/issues');
  await tap('Complied', 'radio');
  await tap(/Exit blocked/);
  await tap('Close issue');
  expect(await screen.findByText('Closed')).toBeVisible();
  expect(screen.getAllByText(/^\w[\w ]+ by /).map((line) => line.props.children)).toEqual([
    'Raised by Auditor A',
    'Responded by Auditee',
    'Marked complied by Auditee',
    'Closed by Lead',
  ]);
  expect(screen.getByText('The boxes have been moved.')).toBeVisible();
  await reaches('closed');

  goBack();
  expect(await screen.findByText('No complied issues')).toBeVisible();
});
