import assert from 'node:assert/strict';
import fs from 'node:fs';
import type { AuditDetail } from '@/domain/schemas/audit';
import { filePath } from '@/server/evidence/files';
import type { Host } from './host';
import type { Model } from './model';
import type { Edit } from './modelQuestion';
import { expectedScore } from './modelScore';
import { sha256 } from './user';

const sorted = (items: readonly unknown[]) => items.map((item) => JSON.stringify(item)).sort();

export const allEvidenceOf = ({ evidence, issues }: AuditDetail) => [
  ...evidence,
  ...issues.flatMap((issue) => [issue, ...issue.responses]).flatMap((holder) => holder.evidence),
];

/** What a section's submission freezes. */
export const contentOf = (audit: AuditDetail, model: Model, sectionId: string) => {
  const isIn = ({ questionId }) => model.sectionOf(questionId) === sectionId;
  const isStanding = ({ questionId }) => model.answers.get(questionId)!.standing !== undefined;
  return {
    submission: audit.sectionSubmissions.find((submission) => submission.sectionId === sectionId),
    answers: audit.answers
      .filter((answer) => isIn(answer) && isStanding(answer))
      .map(({ history: _, ...answer }) => answer),
    evidence: audit.evidence.filter((item) => isIn(item) && !item.late).map((item) => [item.id, item.sha256]),
  };
};

function checkAnswers(audit: AuditDetail, model: Model): void {
  const told = (edit: Edit) => [edit.value, edit.remark, edit.userId, edit.at];
  const read = (entry) => [entry.value, entry.remark, entry.answeredBy, Date.parse(entry.answeredAt)];
  for (const [id, { standing, conflicts, late }] of model.answers) {
    const answer = audit.answers.find(({ questionId }) => questionId === id);
    if (standing) assert.deepEqual(answer && read(answer), told(standing), 'The wrong answer stands');
    else assert.equal(answer?.value ?? null, null, 'An answer stands that nobody could give');
    assert.deepEqual(
      sorted((answer?.history ?? []).map((entry) => [entry.why, ...read(entry)])),
      sorted([
        ...conflicts.map((edit) => ['conflict', ...told(edit)]),
        ...[...late.values()].map((edit) => ['late', ...told(edit)]),
      ]),
      'The history is not what the model holds',
    );
  }
}

async function checkNothingDoubled(
  { context: { db } }: Host,
  audit: AuditDetail,
  model: Model,
): Promise<void> {
  const entries = await db
    .selectFrom('logEntries')
    .select('action')
    .where('auditId', '=', audit.id)
    .execute();
  const notices = await db.selectFrom('notices').select('kind').where('auditId', '=', audit.id).execute();
  const logged = (action: string) => entries.filter((entry) => entry.action === action).length;
  const noticed = (kind: string) => notices.filter((notice) => notice.kind === kind).length;
  assert.deepEqual(
    [logged('started'), logged('section_submitted'), logged('step_taken'), noticed('issue_raised')],
    [Number(Boolean(model.startedBy)), model.sealed.size, Number(model.isSubmitted), model.issues.size],
    'Something was logged or announced twice, or never',
  );
}

/** The server holds what the model holds, once each, with every file whole and the right score. */
export async function checkServer(host: Host, audit: AuditDetail, model: Model): Promise<void> {
  checkAnswers(audit, model);
  await checkNothingDoubled(host, audit, model);
  assert.deepEqual(
    sorted(
      audit.issues.map(({ id, status, responses }) => [id, status, sorted(responses.map((one) => one.id))]),
    ),
    sorted([...model.issues].map(([id, { status, responseIds }]) => [id, status, sorted(responseIds)])),
    'The issues are not those of the model',
  );
  const evidence = allEvidenceOf(audit);
  assert.deepEqual(
    sorted(evidence.map(({ id, questionId, late }) => [id, questionId, late])),
    sorted([...model.evidence].map(([id, { questionId, late }]) => [id, questionId, late])),
    'The evidence is not that of the model',
  );
  for (const item of evidence) {
    assert.ok(item.remoteKey, 'A file never arrived');
    assert.equal(
      sha256(fs.readFileSync(filePath(host.context, item.remoteKey))),
      item.sha256,
      'A file is damaged',
    );
  }
  const { score, grade, criticalFailures } = audit;
  const unscored = { score: null, grade: null, criticalFailures: null };
  assert.deepEqual(
    { score, grade, criticalFailures },
    model.isAllSealed ? expectedScore(model.questions, model.valueOf) : unscored,
    'The score is wrong',
  );
}
