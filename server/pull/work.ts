import { checklistOf } from '@/domain/checklist';
import { groupBy } from '@/domain/groupBy';
import { condense, linesOf, packAnswer } from '@/domain/packedAnswers';
import type { Work } from '@/domain/schemas/pull';
import { isPast } from '@/domain/status';
import { answersWithHistory, historyOf, joinedLines } from '../answers/store';
import { placeOn } from '../audits/access';
import type { StoredAudit } from '../audits/store';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import type { Db } from '../db/tables';
import { evidenceOfAudits } from '../evidence/store';
import type { Cursor } from './cursor';

export interface PulledAudit extends StoredAudit {
  mode: Work['mode'] | undefined;
}

/** How much of an audit's work the caller's phone needs. */
export function workModeOf({ audit, row }: StoredAudit, caller: Caller, { base, began }: Cursor) {
  if (!placeOn(audit, caller)) return undefined;
  if (row.teamRevision <= base) return 'delta';
  // An audit that was finished while a first pull ran may have come in full on an earlier page.
  return !isPast(audit) || base > 0 || row.revision > began ? 'full' : undefined;
}

const idsOf = (audits: readonly PulledAudit[]) => audits.map(({ audit }) => audit.id);

/** Each audit's stored lines that changed after a revision. */
async function linesAfter(
  db: Db,
  audits: readonly PulledAudit[],
  revision: number,
): Promise<[string, string[]][]> {
  if (audits.length === 0) return [];
  const rows = await db
    .selectFrom('answers')
    .select(['auditId', joinedLines])
    .where('auditId', 'in', idsOf(audits))
    .where('revision', '>', revision)
    .groupBy('auditId')
    .execute();
  return rows.map(({ auditId, lines }) => [auditId, linesOf(lines ?? '')]);
}

/** The work of a page's audits, by audit id, in four queries. */
export async function workOf(
  server: ServerContext,
  db: Db,
  page: readonly PulledAudit[],
  base: number,
): Promise<Map<string, Work>> {
  const work = new Map<string, Work>();
  const full = page.filter(({ mode }) => mode === 'full');
  const delta = page.filter(({ mode }) => mode === 'delta');
  if (full.length + delta.length === 0) return work;

  const lines = new Map([...(await linesAfter(db, full, 0)), ...(await linesAfter(db, delta, base))]);
  const history = groupBy(await historyOf(db, idsOf([...full, ...delta])), (row) => row.auditId);
  const relisted = new Set(idsOf([...full, ...delta.filter(({ row }) => row.evidenceRevision > base)]));
  const evidence = groupBy(await evidenceOfAudits(db, [...relisted]), (item) => item.auditId);

  for (const { audit, mode } of page) {
    if (!mode) continue;
    const answers = lines.get(audit.id) ?? [];
    // A stored line is sealed with its section, so the few answers that have a history are packed here.
    const entries = history.get(audit.id);
    if (entries) {
      const checklist = checklistOf(await server.templates.get(db, audit));
      const retold = answersWithHistory(entries, checklist)
        .filter(({ revision }) => mode === 'full' || revision > base)
        .map(({ answer }) => packAnswer(answer, checklist.positionOf.get(answer.questionId) as number));
      answers.push(...retold);
    }
    const listed = relisted.has(audit.id) ? (evidence.get(audit.id) ?? []) : undefined;
    work.set(audit.id, { mode, answers: condense(answers), evidence: listed });
  }
  return work;
}
