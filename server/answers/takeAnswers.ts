import type { SectionLock } from '@/domain/access';
import { isValidValue } from '@/domain/answers';
import type { Answer, AnswerInput } from '@/domain/schemas/answer';
import { questionTypeLabels } from '@/domain/wording';
import { lockFor } from '../audits/access';
import { receiveStamp } from '../audits/stamps';
import type { Change } from '../db/change';
import { refusal, type Tally, type Worksite } from './items';
import type { Ledger } from './ledger';
import { loadLedgers, saveLedgers } from './ledgerStore';

const unlessBlank = (text: string | null | undefined) => (text?.trim() ? text : null);

function toAnswer(change: Change, input: AnswerInput, { unit }: Worksite): Answer {
  const { at, place } = receiveStamp(change, input, input.answeredAt, unit);
  return {
    questionId: input.questionId,
    value: unlessBlank(input.value),
    remark: unlessBlank(input.remark),
    issueDismissed: input.issueDismissed ?? false,
    answeredBy: change.caller.id,
    answeredAt: at,
    history: [],
    ...place,
  };
}

export async function takeAnswers(
  change: Change,
  site: Worksite,
  deviceId: string,
  inputs: readonly AnswerInput[],
): Promise<Tally & { added: number; lostQuestionIds: Set<string> }> {
  const { audit, checklist } = site;
  const userId = change.caller.id;
  const sender = { auditId: audit.id, userId, deviceId };
  const questionIds = inputs.map((input) => input.questionId).filter((id) => checklist.byId.has(id));
  const ledgers = await loadLedgers(change, sender, checklist, questionIds);
  const locks = new Map<string, SectionLock | null>();
  const refused: Tally['refused'] = [];
  const lostQuestionIds = new Set<string>();

  for (const input of [...inputs].sort((a, b) => a.seq - b.seq)) {
    const { questionId, seq } = input;
    const question = checklist.byId.get(questionId);
    if (!question) {
      refused.push(refusal({ questionId }, 'unknown_question'));
      continue;
    }
    const { type, sectionId } = question;
    const answer = toAnswer(change, input, site);
    if (!isValidValue(type, answer.value)) {
      const detail = `value: This does not answer a question of the type ${questionTypeLabels[type]}.`;
      refused.push(refusal({ questionId }, 'invalid_value', { detail }));
      continue;
    }
    if (!locks.has(sectionId)) locks.set(sectionId, lockFor(audit, sectionId, change.caller));
    const ledger = ledgers.get(questionId) as Ledger;
    const outcome = ledger.take({ userId, deviceId, seq, answer }, audit, locks.get(sectionId) ?? null);
    if (outcome === 'applied') lostQuestionIds.delete(questionId);
    else if (outcome === 'lost') lostQuestionIds.add(questionId);
    else refused.push(refusal({ questionId }, outcome.code, { kept: outcome.kept }));
  }

  await saveLedgers(change, sender, checklist, ledgers);
  const count = (holds: (ledger: Ledger) => boolean) => [...ledgers.values()].filter(holds).length;
  return {
    applied: count((ledger) => ledger.isTouched),
    added: count((ledger) => ledger.isNew),
    late: count((ledger) => ledger.hasLateChanged && ledger.late !== undefined),
    refused,
    lostQuestionIds,
  };
}
