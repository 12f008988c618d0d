import fc from 'fast-check';
import { expect, test } from 'vitest';
import { defaultGradeBands, defaultRiskMultipliers, gradeFor, scoreOf, unitGradeOf } from '@/domain/scoring';
import { holds, question } from './support';

// The model takes weights as typed, in whole millionths, and finds the rounded score by search, not division.

const typed = (millionths: number) => Number(`${millionths}e-6`);
const factor = fc.oneof(
  fc.integer({ min: 1, max: 30 }).map((tenths) => tenths * 100_000),
  fc.integer({ min: 1, max: 1e12 }),
);
const risk = fc.constantFrom('low', 'medium', 'high', 'critical');
const answered = fc.constantFrom(
  ...['yes', 'no', 'na', null].map((value) => ({ type: 'yesno', value })),
  ...['1', '2', '3', '4', '5', 'na', null].map((value) => ({ type: 'rating', value })),
  { type: 'number', value: '5' },
  { type: 'text', value: 'no' },
);
const item = fc
  .tuple(answered, risk, factor)
  .map(([given, riskGrade, weight]) => ({ ...given, riskGrade, weight }));
const items = fc.array(item, { maxLength: 40, size: 'max' });
const multipliers = fc.record({ low: factor, medium: factor, high: factor, critical: factor });
const STANDARD = { low: 1e6, medium: 2e6, high: 3e6, critical: 5e6 };
const PERCENT = {
  'yesno yes': 100n,
  'yesno no': 0n,
  'rating 1': 0n,
  'rating 2': 25n,
  'rating 3': 50n,
  'rating 4': 75n,
  'rating 5': 100n,
};

function modelTenths(list, factors): number | null {
  let [earned, possible] = [0n, 0n];
  for (const { type, value, riskGrade, weight } of list) {
    const percent = PERCENT[`${type} ${value}`];
    if (percent === undefined) continue;
    earned += percent * BigInt(weight) * BigInt(factors[riskGrade]);
    possible += BigInt(weight) * BigInt(factors[riskGrade]);
  }
  if (possible === 0n) return null;
  let tenths = 0n;
  while (20n * earned >= (2n * tenths + 1n) * possible) tenths += 1n;
  return Number(tenths);
}

const modelGrade = (tenths: number | null) =>
  tenths === null ? null : tenths >= 850 ? 'A' : tenths >= 700 ? 'B' : tenths >= 500 ? 'C' : 'D';

const score = (list, factors = STANDARD) =>
  scoreOf(
    list.map(({ type, riskGrade, weight }, at) =>
      question(`q${at}`, { type, riskGrade, weight: typed(weight) }),
    ),
    Object.fromEntries(list.map(({ value }, at) => [`q${at}`, { value }])),
    {
      gradeBands: defaultGradeBands,
      riskMultipliers: Object.fromEntries(
        Object.entries(factors).map(([name, value]) => [name, typed(value)]),
      ),
    },
  );

const yesNo = (value: string, weight = 1e6, riskGrade = 'low') => ({
  type: 'yesno',
  value,
  weight,
  riskGrade,
});

test('score, grade and critical failures equal the exact model', () => {
  holds(
    fc.property(items, multipliers, (list, factors) => {
      const tenths = modelTenths(list, factors);
      expect(score(list, factors)).toEqual({
        score: tenths === null ? null : Number(`${tenths}e-1`),
        grade: modelGrade(tenths),
        criticalFailures: list.filter(
          (one) => `${one.type} ${one.value} ${one.riskGrade}` === 'yesno no critical',
        ).length,
      });
    }),
    2_000,
  );
});

test('an exact half rounds up and a hair less rounds down, at every tenth and any scale', () => {
  const scales = fc.sample(fc.integer({ min: 1, max: 1e8 }), { seed: 1, numRuns: 1000 });
  scales.forEach((scale, tenths) => {
    const [passed, failed] = [(2 * tenths + 1) * scale, (1999 - 2 * tenths) * scale];
    expect(score([yesNo('yes', passed), yesNo('no', failed)])).toMatchObject({
      score: (tenths + 1) / 10,
      grade: modelGrade(tenths + 1),
    });
    expect(score([yesNo('yes', passed), yesNo('no', failed + 1)])).toMatchObject({
      score: tenths / 10,
      grade: modelGrade(tenths),
    });
  });
});

test('the order of the questions changes nothing', () => {
  const orders = items.chain((list) =>
    fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
  );
  holds(fc.property(orders, ([list, shuffled]) => void expect(score(shuffled)).toEqual(score(list))));
});

test('with only NA, unanswered, number and text questions there is no score', () => {
  const unscored = items.map((list) => list.filter(({ type, value }) => !(`${type} ${value}` in PERCENT)));
  holds(
    fc.property(
      unscored,
      (list) => void expect(score(list)).toEqual({ score: null, grade: null, criticalFailures: 0 }),
    ),
  );
});

test.each([
  ['a low yes and a critical no', [yesNo('yes'), yesNo('no', 1e6, 'critical')], 16.7, 'D'],
  ['84.95', [yesNo('yes', 849_500), yesNo('no', 150_500)], 85, 'A'],
  [
    'one critical no among 179 low passes',
    [...Array(179).fill(yesNo('yes')), yesNo('no', 1e6, 'critical')],
    97.3,
    'A',
  ],
])('%s is scored as documented', (_, list, expected, grade) => {
  expect(defaultRiskMultipliers).toEqual({ low: 1, medium: 2, high: 3, critical: 5 });
  expect(score(list)).toMatchObject({ score: expected, grade });
});

test('a band starts exactly at its minimum, in whatever order the bands are listed', () => {
  const bands = (min: number) => [
    { grade: 'Fail', min: 0 },
    { grade: 'Pass', min },
  ];
  for (let tenths = 1; tenths <= 1000; tenths++) {
    const edge = bands(Number(`${tenths}e-1`));
    expect([gradeFor(tenths / 10, edge), gradeFor((tenths - 1) / 10, edge)]).toEqual(['Pass', 'Fail']);
  }
});

test("a unit's grade is the mean of its newest four scores, rounded half up", () => {
  holds(
    fc.property(fc.array(fc.integer({ min: 0, max: 1000 }), { maxLength: 7 }), (all) => {
      const four = all.slice(0, 4);
      const sum = four.reduce((total, tenths) => total + tenths, 0);
      const tenths = four.length
        ? Math.floor(sum / four.length) + Number(2 * (sum % four.length) >= four.length)
        : null;
      expect(
        unitGradeOf(
          all.map((one) => ({ score: one / 10, criticalFailures: 1 })),
          defaultGradeBands,
        ),
      ).toEqual({
        score: tenths === null ? null : tenths / 10,
        grade: modelGrade(tenths),
        auditCount: four.length,
        criticalFailures: four.length,
      });
    }),
  );
});
