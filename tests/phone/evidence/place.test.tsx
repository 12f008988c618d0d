import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { UNIT_PLACE } from '../../support/worldMember';
import { hardware } from '../fakes';
import { setAirplaneMode, tap } from '../setup';
import { fieldwork, takePhoto } from './fieldwork';

const field = fieldwork();
const OTHER_BRANCH = { lat: UNIT_PLACE.lat + 0.1, lng: UNIT_PLACE.lng, accuracyM: 20 };
const HOUR_MS = 3_600_000;

test('a three-hour-old fix from another branch is saved at once, as cached and unverified', async () => {
  hardware.gps.setLastKnown(OTHER_BRANCH, 3 * HOUR_MS);
  await field.reachCamera();
  await takePhoto();
  expect(screen.getByRole('button', { name: 'Open photo 1, To upload, Unverified' })).toBeVisible();
  expect(await field.received(1)).toMatchObject([{ locationSource: 'cached', site: 'unverified' }]);
});

test('a live fix that comes just after the shutter replaces the old one', async () => {
  hardware.gps.setLastKnown(OTHER_BRANCH, 3 * HOUR_MS);
  await field.reachCamera();
  await takePhoto();
  hardware.gps.setFix(UNIT_PLACE);
  expect(await field.received(1)).toMatchObject([{ locationSource: 'live', site: 'on', ...UNIT_PLACE }]);
});

test('offline and off site, the viewer shows the local file with its place, author and hash', async () => {
  hardware.gps.setFix(OTHER_BRANCH);
  await field.reachCamera();
  setAirplaneMode(true);
  await takePhoto();
  await tap('Open photo 1, To upload, Off site');
  await screen.findByText('Off site · 11.1 km from the unit · ±20 m');
  await screen.findByText('Auditor A');
  await screen.findByRole('button', { name: 'Zoom in' });

  setAirplaneMode(false);
  const [photo] = await field.received(1);
  expect(photo).toMatchObject({ site: 'off', locationSource: 'live', accuracyM: 20 });
  expect(screen.getByText(photo.sha256)).toBeVisible();
});

test('a mocked fix is saved, and flagged where the phone reports it', async () => {
  hardware.gps.setFix({ ...UNIT_PLACE, mocked: true });
  await field.reachCamera();
  await takePhoto();
  const isReported = Platform.OS === 'android';
  expect(await field.received(1)).toMatchObject([{ mocked: isReported }]);
  expect(screen.queryByRole('button', { name: /^Open photo 1.*Mocked$/ }) !== null).toBe(isReported);
});

test('with location denied the audit card says so, and a photo is saved without a place', async () => {
  hardware.permissions.deny('location');
  await field.signIn();
  await screen.findByText(/^Location is denied/);
  await field.openRunner();
  await field.openCamera();
  await takePhoto();
  expect(await field.received(1)).toMatchObject([{ locationSource: 'none', lat: null, site: 'unverified' }]);
});
