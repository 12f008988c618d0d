import { sql } from 'kysely';
import { dateIn, isoTime } from '@/domain/dates';
import { groupBy } from '@/domain/groupBy';
import { openIssueStatuses } from '@/domain/issues';
import type { Dashboard } from '@/domain/schemas/dashboard';
import type { Organisation } from '@/domain/schemas/organisation';
import { AUDITS_IN_UNIT_GRADE, meanOfTenths, unitGradeOf } from '@/domain/scoring';
import type { Db } from '../db/tables';
import { organisationById } from '../organisation/store';
import { monthAround } from './month';

const approvedAudits = (db: Db, orgId: string) =>
  db.selectFrom('audits').where('orgId', '=', orgId).where('status', '=', 'approved');

async function completedBetween(db: Db, orgId: string, start: number, end: number): Promise<number> {
  const { count } = await approvedAudits(db, orgId)
    .where('approvedAt', '>=', isoTime(start))
    .where('approvedAt', '<', isoTime(end))
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

async function issueFigures(db: Db, orgId: string, today: string) {
  const rows = await db
    .selectFrom('issues')
    .where('orgId', '=', orgId)
    .where('status', 'in', openIssueStatuses)
    .groupBy('riskGrade')
    .select(({ fn }) => [
      'riskGrade',
      fn.countAll<number>().as('open'),
      fn.countAll<number>().filterWhere('dueDate', '<', today).as('overdue'),
    ])
    .execute();
  const openIssuesByRisk = { low: 0, medium: 0, high: 0, critical: 0 };
  for (const { riskGrade, open } of rows) openIssuesByRisk[riskGrade] = open;
  return { openIssuesByRisk, overdueIssues: rows.reduce((sum, { overdue }) => sum + overdue, 0) };
}

async function unitFigures(db: Db, { id: orgId, gradeBands }: Organisation): Promise<Dashboard['units']> {
  const scored = approvedAudits(db, orgId).where('score', 'is not', null);
  const totals = await scored
    .groupBy('unitId')
    .select(({ fn }) => [
      'unitId',
      fn.countAll<number>().as('count'),
      // Whole tenths add up exactly, and alike on both engines.
      sql<number>`sum(cast(round(score * 10) as integer))`.as('tenths'),
    ])
    .execute();
  const ranked = scored.select([
    'unitId',
    'score',
    'criticalFailures',
    sql<number>`row_number() over (
      partition by unit_id order by end_date desc, approved_at desc, score desc, critical_failures desc)`.as(
      'recency',
    ),
  ]);
  const latest = await db
    .selectFrom(ranked.as('ranked'))
    .selectAll()
    .where('recency', '<=', AUDITS_IN_UNIT_GRADE)
    .orderBy('recency')
    .$narrowType<{ score: number; criticalFailures: number }>()
    .execute();
  const units = await db.selectFrom('units').select(['id', 'name']).where('orgId', '=', orgId).execute();

  const totalOf = new Map(totals.map((total) => [total.unitId, total]));
  const latestOf = groupBy(latest, (audit) => audit.unitId);
  const { compare } = new Intl.Collator('en', { numeric: true });
  return units
    .sort((a, b) => compare(a.name, b.name) || compare(a.id, b.id))
    .map(({ id, name }) => {
      const { tenths = 0, count = 0 } = totalOf.get(id) ?? {};
      return {
        unitId: id,
        name,
        averageScore: meanOfTenths(tenths, count),
        scoredAudits: count,
        unitGrade: unitGradeOf(latestOf.get(id) ?? [], gradeBands),
      };
    });
}

export async function dashboardOf(db: Db, orgId: string, now: number): Promise<Dashboard> {
  const organisation = await organisationById(db, orgId);
  const { month, start, end } = monthAround(organisation.timeZone, now);
  return {
    generatedAt: isoTime(now),
    month,
    completedThisMonth: await completedBetween(db, orgId, start, end),
    ...(await issueFigures(db, orgId, dateIn(organisation.timeZone, now))),
    units: await unitFigures(db, organisation),
  };
}
