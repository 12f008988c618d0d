import type { Sql } from '../db/database';
import { findItems, removeItems } from '../db/outbox';
import { ofKind } from '../db/outboxItem';
import { readUnit } from '../db/serverCopy';
import type { WorkContext } from './context';
import { removeFiles } from './evidence';
import { ownEvidence } from './overlay';
import type { EvidenceView } from './views';

// What has been typed and captured on an issue or response form survives leaving it, and a restart.

export const issueDraftKey = (auditId: string, questionId?: string | null) =>
  `draft:issue:${auditId}:${questionId ?? ''}`;
export const responseDraftKey = (issueId: string) => `draft:response:${issueId}`;

export interface Draft {
  fields: Record<string, unknown> | null;
  evidence: EvidenceView[];
}

const evidenceOn = (sql: Sql, draftKey: string) => findItems(sql, `state = 'draft' AND parent = ?`, draftKey);
const forget = (sql: Sql, draftKey: string) => sql.run('DELETE FROM drafts WHERE key = ?', draftKey);

export const readDraft = ({ store }: WorkContext, draftKey: string, unitId: string): Promise<Draft> =>
  store.use(async (sql) => {
    const [fields = null] = await sql.documents<Draft['fields']>(
      'SELECT json FROM drafts WHERE key = ?',
      draftKey,
    );
    const unit = await readUnit(sql, unitId);
    const items = ofKind(await evidenceOn(sql, draftKey), 'evidence');
    return { fields, evidence: items.map((item) => ownEvidence(item, unit, store.settings.me.id)) };
  });

export const saveDraft = ({ store }: WorkContext, draftKey: string, fields: Record<string, unknown>) =>
  store.use((sql) => sql.replaceRows('drafts (key, json)', [[draftKey, JSON.stringify(fields)]]));

export async function discardDraft({ store, media }: WorkContext, draftKey: string): Promise<void> {
  const evidence = await store.write(async (sql) => {
    const items = await evidenceOn(sql, draftKey);
    await removeItems(sql, items);
    await forget(sql, draftKey);
    return items;
  });
  await removeFiles(media, evidence);
}

/** Hands a form's evidence to the issue or response that the form has become. */
export async function adoptDraft(sql: Sql, draftKey: string, parent: string, issueId: string): Promise<void> {
  await sql.run(
    `UPDATE outbox SET state = 'pending', parent = ?, issueId = ? WHERE state = 'draft' AND parent = ?`,
    parent,
    issueId,
    draftKey,
  );
  await forget(sql, draftKey);
}
