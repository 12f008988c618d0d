import type { FastifyInstance } from 'fastify';
import { Problem } from '@/domain/problems';

// Five times the largest checklist. Validating millions of tiny wrong items would stall the server.
const MAX_LIST_ITEMS = 50_000;

function hasTooManyItems(body: unknown): boolean {
  const unseen = [body];
  let items = 0;
  while (unseen.length > 0) {
    const value = unseen.pop();
    if (typeof value !== 'object' || value === null) continue;
    if (Array.isArray(value)) items += value.length;
    if (items > MAX_LIST_ITEMS) return true;
    for (const child of Object.values(value)) if (typeof child === 'object') unseen.push(child);
  }
  return false;
}

/** Takes JSON and nothing else. No body at all reads as `{}`. */
export function acceptJson(api: FastifyInstance): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (bytes.length === 0) return done(null);
    parse(request, bytes.toString(), (error, body) => {
      if (error) return done(new Problem('bad_request', 'The request body is not valid JSON.'));
      if (hasTooManyItems(body)) return done(new Problem('too_large', 'The request lists too many items.'));
      done(null, body);
    });
  });
  api.addHook('preValidation', async (request) => {
    request.body ??= {};
  });
}
