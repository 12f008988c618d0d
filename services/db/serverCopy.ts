import { checklistOf } from '@/domain/checklist';
import { condense, mergePacked, packAnswer } from '@/domain/packedAnswers';
import type { Answer } from '@/domain/schemas/answer';
import type { Audit } from '@/domain/schemas/audit';
import type { Evidence } from '@/domain/schemas/evidence';
import type { Person, Unit } from '@/domain/schemas/organisation';
import type { Template } from '@/domain/schemas/template';
import type { Sql } from './database';

/** `live`: the pull keeps it current. `fetched`: opened on demand. `stale`: the audit has changed since. */
export type Freshness = 'live' | 'fetched' | 'stale';

export interface HeldWork {
  answers: string;
  evidence: string;
  freshness: Freshness;
}

export const readAudit = async (sql: Sql, id: string) =>
  (await sql.documents<Audit>('SELECT json FROM audits WHERE id = ?', id))[0];

export const readUnit = async (sql: Sql, id: string) =>
  (await sql.documents<Unit>('SELECT json FROM units WHERE id = ?', id))[0];

export const readUnits = (sql: Sql) => sql.documents<Unit>('SELECT json FROM units');
export const readPeople = (sql: Sql) => sql.documents<Person>('SELECT json FROM people');

export async function readTemplate(sql: Sql, audit: Audit): Promise<Template | undefined> {
  const query = 'SELECT json FROM templates WHERE id = ? AND version = ?';
  return (await sql.documents<Template>(query, audit.templateId, audit.templateVersion))[0];
}

export const writeTemplates = (sql: Sql, templates: readonly Template[]) =>
  sql.replaceRows(
    'templates (id, version, json)',
    templates.map((template) => [template.id, template.version, JSON.stringify(template)]),
  );

export const readWork = (sql: Sql, auditId: string) =>
  sql.first<HeldWork>(
    'SELECT answers, evidence, freshness FROM audit_work JOIN work_freshness USING (audit_id) WHERE audit_id = ?',
    auditId,
  );

export async function writeWork(sql: Sql, works: readonly (HeldWork & { auditId: string })[]): Promise<void> {
  await sql.replaceRows(
    'audit_work (audit_id, answers, evidence)',
    works.map((work) => [work.auditId, work.answers, work.evidence]),
  );
  await sql.replaceRows(
    'work_freshness (audit_id, freshness)',
    works.map((work) => [work.auditId, work.freshness]),
  );
}

export function packAnswers(answers: readonly Answer[], template: Template): string {
  const { positionOf } = checklistOf(template);
  const lines = answers.flatMap((answer) => {
    const position = positionOf.get(answer.questionId);
    return position === undefined ? [] : packAnswer(answer, position);
  });
  return condense(lines);
}

export const mergedWork = (held: HeldWork, answers: string, evidence?: readonly Evidence[]): HeldWork => ({
  answers: mergePacked(held.answers, answers),
  evidence: evidence ? JSON.stringify(evidence) : held.evidence,
  freshness: held.freshness,
});

/** Takes in the answers that stood against this phone's, so that they show before the next pull. */
export async function adoptAnswers(sql: Sql, auditId: string, standing: readonly Answer[]): Promise<void> {
  if (standing.length === 0) return;
  const audit = await readAudit(sql, auditId);
  const template = audit && (await readTemplate(sql, audit));
  const held = await readWork(sql, auditId);
  if (template && held)
    await writeWork(sql, [{ auditId, ...mergedWork(held, packAnswers(standing, template)) }]);
}
