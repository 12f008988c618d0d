import { health, type PasswordChange } from '@/domain/schemas/auth';
import { noContent, readReply } from '@/services/api/reply';
import { systemClock } from '@/services/device/clock';
import { reportsNetwork } from '@/services/device/connectivity';
import { session } from '@/services/session';
import { failureOf } from './failure';
import { serverApi } from './serverApi';

/** Needs no sign-in, so it tells a dead link from an expired one. */
async function pingServer(): Promise<{ latencyMs?: number; failure?: string }> {
  const start = systemClock.elapsed();
  try {
    readReply(health, await session.workspace.api.transport.send({ method: 'GET', path: '/health' }));
    return { latencyMs: Math.round(systemClock.elapsed() - start) };
  } catch (error) {
    return { failure: failureOf(error).message };
  }
}

const checkConnection = async () => ({ hasNetwork: await reportsNetwork(), ...(await pingServer()) });

export const accountApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    changePassword: build.mutation<unknown, PasswordChange>({
      query: (json) => ({ schema: noContent, method: 'POST', path: '/auth/password', json }),
    }),
    connection: build.query<Awaited<ReturnType<typeof checkConnection>>, void>({
      queryFn: async () => ({ data: await checkConnection() }),
      keepUnusedDataFor: 0,
    }),
  }),
});
