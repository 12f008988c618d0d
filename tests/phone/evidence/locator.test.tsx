import { act, render, screen } from '@testing-library/react-native';
import { Accuracy } from 'expo-location';
import { Platform } from 'react-native';
import { FIX_WAIT_MS, isLive } from '@/domain/location';
import { hardware } from '../fakes';
import { setAppState, tap } from '../setup';

const HOUR_MS = 3_600_000;
const here = { lat: 51.5, lng: -0.12, accuracyM: 12 };
const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

// The harness forgets the app's modules after each test, so each gets a new locator.
const newLocator = () => require('@/services/device/locator').locator;

function showBadge() {
  const { LocationBadge } = require('@/components/location/LocationBadge');
  const { LocationDeniedBanner } = require('@/components/location/LocationDeniedBanner');
  const { useLocationWatch } = require('@/hooks/location/useLocationWatch');
  const drawn = jest.fn();
  function Runner() {
    useLocationWatch();
    drawn();
    return [<LocationBadge key="badge" />, <LocationDeniedBanner key="banner" withSettings />];
  }
  render(<Runner />);
  return drawn;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('two screens and twenty taps share one GPS watch, which ends with the last of them', async () => {
  hardware.gps.setFix(here);
  const locator = newLocator();
  const releases = [locator.hold(), locator.hold()];
  await pass();
  for (let taps = 0; taps < 20; taps++) expect(locator.requestFix()).toBe(true);
  releases[0]();
  await pass(FIX_WAIT_MS);
  expect(hardware.gps.watchesStarted()).toBe(1);
  expect(hardware.gps.watches()).toMatchObject([
    { accuracy: Accuracy.High, distanceInterval: 0, mayShowUserSettingsDialog: false },
  ]);
  releases[1]();
  await pass();
  expect(hardware.gps.watches()).toEqual([]);
});

test('a fix asked for outside the runner runs the GPS until it comes, or for 15 s', async () => {
  const locator = newLocator();
  const onFix = jest.fn();
  locator.onFix(onFix);
  locator.requestFix();
  await pass(FIX_WAIT_MS - 1);
  expect(hardware.gps.watches()).toHaveLength(1);
  await pass(1);
  expect(hardware.gps.watches()).toEqual([]);

  locator.requestFix();
  await pass();
  hardware.gps.setFix(here);
  await pass();
  expect(onFix.mock.calls).toMatchObject([[here]]);
  expect(hardware.gps.watches()).toEqual([]);
});

test('a watch that fails is started again', async () => {
  const locator = newLocator();
  locator.hold();
  await pass();
  hardware.gps.failWatches();
  await pass(5000);
  hardware.gps.setFix(here);
  expect(locator.latest()).toMatchObject(here);
});

test("fixes dated by the satellites' clock are live on a phone whose own clock is wrong", async () => {
  const locator = newLocator();
  locator.hold();
  await pass();
  hardware.gps.setFix({ ...here, clockAheadMs: -HOUR_MS });
  expect(isLive(locator.latest(), Date.now())).toBe(false);
  await pass(5000);
  hardware.gps.setFix({ ...here, clockAheadMs: -HOUR_MS });
  expect(isLive(locator.latest(), Date.now())).toBe(true);
});

test('the badge goes from searching to live to old, and redraws nothing around it', async () => {
  const drawn = showBadge();
  await pass();
  expect(screen.getByText('Finding GPS')).toBeTruthy();
  act(() => hardware.gps.setFix(here));
  expect(screen.getByText('GPS ±12 m')).toBeTruthy();
  await pass(4 * 60_000);
  expect(screen.getByText('Last fix 4 min old')).toBeTruthy();
  act(() => hardware.gps.setFix({ ...here, mocked: true }));
  expect(screen.getByText(Platform.OS === 'android' ? 'Mocked location' : 'GPS ±12 m')).toBeTruthy();
  expect(drawn).toHaveBeenCalledTimes(1);
});

test('with no signal the last known position stands in, with its age', async () => {
  hardware.gps.setLastKnown(here, 3 * HOUR_MS);
  showBadge();
  await pass();
  expect(screen.getByText('Last fix 3 h old')).toBeTruthy();
});

test('location is asked for once, a refusal is shown, and allowing it in the settings takes effect on return', async () => {
  hardware.permissions.leaveUnasked('location', 'denied');
  hardware.gps.setFix(here);
  showBadge();
  await pass();
  expect(hardware.permissions.prompts()).toEqual(['location']);
  expect(screen.getByText('Location denied')).toBeTruthy();
  expect([newLocator().requestFix(), newLocator().latest()]).toEqual([false, null]);

  await tap('Open settings');
  expect(hardware.settingsOpened()).toBe(1);
  hardware.permissions.grant('location');
  setAppState('active');
  await pass();
  expect(screen.getByText('GPS ±12 m')).toBeTruthy();
  expect(screen.queryByText(/Location is denied/)).toBeNull();
});

test('with location switched off nothing waits for a fix, until one comes', async () => {
  hardware.gps.switchOn(false);
  showBadge();
  await pass();
  expect(screen.getByText('Location off')).toBeTruthy();
  expect(newLocator().requestFix()).toBe(false);
  hardware.gps.switchOn(true);
  act(() => hardware.gps.setFix(here));
  expect(screen.getByText('GPS ±12 m')).toBeTruthy();
});
