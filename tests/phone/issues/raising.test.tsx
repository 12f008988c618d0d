import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { UNIT_PLACE } from '../../support/worldMember';
import { openAs, worldPerTest } from '../world';
import { hardware } from '../fakes';
import {
  choose,
  currentPath,
  goBack,
  goTo,
  pickDate,
  restartApp,
  setAirplaneMode,
  sqlite,
  tap,
  typeInto,
} from '../setup';

const here = worldPerTest();

async function openForm(unitId?: string) {
  const audit = await here.world.started({
    unitId,
    template: [[{ text: 'Is the exit clear?', riskGrade: 'high' }]],
  });
  const href = `/issue/new?auditId=${audit.id}&questionId=${audit.questions[0].id}`;
  await openAs(here, 'auditor-a', '/');
  hardware.gps.setFix(UNIT_PLACE);
  await screen.findByText(/ branch$/);
  goTo('/issues');
  await screen.findByText('No open issues');
  goTo(href);
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Is the exit clear?');
  return { audit, href, issues: async () => (await here.world.read(audit)).issues };
}

test('saving three times makes one issue, with the defaults of its question, and goes back once', async () => {
  const { audit, issues } = await openForm();
  const save = screen.getByRole('button', { name: 'Save issue' });
  for (let taps = 0; taps < 3; taps += 1) fireEvent.press(save);

  expect(await screen.findAllByRole('button', { name: /Is the exit clear/ })).toHaveLength(1);
  expect(currentPath()).toBe('/issues');
  await waitFor(() => expect(screen.queryAllByText('Not sent yet').length).toBe(0));
  expect(await issues()).toMatchObject([
    {
      questionId: audit.questions[0].id,
      riskGrade: 'high',
      ownerId: here.world.auditee.id,
      dueDate: here.world.day(14),
    },
  ]);
});

test('offline, a draft and its photo survive a restart, and arrive as an issue on reconnecting', async () => {
  const { href, issues } = await openForm();
  setAirplaneMode(true);
  await typeInto('Title', 'Exit blocked');
  await typeInto('Description', 'Boxes in the way');
  await choose('Risk grade', 'Critical');
  await choose('Owner', 'Leave to a lead');
  await pickDate('Due date', here.world.day(3));
  await tap('Add evidence');
  await tap('Take photo');
  await screen.findByText('Photo saved');

  restartApp({ at: href });
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Boxes in the way');
  expect(screen.getByRole('button', { name: /^Open photo 1/ })).toBeVisible();
  await tap('Save issue');
  expect(await screen.findByText('Not sent yet')).toBeVisible();
  expect(await issues()).toEqual([]);

  setAirplaneMode(false);
  const expected = {
    title: 'Exit blocked',
    description: 'Boxes in the way',
    riskGrade: 'critical',
    ownerId: null,
    dueDate: here.world.day(3),
  };
  await waitFor(async () =>
    expect(await issues()).toMatchObject([{ ...expected, evidence: [{ uploadState: 'done' }] }]),
  );
  goTo(href);
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('');
});

test('a blank title and a full disk are each refused, and what was typed stays', async () => {
  const { issues } = await openForm();
  await typeInto('Title', '  ');
  await tap('Save issue');
  expect(await screen.findByText('Enter a title.')).toBeVisible();

  sqlite.beforeStatement = (sql) => {
    if (/INTO (drafts|outbox)/.test(sql)) throw new Error('database or disk is full');
  };
  await typeInto('Title', 'Exit blocked');
  expect(await screen.findByText(/draft could not be saved/)).toBeVisible();
  await tap('Save issue');
  expect(await screen.findByText(/full/)).toBeVisible();
  goBack();
  await tap('Keep editing');

  sqlite.beforeStatement = () => undefined;
  await tap('Save issue');
  await waitFor(() => expect(currentPath()).toBe('/issues'));
  await waitFor(async () => expect(await issues()).toMatchObject([{ title: 'Exit blocked' }]));
});

test('leaving keeps a draft, and discarding forgets it', async () => {
  const { href } = await openForm();
  await typeInto('Description', 'Half a thought');
  goBack();
  await screen.findByText('No open issues');
  goTo(href);
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Half a thought');

  await tap('Discard draft');
  await tap('Discard');
  await screen.findByText('No open issues');
  goTo(href);
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('');
});

test('a unit without an auditee gets an issue without an owner', async () => {
  const { issues } = await openForm((await here.world.addUnit('Hill branch')).id);
  expect(screen.getByText(/no auditee yet/)).toBeVisible();
  await tap('Save issue');
  await waitFor(async () => expect(await issues()).toMatchObject([{ ownerId: null }]));
});
