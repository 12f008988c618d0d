import cookie from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import {
  COOKIE_SESSION_HEADER,
  credentials,
  entryPoint,
  organisationLookup,
  passwordChange,
  refreshInput,
  type SignedIn,
  signedIn,
} from '@/domain/schemas/auth';
import { API_PREFIX, noContent, type Routes } from '../http/api';
import { organisationByCode } from '../organisation/store';
import { people } from './caller';
import { bearerTokenOf } from './guard';
import { changePassword, refresh, REFRESH_LIFETIME_MS, type Session, signIn, signOut } from './sessions';

const COOKIE = 'refresh_token';
const cookieScope = { path: `${API_PREFIX}/auth`, httpOnly: true, sameSite: 'strict' } as const;

const wantsCookie = (request: FastifyRequest) => COOKIE_SESSION_HEADER in request.headers;

/** A browser gets its refresh token where no script can read it. */
function deliver(session: Session, request: FastifyRequest, reply: FastifyReply): SignedIn {
  if (!wantsCookie(request)) return session;
  const { refreshToken, ...readable } = session;
  const secure = request.server.isSecure;
  reply.setCookie(COOKIE, refreshToken, { ...cookieScope, secure, maxAge: REFRESH_LIFETIME_MS / 1000 });
  return readable;
}

export const authRoutes: Routes = async (api, server) => {
  await api.register(cookie);
  const config = { allow: 'public' } as const;

  api.post(
    '/auth/org',
    {
      config,
      schema: { summary: 'Find where to sign in', body: organisationLookup, response: { 200: entryPoint } },
    },
    async ({ body }) => {
      const { code, name, subscriptionActive } = await organisationByCode(server.db, body.code);
      return { name, subscriptionActive, signInUrl: `${API_PREFIX}/auth/org/${code}/sign-in` };
    },
  );

  api.post(
    '/auth/org/:code/sign-in',
    {
      config,
      schema: {
        summary: 'Sign in',
        params: organisationLookup,
        body: credentials,
        response: { 200: signedIn },
      },
    },
    async (request, reply) =>
      deliver(await signIn(server, request.params.code, request.body), request, reply),
  );

  api.post(
    '/auth/refresh',
    { config, schema: { summary: 'Get new tokens', body: refreshInput, response: { 200: signedIn } } },
    async (request, reply) => {
      const token = request.body.refreshToken ?? (wantsCookie(request) ? request.cookies[COOKIE] : undefined);
      return deliver(await refresh(server, token ?? ''), request, reply);
    },
  );

  api.post(
    '/auth/sign-out',
    { config, schema: { summary: 'Revoke both tokens', response: noContent } },
    async (request, reply) => {
      const refreshToken = request.cookies[COOKIE];
      if (refreshToken) reply.clearCookie(COOKIE, cookieScope);
      await signOut(server, bearerTokenOf(request), refreshToken ?? '');
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/password',
    {
      config: { allow: people },
      schema: { summary: "Change one's own password", body: passwordChange, response: noContent },
    },
    async (request, reply) => {
      await changePassword(server, request.caller, bearerTokenOf(request), request.body);
      return reply.code(204).send();
    },
  );
};
