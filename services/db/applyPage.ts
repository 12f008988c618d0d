import type { PullPage } from '@/domain/schemas/pull';
import { isPast } from '@/domain/status';
import { IN_LIST, type Sql } from './database';
import { requeue } from './outbox';
import { mergedWork, readWork, writeTemplates, writeWork, type HeldWork } from './serverCopy';

const pulledTables = ['audits', 'issues', 'units', 'people', 'notices'];

const idAndJson = (records: readonly { id: string }[]) =>
  records.map((record) => [record.id, JSON.stringify(record)]);

/** The old copy stays usable until the new one is whole, in case the link drops between pages. */
async function beginReset(sql: Sql): Promise<void> {
  for (const table of pulledTables) await sql.run(`UPDATE ${table} SET unconfirmed = 1`);
  // A refused submission has reopened its section, and only the user submits it again.
  await requeue(
    sql,
    `state IN ('pending', 'sent', 'settled') OR (state = 'failed' AND kind NOT IN ('section', 'submit'))`,
  );
}

export async function dropUnconfirmed(sql: Sql): Promise<void> {
  for (const table of pulledTables) await sql.run(`DELETE FROM ${table} WHERE unconfirmed`);
  for (const table of ['audit_work', 'work_freshness']) {
    await sql.run(`DELETE FROM ${table} WHERE audit_id NOT IN (SELECT id FROM audits)`);
  }
}

/** Hides audits. Their queue and files stay, and so do the issues that this user raised. */
async function removeAudits(sql: Sql, auditIds: readonly string[], userId: string): Promise<void> {
  if (auditIds.length === 0) return;
  const ids = JSON.stringify(auditIds);
  await sql.run(`DELETE FROM audits WHERE id ${IN_LIST}`, ids);
  await sql.run(`DELETE FROM audit_work WHERE audit_id ${IN_LIST}`, ids);
  await sql.run(`DELETE FROM work_freshness WHERE audit_id ${IN_LIST}`, ids);
  await sql.run(`DELETE FROM issues WHERE audit_id ${IN_LIST} AND raised_by <> ?`, ids, userId);
}

async function writeAudits(sql: Sql, audits: PullPage['audits']): Promise<void> {
  if (audits.length === 0) return;
  const works: (HeldWork & { auditId: string })[] = [];
  const outdated: string[] = [];
  for (const { id: auditId, work } of audits) {
    const held = work?.mode === 'delta' ? await readWork(sql, auditId) : undefined;
    if (work?.mode === 'full') {
      works.push({
        auditId,
        answers: work.answers,
        evidence: JSON.stringify(work.evidence ?? []),
        freshness: 'live',
      });
    } else if (work && held?.freshness === 'live') {
      works.push({ auditId, ...mergedWork(held, work.answers, work.evidence) });
    } else {
      outdated.push(auditId);
    }
  }
  await writeWork(sql, works);
  await sql.run(
    `UPDATE work_freshness SET freshness = 'stale' WHERE audit_id ${IN_LIST}`,
    JSON.stringify(outdated),
  );
  await sql.replaceRows(
    'audits (id, status, past, end_date, json)',
    audits.map(({ work: _, ...audit }) => [
      audit.id,
      audit.status,
      Number(isPast(audit)),
      audit.endDate,
      JSON.stringify(audit),
    ]),
  );
}

/** Writes one page of the pull into the server's copy. It never touches a pending change. */
export async function applyPage(sql: Sql, page: PullPage, userId: string): Promise<void> {
  if (page.reset) await beginReset(sql);
  await removeAudits(sql, page.removedAuditIds, userId);
  await writeTemplates(sql, page.templates);
  await writeAudits(sql, page.audits);
  await sql.replaceRows('units (id, json)', idAndJson(page.units));
  await sql.replaceRows('people (id, json)', idAndJson(page.users));
  await sql.replaceRows(
    'issues (id, audit_id, raised_by, status, json)',
    page.issues.map((issue) => [
      issue.id,
      issue.auditId,
      issue.raisedBy,
      issue.status,
      JSON.stringify(issue),
    ]),
  );
  await sql.replaceRows('notices (id, json)', idAndJson(page.notices.filter((notice) => !notice.read)));
  const readIds = page.notices.filter((notice) => notice.read).map((notice) => notice.id);
  if (readIds.length > 0) await sql.run(`DELETE FROM notices WHERE id ${IN_LIST}`, JSON.stringify(readIds));
}
