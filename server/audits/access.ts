import { assignmentOf, canAudit, type SectionLock, sectionLockOf } from '@/domain/access';
import { Problem } from '@/domain/problems';
import type { Assignment, Audit } from '@/domain/schemas/audit';
import { isPast } from '@/domain/status';
import { type Caller, oversees } from '../auth/caller';
import { found } from '../db/rows';
import type { Db } from '../db/tables';
import { loadAudits, type StoredAudit } from './store';

/** The caller's place on an audit. Someone who has since been made an auditee has none. */
export const placeOn = (audit: Audit, caller: Caller): Assignment | undefined =>
  caller.role !== 'apiKey' && canAudit(caller.role) ? assignmentOf(audit, caller.id) : undefined;

/** The caller's assignment, present or past. */
export const lastPlaceOn = ({ audit, former }: StoredAudit, caller: Caller): Assignment | undefined =>
  assignmentOf(audit, caller.id) ?? former.find((member) => member.userId === caller.id);

export const seesAudit = (caller: Caller, audit: Audit): boolean =>
  oversees(caller) || placeOn(audit, caller) !== undefined;

export const lockFor = (audit: Audit, sectionId: string | null, caller: Caller): SectionLock | null =>
  placeOn(audit, caller) ? sectionLockOf(audit, sectionId, caller.id) : 'not_assigned';

export async function auditInOrganisation(db: Db, caller: Caller, id: string): Promise<StoredAudit> {
  return found((await loadAudits(db, [id])).find(({ audit }) => audit.orgId === caller.orgId));
}

export async function visibleAudit(db: Db, caller: Caller, id: string): Promise<StoredAudit> {
  const stored = await auditInOrganisation(db, caller, id);
  if (!seesAudit(caller, stored.audit)) throw new Problem('not_found');
  return stored;
}

/** An audit whose schedule the caller manages. */
export async function managedAudit(db: Db, caller: Caller, id: string): Promise<StoredAudit> {
  const stored = await visibleAudit(db, caller, id);
  if (!oversees(caller)) throw new Problem('forbidden');
  return stored;
}

/** An audit that the caller sees, or was taken off and may still hold work for. */
export async function reachableAudit(db: Db, caller: Caller, id: string): Promise<StoredAudit> {
  const stored = await auditInOrganisation(db, caller, id);
  if (!oversees(caller) && !lastPlaceOn(stored, caller)) throw new Problem('not_found');
  return stored;
}

/** An audit that the caller is, or was, on. */
export async function workedAudit(db: Db, caller: Caller, id: string): Promise<StoredAudit> {
  const stored = await reachableAudit(db, caller, id);
  if (!lastPlaceOn(stored, caller)) throw new Problem('not_assigned');
  return stored;
}

export function refuseIfPast(audit: Audit): void {
  if (isPast(audit)) throw new Problem('wrong_status', 'This audit has been submitted or called off.');
}
