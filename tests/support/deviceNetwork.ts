import { gunzipSync } from 'node:zlib';

export interface DeviceRequest {
  method: string;
  /** Below /api, without the query. */
  path: string;
  url: string;
  init: RequestInit;
  /** As they travel, so perhaps gzipped. */
  bodyBytes: number;
}

/** `send` passes the request on, or another in its place. */
export type Interceptor = (
  request: DeviceRequest,
  send: (changed?: DeviceRequest) => Promise<Response>,
) => Promise<Response>;

export const describeRequest = (url: string, init: RequestInit): DeviceRequest => ({
  method: (init.method ?? 'GET').toUpperCase(),
  path: new URL(url).pathname.replace(/^\/api/, ''),
  url,
  init,
  bodyBytes: (init.body as Uint8Array | undefined)?.length ?? 0,
});

export function jsonOf({ init }: DeviceRequest) {
  const body = Buffer.from(init.body as Uint8Array);
  return JSON.parse((new Headers(init.headers).has('content-encoding') ? gunzipSync(body) : body).toString());
}

export const noNetwork = (): Promise<never> => Promise.reject(new TypeError('Network request failed'));

/** The server takes the request, and its reply never arrives. */
export const loseReply: Interceptor = async (_request, send) => {
  await (await send()).arrayBuffer();
  return noNetwork();
};

/** Says nothing until the phone gives up. */
export const stall: Interceptor = ({ init: { signal } }) =>
  new Promise((_resolve, reject) => signal?.addEventListener('abort', () => reject(signal.reason)));

/** Applies an interceptor to the first `times` requests whose method and path match, as in "POST /issues". */
export function whenSending(pattern: RegExp, interceptor: Interceptor, times = 1): Interceptor {
  let left = times;
  return (request, send) =>
    pattern.test(`${request.method} ${request.path}`) && left-- > 0 ? interceptor(request, send) : send();
}

export function withPageLimit(request: DeviceRequest, limit: number): DeviceRequest {
  const url = new URL(request.url);
  url.searchParams.set('limit', String(limit));
  return { ...request, url: url.href };
}

export const withBody = (request: DeviceRequest, body: Uint8Array | AsyncIterable<Uint8Array>) =>
  ({ ...request, init: { ...request.init, body, duplex: 'half' } }) as DeviceRequest;
