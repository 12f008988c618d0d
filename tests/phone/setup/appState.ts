import { AppState, type AppStateStatus } from 'react-native';
import { currentProcess } from './appProcess';

const listeners = new Set<(state: AppStateStatus) => void>();

export function installAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) =>
    currentProcess().subscribe(type === 'change' ? listeners : new Set(), listener) as never;
}

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  for (const listener of [...listeners]) listener(state);
}
