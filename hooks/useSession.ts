import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { dateIn } from '@/domain/dates';
import { session } from '@/services/session';
import type { SignedIn } from '@/store/session';
import { sessionActions } from '@/store/sessionActions';
import { useAppSelector } from './useStore';

export { defaultServerAddress } from '@/config/server';

export const useSessionStatus = () =>
  useAppSelector(({ session: { status, error } }) => ({ status, error }), shallowEqual);

export const useSessionActions = () => sessionActions;

export function useSignedIn(): SignedIn {
  const signedIn = useAppSelector((state) => state.session.signedIn);
  if (!signedIn) throw new Error('This screen needs a signed-in user.');
  return signedIn;
}

const MINUTE_MS = 60_000;
const dateInMinute = lruMemoize((timeZone: string, minute: number) => dateIn(timeZone, minute * MINUTE_MS));

/** Today's date where the organisation is. It is looked at again with every change of state. */
export const useToday = (): string =>
  useAppSelector(({ session: { signedIn } }) =>
    dateInMinute(signedIn?.organisation?.timeZone ?? 'UTC', Math.floor(session.now() / MINUTE_MS)),
  );
