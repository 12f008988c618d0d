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

export async function saveLedgers(
  { db, revision }: Change,
  sender: Sender,
  checklist: Checklist,
  ledgers: ReadonlyMap<string, Ledger>,
): Promise<void> {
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
  await inSlices(answers, (rows) =>
    db
      .insertInto('answers')
      .values(rows)
      .onConflict((conflict) =>
        conflict.columns(['auditId', 'questionId']).doUpdateSet(({ ref }) => ({
          userId: ref('excluded.userId'),
          deviceId: ref('excluded.deviceId'),
          seq: ref('excluded.seq'),
          line: ref('excluded.line'),
          revision,
        })),
      ),
  );
}
