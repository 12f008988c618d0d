import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Organisation, User } from '@/domain/schemas/organisation';
import type { Profile } from '@/services/session';
import type { Failure } from './failure';

export interface SignedIn {
  profile: Profile;
  user: User;
  /** Absent until the first pull. */
  organisation: Organisation | undefined;
}

interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn' | 'failed';
  error?: Failure;
  /** Outlasts sign-out, for the screens that are still on their way out. */
  signedIn?: SignedIn;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'loading' } as SessionState,
  reducers: {
    sessionOpened: (_, { payload }: PayloadAction<SignedIn>) => ({ status: 'signedIn', signedIn: payload }),
    sessionClosed: ({ signedIn }) => ({ status: 'signedOut', signedIn }),
    sessionFailed: (_, { payload }: PayloadAction<Failure>) => ({ status: 'failed', error: payload }),
  },
});

export const { sessionOpened, sessionClosed, sessionFailed } = sessionSlice.actions;
