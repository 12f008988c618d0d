import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toColumns, toRows } from '@/domain/columns';
import { holds } from './support';

const throughJson = (value) => JSON.parse(JSON.stringify(value));

const kindsOfCell = [
  fc.constant('same'),
  fc.boolean(),
  fc.string({ unit: 'binary' }),
  fc.integer({ min: -40, max: 40 }),
  fc.integer({ min: -(2 ** 50), max: 2 ** 50 }),
  fc.maxSafeInteger(),
  fc.integer({ min: -180e6, max: 180e6 }).map((millionths) => millionths / 1e6),
  fc.double({ noNaN: true, noDefaultInfinity: true }),
  fc.oneof(fc.nat(2), fc.constantFrom('0', '1', true)),
  fc.array(fc.record({ width: fc.nat(), codes: fc.string() }), { maxLength: 2 }),
];

const columnOf = (length: number) =>
  fc
    .constantFrom(...kindsOfCell, ...kindsOfCell.map((cell) => fc.option(cell)))
    .chain((cell) => fc.array(cell, { minLength: length, maxLength: length }));

const table = fc
  .uniqueArray(fc.nat(5_000), { minLength: 1, maxLength: 70, size: 'max' })
  .chain((keys) =>
    fc
      .array(columnOf(keys.length), { maxLength: 4 })
      .map((columns) => keys.map((key, row) => [key, ...columns.map((cells) => cells[row])])),
  )
  .map(throughJson);

test('a table comes back exactly, whatever its cells hold', () => {
  holds(
    fc.property(table, (rows) => void expect(toRows(throughJson(toColumns(rows)))).toEqual(rows)),
    1_000,
  );
});

test('a cell that a row lacks comes back as null', () => {
  expect(toRows(toColumns([[0], [1, 'remark']]))).toEqual([
    [0, null],
    [1, 'remark'],
  ]);
});

test('stored tables keep their meaning', () => {
  const stored = [
    { scale: 1, from: 7, base: -1, width: 1, codes: '122' },
    'live',
    { cells: ['yes', 'no'], width: 1, codes: '010' },
    { scale: 1e6, base: -1_500_001, width: 2, codes: '010011' },
  ];
  expect(toRows(stored)).toEqual([
    [7, 'live', 'yes', -1.5],
    [8, 'live', 'no', null],
    [9, 'live', 'yes', -1.499968],
  ]);
});
