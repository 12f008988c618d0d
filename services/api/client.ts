import type { z } from 'zod';
import { signedIn } from '@/domain/schemas/auth';
import type { Tokens, TokenStore } from '../ports';
import { LinkError, Refused } from './errors';
import { errorOf, problemOf, readReply, type Reply } from './reply';
import type { HttpRequest, Transport } from './transport';

type Headers = Record<string, string>;

const isUnauthenticated = (reply: Reply) => reply.status === 401 && problemOf(reply) !== undefined;

/** The API as one signed-in user. */
export class ApiClient {
  private tokens?: Promise<Tokens>;
  private refreshing?: Promise<Tokens>;

  constructor(
    readonly transport: Transport,
    private readonly store: TokenStore,
    private readonly userId: string,
  ) {}

  async call<Body>(schema: z.ZodType<Body>, request: HttpRequest): Promise<Body> {
    const send = (headers: Headers) =>
      this.transport.send({ ...request, headers: { ...request.headers, ...headers } });
    return readReply(schema, await this.authorised(send));
  }

  async download(request: HttpRequest, contentType: string): Promise<Uint8Array> {
    const reply = await this.authorised((headers) => this.transport.download({ ...request, headers }));
    if (reply.status !== 200 || !reply.contentType.startsWith(contentType)) throw errorOf(reply);
    return reply.bytes;
  }

  /** The address of an evidence file, with a token that has just been seen to work, for a player to use. */
  async evidenceSource(evidenceId: string): Promise<{ url: string; headers: Headers }> {
    const path = `/evidence/${evidenceId}/file`;
    const reply = await this.authorised(async (headers) => ({
      ...(await this.transport.download({
        method: 'GET',
        path,
        headers: { ...headers, range: 'bytes=0-0' },
      })),
      headers,
    }));
    if (reply.status !== 206) throw errorOf(reply);
    return { url: `${this.transport.baseUrl}${path}`, headers: reply.headers };
  }

  /** Makes an attempt with the bearer token, and once more after a refresh if it gets a 401. */
  async authorised<Result extends Reply>(attempt: (headers: Headers) => Promise<Result>): Promise<Result> {
    const bearer = (tokens: Tokens) => ({ authorization: `Bearer ${tokens.accessToken}` });
    const held = await this.currentTokens();
    if (held.accessToken) {
      const reply = await attempt(bearer(held));
      if (!isUnauthenticated(reply)) return reply;
    }
    const reply = await attempt(bearer(await this.replace(held)));
    if (isUnauthenticated(reply)) throw new LinkError('expired');
    return reply;
  }

  private currentTokens(): Promise<Tokens> {
    this.tokens ??= this.store.read().catch((error: unknown) => {
      // The keychain cannot be read while the phone is locked, so ask again next time.
      this.tokens = undefined;
      throw error;
    });
    return this.tokens;
  }

  /** However many requests find the same token stale, one refresh serves them all. */
  private async replace(stale: Tokens): Promise<Tokens> {
    const current = await this.currentTokens();
    if (current !== stale) return current;
    this.refreshing ??= this.refresh(stale).finally(() => (this.refreshing = undefined));
    return this.refreshing;
  }

  private async refresh({ refreshToken }: Tokens): Promise<Tokens> {
    try {
      const reply = await this.transport.send({
        method: 'POST',
        path: '/auth/refresh',
        json: { refreshToken },
      });
      const { user, ...tokens } = readReply(signedIn, reply);
      // A browser's cookie may be that of someone who signed in since.
      if (user.id !== this.userId) throw new LinkError('expired');
      // Stored before first use, because that use retires the old token.
      await this.store.write(tokens);
      this.tokens = Promise.resolve(tokens);
      return tokens;
    } catch (error) {
      throw error instanceof Refused ? new LinkError('expired') : error;
    }
  }
}
