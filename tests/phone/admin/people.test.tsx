import { screen, waitFor } from '@testing-library/react-native';
import { choose, currentPath, goBack, goTo, network, setAirplaneMode, tap, typeInto } from '../setup';
import { openAs, worldPerTest } from '../world';

const here = worldPerTest();
const userCalled = async (username: string) =>
  (await here.world.admin.get('/users')).find((user) => user.username === username);

test('an admin adds an auditee for a unit, who can then sign in', async () => {
  const { world } = here;
  await openAs(here, 'admin', '/admin');
  await tap('Users and roles');
  await tap('Add user');
  await typeInto('Name', 'Branch Manager');
  await typeInto('Username', 'Manager');
  await typeInto('Password', 'short');
  await tap('Save user');
  expect(await screen.findByText('Use at least 8 characters.')).toBeVisible();

  await typeInto('Password', world.password);
  await choose('Role', 'Auditee');
  await tap('Harbour branch', 'checkbox');
  await tap('Save user');

  expect(await screen.findByText('manager · 1 unit')).toBeVisible();
  expect((await world.signIn('manager')).user).toMatchObject({ role: 'auditee', unitIds: [world.unit.id] });
});

test('a change of role keeps the password, and deactivation shows in the list', async () => {
  await openAs(here, 'admin', '/admin/users');
  await tap('Auditor A');
  await choose('Role', 'Audit lead');
  await tap('Save user');
  await waitFor(() => expect(currentPath()).toBe('/admin/users'));
  expect((await here.world.signIn('auditor-a')).user.role).toBe('lead');

  await tap('Auditor B');
  await tap('Active', 'switch');
  await tap('Save user');
  expect(await screen.findByText('Deactivated')).toBeVisible();
  expect(await userCalled('auditor-b')).toMatchObject({ active: false });
});

test("the server's refusal is shown, and what was typed stays until it is discarded", async () => {
  await openAs(here, 'admin', '/admin/users');
  await tap('Add user');
  await typeInto('Name', 'Second Lead');
  await typeInto('Username', 'lead');
  await typeInto('Password', here.world.password);
  await tap('Save user');
  expect(await screen.findByText('This username is already in use.')).toBeVisible();

  goBack();
  await tap('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Second Lead');
  goBack();
  await tap('Discard');
  await waitFor(() => expect(currentPath()).toBe('/admin/users'));
});

test('a unit typed with decimal commas is saved once, though the first reply is lost', async () => {
  await openAs(here, 'admin', '/admin/units');
  await tap('Add unit');
  await typeInto('Name', 'Airport kiosk');
  await tap('Save unit');
  expect(await screen.findByText('Enter a latitude.')).toBeVisible();
  await typeInto('Latitude', '-33,9461');
  await typeInto('Longitude', '151,1772');

  network.interceptor = async (request, send) => {
    const reply = await send();
    if (request.method === 'POST') throw new Error('The connection was lost.');
    return reply;
  };
  await tap('Save unit');
  expect(await screen.findByText(/cannot be reached/)).toBeVisible();
  network.interceptor = undefined;
  await tap('Save unit');

  expect(await screen.findByText('-33.94610, 151.17720 · within 150 m')).toBeVisible();
  expect((await here.world.admin.get('/units')).map((unit) => unit.name)).toEqual([
    'Airport kiosk',
    'Harbour branch',
  ]);
});

test('a list that cannot be loaded offline says so, and loads on another try', async () => {
  await openAs(here, 'admin', '/admin');
  setAirplaneMode(true);
  await tap('Units');
  expect(await screen.findByText('This could not be loaded')).toBeVisible();

  network.reportedAsConnected = false;
  setAirplaneMode(false);
  await tap('Try again');
  await tap('Harbour branch');
  await typeInto('Radius in metres', '75');
  await tap('Save unit');
  expect(await screen.findByText(/within 75 m/)).toBeVisible();
});

test('a lead who follows a link to an admin screen sees nothing of it', async () => {
  await openAs(here, 'lead', '/');
  goTo('/admin/users');
  expect(await screen.findByText('Your role does not allow this.')).toBeVisible();
  expect(network.requests.filter(({ url }) => url.endsWith('/users'))).toEqual([]);
});

test('Refresh shows a user whom someone else has added', async () => {
  await openAs(here, 'admin', '/admin/users');
  await screen.findByText('auditor-a');
  await here.world.addUser('newcomer');
  await tap(/^Refresh$/);
  expect((await screen.findAllByText('newcomer'))[0]).toBeVisible();
});
