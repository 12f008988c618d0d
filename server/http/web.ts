import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { extname } from 'node:path';
import { Problem } from '@/domain/problems';

const SELF = "'self'";
const LOCAL = [SELF, 'blob:', 'data:'];

const directives = {
  defaultSrc: [SELF],
  baseUri: [SELF],
  formAction: [SELF],
  frameAncestors: [SELF],
  objectSrc: ["'none'"],
  // SQLite runs in the browser as WebAssembly, in a worker.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  workerSrc: [SELF, 'blob:'],
  styleSrc: [SELF, "'unsafe-inline'"],
  fontSrc: [SELF, 'data:'],
  imgSrc: LOCAL,
  mediaSrc: LOCAL,
  connectSrc: LOCAL,
  frameSrc: [SELF, 'blob:'],
};

// The bundler puts a hash of the content in these files' names.
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the web app. A path that is no file is one of the app's screens. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives },
    strictTransportSecurity: app.isSecure && { includeSubDomains: false },
  });
  await app.register(serveFiles, {
    root,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    if (!['GET', 'HEAD'].includes(request.method) || extname(path) !== '') throw new Problem('not_found');
    return reply.sendFile('index.html');
  });
}
