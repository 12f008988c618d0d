import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { Checklist } from '@/domain/checklist';
import { groupBy } from '@/domain/groupBy';
import { placeOf } from '@/domain/location';
import { linesOf, unpackAnswer, unpackAnswers } from '@/domain/packedAnswers';
import type { Answer } from '@/domain/schemas/answer';
import type { Db } from '../db/tables';

/** An answer's id is a version 8 UUID made from its audit and its question. */
export function withIds(auditId: string, answer: Answer): Answer & { id: string; auditId: string } {
  const hex = createHash('sha256').update(`${auditId}/${answer.questionId}`).digest('hex');
  return { id: hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5'), auditId, ...answer };
}

/** One text from the database costs far less than a row for each answer. */
export const joinedLines = sql<string | null>`string_agg(line, ${'\n'})`.as('lines');

/** What counts for the gates and the score: no history and no late work. */
export async function standingLines(db: Db, scope: { auditId: string; sectionId?: string }) {
  const { lines } = await db
    .selectFrom('answers')
    .select(joinedLines)
    .where((eb) => eb.and(scope))
    .executeTakeFirstOrThrow();
  return linesOf(lines ?? '');
}

/** The history of audits, oldest first, each entry with its question's standing answer if there is one. */
export const historyOf = (db: Db, auditIds: readonly string[]) =>
  db
    .selectFrom('answerHistory as entry')
    .leftJoin('answers', (join) =>
      join
        .onRef('answers.auditId', '=', 'entry.auditId')
        .onRef('answers.questionId', '=', 'entry.questionId'),
    )
    .select(['entry.auditId', 'entry.questionId', 'entry.why', 'entry.line', 'entry.revision'])
    .select(['answers.line as standingLine', 'answers.revision as standingRevision'])
    .where('entry.auditId', 'in', auditIds)
    .orderBy('entry.revision')
    .orderBy('entry.seq')
    .execute();

type HistoryRow = Awaited<ReturnType<typeof historyOf>>[number];

/** What is shown for a question that has only late work. */
const unanswered = (late: Answer): Answer => ({
  ...late,
  ...placeOf({ locationSource: 'none' }, late.answeredAt, undefined),
  value: null,
  remark: null,
  issueDismissed: false,
});

/** One audit's answers that have a history, each with the revision at which either last changed. */
export function answersWithHistory(rows: readonly HistoryRow[], checklist: Checklist) {
  return [...groupBy(rows, (row) => row.questionId).values()].map((entries) => {
    const { line, revision, standingLine, standingRevision } = entries.at(-1) as HistoryRow;
    const standing = standingLine
      ? unpackAnswer(standingLine, checklist.questions)
      : unanswered(unpackAnswer(line, checklist.questions));
    const history = entries.map((entry) => {
      const { value, remark, answeredBy, answeredAt } = unpackAnswer(entry.line, checklist.questions);
      return { value, remark, answeredBy, answeredAt, why: entry.why };
    });
    return { answer: { ...standing, history }, revision: Math.max(revision, standingRevision ?? 0) };
  });
}

/** An audit's answers as they are read back, in the order of the checklist. */
export async function readAnswers(db: Db, auditId: string, checklist: Checklist): Promise<Answer[]> {
  const standing = unpackAnswers(await standingLines(db, { auditId }), checklist.questions);
  const retold = answersWithHistory(await historyOf(db, [auditId]), checklist).map(({ answer }) => answer);
  const byQuestion = new Map([...standing, ...retold].map((answer) => [answer.questionId, answer]));
  return checklist.questions.flatMap(({ id }) => byQuestion.get(id) ?? []);
}
