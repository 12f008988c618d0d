import fs from 'node:fs';
import path from 'node:path';
import { openContext } from '@/server/context';
import { createServer } from '@/server/createServer';
import type { DeviceRequest } from '../support/deviceNetwork';
import { tempFolder } from '../support/server';

export const TOKEN_LIFETIME_MS = 60 * 60_000;

/** The real server, on a clock that only the simulation moves. Requests reach it without a socket. */
export async function openHost() {
  const folder = tempFolder();
  const clock = { now: 0 };
  const context = await openContext({
    database: { file: ':memory:' },
    mediaFolder: path.join(folder, 'media'),
    now: () => clock.now,
    accessTokenLifetimeMs: TOKEN_LIFETIME_MS,
    passwordCost: 2,
  });
  const app = await createServer(context);
  return {
    clock,
    context,
    async serve({ method, url, init }: DeviceRequest) {
      const { pathname, search } = new URL(url);
      const { statusCode: status, body } = await app.inject({
        method: method as 'GET',
        url: pathname + search,
        headers: Object.fromEntries(new Headers(init.headers)),
        payload: init.body ? Buffer.from(init.body as Uint8Array) : undefined,
      });
      return { status, body };
    },
    async close() {
      await app.close();
      await context.db.destroy();
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}

export type Host = Awaited<ReturnType<typeof openHost>>;
