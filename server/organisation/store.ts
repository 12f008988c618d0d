import { Problem } from '@/domain/problems';
import type { Organisation } from '@/domain/schemas/organisation';
import type { Db, Tables } from '../db/tables';

export const toOrganisation = (row: Tables['organisations']): Organisation => ({
  id: row.id,
  code: row.code,
  name: row.name,
  subscriptionActive: Boolean(row.subscriptionActive),
  timeZone: row.timeZone,
  gradeBands: JSON.parse(row.gradeBands),
  riskMultipliers: JSON.parse(row.riskMultipliers),
});

export const organisationRow = (db: Db, id: string): Promise<Tables['organisations']> =>
  db.selectFrom('organisations').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export const organisationById = async (db: Db, id: string): Promise<Organisation> =>
  toOrganisation(await organisationRow(db, id));

export async function organisationByCode(db: Db, code: string): Promise<Organisation> {
  const row = await db
    .selectFrom('organisations')
    .selectAll()
    .where('code', '=', code.toUpperCase())
    .executeTakeFirst();
  if (!row) throw new Problem('not_found', 'No organisation has this code.');
  return toOrganisation(row);
}
