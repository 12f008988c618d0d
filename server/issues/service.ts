import { randomUUID } from 'node:crypto';
import { checklistOf } from '@/domain/checklist';
import { isAuditeeOf, permittedResponses, statusAfter } from '@/domain/issues';
import { Problem } from '@/domain/problems';
import type { Issue, IssueInput, ResponseInput, ResponseKind } from '@/domain/schemas/issue';
import { describeDate } from '@/domain/wording';
import { auditInOrganisation, reachableAudit } from '../audits/access';
import { type Caller, isManager } from '../auth/caller';
import type { ServerContext } from '../context';
import { type Change, receivedTime, write } from '../db/change';
import { isRepeat } from '../db/rows';
import { attachRecords } from '../evidence/records';
import { log } from '../log/log';
import { notify } from '../notices/notifier';
import { managerIds, peopleById } from '../users/store';
import { issueById, touchIssue, visibleIssue } from './store';

const deeds: Record<ResponseKind, string> = {
  comment: 'commented on',
  complied: 'reported compliance with',
  closed: 'closed',
  reopened: 'reopened',
};

async function ableOwner({ db, caller }: Change, unitId: string, ownerId: string | null | undefined) {
  const [person] = await peopleById(db, caller.orgId, ownerId ? [ownerId] : []);
  return person?.active && isAuditeeOf(person, unitId) ? person : undefined;
}

/** Logs what the caller did to an issue, and tells those concerned. */
async function announce(
  change: Change,
  issue: Issue,
  kind: string,
  deed: string,
  to: (string | null)[],
  more = '',
) {
  const { db, caller } = change;
  const { audit } = await auditInOrganisation(db, caller, issue.auditId);
  const act = `${caller.name} ${deed} the issue “${issue.title}”`;
  await notify(change, audit, { kind, to, issueId: issue.id, text: (name) => `${act} from ${name}.${more}` });
  await log(change, kind, `${act}.${more}`, audit.id);
}

/** Takes an issue whatever the audit's state. An owner who does not fit is left for a lead to fill in. */
export const raiseIssue = (server: ServerContext, caller: Caller, input: IssueInput): Promise<Issue> =>
  write(server, caller, async (change) => {
    const { db, revision } = change;
    const { id = randomUUID(), auditId, questionId = null, title, description, riskGrade, dueDate } = input;
    const { audit } = await reachableAudit(db, caller, auditId);
    const stored = await db.selectFrom('issues').select('raisedBy').where('id', '=', id).executeTakeFirst();
    if (isRepeat(stored, ({ raisedBy }) => raisedBy === caller.id)) return issueById(db, id);
    if (questionId !== null && !checklistOf(await server.templates.get(db, audit)).byId.has(questionId)) {
      throw new Problem('unknown_question');
    }

    const owner = await ableOwner(change, audit.unitId, input.ownerId);
    const row = {
      ...{ id, auditId, questionId, title, description, riskGrade, dueDate, revision },
      orgId: caller.orgId,
      unitId: audit.unitId,
      ownerId: owner?.id,
      status: 'open' as const,
      raisedBy: caller.id,
      createdAt: receivedTime(change, input.createdAt),
    };
    await db.insertInto('issues').values(row).execute();
    await attachRecords(change, row, null, input.evidence);
    const issue = await issueById(db, id);
    const to = owner ? [owner.id] : await managerIds(db, caller.orgId);
    const more = owner ? ` It is due on ${describeDate(dueDate)}.` : ' It has no owner yet.';
    await announce(change, issue, 'issue_raised', 'raised', to, more);
    return issue;
  });

export const respondToIssue = (
  server: ServerContext,
  caller: Caller,
  issueId: string,
  { id = randomUUID(), kind, text, createdAt, evidence }: ResponseInput,
): Promise<Issue> =>
  write(server, caller, async (change) => {
    const { db, revision } = change;
    const { role } = caller;
    const stored = await db.selectFrom('issueResponses').selectAll().where('id', '=', id).executeTakeFirst();
    if (isRepeat(stored, (row) => row.byUserId === caller.id && row.issueId === issueId))
      return issueById(db, issueId);
    const issue = await visibleIssue(db, caller, issueId);
    if (role === 'apiKey' || !permittedResponses(issue, { ...caller, role }).includes(kind)) {
      throw new Problem('forbidden');
    }

    await db
      .insertInto('issueResponses')
      .values({
        id,
        issueId,
        byUserId: caller.id,
        kind,
        text,
        createdAt: receivedTime(change, createdAt),
        revision,
      })
      .execute();
    await attachRecords(change, issue, id, evidence);
    await touchIssue(change, issueId, { status: statusAfter(issue.status, kind, { role }) });
    const closers = kind === 'complied' ? await managerIds(db, caller.orgId) : [];
    await announce(change, issue, `issue_${kind}`, deeds[kind], [issue.raisedBy, issue.ownerId, ...closers]);
    return issueById(db, issueId);
  });

export const setIssueOwner = (
  server: ServerContext,
  caller: Caller,
  id: string,
  ownerId: string,
): Promise<Issue> =>
  write(server, caller, async (change) => {
    const issue = await visibleIssue(change.db, caller, id);
    if (!isManager(caller)) throw new Problem('forbidden');
    if (issue.ownerId === ownerId) return issue;
    const owner = await ableOwner(change, issue.unitId, ownerId);
    if (!owner) throw new Problem('invalid_value', "ownerId: Choose an active auditee of the issue's unit.");
    await touchIssue(change, id, { ownerId });
    await announce(change, issue, 'issue_assigned', `gave ${owner.displayName}`, [ownerId]);
    return { ...issue, ownerId };
  });
