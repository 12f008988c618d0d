import { isoTime } from '@/domain/dates';
import { permittedResponses } from '@/domain/issues';
import { Problem } from '@/domain/problems';
import { issueFields, responseInput, type IssueFields, type ResponseKind } from '@/domain/schemas/issue';
import type { Sql } from '../db/database';
import { enqueue, findItems } from '../db/outbox';
import { keyOf } from '../db/outboxItem';
import { readAudit, readUnit } from '../db/serverCopy';
import { questionOf, valid, type WorkContext } from './context';
import { adoptDraft, issueDraftKey, responseDraftKey } from './drafts';
import { readIssueView } from './lists';

/** A form makes its `id` once, when it opens, so that saving it twice makes one record. */
export type NewIssue = IssueFields & {
  id: string;
  auditId: string;
  unitId: string;
  questionId?: string | null;
};
export interface NewResponse {
  id: string;
  issueId: string;
  kind: ResponseKind;
  text: string;
}

const isQueued = async (sql: Sql, key: string) => (await findItems(sql, 'key = ?', key)).length > 0;

export async function raiseIssue({ store, onQueued }: WorkContext, input: NewIssue): Promise<void> {
  const { id, auditId, unitId, questionId = null } = input;
  const key = keyOf('issue', id);
  const payload = { ...valid(issueFields, input), id, unitId, questionId, createdAt: isoTime(store.now()) };
  await store.write(async (sql) => {
    if (await isQueued(sql, key)) return;
    // The audit may have been reassigned while the form was open. The issue is still taken.
    const isHere = questionId !== null && (await readAudit(sql, auditId));
    const sectionId = isHere ? questionOf(await store.viewOf(sql, auditId), questionId).sectionId : null;
    const unitName = (await readUnit(sql, unitId))?.name ?? '';
    await enqueue(sql, {
      key,
      kind: 'issue',
      auditId,
      sectionId,
      issueId: id,
      title: payload.title,
      unitName,
      payload,
    });
    await adoptDraft(sql, issueDraftKey(auditId, questionId), key, id);
  });
  onQueued();
}

export async function respondToIssue({ store, onQueued }: WorkContext, input: NewResponse): Promise<void> {
  const { id, issueId } = input;
  const key = keyOf('response', id);
  const { kind, text } = valid(responseInput, input);
  await store.write(async (sql) => {
    if (await isQueued(sql, key)) return;
    const { me } = store.settings;
    const issue = await readIssueView(sql, issueId, me);
    if (!issue) throw new Problem('not_found');
    if (!permittedResponses(issue, me).includes(kind)) throw new Problem('forbidden');
    const unitName = (await readUnit(sql, issue.unitId))?.name ?? '';
    const payload = { id, kind, text, createdAt: isoTime(store.now()) };
    await enqueue(sql, {
      key,
      kind: 'response',
      auditId: issue.auditId,
      issueId,
      title: issue.title,
      unitName,
      payload,
    });
    await adoptDraft(sql, responseDraftKey(issueId), key, issueId);
  });
  onQueued();
}
