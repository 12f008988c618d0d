import type { FastifyRequest } from 'fastify';
import { Problem } from '@/domain/problems';
import { CURSOR_HEADER } from '@/domain/schemas/pull';
import { callerOfKey } from '../api-keys/service';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { knownCursor } from '../pull/cursor';
import { toUser } from '../users/store';
import { type Caller, callerOf } from './caller';
import { findTokens, refuseIfInactive } from './sessions';

export const bearerTokenOf = (request: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

async function identify(server: ServerContext, token: string): Promise<Caller> {
  const held = await findTokens(server.db, 'accessHash', token);
  if (!held) return callerOfKey(server.db, token);
  refuseIfInactive(held);
  if (held.accessExpiresAt <= server.now()) throw new Problem('unauthenticated');
  return callerOf(toUser(held));
}

/** Every route needs a token unless it says otherwise. This runs before any body is read. */
export function guardRoutes(api: Api, server: ServerContext): void {
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request) => {
    const { allow } = request.routeOptions.config;
    if (allow === 'public') return;
    const caller = await identify(server, bearerTokenOf(request));
    if (allow && !allow.includes(caller.role)) throw new Problem('forbidden');
    request.caller = caller;

    const cursor = request.headers[CURSOR_HEADER];
    const isWrite = request.method !== 'GET' && request.method !== 'HEAD';
    if (isWrite && cursor && !(await knownCursor(server.db, caller.orgId, String(cursor)))) {
      throw new Problem('server_restored');
    }
  });
}
