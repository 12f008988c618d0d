import { isoTime } from '@/domain/dates';
import type { Issue } from '@/domain/schemas/issue';
import type { PullPage } from '@/domain/schemas/pull';
import type { Template } from '@/domain/schemas/template';
import { loadAudits } from '../audits/store';
import { type Caller, callerOf } from '../auth/caller';
import type { ServerContext } from '../context';
import { snapshot } from '../db/change';
import type { Db } from '../db/tables';
import { issuesById } from '../issues/store';
import { noticesById } from '../notices/store';
import { organisationRow, toOrganisation } from '../organisation/store';
import { versionKey } from '../templates/cache';
import { unitsById } from '../units/store';
import { peopleById, toUser, usersOf } from '../users/store';
import { type Cursor, issueCursor, knownCursor } from './cursor';
import { idsIn, isIn, nextChanges } from './streams';
import { type PulledAudit, workModeOf, workOf } from './work';

const ANSWERS_PER_RECORD = 100;

/**
 * The next records, up to the limit or until their answers fill the page. Notices are small and every
 * audit comes with one, so they have a limit of their own.
 */
async function nextPage(db: Db, caller: Caller, cursor: Cursor, limit: number) {
  const candidates = await nextChanges(db, caller, cursor, limit + 1);
  const stored = new Map(
    (await loadAudits(db, idsIn(candidates, 'audits'))).map((one) => [one.audit.id, one]),
  );
  const audits: PulledAudit[] = [];
  const taken = { records: 0, notices: 0, answers: 0 };
  for (const change of candidates) {
    const kind = isIn(change, 'notices') ? 'notices' : 'records';
    if (taken[kind] === limit || taken.answers >= limit * ANSWERS_PER_RECORD) break;
    taken[kind] += 1;
    const one = isIn(change, 'audits') && stored.get(change.id);
    if (!one) continue;
    const mode = workModeOf(one, caller, cursor);
    audits.push({ ...one, mode });
    if (mode) taken.answers += one.row.answerCount;
  }
  const changes = candidates.slice(0, taken.records + taken.notices);
  return { changes, audits, more: changes.length < candidates.length };
}

async function templatesFor(
  server: ServerContext,
  db: Db,
  audits: readonly PulledAudit[],
): Promise<Template[]> {
  const templates = new Map<string, Template>();
  for (const { audit, mode } of audits) {
    const key = versionKey(audit);
    if (mode === 'full' && !templates.has(key)) templates.set(key, await server.templates.get(db, audit));
  }
  return [...templates.values()];
}

const peopleNamedIn = (issues: readonly Issue[]) =>
  issues.flatMap(({ raisedBy, ownerId, responses }) => [
    raisedBy,
    ownerId ?? raisedBy,
    ...responses.map((response) => response.byUserId),
  ]);

/** One page of what changed for the caller, read from one state of the database. */
export const pull = (
  server: ServerContext,
  sender: Caller,
  { since, limit }: { since?: string; limit: number },
): Promise<PullPage> =>
  snapshot(server, async (db) => {
    const { orgId } = sender;
    const organisation = await organisationRow(db, orgId);
    // The role is read again here, so that the page and its cursor agree on what the caller may see.
    const me = await usersOf(db, orgId).where('id', '=', sender.id).executeTakeFirst();
    const caller = me ? callerOf(toUser(me)) : sender;

    const head = organisation.revision;
    const known = since ? await knownCursor(db, orgId, since) : undefined;
    const resumed = known && known.head >= (me?.accessRevision ?? 0) ? known : undefined;
    const cursor = resumed ?? { head: 0, base: 0, began: head };

    const { changes, audits, more } = await nextPage(db, caller, cursor, limit);
    const work = await workOf(server, db, audits, cursor.base);
    const issues = await issuesById(db, idsIn(changes, 'issues'));
    // An auditee has no directory, and meets people through issues.
    const named = caller.role === 'auditee' ? peopleNamedIn(issues) : [];
    return {
      cursor: await issueCursor(db, orgId, { ...cursor, head, after: more ? changes.at(-1) : undefined }),
      more,
      reset: Boolean(since) && !resumed,
      serverTime: isoTime(server.now()),
      organisation: organisation.settingsRevision > cursor.head ? toOrganisation(organisation) : undefined,
      me: me && me.revision > cursor.head ? toUser(me) : undefined,
      audits: audits.map(({ audit }) => ({ ...audit, work: work.get(audit.id) })),
      removedAuditIds: idsIn(changes, 'removals'),
      templates: await templatesFor(server, db, audits),
      units: await unitsById(db, orgId, idsIn(changes, 'units')),
      users: await peopleById(db, orgId, [...new Set([...idsIn(changes, 'users'), ...named])]),
      issues,
      notices: await noticesById(db, idsIn(changes, 'notices')),
    };
  });
