import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { World } from '../support/world';
import { isAppRunning, launchApp, tap, typeInto } from './setup';

type Organisation = Pick<World, 'url' | 'code' | 'password'>;

/** From the sign-in screen. */
export async function enterCredentials({ code, password }: Organisation, username: string) {
  await typeInto('Organisation code', code);
  await tap('Continue');
  await typeInto('Username', username);
  await typeInto('Password', password);
  await tap(/^Sign in$/);
}

/** Taps the top bar's Refresh, and waits until that sync has ended. */
export async function refresh() {
  await tap(/^Refresh$/);
  await waitFor(() => expect(screen.getByRole('button', { name: /^Refresh$/ })).not.toBeBusy());
}

/** Launches the app unless it is running, signs in through the screens, and waits for the first pull. */
export async function signIn(world: Organisation, username: string, { apiUrl = `${world.url}/api` } = {}) {
  if (!isAppRunning()) launchApp({ apiUrl });
  await enterCredentials(world, username);
  await screen.findByLabelText('Settings');
  await refresh();
}

export const openTab = (label: string) =>
  tap(new RegExp(`^${label}$`), Platform.OS === 'ios' ? 'button' : 'tab');
