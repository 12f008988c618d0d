import type { Role } from '@/domain/schemas/common';
import { templateInput } from '@/domain/schemas/template';
import { callerOf } from '../auth/caller';
import type { ServerContext } from '../context';
import { createOrganisation } from '../organisation/service';
import { createTemplate } from '../templates/service';
import { createUnit } from '../units/service';
import { createUser } from '../users/service';
import { bankBranch } from './bankBranch';
import { fuelStation } from './fuelStation';
import type { SampleChecklist } from './questions';
import { shop } from './shop';

export interface SampleAccess {
  code: string;
  password: string;
}

/** The sample's people, and its sites: each a unit with the checklist that it is audited on. */
export async function createSampleOrganisation(server: ServerContext, { code, password }: SampleAccess) {
  const created = await createOrganisation(server, {
    code,
    name: 'Sample Group',
    // The sample's "today" is that of whoever tries it.
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'UTC',
    admin: { username: 'admin', displayName: 'Admin', password },
  });
  const admin = callerOf(created.admin);

  const publish = async (checklist: SampleChecklist) => ({
    checklist,
    template: await createTemplate(server, admin, templateInput.parse(checklist)),
  });
  const [bank, store, station] = [await publish(bankBranch), await publish(shop), await publish(fuelStation)];
  const site = async (kind: typeof bank, name: string, lat: number, lng: number) => ({
    ...kind,
    unit: await createUnit(server, admin, { name, lat, lng, radiusM: 200 }),
  });
  const sites = {
    harbourBranch: await site(bank, 'Harbour Street branch', 53.40477, -2.99251),
    marketBranch: await site(bank, 'Market Square branch', 52.95336, -1.15031),
    riversideShop: await site(store, 'Riverside shop', 53.95791, -1.08402),
    stationShop: await site(store, 'Station Road shop', 53.79562, -1.54798),
    ringRoadFuel: await site(station, 'Ring Road fuel station', 52.41245, -1.51216),
  };

  const person = async (username: string, displayName: string, role: Role) => {
    const unitIds = role === 'auditee' ? Object.values(sites).map(({ unit }) => unit.id) : [];
    return callerOf(await createUser(server, admin, { username, displayName, role, unitIds, password }));
  };
  const [lead, a, b, c, d, auditee] = await Promise.all([
    person('lead', 'Audit Lead', 'lead'),
    person('auditor-a', 'Auditor A', 'auditor'),
    person('auditor-b', 'Auditor B', 'auditor'),
    person('auditor-c', 'Auditor C', 'auditor'),
    person('auditor-d', 'Auditor D', 'auditor'),
    person('auditee', 'Auditee', 'auditee'),
  ]);
  return { timeZone: created.organisation.timeZone, sites, lead, auditee, auditors: { a, b, c, d } };
}

export type SampleOrganisation = Awaited<ReturnType<typeof createSampleOrganisation>>;
export type Site = SampleOrganisation['sites']['harbourBranch'];
