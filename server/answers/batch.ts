import { checklistOf } from '@/domain/checklist';
import { limits } from '@/domain/limits';
import { Problem } from '@/domain/problems';
import { answerInput, type BatchResult } from '@/domain/schemas/answer';
import type { Audit } from '@/domain/schemas/audit';
import { evidenceInput } from '@/domain/schemas/evidence';
import { counted } from '@/domain/wording';
import { workedAudit } from '../audits/access';
import { touchAudit } from '../audits/store';
import { supervisorsOf } from '../audits/team';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { type Change, write } from '../db/change';
import { takeRecords } from '../evidence/records';
import { log } from '../log/log';
import { notify } from '../notices/notifier';
import { unitById } from '../units/store';
import { sift, type Tally } from './items';
import { readAnswers, withIds } from './store';
import { takeAnswers } from './takeAnswers';

/** A batch whose items have not been checked yet. */
export interface SentBatch {
  deviceId: string;
  answers: readonly unknown[];
  evidence?: readonly unknown[];
}

const describeWork = (answers: number, records: number) =>
  [answers > 0 && counted(answers, 'answer'), records > 0 && counted(records, 'evidence item')]
    .filter(Boolean)
    .join(' and ');

async function report(change: Change, audit: Audit, answers: Tally, records: Tally): Promise<void> {
  const applied = describeWork(answers.applied, records.applied);
  const late = describeWork(answers.late, records.late);
  const sentences = [applied && `Sent ${applied}.`, late && `Sent ${late} that could not be applied.`];
  await log(change, late ? 'late_work' : 'answered', sentences.filter(Boolean).join(' '), audit.id);
  if (!late) return;
  await notify(change, audit, {
    kind: 'late_work',
    to: await supervisorsOf(change, audit),
    text: (name) => `${change.caller.name} sent late work for ${name}: ${late}, kept but not applied.`,
  });
}

export async function takeBatch(
  server: ServerContext,
  caller: Caller,
  auditId: string,
  { deviceId, answers: sentAnswers, evidence: sentRecords = [] }: SentBatch,
): Promise<BatchResult> {
  if (Math.max(sentAnswers.length, sentRecords.length) > limits.answersPerBatch) {
    const most = describeWork(limits.answersPerBatch, limits.answersPerBatch);
    throw new Problem('too_large', `A batch holds at most ${most}.`);
  }
  const siftedAnswers = sift(answerInput, sentAnswers, 'questionId');
  const siftedRecords = sift(evidenceInput, sentRecords, 'evidenceId');

  return write(server, caller, async (change) => {
    const { db, revision } = change;
    const { audit, row } = await workedAudit(db, caller, auditId);
    const checklist = checklistOf(await server.templates.get(db, audit));
    const site = { audit, checklist, unit: await unitById(db, caller.orgId, audit.unitId) };
    const answers = await takeAnswers(change, site, deviceId, siftedAnswers.valid);
    const records = await takeRecords(change, site, siftedRecords.valid);

    const hasNewRecords = records.applied + records.late > 0;
    if (hasNewRecords || answers.applied + answers.late > 0) {
      await touchAudit(change, auditId, {
        answerCount: row.answerCount + answers.added,
        evidenceRevision: hasNewRecords ? revision : row.evidenceRevision,
      });
      await report(change, audit, answers, records);
    }

    const { lostQuestionIds } = answers;
    const standing = lostQuestionIds.size > 0 ? await readAnswers(db, auditId, checklist) : [];
    return {
      conflicts: standing
        .filter(({ questionId }) => lostQuestionIds.has(questionId))
        .map((answer) => withIds(auditId, answer)),
      refused: [siftedAnswers, answers, siftedRecords, records].flatMap(({ refused }) => refused),
    };
  });
}
