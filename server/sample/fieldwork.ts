import { createHash, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { isCriticalFailure } from '@/domain/answers';
import { checklistOf } from '@/domain/checklist';
import { isoTime } from '@/domain/dates';
import type { AnswerInput } from '@/domain/schemas/answer';
import type { EvidenceInput } from '@/domain/schemas/evidence';
import type { Question } from '@/domain/schemas/template';
import { takeBatch } from '../answers/batch';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { receivePiece } from '../evidence/upload';
import type { FinishedAudit } from './history';
import type { Site } from './organisation';
import { drawRecord } from './picture';

const SECONDS_A_QUESTION = 75;

export const findingFor = (plan: FinishedAudit, question: Question) =>
  plan.findings.find((finding) => question.text.includes(finding.question));

/** Answers a whole checklist as a phone would, with a photo wherever one is required, finishing now. */
export async function answerChecklist(
  server: ServerContext,
  auditor: Caller,
  auditId: string,
  { unit, template, checklist }: Site,
  plan: FinishedAudit,
): Promise<void> {
  const { questions } = checklistOf(template);
  const readings = checklist.sections.flatMap((section) => section.questions.map(({ reading }) => reading));
  const answers: AnswerInput[] = [];
  const photos: { record: EvidenceInput; bytes: Buffer }[] = [];

  questions.forEach((question, position) => {
    const at = isoTime(server.now() - (questions.length - position) * SECONDS_A_QUESTION * 1000);
    const stamp = {
      locationSource: 'live' as const,
      lat: unit.lat + (position % 5) / 20_000,
      lng: unit.lng,
      accuracyM: 6 + (position % 7),
      fixedAt: at,
    };
    const finding = findingFor(plan, question);
    const usual = {
      yesno: 'yes',
      rating: String(plan.rating + (position % 2)),
      number: readings[position],
      text: readings[position],
    };
    const value = finding ? 'no' : usual[question.type];
    if (value === undefined) return;
    const issueDismissed = isCriticalFailure(question, { value }) && !finding?.issue;
    const questionId = question.id;
    answers.push({
      ...stamp,
      questionId,
      seq: position + 1,
      value,
      remark: finding?.remark,
      issueDismissed,
      answeredAt: at,
    });
    if (!question.evidenceRequired) return;
    const bytes = drawRecord(position + plan.daysAgo);
    const file = {
      mimeType: 'image/png',
      sizeBytes: bytes.length,
      sha256: createHash('sha256').update(bytes).digest('hex'),
    };
    photos.push({
      bytes,
      record: { ...stamp, ...file, id: randomUUID(), questionId, kind: 'photo', capturedAt: at },
    });
  });

  const evidence = photos.map(({ record }) => record);
  const { refused } = await takeBatch(server, auditor, auditId, { deviceId: 'sample', answers, evidence });
  if (refused[0]) throw new Error(`The sample's answers were refused: ${refused[0].detail}`);
  for (const { record, bytes } of photos)
    await receivePiece(server, auditor, record.id, Readable.from([bytes]));
}
