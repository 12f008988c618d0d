import { Problem } from '@/domain/problems';
import type { ServerContext } from '../context';
import { hashPassword, matchesPassword } from './secrets';

const MAX_FAILURES = 10;
const WINDOW_MS = 10 * 60_000;

interface Account {
  orgId: string;
  username: string;
  /** Missing when there is no such user. The attempt is then timed and counted like any other. */
  passwordHash: string | undefined;
}

async function refuseIfLocked({ db, now }: ServerContext, { orgId, username }: Account): Promise<void> {
  const lock = await db
    .selectFrom('failedSignIns')
    .select('failures')
    .where((eb) => eb.and({ orgId, username }))
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  if (lock && lock.failures >= MAX_FAILURES) throw new Problem('too_many_attempts');
}

async function countFailure({ db, now }: ServerContext, { orgId, username }: Account): Promise<void> {
  await db.deleteFrom('failedSignIns').where('expiresAt', '<=', now()).execute();
  await db
    .insertInto('failedSignIns')
    .values({ orgId, username, failures: 1, expiresAt: now() + WINDOW_MS })
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'username'])
        .doUpdateSet((eb) => ({ failures: eb('failedSignIns.failures', '+', 1) })),
    )
    .execute();
}

/** Whether a password is an account's. Throws once the account has had too many wrong ones. */
export async function tryPassword(
  server: ServerContext,
  account: Account,
  password: string,
): Promise<boolean> {
  const { orgId, username, passwordHash } = account;
  await refuseIfLocked(server, account);
  const isRight = passwordHash
    ? await matchesPassword(password, passwordHash)
    : await hashPassword(password, server.passwordCost).then(() => false);
  // Guesses sent all at once pass the first check together.
  await refuseIfLocked(server, account);
  if (!isRight) await countFailure(server, account);
  else
    await server.db
      .deleteFrom('failedSignIns')
      .where((eb) => eb.and({ orgId, username }))
      .execute();
  return isRight;
}
