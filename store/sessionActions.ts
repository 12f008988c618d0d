import type { Credentials } from '@/domain/schemas/auth';
import type { Unsubscribe } from '@/services/ports';
import { session, type Door, type Profile } from '@/services/session';
import { connectWorkspace } from './connectWorkspace';
import { failureOf } from './failure';
import { store, userDataCleared } from './index';
import { localApi } from './localApi';
import { serverApi } from './serverApi';
import { sessionClosed, sessionFailed } from './session';

let disconnect: Unsubscribe | undefined;

/** Nothing of one user is left in memory for the next. */
function forgetUser(): void {
  disconnect?.();
  disconnect = undefined;
  store.dispatch(userDataCleared());
  store.dispatch(localApi.util.resetApiState());
  store.dispatch(serverApi.util.resetApiState());
}

async function connect(profile: Profile): Promise<void> {
  forgetUser();
  disconnect = await connectWorkspace(session.workspace, profile);
}

export const sessionActions = {
  async restore(): Promise<void> {
    try {
      const profile = await session.restore();
      if (profile) await connect(profile);
      else store.dispatch(sessionClosed());
    } catch (error) {
      store.dispatch(sessionFailed(failureOf(error)));
    }
  },

  lastProfile: () => session.lastProfile(),
  findOrganisation: (address: string, code: string) => session.findOrganisation(address, code),

  async signIn(door: Door, credentials: Credentials): Promise<void> {
    const profile = await session.authenticate(door, credentials);
    // After an expired sign-in the old screens are still open, on a workspace that is about to close.
    store.dispatch(sessionClosed());
    await session.enter(profile);
    await connect(profile);
  },

  async signOut(): Promise<void> {
    await session.signOut();
    store.dispatch(sessionClosed());
    forgetUser();
  },
};
