// Runs before each test file. Tests import what they need from here.
import './libraries';
import '../fakes';
import './styles';
import { configure } from '@testing-library/react-native';
import { killApp } from './app';
import { installAppState } from './appState';
import { resetNetwork } from './network';
import { unboxPhone, wipePhone } from './phone';
import { sqlite } from './sqlite';
import { trackTimers } from './timers';

export {
  currentPath,
  goBack,
  goTo,
  isAppRunning,
  killApp,
  launchApp,
  restartApp,
  switchToNewPhone,
} from './app';
export { setAppState } from './appState';
export { choose, pickDate, swipeToPage, tap, typeInto } from './controls';
export { network, setAirplaneMode } from './network';
export { phone } from './phone';
export { sqlite } from './sqlite';

configure({ asyncUtilTimeout: 15_000 });
installAppState();
trackTimers();

beforeEach(() => {
  // The app updates by itself as SQLite and the network answer, which no act() can wrap.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  unboxPhone();
});

afterEach(() => {
  killApp();
  resetNetwork();
  wipePhone();
  sqlite.beforeStatement = undefined;
});
