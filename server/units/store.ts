import type { Unit } from '@/domain/schemas/organisation';
import type { Caller } from '../auth/caller';
import { found } from '../db/rows';
import type { Db } from '../db/tables';

export const unitColumns = ['id', 'orgId', 'name', 'lat', 'lng', 'radiusM'] as const;

const unitsOf = (db: Db, orgId: string) =>
  db.selectFrom('units').select(unitColumns).where('orgId', '=', orgId);

/** Those of the ids that are units of the organisation. */
export const unitsById = async (db: Db, orgId: string, ids: readonly string[]): Promise<Unit[]> =>
  ids.length === 0 ? [] : unitsOf(db, orgId).where('id', 'in', ids).execute();

export const unitById = async (db: Db, orgId: string, id: string): Promise<Unit> =>
  found(await unitsOf(db, orgId).where('id', '=', id).executeTakeFirst());

/** An auditee's units, as the right side of `in`: PostgreSQL refuses an empty list. */
export const ownUnitIds = ({ unitIds }: Caller): string[] => (unitIds.length > 0 ? unitIds : ['']);

export const unitsVisibleTo = (db: Db, caller: Caller) =>
  unitsOf(db, caller.orgId).$if(caller.role === 'auditee', (units) =>
    units.where('id', 'in', ownUnitIds(caller)),
  );
