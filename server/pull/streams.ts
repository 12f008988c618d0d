import { type SelectQueryBuilder, sql } from 'kysely';
import { type Caller, oversees } from '../auth/caller';
import type { Db, Tables } from '../db/tables';
import { issuesVisibleTo } from '../issues/visibility';
import { unitsVisibleTo } from '../units/store';
import type { Cursor, Position } from './cursor';

/** The order within one revision. A cursor holds an index into this list, so only add to its end. */
const streamNames = ['units', 'users', 'audits', 'removals', 'issues', 'notices'] as const;
export type StreamName = (typeof streamNames)[number];

type Stream = SelectQueryBuilder<Tables, never, { id: string; revision: number }>;

function usersFor(db: Db, caller: Caller) {
  const users = db.selectFrom('users').select(['id', 'revision']).where('users.orgId', '=', caller.orgId);
  if (caller.role !== 'auditee') return users;
  const issues = issuesVisibleTo(db, caller);
  const responders = issues
    .innerJoin('issueResponses', 'issueResponses.issueId', 'issues.id')
    .select('byUserId');
  return users.where((eb) =>
    eb.or([
      eb('id', 'in', issues.select('raisedBy')),
      eb('id', 'in', issues.select('ownerId').$castTo<{ ownerId: string }>()),
      eb('id', 'in', responders),
    ]),
  );
}

function auditsFor(db: Db, caller: Caller) {
  const audits = db.selectFrom('audits').select(['id', 'revision']).where('orgId', '=', caller.orgId);
  if (oversees(caller)) return audits;
  return audits.where((eb) =>
    eb.exists(
      eb
        .selectFrom('assignments')
        .select('userId')
        .whereRef('auditId', '=', 'audits.id')
        .where('userId', '=', caller.id)
        .where('removedRevision', 'is', null),
    ),
  );
}

/** For each kind of record that the caller gets, the ids that they may see with their revisions. */
function streamsFor(db: Db, caller: Caller, { base, began }: Cursor): Record<StreamName, unknown> {
  const notices = db.selectFrom('notices').select(['id', 'revision']).where('userId', '=', caller.id);
  return {
    units: unitsVisibleTo(db, caller).clearSelect().select(['id', 'revision']),
    users: usersFor(db, caller),
    audits: caller.role !== 'auditee' && auditsFor(db, caller),
    removals:
      caller.role === 'auditor' &&
      db
        .selectFrom('assignments')
        .select(['auditId as id', 'removedRevision as revision'])
        .where('userId', '=', caller.id),
    issues: issuesVisibleTo(db, caller).select(['id', 'revision']),
    // A first pull leaves out what was read before it began.
    notices: base > 0 ? notices : notices.where((eb) => eb('read', '=', 0).or('revision', '>', began)),
  };
}

function isAfter({ base, after }: Cursor, stream: number) {
  if (!after) return sql<boolean>`revision > ${base}`;
  if (stream < after.stream) return sql<boolean>`revision > ${after.revision}`;
  if (stream > after.stream) return sql<boolean>`revision >= ${after.revision}`;
  return sql<boolean>`(revision, id) > (${after.revision}, ${after.id})`;
}

/** The next `count` changed records of each kind that the caller may see, merged in commit order. */
export async function nextChanges(
  db: Db,
  caller: Caller,
  cursor: Cursor,
  count: number,
): Promise<Position[]> {
  const streams = streamsFor(db, caller, cursor);
  const changes: Position[] = [];
  for (const [stream, name] of streamNames.entries()) {
    if (!streams[name]) continue;
    const rows = await db
      .selectFrom((streams[name] as Stream).as('changed'))
      .selectAll()
      .where(isAfter(cursor, stream))
      .orderBy('revision')
      .orderBy('id')
      .limit(count)
      .execute();
    changes.push(...rows.map((row) => ({ ...row, stream })));
  }
  // The sort is stable, so within a revision the streams and their ids keep their order.
  return changes.sort((a, b) => a.revision - b.revision);
}

export const isIn = ({ stream }: Position, name: StreamName): boolean => streamNames[stream] === name;

export const idsIn = (changes: readonly Position[], name: StreamName): string[] =>
  changes.filter((change) => isIn(change, name)).map(({ id }) => id);
