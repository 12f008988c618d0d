import { checklistOf } from '@/domain/checklist';
import type { Audit, AuditDetail } from '@/domain/schemas/audit';
import { readAnswers, withIds } from '../answers/store';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { snapshot } from '../db/change';
import type { Db } from '../db/tables';
import { evidenceOfAudits } from '../evidence/store';
import { issuesOfAudit } from '../issues/store';
import { visibleAudit } from './access';

export async function detailOf(
  { db, server }: { db: Db; server: ServerContext },
  audit: Audit,
): Promise<AuditDetail> {
  const checklist = checklistOf(await server.templates.get(db, audit));
  return {
    ...audit,
    answers: (await readAnswers(db, audit.id, checklist)).map((answer) => withIds(audit.id, answer)),
    evidence: await evidenceOfAudits(db, [audit.id]),
    issues: await issuesOfAudit(db, audit.id),
  };
}

export const readAudit = (server: ServerContext, caller: Caller, id: string): Promise<AuditDetail> =>
  snapshot(server, async (db) => detailOf({ db, server }, (await visibleAudit(db, caller, id)).audit));
