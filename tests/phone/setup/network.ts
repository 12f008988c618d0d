import http from 'node:http';
import { gunzipSync } from 'node:zlib';
import { hardware } from '../fakes';

export interface SentRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body?: Buffer;
}

export interface Reply {
  status: number;
  headers?: Record<string, string>;
  body?: Buffer | string;
}

/** Call `send` to let the request through, answer in the server's place, or throw to lose it. */
type Interceptor = (request: SentRequest, send: () => Promise<Reply>) => Promise<Reply> | Reply;

const inFlight = new Set<http.ClientRequest>();
const unreachable = () => new Error('The Internet connection appears to be offline.');

export const networkListeners = new Set<() => void>();

export const network = {
  isInAirplaneMode: false,
  /** What expo-network says regardless of the truth, when set. */
  reportedAsConnected: undefined as boolean | undefined,
  interceptor: undefined as Interceptor | undefined,
  /** Every request that left the phone through `expo/fetch`. */
  requests: [] as SentRequest[],
};

export function setAirplaneMode(isOn: boolean) {
  network.isInAirplaneMode = isOn;
  hardware.network.setAirplaneMode(isOn);
  if (isOn) for (const request of inFlight) request.destroy(unreachable());
  for (const listener of networkListeners) listener();
}

export function resetNetwork() {
  for (const request of inFlight) request.destroy();
  Object.assign(network, {
    isInAirplaneMode: false,
    reportedAsConnected: undefined,
    interceptor: undefined,
    requests: [],
  });
}

async function overLoopback(
  { url, method, headers, body }: SentRequest,
  signal: AbortSignal,
): Promise<Reply> {
  if (!['127.0.0.1', 'localhost'].includes(new URL(url).hostname))
    throw new Error(`${url} is not on loopback.`);
  // A phone's HTTP stack asks for gzip and undoes it.
  const request = http.request(url, {
    method,
    headers: { 'accept-encoding': 'gzip', ...headers },
    agent: false,
  });
  const abort = () => request.destroy(new Error('The operation was aborted.'));
  signal.addEventListener('abort', abort);
  inFlight.add(request);
  try {
    const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
      request.on('response', resolve).on('error', reject).end(body);
    });
    const bytes = Buffer.concat(await response.toArray());
    return {
      status: response.statusCode!,
      headers: response.headers as Record<string, string>,
      body: response.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes,
    };
  } finally {
    inFlight.delete(request);
    signal.removeEventListener('abort', abort);
  }
}

export async function transmit(request: SentRequest, signal: AbortSignal): Promise<Reply> {
  if (network.isInAirplaneMode) throw unreachable();
  network.requests.push(request);
  const send = () => overLoopback(request, signal);
  return network.interceptor ? network.interceptor(request, send) : send();
}
