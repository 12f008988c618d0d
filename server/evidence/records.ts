import { Problem } from '@/domain/problems';
import type { EvidenceInput } from '@/domain/schemas/evidence';
import { refusal, type Tally, type Worksite } from '../answers/items';
import { lockFor } from '../audits/access';
import { receiveStamp } from '../audits/stamps';
import type { Change } from '../db/change';
import { inSlices } from '../db/rows';
import { unitById } from '../units/store';
import type { EvidenceRow } from './store';

const ID_TAKEN = 'This id belongs to other evidence.';

type Home = Pick<EvidenceRow, 'auditId' | 'sectionId' | 'questionId' | 'issueId' | 'responseId' | 'late'>;

function toRow(change: Change, input: EvidenceInput, unit: Worksite['unit'], home: Home): EvidenceRow {
  const { id, kind, mimeType, sizeBytes, sha256, durationS = null } = input;
  const { at, place } = receiveStamp(change, input, input.capturedAt, unit);
  return {
    ...{ id, kind, mimeType, sizeBytes, sha256, durationS },
    ...home,
    orgId: change.caller.orgId,
    capturedAt: at,
    capturedBy: change.caller.id,
    place: JSON.stringify(place),
    uploaded: 0,
  };
}

const insertRows = ({ db }: Change, rows: EvidenceRow[]) =>
  inSlices(rows, (slice) => db.insertInto('evidence').values(slice));

/** Each record once, leaving out those that their author has deleted, with what is stored under its id. */
async function matchStored({ db, caller }: Change, inputs: readonly EvidenceInput[]) {
  if (inputs.length === 0) return [];
  const byId = new Map(inputs.map((input) => [input.id, input]));
  const ids = [...byId.keys()];
  const deleted = db.selectFrom('evidenceTombstones').select('id').where('userId', '=', caller.id);
  for (const { id } of await deleted.where('id', 'in', ids).execute()) byId.delete(id);
  const rows = await db.selectFrom('evidence').selectAll().where('id', 'in', ids).execute();
  const stored = new Map(rows.map((row) => [row.id, row]));
  return [...byId.values()].map((input) => ({ input, stored: stored.get(input.id) }));
}

const isSameRecord = (a: EvidenceRow, b: EvidenceRow) =>
  (['auditId', 'questionId', 'issueId', 'capturedBy', 'sha256'] as const).every((key) => a[key] === b[key]);

/** Takes the records of an answer batch. One that cannot be applied is kept as late work. */
export async function takeRecords(
  change: Change,
  { audit, checklist, unit }: Worksite,
  inputs: readonly EvidenceInput[],
): Promise<Tally> {
  const added: EvidenceRow[] = [];
  const noLongerLate: string[] = [];
  const refused: Tally['refused'] = [];

  for (const { input, stored } of await matchStored(change, inputs)) {
    const { id: evidenceId, questionId = null } = input;
    const sectionId = questionId === null ? null : checklist.byId.get(questionId)?.sectionId;
    if (sectionId === undefined) {
      refused.push(refusal({ evidenceId }, 'unknown_question'));
      continue;
    }
    const lock = lockFor(audit, sectionId, change.caller);
    const home = {
      auditId: audit.id,
      sectionId,
      questionId,
      issueId: null,
      responseId: null,
      late: lock ? 1 : 0,
    };
    const row = toRow(change, input, unit, home);
    if (stored && !isSameRecord(stored, row)) {
      refused.push(refusal({ evidenceId }, 'invalid_value', { detail: ID_TAKEN }));
      continue;
    }
    if (stored && !stored.late) continue;
    if (lock) refused.push(refusal({ evidenceId }, lock, { kept: true }));
    if (!stored) added.push(row);
    else if (!lock) noLongerLate.push(evidenceId);
  }

  await insertRows(change, added);
  await inSlices(noLongerLate, (ids) =>
    change.db.updateTable('evidence').set({ late: 0 }).where('id', 'in', ids),
  );
  const late = added.filter((row) => row.late).length;
  return { applied: added.length - late + noLongerLate.length, late, refused };
}

/** Stores the evidence of a new issue, or of a new response to one. */
export async function attachRecords(
  change: Change,
  issue: { id: string; auditId: string; unitId: string },
  responseId: string | null,
  inputs: readonly EvidenceInput[] = [],
): Promise<void> {
  const matches = await matchStored(change, inputs);
  if (matches.length === 0) return;
  if (matches.some(({ stored }) => stored)) throw new Problem('invalid_value', `evidence: ${ID_TAKEN}`);
  const unit = await unitById(change.db, change.caller.orgId, issue.unitId);
  const home = {
    auditId: issue.auditId,
    sectionId: null,
    questionId: null,
    issueId: issue.id,
    responseId,
    late: 0,
  };
  await insertRows(
    change,
    matches.map(({ input }) => toRow(change, input, unit, home)),
  );
}
