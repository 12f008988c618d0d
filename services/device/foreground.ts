import { AppState } from 'react-native';
import type { Unsubscribe } from '../ports';

function onAppState(wanted: 'active' | 'background', listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
}

export const onReturnToApp = (listener: () => void) => onAppState('active', listener);
export const onLeaveApp = (listener: () => void) => onAppState('background', listener);

/** Lets the screen draw. Android runs no timers behind another app, so there the work goes straight on. */
export function letScreenDraw(): Promise<void> {
  if (AppState.currentState === 'background') return Promise.resolve();
  return new Promise((resolve) => {
    const resume = () => {
      unsubscribe();
      resolve();
    };
    const unsubscribe = onLeaveApp(resume);
    setTimeout(resume, 0);
  });
}
