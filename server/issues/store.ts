import { groupBy } from '@/domain/groupBy';
import type { Issue } from '@/domain/schemas/issue';
import type { Caller } from '../auth/caller';
import type { Change } from '../db/change';
import { found } from '../db/rows';
import type { Db, Tables } from '../db/tables';
import { evidenceOfIssues } from '../evidence/store';
import { issuesVisibleTo } from './visibility';

/** Adds the timelines and the evidence to any number of issues, in two queries. */
async function complete(db: Db, query: { execute(): Promise<Tables['issues'][]> }): Promise<Issue[]> {
  const rows = await query.execute();
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const responseRows = await db
    .selectFrom('issueResponses')
    .select(['id', 'issueId', 'byUserId', 'kind', 'text', 'createdAt'])
    .where('issueId', 'in', ids)
    .orderBy('revision')
    .execute();
  const responses = groupBy(responseRows, (response) => response.issueId);
  const evidence = groupBy(await evidenceOfIssues(db, ids), (item) => `${item.issueId}/${item.responseId}`);
  const evidenceOf = (issueId: string, responseId: string | null) =>
    evidence.get(`${issueId}/${responseId}`) ?? [];

  return rows.map(({ orgId, revision, ...issue }) => ({
    ...issue,
    evidence: evidenceOf(issue.id, null),
    responses: (responses.get(issue.id) ?? []).map((response) => ({
      ...response,
      evidence: evidenceOf(issue.id, response.id),
    })),
  }));
}

const oldestFirst = (db: Db) => db.selectFrom('issues').selectAll().orderBy('createdAt').orderBy('id');

export const issuesById = async (db: Db, ids: readonly string[]): Promise<Issue[]> =>
  ids.length === 0 ? [] : complete(db, oldestFirst(db).where('id', 'in', ids));

export const issueById = async (db: Db, id: string): Promise<Issue> => found((await issuesById(db, [id]))[0]);

export const issuesOfAudit = (db: Db, auditId: string): Promise<Issue[]> =>
  complete(db, oldestFirst(db).where('auditId', '=', auditId));

export const visibleIssue = async (db: Db, caller: Caller, id: string): Promise<Issue> =>
  found((await complete(db, issuesVisibleTo(db, caller).selectAll().where('id', '=', id)))[0]);

/** Marks an issue as changed, which brings it into the next pull. */
export async function touchIssue(
  { db, revision }: Change,
  id: string,
  columns: Partial<Pick<Issue, 'status' | 'ownerId'>> = {},
): Promise<void> {
  await db
    .updateTable('issues')
    .set({ ...columns, revision })
    .where('id', '=', id)
    .execute();
}
