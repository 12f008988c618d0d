import { randomUUID } from 'node:crypto';
import { Problem } from '@/domain/problems';
import type { Organisation, OrganisationPatch, User, UserInput } from '@/domain/schemas/organisation';
import { defaultGradeBands, defaultRiskMultipliers } from '@/domain/scoring';
import { type Caller, operatorOf } from '../auth/caller';
import { hashPassword } from '../auth/secrets';
import type { ServerContext } from '../context';
import { beginChange, type Change, write } from '../db/change';
import { log } from '../log/log';
import { insertUser } from '../users/service';
import { organisationByCode } from './store';

export interface NewOrganisation extends Pick<Organisation, 'code' | 'name' | 'timeZone'> {
  admin: Pick<UserInput, 'username' | 'displayName' | 'password'>;
}

const settingsRow = ({ subscriptionActive, timeZone, gradeBands, riskMultipliers }: Organisation) => ({
  subscriptionActive: Number(subscriptionActive),
  timeZone,
  gradeBands: JSON.stringify(gradeBands),
  riskMultipliers: JSON.stringify(riskMultipliers),
});

export async function createOrganisation(
  server: ServerContext,
  { admin, name, timeZone, ...input }: NewOrganisation,
): Promise<{ organisation: Organisation; admin: User }> {
  const [id, code] = [randomUUID(), input.code.toUpperCase()];
  const organisation = {
    ...{ id, code, name, timeZone, subscriptionActive: true },
    gradeBands: defaultGradeBands,
    riskMultipliers: defaultRiskMultipliers,
  };
  const passwordHash = await hashPassword(admin.password, server.passwordCost);
  return server.db.transaction().execute(async (db) => {
    const inserted = await db
      .insertInto('organisations')
      .values({ id, code, name, ...settingsRow(organisation), revision: 0, settingsRevision: 1 })
      .onConflict((conflict) => conflict.column('code').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted)
      throw new Problem('already_taken', `An organisation with the code ${code} already exists.`);
    const change = await beginChange(server, db, operatorOf(id));
    return { organisation, admin: await insertUser(change, { ...admin, role: 'admin' }, passwordHash) };
  });
}

async function saveSettings(change: Change, patch: Partial<Organisation>): Promise<Organisation> {
  const organisation = { ...change.organisation, ...patch };
  await change.db
    .updateTable('organisations')
    .set({ ...settingsRow(organisation), settingsRevision: change.revision })
    .where('id', '=', organisation.id)
    .execute();
  await log(change, 'organisation_changed', `Set ${JSON.stringify(patch)}.`);
  return organisation;
}

export const updateOrganisation = (server: ServerContext, caller: Caller, patch: OrganisationPatch) =>
  write(server, caller, (change) => saveSettings(change, patch));

export async function setSubscription(server: ServerContext, code: string, subscriptionActive: boolean) {
  const { id } = await organisationByCode(server.db, code);
  return write(server, operatorOf(id), (change) => saveSettings(change, { subscriptionActive }));
}
