import { randomUUID } from 'node:crypto';
import type { Unit, UnitInput } from '@/domain/schemas/organisation';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { write } from '../db/change';
import { isRepeat } from '../db/rows';
import { log } from '../log/log';
import { unitById, unitColumns } from './store';

export const createUnit = (server: ServerContext, caller: Caller, input: UnitInput): Promise<Unit> =>
  write(server, caller, async (change) => {
    const { db, revision } = change;
    const unit = { ...input, id: input.id ?? randomUUID(), orgId: caller.orgId };
    const stored = await db
      .selectFrom('units')
      .select(unitColumns)
      .where('id', '=', unit.id)
      .executeTakeFirst();
    if (isRepeat(stored, ({ orgId }) => orgId === caller.orgId)) return stored;
    await db
      .insertInto('units')
      .values({ ...unit, revision })
      .execute();
    await log(change, 'unit_created', `Added the unit ${unit.name}.`);
    return unit;
  });

export const updateUnit = (
  server: ServerContext,
  caller: Caller,
  id: string,
  patch: Partial<Omit<UnitInput, 'id'>>,
): Promise<Unit> =>
  write(server, caller, async (change) => {
    const { db, revision } = change;
    const before = await unitById(db, caller.orgId, id);
    await db
      .updateTable('units')
      .set({ ...patch, revision })
      .where('id', '=', id)
      .execute();
    await log(change, 'unit_changed', `Changed the unit ${before.name}: ${JSON.stringify(patch)}.`);
    return { ...before, ...patch };
  });
