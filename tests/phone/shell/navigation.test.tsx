import { readdirSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { openAs, worldPerTest } from '../world';
import { currentPath, launchApp, restartApp, setAirplaneMode, swipeToPage, tap, typeInto } from '../setup';
import { enterCredentials, openTab, refresh, signIn } from '../signIn';

const here = worldPerTest();
const TAB = /^(Audits|Issues|Review|Dashboard|Admin|Settings)$/;

test.each([
  ['auditor-a', 'My audits', 'Audits Issues Settings'],
  ['auditee', 'Issues', 'Issues Settings'],
  ['lead', 'My audits', 'Audits Issues Review Dashboard Settings'],
  ['admin', 'My audits', 'Audits Issues Review Dashboard Admin Settings'],
])('%s lands on %s with the tabs %s', async (username, title, tabs) => {
  await openAs(here, username);
  const labels = screen.getAllByLabelText(TAB).flatMap(({ props }) => props.accessibilityLabel ?? []);
  expect(labels.join(' ')).toBe(tabs);
  expect(screen.getByRole('heading', { name: title })).toBeVisible();
});

test('every route leads to sign-in while nobody is signed in', async () => {
  const paths = (readdirSync('app', { recursive: true }) as string[])
    .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
    .map((file) => `/${file.replace(/\(tabs\)\/|\/?index|\.tsx|[[\]+]/g, '')}`);
  expect(paths).toContain('/audit/id/run');
  for (const at of paths) {
    restartApp({ apiUrl: here.server.apiUrl, at });
    expect(await screen.findByLabelText('Organisation code')).toBeVisible();
  }
});

test('a wrong password is refused, and a sign-in holds across an offline restart', async () => {
  const { world } = here;
  await world.scheduled();
  launchApp({ apiUrl: here.server.apiUrl });
  await enterCredentials({ ...world, password: 'not the password' }, 'auditor-a');
  expect(await screen.findByText('The username or password is wrong.')).toBeVisible();
  await typeInto('Password', world.password);
  await tap(/^Sign in$/);
  await screen.findByText('Harbour branch');

  setAirplaneMode(true);
  restartApp();
  expect(await screen.findByText('Harbour branch')).toBeVisible();
  expect(await screen.findByText(/You are offline/)).toBeVisible();
});

test('the server address is a setting', async () => {
  launchApp({ apiUrl: 'http://127.0.0.1:1/api' });
  await tap('Change server');
  await typeInto('Server address', here.server.url);
  await signIn(here.world, 'auditor-a');
  expect(await screen.findByText('No audits scheduled')).toBeVisible();
});

test('a rejection reaches the lead as a notice, which stays listed until it is read', async () => {
  const { world } = here;
  const audit = await world.scheduled();
  await openAs(here, 'lead');
  await world.auditorA.post(`/audits/${audit.id}/assignment-response`, {
    response: 'rejected',
    reason: 'On leave',
  });
  await refresh();
  expect(await screen.findByText(/On leave/)).toBeVisible();
  expect(await screen.findByText('Needs reassignment')).toBeVisible();

  await tap('Notices, 1 unread');
  await tap(/On leave/);
  await waitFor(() => expect(currentPath()).toBe(`/audit/${audit.id}`));
  await tap('Back');
  expect(await screen.findByText('No unread notices')).toBeVisible();
});

test('a swipe shows the past audits', async () => {
  const audit = await here.world.scheduled();
  await here.world.lead.post(`/audits/${audit.id}/call-off`, { reason: 'Branch closed' });
  await openAs(here, 'auditor-a');
  expect(await screen.findByText('No audits scheduled')).toBeVisible();
  swipeToPage(1);
  expect(await screen.findByText('Called off')).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Past' })).toBeSelected();
});

test('Settings changes the password and checks the connection', async () => {
  const { world } = here;
  await openAs(here, 'auditor-a');
  await openTab('Settings');
  await tap('Change password');
  await typeInto('Current password', 'not the password');
  await typeInto('New password', 'battery staple');
  await tap('Save password');
  expect(await screen.findByText(/password is wrong/)).toBeVisible();
  await typeInto('Current password', world.password);
  await tap('Save password');
  expect(await screen.findByText('Your password has been changed.')).toBeVisible();
  await expect(world.signIn('auditor-a')).rejects.toThrow('wrong_credentials');

  await tap('Check the connection');
  expect(await screen.findByText(/^\d+ ms$/)).toBeVisible();
  setAirplaneMode(true);
  await tap('Check again');
  expect(await screen.findByText('Not reachable')).toBeVisible();
});
