import { isoTime } from '@/domain/dates';
import type { AuditDetail } from '@/domain/schemas/audit';
import { readAudit } from '../audits/detail';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { filePath } from '../evidence/files';
import { organisationById } from '../organisation/store';
import { unitById } from '../units/store';
import { listUsers } from '../users/store';
import type { ReportData } from './reportData';

const filesOf = ({ evidence, issues }: AuditDetail) => [
  ...evidence,
  ...issues.flatMap((issue) => [issue, ...issue.responses]).flatMap((holder) => holder.evidence),
];

/** Throws unless the caller may see the audit. */
export async function gatherReport(
  server: ServerContext,
  caller: Caller,
  auditId: string,
): Promise<ReportData> {
  const { db } = server;
  const audit = await readAudit(server, caller, auditId);
  const users = await listUsers(db, audit.orgId);
  return {
    organisation: await organisationById(db, audit.orgId),
    unit: await unitById(db, audit.orgId, audit.unitId),
    template: await server.templates.get(db, audit),
    audit,
    names: Object.fromEntries(users.map(({ id, displayName }) => [id, displayName])),
    photoPaths: Object.fromEntries(
      filesOf(audit).flatMap(({ id, kind, remoteKey }) =>
        kind === 'photo' && remoteKey ? [[id, filePath(server, remoteKey)]] : [],
      ),
    ),
    generatedAt: isoTime(server.now()),
  };
}
