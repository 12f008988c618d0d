import path from 'node:path';
import { act, render } from '@testing-library/react-native';
import { ExpoRoot, router, type Href } from 'expo-router';
import { store as routerStore } from 'expo-router/build/global-state/router-store';
import { requireContext } from 'expo-router/build/testing-library/context-stubs';
import { hardware } from '../fakes';
import { killProcess } from './appProcess';
import { setAppState } from './appState';
import { phone, unboxPhone, wipePhone } from './phone';
import { stopTimers } from './timers';

declare const forgetAppModules: () => void;

let mounted: ReturnType<typeof render> | undefined;

/** Starts the real routes, with real timers. Later launches keep the last `apiUrl`. */
export function launchApp({ apiUrl = phone.apiUrl, at = '/' }: { apiUrl?: string; at?: string } = {}) {
  phone.apiUrl = apiUrl;
  setAppState('active');
  mounted = render(<ExpoRoot context={requireContext(path.resolve('app'))} location={at} />);
}

/** As a dead battery would: nothing more is saved or sent, and only what is on disk remains. */
export function killApp() {
  killProcess();
  hardware.killApp();
  mounted?.unmount();
  mounted = undefined;
  stopTimers();
  forgetAppModules();
}

export function restartApp(options?: Parameters<typeof launchApp>[0]) {
  killApp();
  launchApp(options);
}

/** Kills the app and empties its databases, AsyncStorage and keychain. */
export function switchToNewPhone() {
  killApp();
  wipePhone();
  unboxPhone();
}

export const isAppRunning = () => mounted !== undefined;
export const currentPath = () => routerStore.getRouteInfo().pathname;
export const goTo = (href: Href) => act(() => router.push(href));
/** The system's back button or swipe. */
export const goBack = () => act(() => router.back());
