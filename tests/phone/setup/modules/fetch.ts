import { currentProcess } from '../appProcess';
import { transmit } from '../network';

const app = currentProcess();

/** `expo/fetch`, which takes a URL and not a Request. It keeps no cookie and follows no redirect. */
export const fetch = (url: string, init: RequestInit = {}) =>
  app.call(async () => {
    if (typeof url !== 'string') throw new TypeError('expo/fetch takes its URL as a string.');
    const request = {
      url,
      method: init.method ?? 'GET',
      headers: Object.fromEntries(new Headers(init.headers)),
      body: init.body == null ? undefined : Buffer.from(await new Response(init.body).arrayBuffer()),
    };
    const cut = new AbortController();
    const forget = app.onKill(() => cut.abort());
    try {
      if (init.signal?.aborted) throw new Error('The operation was aborted.');
      const aborted = new Promise<never>((_resolve, reject) =>
        init.signal?.addEventListener('abort', () => {
          cut.abort();
          reject(new Error('The operation was aborted.'));
        }),
      );
      const { status, headers, body } = await Promise.race([transmit(request, cut.signal), aborted]);
      return new Response(body?.length ? body : null, { status, headers });
    } catch (error) {
      throw new Error(`fetch failed: ${(error as Error).message}`);
    } finally {
      forget();
    }
  });
