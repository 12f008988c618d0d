import { isoTime } from './dates';
import type { Answer, HistoryEntry } from './schemas/answer';
import type { Place } from './schemas/location';
import type { Question } from './schemas/template';

/**
 * Answers travel in the pull, and rest on the phone, as lines of JSON arrays. The server keeps each
 * line ready and the phone parses none until the audit is opened, which is what makes a pull quick.
 */
type Line = [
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

/** `position` is the question's place in its template version, from 0. */
export function packAnswer(answer: Answer, position: number): string {
  const answeredAt = Date.parse(answer.answeredAt);
  const line: Line = [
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
  while (line.at(-1) === null) line.pop();
  return JSON.stringify(line);
}

export const linesOf = (packed: string): string[] => (packed === '' ? [] : packed.split('\n'));

export function unpackAnswer(line: string, questions: readonly Question[]): Answer {
  const [position, value, answeredBy, answeredAt, locationSource, site, ...rest] = JSON.parse(line) as Line;
  const [lat, lng, accuracyM, fixAgeMs, distanceM, remark, issueDismissed, mocked, history] = rest;
  const question = questions[position];
  if (!question) throw new RangeError(`The checklist has no question at position ${position}.`);
  return {
    questionId: question.id,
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
}

export function mergePacked(held: string, changed: string): string {
  const byPosition = new Map<string, string>();
  for (const line of [...linesOf(held), ...linesOf(changed)]) {
    byPosition.set(line.slice(1, line.indexOf(',')), line);
  }
  return [...byPosition.values()].join('\n');
}
