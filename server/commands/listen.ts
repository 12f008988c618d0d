import { existsSync } from 'node:fs';
import { type AddressInfo, isIPv6 } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { ServerContext } from '../context';
import { createServer, type ServerOptions } from '../createServer';
import { sweepMedia } from '../evidence/sweep';

const SWEEP_EVERY_MS = 60 * 60_000;

interface ListenOptions extends ServerOptions {
  host: string;
  port: number;
  afterStop?: () => Promise<void>;
}

/** Serves until the process is told to stop, and gives the address. */
export async function listen(server: ServerContext, { host, port, afterStop, ...options }: ListenOptions) {
  const webRoot = fileURLToPath(new URL('../web', import.meta.url));
  const app = await createServer(server, { ...options, webRoot: existsSync(webRoot) ? webRoot : undefined });
  await app.listen({ host, port });

  const sweep = () => void sweepMedia(server).catch((error) => app.log.error(error));
  sweep();
  setInterval(sweep, SWEEP_EVERY_MS).unref();

  const stop = async () => {
    await app.close();
    await server.db.destroy();
    await afterStop?.();
    process.exit(0);
  };
  process.once('SIGINT', stop).once('SIGTERM', stop);
  const bound = app.server.address() as AddressInfo;
  return `${options.tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${bound.port}`;
}
