import { create, isAxiosError, type AxiosInstance, type CreateAxiosDefaults } from 'axios';
import { gzipSync, strFromU8, strToU8 } from 'fflate';
import { LinkError } from './errors';
import type { Reply } from './reply';

export const REQUEST_TIMEOUT_MS = 20_000;
const GZIP_FROM_BYTES = 1024;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below the base URL, or a whole address that `sameOriginUrl` has passed. */
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  json?: unknown;
  file?: { bytes: Uint8Array; contentType: string };
  headers?: Record<string, string>;
  timeoutMs?: number;
}

function encode({ json, file }: HttpRequest): { data?: Uint8Array; headers?: Record<string, string> } {
  if (file) return { data: file.bytes, headers: { 'content-type': file.contentType } };
  if (json === undefined) return {};
  const data = strToU8(JSON.stringify(json));
  const headers = { 'content-type': 'application/json' };
  if (data.length < GZIP_FROM_BYTES) return { data, headers };
  return { data: gzipSync(data), headers: { ...headers, 'content-encoding': 'gzip' } };
}

/** HTTP to one server: resolves with any reply, and rejects with a `LinkError` when there is none. */
export class Transport {
  private readonly http: AxiosInstance;

  constructor(
    readonly baseUrl: string,
    fetch: Fetch,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ) {
    this.http = create({
      baseURL: baseUrl,
      timeout: timeoutMs,
      adapter: 'fetch',
      // Without these two classes axios calls fetch with a URL, which is all that Expo's accepts.
      env: { fetch, Request: null, Response: null } as unknown as CreateAxiosDefaults['env'],
      fetchOptions: { redirect: 'manual' },
      transformRequest: [],
      transformResponse: [],
      validateStatus: null,
    });
  }

  async send(request: HttpRequest): Promise<Reply> {
    const { status, data } = await this.exchange<string>(request, 'text');
    return { status, body: data };
  }

  async download(request: HttpRequest): Promise<Reply & { bytes: Uint8Array; contentType: string }> {
    const { status, data, headers } = await this.exchange<ArrayBuffer>(request, 'arraybuffer');
    const bytes = new Uint8Array(data);
    const contentType = String(headers['content-type']);
    return { status, bytes, contentType, body: status >= 400 ? strFromU8(bytes) : '' };
  }

  private async exchange<Data>(request: HttpRequest, responseType: 'text' | 'arraybuffer') {
    const { data, headers } = encode(request);
    try {
      return await this.http.request<Data>({
        method: request.method,
        url: request.path,
        params: request.query,
        timeout: request.timeoutMs,
        headers: { 'content-type': false, ...headers, ...request.headers },
        data,
        responseType,
      });
    } catch (error) {
      throw new LinkError(isAxiosError(error) && error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
    }
  }
}
