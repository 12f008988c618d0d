import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ZodError } from 'zod';
import { Problem } from '@/domain/problems';

export const PROBLEM_TYPE = 'application/problem+json';

const naming = (field: string, message: string | undefined) => `${field || 'body'}: ${message}`;

/** The first thing wrong with a value, with the field that it is in. */
export const describeInvalid = ({ issues: [first] }: ZodError): string =>
  naming(first?.path.join('.') ?? '', first?.message);

function validationProblem({ validation = [], validationContext }: FastifyError): Problem {
  // Nothing has an id that is not one.
  if (validationContext === 'params') return new Problem('not_found');
  const [first] = validation;
  const field = first?.instancePath.slice(1).replaceAll('/', '.') ?? '';
  if (field === 'reason' && first?.keyword !== 'too_big') return new Problem('reason_required');
  return new Problem('invalid_value', naming(field, first?.message));
}

function toProblem(error: FastifyError): Problem {
  if (error instanceof Problem) return error;
  if (error.validation) return validationProblem(error);
  const status = error.statusCode ?? 500;
  if (status === 404) return new Problem('not_found');
  if (status === 413) return new Problem('too_large', 'The request body is too large: the limit is 10 MB.');
  if (status === 415) return new Problem('unsupported_type', `${error.message}.`);
  return status < 500 ? new Problem('bad_request', `${error.message}.`) : new Problem('internal');
}

const bodyOf = ({ status, code, message, extras }: Problem) =>
  JSON.stringify({
    type: 'about:blank',
    title: STATUS_CODES[status],
    status,
    code,
    detail: message,
    ...extras,
  });

export function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const problem = toProblem(error as FastifyError);
  if (problem.code === 'internal') request.log.error(error);
  if (problem.status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(problem.status).type(PROBLEM_TYPE).send(bodyOf(problem));
}

/** Answers what Node could not parse as HTTP, which never reaches a route. */
export function refuseUnreadable(error: ConnectionError, socket: Socket): void {
  if (!socket.writable || !error.code.startsWith('HPE_')) return void socket.destroy();
  const problem =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? new Problem('too_large', 'The request headers are too large.')
      : new Problem('bad_request', `The request is not valid HTTP (${error.code}).`);
  const body = bodyOf(problem);
  const head = [
    `HTTP/1.1 ${problem.status} ${STATUS_CODES[problem.status]}`,
    `content-type: ${PROBLEM_TYPE}`,
    `content-length: ${Buffer.byteLength(body)}`,
    'connection: close',
  ];
  socket.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => socket.destroy());
}
