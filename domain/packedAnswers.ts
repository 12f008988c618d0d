import { type Column, toColumns, toRows } from './columns';
import { isoTime } from './dates';
import type { Answer, HistoryEntry } from './schemas/answer';
import type { Place } from './schemas/location';
import type { Question } from './schemas/template';

/**
 * Packed answers are lines of JSON, each a table of these rows; a later row replaces an earlier one of
 * its position. The server stores a line for each answer and sends one for each audit, and the phone
 * parses none until the audit is opened.
 */
type Row = [
  position: number,
  value: string | null,
  answeredBy: string,
  answeredAt: number,
  locationSource: Place['locationSource'],
  site: Place['site'],
  lat?: number | null,
  lng?: number | null,
  accuracyM?: number | null,
  fixAgeMs?: number | null,
  distanceM?: number | null,
  remark?: string | null,
  issueDismissed?: true | null,
  mocked?: true | null,
  history?: HistoryEntry[] | null,
];

const LINES_BEFORE_CONDENSING = 100;

/** `position` is the question's place in its template version, from 0. */
export function packAnswer(answer: Answer, position: number): string {
  const answeredAt = Date.parse(answer.answeredAt);
  const row: Row = [
    position,
    answer.value,
    answer.answeredBy,
    answeredAt,
    answer.locationSource,
    answer.site,
    answer.lat,
    answer.lng,
    answer.accuracyM,
    answer.fixedAt === null ? null : answeredAt - Date.parse(answer.fixedAt),
    answer.distanceM,
    answer.remark,
    answer.issueDismissed || null,
    answer.mocked || null,
    answer.history.length > 0 ? answer.history : null,
  ];
  while (row.at(-1) === null) row.pop();
  return JSON.stringify(row);
}

export const linesOf = (packed: string): string[] => packed.split('\n').filter(Boolean);

function rowsOf(lines: readonly string[]): Row[] {
  const rows = [];
  for (const table of JSON.parse(`[${lines.join()}]`) as Column[][]) {
    for (const row of toRows(table)) rows.push(row);
  }
  return rows as Row[];
}

function questionIdAt(questions: readonly Question[], position: number): string {
  const question = questions[position];
  if (!question) throw new RangeError(`The checklist has no question at position ${position}.`);
  return question.id;
}

export const unpackAnswers = (lines: readonly string[], questions: readonly Question[]): Answer[] =>
  rowsOf(lines).map(([position, value, answeredBy, answeredAt, locationSource, site, ...rest]) => {
    const [lat, lng, accuracyM, fixAgeMs, distanceM, remark, issueDismissed, mocked, history] = rest;
    return {
      questionId: questionIdAt(questions, position),
      value,
      remark: remark ?? null,
      issueDismissed: issueDismissed ?? false,
      answeredBy,
      answeredAt: isoTime(answeredAt),
      locationSource,
      lat: lat ?? null,
      lng: lng ?? null,
      accuracyM: accuracyM ?? null,
      fixedAt: fixAgeMs == null ? null : isoTime(answeredAt - fixAgeMs),
      mocked: mocked ?? false,
      site,
      distanceM: distanceM ?? null,
      history: history ?? [],
    };
  });

/** For a line that `packAnswer` wrote. */
export const unpackAnswer = (line: string, questions: readonly Question[]): Answer =>
  unpackAnswers([line], questions)[0] as Answer;

/** Only what the gates and the score read, by question id. Writing out the times is most of unpacking. */
export function unpackValues(lines: readonly string[], questions: readonly Question[]) {
  const values: Record<string, Pick<Answer, 'value' | 'issueDismissed'> | undefined> = {};
  for (const { 0: position, 1: value, 12: issueDismissed } of rowsOf(lines)) {
    values[questionIdAt(questions, position)] = { value, issueDismissed: issueDismissed ?? false };
  }
  return values;
}

/** The last answer to each question, as one line. */
export function condense(lines: readonly string[]): string {
  if (lines.length <= 1) return lines.join();
  const byPosition: Row[] = [];
  for (const row of rowsOf(lines)) byPosition[row[0]] = row;
  return JSON.stringify(toColumns(Object.values(byPosition)));
}

/** Changes are added as lines of their own, so that an open audit has only those to parse. */
export function mergePacked(held: string, changed: string): string {
  const lines = [...linesOf(held), ...linesOf(changed)];
  return lines.length > LINES_BEFORE_CONDENSING ? condense(lines) : lines.join('\n');
}
