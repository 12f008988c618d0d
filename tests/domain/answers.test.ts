import fc from 'fast-check';
import { expect, test } from 'vitest';
import { indexAnswers, isValidValue, resumeQuestion } from '@/domain/answers';
import { belongsInHistory, editTime, supersedes } from '@/domain/conflicts';
import { isoTime } from '@/domain/dates';
import {
  condense,
  linesOf,
  mergePacked,
  packAnswer,
  unpackAnswers,
  unpackValues,
} from '@/domain/packedAnswers';
import { holds, question } from './support';
import { standingIn } from '../support/packed';

const questions = Array.from({ length: 120 }, (_, at) => question(`q${at}`));
const time = fc.integer({ min: 0, max: 4e12 }).map(isoTime);
const words = fc.option(
  fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('', '0', 'a\nb', '",[\u2028')),
  { freq: 2 },
);
const amount = fc.option(
  fc.oneof(
    fc.constant(0),
    fc.integer({ min: 1, max: 90e6 }).map((n) => n / 1e6),
  ),
  { freq: 2 },
);
const said = { value: words, remark: words, answeredBy: fc.uuid(), answeredAt: time };
const answer = fc.record({
  ...said,
  questionId: fc.constantFrom('q0', 'q1', 'q10', 'q11', 'q119'),
  issueDismissed: fc.boolean(),
  locationSource: fc.constantFrom('live', 'cached', 'none'),
  site: fc.constantFrom('on', 'off', 'unverified'),
  lat: amount,
  lng: amount,
  accuracyM: amount,
  distanceM: amount,
  fixedAt: fc.option(time),
  mocked: fc.boolean(),
  history: fc.array(fc.record({ ...said, why: fc.constantFrom('conflict', 'late') }), { maxLength: 2 }),
});
const answers = fc.array(answer, { maxLength: 6 });
const linesFor = (list) => list.map((one) => packAnswer(one, Number(one.questionId.slice(1))));
const lastOfEach = (list) =>
  questions.flatMap(({ id }) => list.findLast((one) => one.questionId === id) ?? []);

test('packed answers come back as they were', () => {
  holds(fc.property(answers, (list) => void expect(unpackAnswers(linesFor(list), questions)).toEqual(list)));
});

test('condensing keeps the last answer to each question, whole, in one line', () => {
  holds(
    fc.property(answers, (list) => {
      const lines = linesOf(condense(linesFor(list)));
      expect(lines).toHaveLength(Math.min(list.length, 1));
      expect(unpackAnswers(lines, questions)).toEqual(lastOfEach(list));
    }),
  );
});

test('the values that are scored are those of the answers', () => {
  holds(
    fc.property(answers, (list) => {
      const values = list.map(({ questionId, value, issueDismissed }) => [
        questionId,
        { value, issueDismissed },
      ]);
      expect(unpackValues(linesFor(list), questions)).toEqual(Object.fromEntries(values));
    }),
  );
});

test('a merge can be repeated', () => {
  holds(
    fc.property(answers, answers, (held, changed) => {
      const change = condense(linesFor(changed));
      const twice = mergePacked(mergePacked(condense(linesFor(held)), change), change);
      expect(standingIn(twice, questions)).toEqual(lastOfEach([...held, ...changed]));
    }),
  );
});

test('any number of merges replace the changed answers, keep the rest, and stay short', () => {
  holds(
    fc.property(fc.array(answers, { minLength: 150, maxLength: 250 }), (changes) => {
      const merged = changes.reduce((held, changed) => mergePacked(held, condense(linesFor(changed))), '');
      expect(standingIn(merged, questions)).toEqual(lastOfEach(changes.flat()));
      expect(linesOf(merged).length).toBeLessThanOrEqual(100);
    }),
    10,
  );
});

const edit = (deviceId: string) =>
  fc.record({ deviceId: fc.constant(deviceId), seq: fc.nat(3), answeredAt: fc.nat(3) });

test('between devices the newest wins, then the greater id, whichever arrives first', () => {
  holds(
    fc.property(edit('a'), edit('b'), (a, b) => {
      expect([supersedes(a, b), supersedes(b, a)]).toEqual([
        a.answeredAt > b.answeredAt,
        a.answeredAt <= b.answeredAt,
      ]);
    }),
  );
});

test("one device's edits follow their sequence whatever its clock says, and a replay loses", () => {
  holds(fc.property(edit('a'), edit('a'), (one, other) => supersedes(one, other) === one.seq > other.seq));
});

test('an edit is stamped later than the value that it replaces', () => {
  holds(
    fc.property(fc.nat(), time, (now, answeredAt) => editTime(now, { answeredAt }) > Date.parse(answeredAt)),
  );
});

test('a losing edit is kept only if it says something else', () => {
  const winner = { value: 'yes', remark: 'Seen' };
  const losers = [
    winner,
    { value: 'yes', remark: null },
    { value: 'no', remark: 'Seen' },
    { value: 'yes', remark: 'Ajar' },
  ];
  expect(losers.map((loser) => belongsInHistory(loser, winner))).toEqual([false, false, true, true]);
});

test.each([
  ['yesno', ['yes', 'no', 'na'], ['', 'Yes', 'yes\n', '1']],
  ['rating', ['1', '5'], ['', 'na', '0', '6', '2.5', '11']],
  ['number', ['0', '-3.5'], ['', '3,5', '1e3', '.5']],
] as const)('a %s question takes only its own values', (type, valid, invalid) => {
  expect([...valid, ...invalid].filter((value) => isValidValue(type, value))).toEqual(valid);
});

test('the runner resumes at the first unanswered question after the last one touched, going round', () => {
  const touched = (id: string, at: number) => ({
    questionId: id,
    value: 'na',
    answeredBy: 'me',
    answeredAt: isoTime(at),
  });
  const resumed = (...list) => resumeQuestion(questions.slice(0, 4), indexAnswers(list), 'me')?.id;
  expect([resumed(), resumed(touched('q1', 1)), resumed(touched('q1', 1), touched('q3', 2))]).toEqual([
    'q0',
    'q2',
    'q0',
  ]);
});
