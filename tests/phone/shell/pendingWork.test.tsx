import { screen, waitFor } from '@testing-library/react-native';
import type { PlannedAudit } from '../../support/world';
import { worldPerTest } from '../world';
import { answer, inRunner } from '../runner/fieldwork';
import { goTo, network, phone, restartApp, setAirplaneMode, setAppState, tap } from '../setup';
import { enterCredentials, openTab, refresh, signIn } from '../signIn';

const here = worldPerTest();
const answersOn = async (audit: PlannedAudit) => (await here.world.read(audit)).answers;
const allSent = () => screen.findByLabelText('Online, nothing pending');

/** Auditor A, back on Home in airplane mode, with two answers unsent. */
async function withTwoPending() {
  const audit = await inRunner(here.world);
  setAirplaneMode(true);
  await answer(1, 'Yes');
  await answer(2, 'No');
  await tap('Back');
  await tap('Back');
  await screen.findByText('2 pending');
  return audit;
}

async function signOut(warning: string) {
  await openTab('Settings');
  await tap('Sign out');
  expect(await screen.findByText(warning)).toBeVisible();
  await tap('Sign out');
  await screen.findByLabelText('Organisation code');
}

test('hotel Wi-Fi that answers 200 with a web page shows as offline, and nothing is marked sent', async () => {
  const audit = await withTwoPending();
  network.interceptor = () => ({
    status: 200,
    headers: { 'content-type': 'text/html' },
    body: '<h1>Welcome</h1>',
  });
  setAirplaneMode(false);
  await refresh();
  expect(screen.getByText(/You are offline/)).toBeVisible();
  expect(screen.getByText('2 pending')).toBeVisible();

  network.interceptor = undefined;
  await refresh();
  await allSent();
  expect(await answersOn(audit)).toHaveLength(2);
});

test('when expo-network wrongly says offline, Sync now and returning to the app try anyway', async () => {
  const audit = await withTwoPending();
  network.reportedAsConnected = false;
  network.isInAirplaneMode = false;
  await openTab('Settings');
  await tap('Sync now');
  await allSent();
  expect(await answersOn(audit)).toHaveLength(2);

  await openTab('Audits');
  setAppState('background');
  await refresh();
  await here.world.scheduled({ unitId: (await here.world.addUnit('Depot')).id });
  setAppState('active');
  expect(await screen.findByText('Depot')).toBeVisible();
});

test("A signs out with pending work, B neither sees nor sends it, and it arrives as A's", async () => {
  const { world } = here;
  const audit = await withTwoPending();
  await signOut('Sign out with unsent work?');
  setAirplaneMode(false);

  await signIn(world, 'auditor-b');
  expect(await screen.findByText('No audits scheduled')).toBeVisible();
  await allSent();
  expect(await answersOn(audit)).toEqual([]);
  await signOut('Sign out?');

  await signIn(world, 'auditor-a');
  await allSent();
  expect((await answersOn(audit)).map(({ answeredBy }) => answeredBy)).toEqual([
    world.auditorA.id,
    world.auditorA.id,
  ]);
});

test('a lapsed subscription blocks every screen and erases nothing, and the work arrives on renewal', async () => {
  const { server, world } = here;
  const audit = await withTwoPending();
  await server.setSubscription(world.code, false);
  setAirplaneMode(false);
  expect(await screen.findByText(/keeps your 2 unsent items/)).toBeVisible();
  expect(screen.getByText("Your organisation's subscription is inactive")).toBeVisible();
  expect(screen.queryByLabelText('Settings')).toBeNull();

  restartApp();
  await screen.findByText(/keeps your 2 unsent items/);
  await server.setSubscription(world.code, true);
  await tap('Try again');
  await allSent();
  expect(await answersOn(audit)).toHaveLength(2);
});

test('an expired sign-in stops only the sync, which resumes after signing in again', async () => {
  const { world } = here;
  const audit = await withTwoPending();
  // Setting a password ends the user's sessions.
  await world.admin.patch(`/users/${world.auditorA.id}`, { password: world.password });
  setAirplaneMode(false);
  expect(await screen.findByText(/sign-in has expired/)).toBeVisible();
  expect(screen.getByText('2 pending')).toBeVisible();

  await tap('Sign in again');
  await enterCredentials(world, 'auditor-a');
  await allSent();
  expect(await screen.findByText('Harbour branch')).toBeVisible();
  expect(await answersOn(audit)).toHaveLength(2);
});

test('a refused item shows its reason, and is sent by Retry or discarded after a warning', async () => {
  const { world } = here;
  const audit = await withTwoPending();
  const own = (member) =>
    world.lead.patch(`/audits/${audit.id}`, {
      assignments: [world.auditorA, world.auditorB].map(({ id }, at) => ({
        userId: id,
        isLead: at === 0,
        sectionIds: id === member.id ? [audit.template.sections[0].id] : [],
      })),
    });
  await own(world.auditorB);
  setAirplaneMode(false);
  goTo('/pending-uploads');
  await waitFor(() => expect(screen.getAllByText(/assigned to another auditor/).length).toBe(2));

  await tap(/^Discard .*Question 1\.2/);
  await tap('Discard for good');
  await screen.findByText(/^1 item saved here/);
  await own(world.auditorA);
  await tap(/^Retry .*Question 1\.1/);

  expect(await screen.findByText('Everything has been sent')).toBeVisible();
  expect((await answersOn(audit)).flatMap(({ value }) => value ?? [])).toEqual(['yes']);
});

test('with AsyncStorage come back empty, 3 MB of work is still pending', async () => {
  const audit = await inRunner(here.world, { template: [Array(320).fill({ type: 'text' })] });
  setAirplaneMode(true);
  // Typing this much through the runner would only slow the test.
  const { work } = require('@/services/session').session.workspace;
  for (const { id } of audit.questions) await work.saveAnswer(audit.id, id, { value: 'x'.repeat(10_000) });

  phone.asyncStorage.clear();
  restartApp();
  phone.asyncStorage.clear();
  expect(await screen.findByText('320 pending')).toBeVisible();
  setAirplaneMode(false);
  await allSent();
  expect(await answersOn(audit)).toHaveLength(320);
});
