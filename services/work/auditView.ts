import { indexAnswers } from '@/domain/answers';
import { checklistOf } from '@/domain/checklist';
import { linesOf, unpackAnswers } from '@/domain/packedAnswers';
import type { Answer } from '@/domain/schemas/answer';
import type { Evidence } from '@/domain/schemas/evidence';
import type { Issue } from '@/domain/schemas/issue';
import type { Person } from '@/domain/schemas/organisation';
import type { Template } from '@/domain/schemas/template';
import type { Sql } from '../db/database';
import { findItems } from '../db/outbox';
import { isInEffect, ofKind, refusedQuestionOf, type Item } from '../db/outboxItem';
import { readAudit, readTemplate, readUnit, readWork } from '../db/serverCopy';
import { overlayAudit, overlayEvidence, overlayIssues, ownAnswer } from './overlay';
import type { AuditView } from './views';

/** Everything in effect or refused, and settled evidence too, since its file may still be here. */
export const LIVE_ITEMS = `(state IN ('pending', 'failed', 'sent') OR (state = 'settled' AND kind = 'evidence'))`;

function subjectOf(item: Item): string | null | undefined {
  if (item.kind === 'section') return item.sectionId;
  if (item.kind === 'assignment' || item.kind === 'start' || item.kind === 'submit') return item.auditId;
  return refusedQuestionOf(item);
}

function refusalsOf(items: readonly Item[]): AuditView['refusals'] {
  const refusals: AuditView['refusals'] = {};
  for (const item of items) {
    const subject = item.state === 'failed' && subjectOf(item);
    if (!subject || !item.error) continue;
    refusals[subject] = {
      ...item.error,
      key: item.key,
      ...(item.kind === 'answer' && { value: item.payload.value }),
    };
  }
  return refusals;
}

/** What the last reading parsed. A sync changes a few answers of thousands, and the rest are reused. */
interface Parsed {
  template?: Template;
  /** By packed line. */
  answers: Map<string, Answer[]>;
}

function unpackChanged(packed: string, template: Template, parsed: Parsed): Answer[] {
  const { questions } = checklistOf(template);
  const known = parsed.answers;
  const lines = linesOf(packed).map(
    (line) => [line, known.get(line) ?? unpackAnswers([line], questions)] as const,
  );
  parsed.answers = new Map(lines);
  return lines.flatMap(([, answers]) => answers);
}

async function buildAuditView(
  sql: Sql,
  auditId: string,
  me: Person,
  parsed: Parsed,
): Promise<AuditView | null> {
  const held = await readAudit(sql, auditId);
  if (!held) return null;
  const work = await readWork(sql, auditId);
  if (parsed.template?.id !== held.templateId || parsed.template.version !== held.templateVersion) {
    Object.assign(parsed, { template: work && (await readTemplate(sql, held)), answers: new Map() });
  }
  const template = (work && parsed.template) ?? null;
  const unit = await readUnit(sql, held.unitId);
  const items = await findItems(sql, `auditId = ? AND ${LIVE_ITEMS}`, auditId);
  const issues = await sql.documents<Issue>('SELECT json FROM issues WHERE audit_id = ?', auditId);

  const answers = indexAnswers(work && template ? unpackChanged(work.answers, template, parsed) : []);
  for (const item of ofKind(items, 'answer').filter(isInEffect)) {
    answers[item.payload.questionId] = ownAnswer(item, answers[item.payload.questionId], unit, me.id);
  }
  const issueItems = items.filter((item) => item.issueId !== null);
  return {
    audit: overlayAudit(held, items, me.id),
    unit,
    template,
    needsFetch: !template || work?.freshness === 'stale',
    answers,
    evidence: overlayEvidence(JSON.parse(work?.evidence ?? '[]') as Evidence[], items, null, unit, me.id),
    issues: overlayIssues(issues, issueItems, () => unit, me),
    refusals: refusalsOf(items),
    queuedSectionIds: ofKind(items, 'section').flatMap((item) =>
      item.state === 'pending' && item.sectionId ? item.sectionId : [],
    ),
  };
}

export type AuditReader = (sql: Sql, me: Person) => Promise<AuditView | null>;

/** Reads one audit's view, any number of times. */
export function auditReader(auditId: string): AuditReader {
  const parsed: Parsed = { answers: new Map() };
  return (sql, me) => buildAuditView(sql, auditId, me, parsed);
}
