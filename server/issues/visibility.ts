import { type Caller, oversees } from '../auth/caller';
import type { Db } from '../db/tables';
import { ownUnitIds } from '../units/store';

/** An auditee sees their units' issues; an auditor, those they raised and those of their audits. */
export function issuesVisibleTo(db: Db, caller: Caller) {
  const issues = db.selectFrom('issues').where('issues.orgId', '=', caller.orgId);
  if (oversees(caller)) return issues;
  if (caller.role === 'auditee') return issues.where('unitId', 'in', ownUnitIds(caller));
  return issues.where((eb) =>
    eb('raisedBy', '=', caller.id).or(
      eb.exists(
        eb
          .selectFrom('assignments')
          .select('userId')
          .whereRef('assignments.auditId', '=', 'issues.auditId')
          .where('userId', '=', caller.id)
          .where('removedRevision', 'is', null),
      ),
    ),
  );
}
