import { randomUUID } from 'node:crypto';
import { Problem } from '@/domain/problems';
import type { ApiKey, CreatedApiKey } from '@/domain/schemas/organisation';
import type { Caller } from '../auth/caller';
import { hashToken, newToken } from '../auth/secrets';
import type { ServerContext } from '../context';
import { write } from '../db/change';
import { found, isRepeat } from '../db/rows';
import type { Db } from '../db/tables';
import { log } from '../log/log';

const keysOf = (db: Db, orgId: string) =>
  db.selectFrom('apiKeys').select(['id', 'name', 'createdAt', 'revokedAt']).where('orgId', '=', orgId);

export const listApiKeys = (db: Db, orgId: string): Promise<ApiKey[]> =>
  keysOf(db, orgId).orderBy('createdAt').execute();

/** Only a secret's hash is kept, so a repeat gets a second secret for the same key. */
export const createApiKey = (
  server: ServerContext,
  caller: Caller,
  { id = randomUUID(), name }: { id?: string; name: string },
): Promise<CreatedApiKey> =>
  write(server, caller, async (change) => {
    const { db, at } = change;
    const stored = await db.selectFrom('apiKeys').selectAll().where('id', '=', id).executeTakeFirst();
    if (!isRepeat(stored, ({ orgId, revokedAt }) => orgId === caller.orgId && revokedAt === null)) {
      await db.insertInto('apiKeys').values({ id, orgId: caller.orgId, name, createdAt: at }).execute();
    }
    const key = `iam_${newToken()}`;
    await db
      .insertInto('apiKeySecrets')
      .values({ hash: hashToken(key), keyId: id })
      .execute();
    await log(change, 'api_key_created', `Issued a secret for the API key ${name}.`);
    return { id, key };
  });

export const revokeApiKey = (server: ServerContext, caller: Caller, id: string): Promise<void> =>
  write(server, caller, async (change) => {
    const { db, at } = change;
    const { name, revokedAt } = found(await keysOf(db, caller.orgId).where('id', '=', id).executeTakeFirst());
    if (revokedAt !== null) return;
    await db.updateTable('apiKeys').set({ revokedAt: at }).where('id', '=', id).execute();
    await log(change, 'api_key_revoked', `Revoked the API key ${name}.`);
  });

export async function callerOfKey(db: Db, secret: string): Promise<Caller> {
  const key = await db
    .selectFrom('apiKeySecrets')
    .innerJoin('apiKeys', 'apiKeys.id', 'apiKeySecrets.keyId')
    .innerJoin('organisations', 'organisations.id', 'apiKeys.orgId')
    .select(['apiKeys.id', 'orgId', 'apiKeys.name', 'subscriptionActive'])
    .where('hash', '=', hashToken(secret))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  if (!key) throw new Problem('unauthenticated');
  if (!key.subscriptionActive) throw new Problem('subscription_inactive');
  return { id: key.id, orgId: key.orgId, name: key.name, role: 'apiKey', unitIds: [] };
}
