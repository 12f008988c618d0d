import { randomUUID } from 'node:crypto';
import { Problem } from '@/domain/problems';
import type { User, UserInput, UserPatch } from '@/domain/schemas/organisation';
import type { Caller } from '../auth/caller';
import { hashPassword } from '../auth/secrets';
import { endSessions } from '../auth/sessions';
import type { ServerContext } from '../context';
import { type Change, write } from '../db/change';
import { found, isRepeat } from '../db/rows';
import { log } from '../log/log';
import { unitsById } from '../units/store';
import { toUser, usersOf } from './store';

/** Checks a user against the rest of the organisation, and gives the columns to store. */
async function checkedRow({ db, revision }: Change, user: User) {
  const namesake = await usersOf(db, user.orgId).where('username', '=', user.username).executeTakeFirst();
  if (namesake && namesake.id !== user.id)
    throw new Problem('already_taken', 'This username is already in use.');
  const unitIds = [...new Set(user.unitIds)];
  if ((await unitsById(db, user.orgId, unitIds)).length < unitIds.length) {
    throw new Problem('invalid_value', 'unitIds: One of these units does not exist.');
  }
  return { ...user, unitIds: JSON.stringify(unitIds), active: Number(user.active), revision };
}

const accessOf = ({ role, unitIds }: User) => [role, ...[...new Set(unitIds)].sort()].join();
const isActiveAdmin = ({ role, active }: User) => role === 'admin' && active;

export async function insertUser(
  change: Change,
  input: Omit<UserInput, 'password'>,
  passwordHash: string,
): Promise<User> {
  const { db, caller, revision } = change;
  const { id = randomUUID(), username, displayName, role, unitIds = [], active = true } = input;
  const stored = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  if (isRepeat(stored, ({ orgId }) => orgId === caller.orgId)) return toUser(stored);

  const user = { id, orgId: caller.orgId, username, displayName, role, unitIds, active };
  const row = { ...(await checkedRow(change, user)), passwordHash, accessRevision: revision };
  await db.insertInto('users').values(row).execute();
  await log(change, 'user_created', `Added ${username} as ${role}.`);
  return toUser(row);
}

export async function createUser(server: ServerContext, caller: Caller, input: UserInput): Promise<User> {
  const passwordHash = await hashPassword(input.password, server.passwordCost);
  return write(server, caller, (change) => insertUser(change, input, passwordHash));
}

export async function updateUser(
  server: ServerContext,
  caller: Caller,
  id: string,
  patch: UserPatch,
): Promise<User> {
  const { password, ...fields } = patch;
  const newHash = password === undefined ? undefined : await hashPassword(password, server.passwordCost);
  return write(server, caller, async (change) => {
    const { db, revision } = change;
    const stored = found(await usersOf(db, caller.orgId).where('id', '=', id).executeTakeFirst());
    const before = toUser(stored);
    const user = { ...before, ...fields };
    if (isActiveAdmin(before) && !isActiveAdmin(user)) {
      const admins = await usersOf(db, caller.orgId)
        .where('role', '=', 'admin')
        .where('active', '=', 1)
        .execute();
      if (admins.length === 1) throw new Problem('last_admin');
    }
    const row = {
      ...(await checkedRow(change, user)),
      passwordHash: newHash ?? stored.passwordHash,
      accessRevision: accessOf(user) === accessOf(before) ? stored.accessRevision : revision,
    };
    await db.updateTable('users').set(row).where('id', '=', id).execute();
    if (newHash) await endSessions(db, id);
    await log(change, 'user_changed', `Changed ${user.username}: ${Object.keys(patch).join(', ')}.`);
    return toUser(row);
  });
}
