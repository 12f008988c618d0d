import { z } from 'zod';
import { problemReply } from '@/domain/schemas/common';
import { LinkError, Refused } from './errors';

export interface Reply {
  status: number;
  body: string;
}

/** The shape of a 204. */
export const noContent = z.null();

const BUSY_STATUSES = [408, 429, 502, 503, 504];

function parse<Body>(schema: z.ZodType<Body>, { status, body }: Reply): Body | undefined {
  try {
    return schema.parse(status === 204 ? null : JSON.parse(body));
  } catch {
    return undefined;
  }
}

export const problemOf = (reply: Reply) => (reply.status >= 400 ? parse(problemReply, reply) : undefined);

export function errorOf(reply: Reply): LinkError | Refused {
  const problem = problemOf(reply);
  const code = problem?.code;
  if (code === 'subscription_inactive' || code === 'account_inactive' || code === 'server_restored') {
    return new LinkError(code);
  }
  if (problem && code === 'too_many_attempts') return new Refused(reply.status, problem);
  if (BUSY_STATUSES.includes(reply.status)) return new LinkError('busy');
  if (reply.status >= 500) return new LinkError('fault');
  // A redirect or a Wi-Fi sign-in page is not our server's word on anything.
  return problem ? new Refused(reply.status, problem) : new LinkError('offline');
}

/** A reply counts only if it has the shape that our server gives. A 409 carries a result too. */
export function readReply<Body>(schema: z.ZodType<Body>, reply: Reply): Body {
  const hasResult =
    (reply.status >= 200 && reply.status < 300) || (reply.status === 409 && !problemOf(reply));
  const body = hasResult ? parse(schema, reply) : undefined;
  if (body === undefined) throw errorOf(reply);
  return body;
}
