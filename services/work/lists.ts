import { groupBy } from '@/domain/groupBy';
import type { Audit } from '@/domain/schemas/audit';
import type { Issue } from '@/domain/schemas/issue';
import type { Person, Unit } from '@/domain/schemas/organisation';
import { isPast } from '@/domain/status';
import { IN_LIST, type Sql } from '../db/database';
import { findItems } from '../db/outbox';
import { readUnits } from '../db/serverCopy';
import type { SqlValue } from '../ports';
import { LIVE_ITEMS } from './auditView';
import { AUDIT_LEVEL_KINDS, overlayAudit, overlayIssues } from './overlay';
import type { AuditListing, IssueView } from './views';

const IN_EFFECT = `state IN ('pending', 'sent')`;

async function unitsById(sql: Sql): Promise<Map<string, Unit>> {
  return new Map((await readUnits(sql)).map((unit) => [unit.id, unit]));
}

async function listAudits(
  sql: Sql,
  me: Person,
  clause: string,
  ...params: SqlValue[]
): Promise<AuditListing[]> {
  const rows = await sql.all<{ json: string; freshness: string | null }>(
    `SELECT json, freshness FROM audits LEFT JOIN work_freshness ON audit_id = id WHERE ${clause}`,
    ...params,
  );
  const items = await findItems(sql, `${IN_EFFECT} AND kind IN ${AUDIT_LEVEL_KINDS}`);
  const itemsOf = groupBy(items, (item) => item.auditId);
  const units = await unitsById(sql);
  return rows.map(({ json, freshness }) => {
    const held = JSON.parse(json) as Audit;
    return {
      audit: overlayAudit(held, itemsOf.get(held.id) ?? [], me.id),
      unitName: units.get(held.unitId)?.name ?? '',
      readyOffline: freshness === 'live',
    };
  });
}

export const listUpcoming = async (sql: Sql, me: Person) =>
  (await listAudits(sql, me, 'past = 0')).filter(({ audit }) => !isPast(audit));

/** The newest `limit` past audits, of which there can be thousands. */
export async function listPast(sql: Sql, me: Person, limit: number): Promise<AuditListing[]> {
  const justSubmitted = `past = 0 AND id IN (SELECT auditId FROM outbox WHERE ${IN_EFFECT} AND kind = 'submit')`;
  return [
    ...(await listAudits(sql, me, justSubmitted)),
    ...(await listAudits(sql, me, 'past = 1 ORDER BY end_date DESC, id DESC LIMIT ?', limit)),
  ];
}

export const listAwaitingReview = (sql: Sql, me: Person) =>
  listAudits(sql, me, `status IN ('submitted', 'in_review', 'reschedule_requested') ORDER BY end_date`);

async function issueViews(sql: Sql, me: Person, held: Issue[], where: string, ...params: SqlValue[]) {
  const items = await findItems(sql, `${LIVE_ITEMS} AND ${where}`, ...params);
  const units = await unitsById(sql);
  return overlayIssues(held, items, (unitId) => units.get(unitId), me);
}

export async function readIssueView(sql: Sql, issueId: string, me: Person): Promise<IssueView | null> {
  const held = await sql.documents<Issue>('SELECT json FROM issues WHERE id = ?', issueId);
  return (await issueViews(sql, me, held, 'issueId = ?', issueId))[0] ?? null;
}

/** Issues in any of the statuses, as they stand with this phone's own responses. */
export async function listIssues(
  sql: Sql,
  me: Person,
  statuses: readonly Issue['status'][],
): Promise<IssueView[]> {
  const held = await sql.documents<Issue>(
    `SELECT json FROM issues WHERE status ${IN_LIST} OR id IN (SELECT issueId FROM outbox WHERE ${IN_EFFECT})`,
    JSON.stringify(statuses),
  );
  const issues = await issueViews(sql, me, held, 'issueId IS NOT NULL');
  return issues.filter((issue) => statuses.includes(issue.status));
}
