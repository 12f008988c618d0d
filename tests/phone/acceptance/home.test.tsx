import { screen } from '@testing-library/react-native';
import { worldPerTest } from '../world';
import { launchApp, tap, typeInto } from '../setup';
import { signIn } from '../signIn';

const here = worldPerTest();

test('subscription block: signing in shows the inactive message, and no tab is reachable', async () => {
  await here.server.setSubscription(here.world.code, false);
  launchApp({ apiUrl: here.server.apiUrl, at: '/settings' });
  await typeInto('Organisation code', here.world.code);
  await tap('Continue');

  expect(await screen.findByText("Your organisation's subscription is inactive")).toBeVisible();
  expect(
    screen.queryByLabelText(/^(Username|Audits|Issues|Settings)$/, { includeHiddenElements: true }),
  ).toBeNull();
});

test('several audits on one day: both cards are under today in Upcoming', async () => {
  const { world } = here;
  const [airport, depot] = await Promise.all([world.addUnit('Airport kiosk'), world.addUnit('Depot')]);
  await world.scheduled({ unitId: depot.id, startDate: world.day(1) });
  await world.scheduled({ auditors: [world.auditorA, world.auditorB] });
  await world.accepted({ unitId: airport.id });
  await signIn(world, 'auditor-a');

  await screen.findByText('Today');
  expect(screen.getByRole('tab', { name: 'Upcoming' })).toBeSelected();
  const listed = screen.getAllByText(/^(Today|Tomorrow|Airport kiosk|Harbour branch|Depot)$/);
  expect(listed.map((text) => text.props.children)).toEqual([
    'Today',
    'Airport kiosk',
    'Harbour branch',
    'Tomorrow',
    'Depot',
  ]);
  expect(screen.getByRole('button', { name: /^Harbour branch$/ })).toHaveTextContent(
    /Branch checklist.*\d{4}.*1 co-auditor.*Scheduled.*Ready offline/,
  );
});
