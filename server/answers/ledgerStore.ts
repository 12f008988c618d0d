import { sql } from 'kysely';
import type { Checklist } from '@/domain/checklist';
import { packAnswer, unpackAnswer } from '@/domain/packedAnswers';
import type { Question } from '@/domain/schemas/template';
import type { Change } from '../db/change';
import { inSlices } from '../db/rows';
import type { Tables } from '../db/tables';
import { type Edit, Ledger } from './ledger';

/** Whose batch it is, and for which audit. */
export interface Sender {
  auditId: string;
  userId: string;
  deviceId: string;
}

/** A ledger for each of the questions, by id. */
export async function loadLedgers(
  { db }: Change,
  sender: Sender,
  checklist: Checklist,
  questionIds: readonly string[],
): Promise<Map<string, Ledger>> {
  const ledgers = new Map(questionIds.map((id) => [id, new Ledger()]));
  if (ledgers.size === 0) return ledgers;
  const ledgerOf = (row: { questionId: string }) => ledgers.get(row.questionId) as Ledger;
  const toEdit = ({ userId, deviceId, seq, line }: Tables['answers' | 'answerHistory']): Edit => ({
    userId,
    deviceId,
    seq,
    answer: unpackAnswer(line, checklist.questions),
  });

  const standing = db.selectFrom('answers').selectAll().where('auditId', '=', sender.auditId);
  for (const row of await standing.where('questionId', 'in', questionIds).execute()) {
    ledgerOf(row).standing = toEdit(row);
  }
  // A sender has few receipts and little late work, so these are not narrowed by question.
  const receipts = db
    .selectFrom('answerReceipts')
    .selectAll()
    .where((eb) => eb.and(sender));
  for (const row of await receipts.execute()) {
    if (ledgers.has(row.questionId)) ledgerOf(row).receipt = { ...row, lost: Boolean(row.lost) };
  }
  const late = db
    .selectFrom('answerHistory')
    .selectAll()
    .where((eb) => eb.and({ ...sender, why: 'late' }));
  for (const row of await late.execute()) {
    if (ledgers.has(row.questionId)) ledgerOf(row).late = toEdit(row);
  }
  return ledgers;
}

/** The rows travel as one JSON value, which both engines read alike, so every batch runs the same statement. */
async function saveStanding({ db, revision }: Change, auditId: string, rows: readonly Tables['answers'][]) {
  if (rows.length === 0) return;
  const byQuestion = Object.fromEntries(
    rows.map((row) => [row.questionId, [row.sectionId, row.userId, row.deviceId, row.seq, row.line]]),
  );
  // Without `where`, SQLite reads `on conflict` as part of a join.
  await sql`
    insert into answers (audit_id, revision, question_id, section_id, user_id, device_id, seq, line)
    select ${auditId}, ${revision}, key, value ->> 0, value ->> 1, value ->> 2, cast(value ->> 3 as bigint), value ->> 4
    from json_each(${JSON.stringify(byQuestion)}) where true
    on conflict (audit_id, question_id) do update set revision = excluded.revision,
      user_id = excluded.user_id, device_id = excluded.device_id, seq = excluded.seq, line = excluded.line
  `.execute(db);
}

export async function saveLedgers(
  change: Change,
  sender: Sender,
  checklist: Checklist,
  ledgers: ReadonlyMap<string, Ledger>,
): Promise<void> {
  const { db, revision } = change;
  const { auditId } = sender;
  const answers: Tables['answers'][] = [];
  const history: Tables['answerHistory'][] = [];
  const receipts: Tables['answerReceipts'][] = [];
  const outdatedLate: string[] = [];

  for (const [questionId, ledger] of ledgers) {
    const { sectionId } = checklist.byId.get(questionId) as Question;
    const rowOf = ({ userId, deviceId, seq, answer }: Edit) => {
      const line = packAnswer(answer, checklist.positionOf.get(questionId) as number);
      return { auditId, questionId, userId, deviceId, seq, line, revision };
    };
    if (ledger.isTouched && ledger.standing)
      answers.push(Object.assign(rowOf(ledger.standing), { sectionId }));
    for (const edit of ledger.newConflicts) history.push({ ...rowOf(edit), why: 'conflict' });
    for (const { lost, ...receipt } of ledger.newReceipts.values()) {
      receipts.push({ ...receipt, auditId, questionId, lost: Number(lost) });
    }
    if (ledger.hasLateChanged) outdatedLate.push(questionId);
    if (ledger.hasLateChanged && ledger.late) history.push({ ...rowOf(ledger.late), why: 'late' });
  }

  await inSlices(outdatedLate, (questionIds) =>
    db
      .deleteFrom('answerHistory')
      .where((eb) => eb.and({ ...sender, why: 'late' }))
      .where('questionId', 'in', questionIds),
  );
  await inSlices(history, (rows) => db.insertInto('answerHistory').values(rows));
  await inSlices(receipts, (rows) =>
    db
      .insertInto('answerReceipts')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .columns(['auditId', 'questionId', 'userId', 'deviceId'])
          .doUpdateSet(({ ref }) => ({ seq: ref('excluded.seq'), lost: ref('excluded.lost') })),
      ),
  );
  await saveStanding(change, auditId, answers);
}
