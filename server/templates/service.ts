import { randomUUID } from 'node:crypto';
import { checklistOf } from '@/domain/checklist';
import { Problem } from '@/domain/problems';
import type { Template, TemplateInput, TemplateSummary } from '@/domain/schemas/template';
import { type Caller, oversees } from '../auth/caller';
import type { ServerContext } from '../context';
import { type Change, write } from '../db/change';
import { found, isRepeat } from '../db/rows';
import type { Db } from '../db/tables';
import { log } from '../log/log';

/** Gives a version its ids. They differ only in their last digits, so a batch of answers compresses well. */
export function buildTemplate(orgId: string, input: TemplateInput, version = 1): Template {
  const { id = randomUUID(), name, workflowSteps } = input;
  const prefix = randomUUID().slice(0, -4);
  let issued = 0;
  const nextId = () => prefix + (issued++).toString(16).padStart(4, '0');
  const sections = input.sections.map(({ title, questions }, order) => {
    const sectionId = nextId();
    const withIds = questions.map((question) => ({ id: nextId(), sectionId, ...question }));
    return { id: sectionId, templateId: id, title, order, questions: withIds };
  });
  return { id, orgId, name, version, workflowSteps, sections };
}

const versionsOf = (db: Db, id: string) =>
  db
    .selectFrom('templates')
    .select(['id as templateId', 'version as templateVersion', 'orgId'])
    .where('id', '=', id)
    .orderBy('version', 'desc')
    .limit(1);

export const latestVersion = (db: Db, orgId: string, id: string) =>
  versionsOf(db, id).where('orgId', '=', orgId).executeTakeFirst();

async function insertVersion(change: Change, input: TemplateInput, version: number): Promise<Template> {
  const template = buildTemplate(change.caller.orgId, input, version);
  await change.db
    .insertInto('templates')
    .values({
      ...template,
      workflowSteps: JSON.stringify(template.workflowSteps),
      sections: JSON.stringify(template.sections),
      sectionCount: template.sections.length,
      questionCount: checklistOf(template).questions.length,
    })
    .execute();
  await log(change, 'template_published', `Published version ${version} of ${template.name}.`);
  return template;
}

export const createTemplate = (
  server: ServerContext,
  caller: Caller,
  input: TemplateInput,
): Promise<Template> =>
  write(server, caller, async (change) => {
    const stored =
      input.id === undefined ? undefined : await versionsOf(change.db, input.id).executeTakeFirst();
    if (isRepeat(stored, ({ orgId }) => orgId === caller.orgId))
      return server.templates.get(change.db, stored);
    return insertVersion(change, input, 1);
  });

export const publishVersion = (server: ServerContext, caller: Caller, id: string, input: TemplateInput) =>
  write(server, caller, async (change) => {
    const { templateVersion } = found(await latestVersion(change.db, caller.orgId, id));
    return insertVersion(change, { ...input, id }, templateVersion + 1);
  });

export async function listTemplates(db: Db, orgId: string): Promise<TemplateSummary[]> {
  const rows = await db
    .selectFrom('templates')
    .select(['id', 'orgId', 'name', 'version', 'workflowSteps', 'sectionCount', 'questionCount'])
    .where('orgId', '=', orgId)
    .where('version', '=', (eb) =>
      eb
        .selectFrom('templates as versions')
        .select(({ fn }) => fn.max('versions.version').as('latest'))
        .whereRef('versions.id', '=', 'templates.id'),
    )
    .orderBy('name')
    .execute();
  return rows.map((row) => ({ ...row, workflowSteps: JSON.parse(row.workflowSteps) }));
}

/** An auditor reads only the versions that their audits use. */
export async function readTemplate(
  { db, templates }: ServerContext,
  caller: Caller,
  id: string,
  version: number | undefined,
): Promise<Template> {
  if (caller.role === 'auditee') throw new Problem('not_found');
  let versions = versionsOf(db, id).where('orgId', '=', caller.orgId);
  if (version !== undefined) versions = versions.where('version', '=', version);
  if (!oversees(caller)) {
    const inUse = db
      .selectFrom('assignments')
      .innerJoin('audits', 'audits.id', 'assignments.auditId')
      .select('templateVersion')
      .where((eb) => eb.and({ userId: caller.id, templateId: id }))
      .where('removedRevision', 'is', null);
    versions = versions.where('version', 'in', inUse);
  }
  return templates.get(db, found(await versions.executeTakeFirst()));
}
