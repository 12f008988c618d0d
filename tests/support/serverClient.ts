import http from 'node:http';
import { gunzipSync } from 'node:zlib';

export interface Reply {
  status: number;
  headers: http.IncomingHttpHeaders;
  /** Parsed, when the reply is JSON. */
  body: any;
  /** As they travelled, so perhaps gzipped. */
  bytes: Buffer;
}

type Headers = Record<string, string>;

/** Calls the API with one token. Paths are below /api. */
export class Client {
  constructor(
    readonly url: string,
    public token?: string,
  ) {}

  /** Gives any reply. A Buffer is sent as it is, anything else as JSON. */
  send(method: string, path: string, body?: unknown, headers: Headers = {}): Promise<Reply> {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const payload = isJson ? Buffer.from(JSON.stringify(body)) : (body as Buffer | undefined);
    const all = {
      ...(this.token && { authorization: `Bearer ${this.token}` }),
      ...(payload && {
        'content-type': isJson ? 'application/json' : 'application/octet-stream',
        'content-length': payload.length,
      }),
      ...headers,
    };
    return new Promise((resolve, reject) => {
      // No shared agent, so that no connection outlives a server that is restarted.
      const agent = new http.Agent({ keepAlive: true });
      const request = http.request(`${this.url}/api${path}`, { method, headers: all, agent }, (response) => {
        const chunks: Buffer[] = [];
        response.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
        response.on('end', () => {
          const { statusCode: status = 0, headers: received } = response;
          const bytes = Buffer.concat(chunks);
          const plain = received['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes;
          const hasJson = plain.length > 0 && received['content-type']?.includes('json');
          resolve({
            status,
            headers: received,
            bytes,
            body: hasJson ? JSON.parse(plain.toString()) : undefined,
          });
          agent.destroy();
        });
      });
      request.on('error', reject).end(payload);
    });
  }

  /** Gives the body of a success, and throws on anything else. */
  async call(method: string, path: string, body?: unknown, headers?: Headers): Promise<any> {
    const reply = await this.send(method, path, body, headers);
    if (reply.status >= 300)
      throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  get = (path: string) => this.call('GET', path);
  post = (path: string, body: unknown = {}) => this.call('POST', path, body);
  put = (path: string, body: unknown) => this.call('PUT', path, body);
  patch = (path: string, body: unknown) => this.call('PATCH', path, body);
  delete = (path: string) => this.call('DELETE', path);

  /** Follows the pull to its end, and joins the pages' lists. */
  async pull(since?: string, limit = 1000) {
    const pages: any[] = [];
    do {
      const cursor = pages.at(-1)?.cursor ?? since;
      pages.push(await this.get(`/audits?limit=${limit}${cursor ? `&since=${cursor}` : ''}`));
    } while (pages.at(-1).more);
    const lists = ['audits', 'removedAuditIds', 'templates', 'units', 'users', 'issues', 'notices'];
    const joined = Object.fromEntries(lists.map((list) => [list, pages.flatMap((page) => page[list])]));
    return { ...pages[0], ...joined, cursor: pages.at(-1).cursor, more: false, pages };
  }
}
