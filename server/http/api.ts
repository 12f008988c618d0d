import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { z } from 'zod';
import { id } from '@/domain/schemas/common';
import type { Caller, CallerRole } from '../auth/caller';
import type { ServerContext } from '../context';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Without it, anyone signed in or holding an API key. */
    allow?: 'public' | readonly CallerRole[];
  }
  interface FastifyInstance {
    /** Whether clients reach the server over TLS, its own or a proxy's. */
    isSecure: boolean;
  }
  interface FastifyRequest {
    caller: Caller;
  }
}

export const API_PREFIX = '/api';

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** An area's routes, below `/api`. Each area is its own Fastify scope. */
export type Routes = (api: Api, server: ServerContext) => void | Promise<void>;

export const idParams = z.object({ id });
export const noContent = { 204: z.void().describe('Done') };
