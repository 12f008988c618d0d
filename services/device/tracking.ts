import { FIX_WAIT_MS, isLive, type Fix } from '@/domain/location';
import type { Locator, Unsubscribe } from '../ports';
import { onReturnToApp } from './foreground';
import { askForAccess, readAccess } from './permissions';

const RETRY_WATCH_MS = 5000;
const STEP_TOLERANCE_MS = 1000;

export interface Gps {
  isSwitchedOn(): Promise<boolean>;
  lastKnown(): Promise<Fix | null>;
  watch(onFix: (fix: Fix) => void, onFailure: () => void): Promise<Unsubscribe>;
}

export interface LocationStatus {
  /** `off` is allowed, with the phone's location switched off. */
  access: 'unknown' | 'unasked' | 'denied' | 'off' | 'granted';
  fix: Fix | null;
}

export interface Tracker extends Locator {
  /** Keeps the one watch running until released. Asks for permission the first time. */
  hold(): Unsubscribe;
  status(): LocationStatus;
  onStatus(listener: () => void): Unsubscribe;
}

/**
 * Android may date a fix by the satellites' clock and not the phone's. Fixes whose dates advance in step
 * with their arrival are a running stream, so they are new whatever their dates say.
 */
function byPhoneClock(onFix: (fix: Fix) => void): (fix: Fix) => void {
  let previous: { fixedAt: number; arrivedAt: number } | undefined;
  return (fix) => {
    const arrivedAt = Date.now();
    const gap = previous ? arrivedAt - previous.arrivedAt : 0;
    const step = previous ? fix.fixedAt - previous.fixedAt : 0;
    const isStream = step >= STEP_TOLERANCE_MS / 2 && Math.abs(step - gap) <= STEP_TOLERANCE_MS;
    previous = { fixedAt: fix.fixedAt, arrivedAt };
    onFix(isStream && !isLive(fix, arrivedAt) ? { ...fix, fixedAt: arrivedAt } : fix);
  };
}

export function createTracker(gps: Gps): Tracker {
  let status: LocationStatus = { access: 'unknown', fix: null };
  const fixListeners = new Set<(fix: Fix) => void>();
  const statusListeners = new Set<() => void>();
  let holders = 0;
  let hasAsked = false;
  let isFollowingAccess = false;
  let watch: Promise<Unsubscribe | void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  /** Runs while a saved change waits for a fresh fix. */
  let request: ReturnType<typeof setTimeout> | undefined;

  function update(change: Partial<LocationStatus>) {
    status = { ...status, ...change };
    adjustWatch();
    for (const listener of statusListeners) listener();
  }

  function receive(fix: Fix) {
    if (isLive(fix, Date.now())) endRequest();
    update({ fix });
    for (const listener of fixListeners) listener(fix);
  }

  function endRequest() {
    clearTimeout(request);
    request = undefined;
    adjustWatch();
  }

  function endWatch() {
    clearTimeout(retry);
    void watch?.then((stop) => stop?.());
    watch = undefined;
  }

  function adjustWatch() {
    const isAllowed = status.access === 'granted' || status.access === 'off';
    if (!isAllowed || (holders === 0 && request === undefined)) return endWatch();
    if (watch) return;
    const onFailure = () => {
      if (watch !== started) return;
      endWatch();
      retry = setTimeout(refreshAccess, RETRY_WATCH_MS);
    };
    const onFix = (fix: Fix) => {
      if (watch !== started) return;
      // Location can be switched on from the quick settings, without leaving the app.
      if (status.access === 'off') update({ access: 'granted' });
      receive(fix);
    };
    const started: Promise<Unsubscribe | void> = gps.watch(byPhoneClock(onFix), onFailure).catch(onFailure);
    watch = started;
  }

  async function settleAccess(mayAsk: boolean) {
    let access = await readAccess('location');
    if (mayAsk && access.canAsk && !hasAsked) {
      hasAsked = true;
      access = await askForAccess('location');
    }
    if (access.state !== 'granted') {
      return update({ access: access.state === 'unasked' ? 'unasked' : 'denied', fix: null });
    }
    update({ access: (await gps.isSwitchedOn()) ? 'granted' : 'off' });
    const known = await gps.lastKnown();
    if (known && (!status.fix || known.fixedAt > status.fix.fixedAt)) receive(known);
  }

  /** Saving goes on without a place, so a failure here only leaves the status as it was. */
  function refreshAccess(mayAsk = false) {
    settleAccess(mayAsk).catch(() => undefined);
  }

  function followAccess() {
    if (isFollowingAccess) return;
    isFollowingAccess = true;
    onReturnToApp(refreshAccess);
    refreshAccess();
  }

  function listen<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
    followAccess();
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    latest: () => status.fix,
    status: () => status,
    onFix: (listener) => listen(fixListeners, listener),
    onStatus: (listener) => listen(statusListeners, listener),

    requestFix() {
      followAccess();
      // With a holder, an unanswered prompt is on the screen and a fix may yet come.
      const canCome = status.access === 'unasked' ? holders > 0 : !['denied', 'off'].includes(status.access);
      if (!canCome) return false;
      clearTimeout(request);
      request = setTimeout(endRequest, FIX_WAIT_MS);
      adjustWatch();
      return true;
    },

    hold() {
      followAccess();
      holders += 1;
      adjustWatch();
      refreshAccess(true);
      return () => {
        holders -= 1;
        adjustWatch();
      };
    },
  };
}
