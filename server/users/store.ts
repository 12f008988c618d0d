import { manages } from '@/domain/access';
import { roles } from '@/domain/schemas/common';
import type { Person, User } from '@/domain/schemas/organisation';
import type { Db, Tables } from '../db/tables';

const toPerson = (row: Tables['users']): Person => ({
  id: row.id,
  displayName: row.displayName,
  role: row.role,
  unitIds: JSON.parse(row.unitIds),
  active: Boolean(row.active),
});

export const toUser = (row: Tables['users']): User => ({
  ...toPerson(row),
  orgId: row.orgId,
  username: row.username,
});

export const usersOf = (db: Db, orgId: string) =>
  db.selectFrom('users').selectAll().where('orgId', '=', orgId);

export const listUsers = async (db: Db, orgId: string): Promise<User[]> =>
  (await usersOf(db, orgId).orderBy('username').execute()).map(toUser);

/** Those of the ids that are people of the organisation. */
export async function peopleById(db: Db, orgId: string, ids: readonly string[]): Promise<Person[]> {
  if (ids.length === 0) return [];
  return (await usersOf(db, orgId).where('id', 'in', ids).execute()).map(toPerson);
}

export async function managerIds(db: Db, orgId: string): Promise<string[]> {
  const rows = await usersOf(db, orgId)
    .where('role', 'in', roles.filter(manages))
    .where('active', '=', 1)
    .execute();
  return rows.map(({ id }) => id);
}
