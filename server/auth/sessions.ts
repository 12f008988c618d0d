import { randomUUID } from 'node:crypto';
import { Problem } from '@/domain/problems';
import type { Credentials, PasswordChange, SignedIn } from '@/domain/schemas/auth';
import type { User } from '@/domain/schemas/organisation';
import type { ServerContext } from '../context';
import { write } from '../db/change';
import type { Db } from '../db/tables';
import { log } from '../log/log';
import { organisationByCode } from '../organisation/store';
import { toUser } from '../users/store';
import { tryPassword } from './attempts';
import type { Caller } from './caller';
import { hashPassword, hashToken, newToken } from './secrets';

export const REFRESH_LIFETIME_MS = 90 * 24 * 60 * 60_000;

export type Session = Required<SignedIn>;

/** A pair of tokens with its user, by either token. */
export const findTokens = (db: Db, kind: 'accessHash' | 'refreshHash', token: string) =>
  db
    .selectFrom('sessionTokens')
    .innerJoin('users', 'users.id', 'sessionTokens.userId')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .selectAll('users')
    .select(['sessionId', 'generation', 'accessExpiresAt', 'refreshExpiresAt', 'subscriptionActive'])
    .where(kind, '=', hashToken(token))
    .executeTakeFirst();

/** The session outlives both refusals, so that the phone carries on once access is back. */
export function refuseIfInactive(holder: { subscriptionActive: number; active: number }): void {
  if (!holder.subscriptionActive) throw new Problem('subscription_inactive');
  if (!holder.active) throw new Problem('account_inactive');
}

async function issueTokens(
  server: ServerContext,
  db: Db,
  user: User,
  { sessionId, generation }: { sessionId: string; generation: number },
): Promise<Session> {
  const [accessToken, refreshToken, now] = [newToken(), newToken(), server.now()];
  await db
    .deleteFrom('sessionTokens')
    .where('userId', '=', user.id)
    .where('refreshExpiresAt', '<=', now)
    .execute();
  await db
    .insertInto('sessionTokens')
    .values({
      accessHash: hashToken(accessToken),
      refreshHash: hashToken(refreshToken),
      sessionId,
      generation,
      userId: user.id,
      accessExpiresAt: now + server.accessTokenLifetimeMs,
      refreshExpiresAt: now + REFRESH_LIFETIME_MS,
    })
    .execute();
  return { accessToken, refreshToken, user };
}

export async function signIn(
  server: ServerContext,
  code: string,
  credentials: Credentials,
): Promise<Session> {
  const { username, password } = credentials;
  const { id: orgId, subscriptionActive } = await organisationByCode(server.db, code);
  if (!subscriptionActive) throw new Problem('subscription_inactive');
  const row = await server.db
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb.and({ orgId, username }))
    .executeTakeFirst();
  const isRight = await tryPassword(server, { orgId, username, passwordHash: row?.passwordHash }, password);
  if (!row || !isRight) throw new Problem('wrong_credentials');
  if (!row.active) throw new Problem('account_inactive');
  return issueTokens(server, server.db, toUser(row), { sessionId: randomUUID(), generation: 0 });
}

/**
 * Using a refresh token retires only the generations before its own. It can be used again, so a lost
 * reply or a doubled request leaves the phone with a pair that works.
 */
export const refresh = (server: ServerContext, refreshToken: string): Promise<Session> =>
  server.db.transaction().execute(async (db) => {
    // Locks the user, as `endSessions` does, so that a refresh cannot outrun a revocation.
    const holder = db
      .selectFrom('sessionTokens')
      .select('userId')
      .where('refreshHash', '=', hashToken(refreshToken));
    await lockUser(db).where('id', '=', holder).execute();
    const held = await findTokens(db, 'refreshHash', refreshToken);
    if (!held || held.refreshExpiresAt <= server.now()) throw new Problem('unauthenticated');
    refuseIfInactive(held);
    const { id: userId, sessionId, generation } = held;
    await db
      .deleteFrom('sessionTokens')
      .where((eb) => eb.and({ userId, sessionId }))
      .where('generation', '<', generation)
      .execute();
    return issueTokens(server, db, toUser(held), { sessionId, generation: generation + 1 });
  });

const lockUser = (db: Db) => db.updateTable('users').set((eb) => ({ active: eb.ref('active') }));

/** Ends a user's sessions: all of them, only one, or all but one. Call it in a transaction. */
export async function endSessions(db: Db, userId: string, which?: ['=' | '!=', string]): Promise<void> {
  await lockUser(db).where('id', '=', userId).execute();
  const tokens = db.deleteFrom('sessionTokens').where('userId', '=', userId);
  await (which ? tokens.where('sessionId', ...which) : tokens).execute();
}

/** Takes either token, also an expired one or one that is blocked: ending a session is always safe. */
export async function signOut(
  { db }: ServerContext,
  accessToken: string,
  refreshToken: string,
): Promise<void> {
  const held =
    (await findTokens(db, 'accessHash', accessToken)) ?? (await findTokens(db, 'refreshHash', refreshToken));
  if (!held) throw new Problem('unauthenticated');
  await db.transaction().execute((transaction) => endSessions(transaction, held.id, ['=', held.sessionId]));
}

export async function changePassword(
  server: ServerContext,
  caller: Caller,
  accessToken: string,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const held = await findTokens(server.db, 'accessHash', accessToken);
  if (!held) throw new Problem('unauthenticated');
  if (!(await tryPassword(server, held, currentPassword))) {
    throw new Problem('invalid_value', 'Your current password is wrong.');
  }
  const passwordHash = await hashPassword(newPassword, server.passwordCost);
  await write(server, caller, async (change) => {
    await change.db.updateTable('users').set({ passwordHash }).where('id', '=', caller.id).execute();
    await endSessions(change.db, caller.id, ['!=', held.sessionId]);
    await log(change, 'password_changed', 'Changed their password.');
  });
}
