import { readFileSync } from 'node:fs';
import { isIPv4 } from 'node:net';
import { type DataOption, openDataFolder } from './dataFolder';
import { listen } from './listen';
import { ensureSample } from './sample';

interface ServeOptions extends DataOption {
  port: number;
  host: string;
  sample?: boolean;
  tlsCert?: string;
  tlsKey?: string;
  behindTlsProxy?: boolean;
}

const isLoopback = (host: string) =>
  host === 'localhost' || host === '::1' || (isIPv4(host) && host.startsWith('127.'));

function readTls({ host, tlsCert, tlsKey, behindTlsProxy }: ServeOptions) {
  if (tlsCert && tlsKey) return { cert: readFileSync(tlsCert), key: readFileSync(tlsKey) };
  if (tlsCert || tlsKey) throw new Error('Give both --tls-cert and --tls-key.');
  if (!isLoopback(host) && !behindTlsProxy) {
    throw new Error(
      `Listening on "${host}" needs TLS: give --tls-cert and --tls-key, or --behind-tls-proxy.`,
    );
  }
}

export async function serve(options: ServeOptions): Promise<void> {
  const { host, port, data, sample, behindTlsProxy } = options;
  const tls = readTls(options);
  const server = await openDataFolder(data);
  const signIns = sample ? [await ensureSample(server, data)] : [];
  const address = await listen(server, { host, port, tls, behindTlsProxy });
  console.log([`Listening on ${address}`, ...signIns].join('\n\n'));
}
