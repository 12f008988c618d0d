import compress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { limits } from '@/domain/limits';
import { Problem } from '@/domain/problems';
import { guardRoutes } from './auth/guard';
import type { ServerContext } from './context';
import { type Api, API_PREFIX, type Routes } from './http/api';
import { refuseUnreadable, sendProblem } from './http/errors';
import { acceptJson } from './http/json';
import { describeRoutes } from './http/openapi';
import { serveWebApp } from './http/web';
import { areas } from './routes';

export interface ServerOptions {
  /** The folder of the built web app. Without it, only the API is served. */
  webRoot?: string;
  tls?: { cert: Buffer; key: Buffer };
  behindTlsProxy?: boolean;
  /** Adds hooks and routes ahead of the API's own, as the stand-in does. */
  extend?: Routes;
}

// Only a link on which nothing moves is cut. A slow upload may take as long as it needs.
const STALLED_CONNECTION_MS = 120_000;

const notFound = (detail: string) => () => {
  throw new Problem('not_found', detail);
};

/** The HTTP server, ready to listen. Closing it leaves the context's database open. */
export async function createServer(
  server: ServerContext,
  options: ServerOptions = {},
): Promise<FastifyInstance> {
  const { webRoot, tls, behindTlsProxy = false, extend } = options;
  const app = Fastify({
    ...(tls && { https: tls }),
    bodyLimit: limits.bodyBytes,
    connectionTimeout: STALLED_CONNECTION_MS,
    forceCloseConnections: true,
    logger: { level: 'error', stream: process.stderr },
    frameworkErrors: sendProblem,
    clientErrorHandler: refuseUnreadable,
  });
  app.decorate('isSecure', tls !== undefined || behindTlsProxy);
  app.setErrorHandler(sendProblem);
  app.setValidatorCompiler(validatorCompiler);
  // Replies are typed by their schemas at compile time; parsing each one again would slow the pull.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  await app.register(compress, { encodings: ['gzip'], zlibOptions: { level: 3 } });

  await app.register(
    async (api: Api) => {
      api.addHook('onRequest', async (_request, reply) => {
        reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
      });
      acceptJson(api);
      await describeRoutes(api);
      await extend?.(api, server);
      guardRoutes(api, server);
      for (const routes of areas) await api.register(async (scope: Api) => routes(scope, server));
      // Without both of these, the web app would answer for a missing route or file.
      const config = { allow: 'public' } as const;
      api.all('/*', { config, schema: { hide: true } }, notFound('The API has no such route.'));
      api.setNotFoundHandler(notFound('The server does not have what was asked for.'));
    },
    { prefix: API_PREFIX },
  );

  if (webRoot) await app.register((web) => serveWebApp(web, webRoot));
  else app.setNotFoundHandler(notFound('The web app has not been built.'));
  await app.ready();
  return app;
}
