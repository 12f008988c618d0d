import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { UNIT_PLACE } from '../../support/worldMember';
import { openAs, worldPerTest } from '../world';
import { hardware } from '../fakes';
import { choose, restartApp, setAirplaneMode, tap, typeInto } from '../setup';

const here = worldPerTest();

async function openIssueAs(username: string, before?: (issueId: string) => Promise<unknown>) {
  const { world } = here;
  const { id } = await world.auditorA.raise(await world.started());
  await before?.(id);
  await openAs(here, username, `/issue/${id}`);
  await screen.findByLabelText('Your response');
  return { id, read: () => world.lead.get(`/issues/${id}`) };
}

test('the list filters by status and searches within it', async () => {
  const { world } = here;
  const audit = await world.started();
  const raise = (title: string, days: number) =>
    world.auditorA.raise(audit, { title, dueDate: world.day(days) });
  await raise('Fault: due today', 0);
  await raise('Fault: due yesterday', -1);
  await world.auditee.post(`/issues/${(await raise('Fault: mended', -5)).id}/responses`, {
    kind: 'complied',
  });
  await world.lead.post(`/issues/${(await raise('Fault: settled', -5)).id}/responses`, { kind: 'closed' });
  const shows = (...titles: string[]) =>
    waitFor(() =>
      expect(screen.queryAllByText(/^Fault: /).map((title) => title.props.children.slice(7))).toEqual(titles),
    );

  await openAs(here, 'lead', '/issues');
  await shows('due yesterday', 'due today');
  await tap('Overdue', 'radio');
  await shows('due yesterday');
  await tap('Complied', 'radio');
  await shows('mended');
  await tap('Closed', 'radio');
  await shows('settled');
  await tap('Open', 'radio');
  await typeInto('Search issues', 'TODAY');
  await shows('due today');
  await typeInto('Search issues', 'mended');
  expect(await screen.findByText('No matches')).toBeVisible();
});

test('an auditee complies offline with a photo, across a restart, and three taps make one response', async () => {
  const { id, read } = await openIssueAs('auditee');
  hardware.gps.setFix(UNIT_PLACE);
  setAirplaneMode(true);
  await typeInto('Your response', 'Cleared today');
  await tap('Add evidence');
  await tap('Take photo');
  await screen.findByText('Photo saved');

  restartApp({ at: `/issue/${id}` });
  expect(await screen.findByLabelText('Your response')).toHaveDisplayValue('Cleared today');
  const comply = screen.getByRole('button', { name: 'Mark complied' });
  for (let taps = 0; taps < 3; taps += 1) fireEvent.press(comply);
  expect(await screen.findByText('Complied')).toBeVisible();
  await waitFor(() => expect(screen.getByLabelText('Your response')).toHaveDisplayValue(''));
  expect(screen.getAllByText('Not sent yet')).not.toHaveLength(0);
  await waitFor(() => expect(screen.queryAllByRole('button', { name: 'Delete photo 1' }).length).toBe(0));

  setAirplaneMode(false);
  await waitFor(async () =>
    expect(await read()).toMatchObject({
      status: 'complied',
      responses: [{ text: 'Cleared today', evidence: [{ uploadState: 'done' }] }],
    }),
  );
});

test('the auditor who raised an issue can only comment, and not with nothing', async () => {
  const { read } = await openIssueAs('auditor-a');
  expect(screen.queryByRole('button', { name: /Mark complied|Close issue|Set owner/ })).toBeNull();
  await tap('Add response');
  expect(await screen.findByText('Write a response, or add evidence.')).toBeVisible();

  await typeInto('Your response', 'Still blocked');
  await tap('Add response');
  await waitFor(async () =>
    expect(await read()).toMatchObject({ status: 'open', responses: [{ text: 'Still blocked' }] }),
  );
});

test('a lead reopens an issue and sets its missing owner', async () => {
  const { world } = here;
  const { read } = await openIssueAs('lead', (id) =>
    world.lead.post(`/issues/${id}/responses`, { kind: 'closed' }),
  );
  await tap('Reopen issue');
  expect(await screen.findByText('Reopened by Lead')).toBeVisible();

  expect(screen.getByText('No owner yet')).toBeVisible();
  await tap('Set owner');
  await choose('Owner', 'Auditee');
  await tap('Save owner');
  expect(await screen.findByRole('button', { name: 'Change owner' })).toBeVisible();
  await waitFor(async () =>
    expect(await read()).toMatchObject({ status: 'reopened', ownerId: world.auditee.id }),
  );
});
