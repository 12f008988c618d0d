import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isValidValue } from '@/domain/answers';
import { readTypedNumber } from '@/domain/typedNumber';
import { holds } from './support';

test.each([
  ['3,5', ',', '3.5'],
  ['3.5', ',', '3.5'],
  ['3,5', '.', '3.5'],
  ['٣٫٥', '٫', '3.5'],
  ['३.५', '.', '3.5'],
  ['0', '.', '0'],
  [',5', ',', '0.5'],
  ['−18', '.', '-18'],
  ['1,234', '.', '1234'],
  ['1,234', ',', '1.234'],
  ['0,125', '.', '0.125'],
  ['12,34,567.5', '.', '1234567.5'],
  ['   ', '.', null],
  ['-', '.', undefined],
  ['1.2.3', '.', undefined],
  ['12 kg', '.', undefined],
])('%j, where decimals follow %j, is %j', (typed, mark, expected) => {
  expect(readTypedNumber(typed, mark)).toBe(expected);
});

test.each(['en-US', 'de-DE', 'de-CH', 'fr-FR', 'sv-SE', 'en-IN', 'ar-EG', 'fa-IR', 'mr-IN', 'bn-BD'])(
  'a number written as in %s is read back, grouped or not',
  (locale) => {
    const formats = [true, false].map((useGrouping) => new Intl.NumberFormat(locale, { useGrouping }));
    const mark = formats[0].formatToParts(1.5).find(({ type }) => type === 'decimal').value;
    const numbers = fc
      .tuple(fc.integer(), fc.constantFrom(1, 10, 1000))
      .map(([whole, scale]) => whole / scale);
    holds(
      fc.property(numbers, (number) =>
        formats.every((format) => readTypedNumber(format.format(number), mark) === String(number)),
      ),
    );
  },
);

test('whatever is understood is a value that the server takes', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0159.,-+ ٫٣e'), maxLength: 8 });
  holds(
    fc.property(typed, fc.constantFrom('.', ','), (text, mark) =>
      isValidValue('number', readTypedNumber(text, mark) ?? null),
    ),
    3_000,
  );
});
