import { useSyncExternalStore } from 'react';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isLive } from '@/domain/location';
import { describeDistance } from '@/domain/wording';
import { locator } from '@/services/device/locator';

const AGE_CHECK_MS = 5000;
const MINUTE_MS = 60_000;

export type LocationState = 'searching' | 'live' | 'cached' | 'mocked' | 'denied' | 'off';

function currentState(): LocationState {
  const { access, fix } = locator.status();
  if (access === 'denied') return 'denied';
  if (access === 'off') return 'off';
  if (!fix) return 'searching';
  if (fix.mocked) return 'mocked';
  return isLive(fix, Date.now()) ? 'live' : 'cached';
}

/** A live fix's accuracy, or an old one's age. */
function currentDetail(): string {
  const { fix } = locator.status();
  const state = currentState();
  if (state === 'live' && fix?.accuracyM && fix.accuracyM > 0) return `±${describeDistance(fix.accuracyM)}`;
  if (state !== 'cached' || !fix) return '';
  const age = formatDistanceStrict(0, Math.max(MINUTE_MS, Math.abs(Date.now() - fix.fixedAt)));
  return `${age.replace(/minutes?/, 'min').replace(/hours?/, 'h')} old`;
}

function onStatusOrAge(listener: () => void) {
  const timer = setInterval(listener, AGE_CHECK_MS);
  const unsubscribe = locator.onStatus(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Redraws only when the words change, not with every fix. */
export function useLocationState(): { state: LocationState; detail: string } {
  return {
    state: useSyncExternalStore(onStatusOrAge, currentState),
    detail: useSyncExternalStore(onStatusOrAge, currentDetail),
  };
}

export const useIsLocationDenied = (): boolean =>
  useSyncExternalStore(locator.onStatus, () => locator.status().access === 'denied');
