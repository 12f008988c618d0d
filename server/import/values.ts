import type { RiskGrade } from '@/domain/schemas/common';
import type { QuestionType } from '@/domain/schemas/template';
import { readTypedNumber } from '@/domain/typedNumber';
import { keyOf, quoted, type Cell } from './table';

export type Reading<Value> = { value: Value } | { fault: string };

const spelledAs =
  <Value>(spellings: [Value, RegExp][], choices: string) =>
  (cell: Cell): Reading<Value> => {
    // Punctuation is ignored in words only: 1.5 is not "1-5", and -1 is not "1".
    const key = /\p{L}/u.test(String(cell)) ? keyOf(cell) : String(cell).replace(/[\s\ufe0f]/g, '');
    const value = spellings.find(([, pattern]) => pattern.test(key))?.[0];
    return value === undefined ? { fault: `${quoted(cell)} is not ${choices}.` } : { value };
  };

export const readType = spelledAs<QuestionType>(
  [
    ['yesno', /^((yes(or)?no|yn|passfail|truefalse)(na)?|bool(ean)?|checkbox)$/],
    ['rating', /^((rating|rate|scale|ratingscale|stars?)(15|1to5)?|1to5|15(rating|scale)|1[-–]5)$/],
    ['number', /^(num(ber|eric)?|integer|decimal|measurement)$/],
    ['text', /^((free|long|short|open)?text|comment|string)$/],
  ],
  'Yes/No, Rating, Number or Text',
);

export const readRisk = spelledAs<RiskGrade>(
  [
    ['low', /^(l|low|minor)(risk)?$/],
    ['medium', /^(m|med|medium|moderate)(risk)?$/],
    ['high', /^(h|high|major)(risk)?$/],
    ['critical', /^(crit|critical|veryhigh|severe|extreme)(risk)?$/],
  ],
  'Low, Medium, High or Critical',
);

export const isTick = (cell: Cell): boolean => /^[x✓✔☑✅]\ufe0f?$/iu.test(String(cell));

const readYesOrNo = spelledAs<boolean>(
  [
    [true, /^(y|yes|t|true|1|required|mandatory|ja|wahr|oui|vrai|s[iíì])$/],
    [false, /^(n|no|f|false|0|optional|notrequired|none|nein|falsch|non|faux|[-–—☐])$/],
  ],
  'Yes or No',
);

export const readFlag = (cell: Cell): Reading<boolean> =>
  isTick(cell) ? { value: true } : readYesOrNo(cell);

const readingsOf = (typed: string) => ({
  '.': readTypedNumber(typed, '.'),
  ',': readTypedNumber(typed, ','),
});

/** The decimal mark that a column's plain weights, such as 2,5, agree on. */
function decimalMarkOf(column: Cell[]): '.' | ',' | undefined {
  const marks = new Set(
    column.flatMap(
      (cell) => (typeof cell === 'string' && /^(?:0|\d+(?=.\d\d?$))([.,])\d+$/.exec(cell)?.[1]) || [],
    ),
  );
  return marks.size === 1 ? ([...marks][0] as '.' | ',') : undefined;
}

/** Reads the weights of one column. 1,250 could be two numbers, so the rest of the column must settle it. */
export function weightReader(column: Cell[], delimiter: string | undefined): (cell: Cell) => Reading<number> {
  const columnMark = decimalMarkOf(column);
  return (cell) => {
    if (typeof cell === 'number') return { value: cell };
    const [, typed = '', exponent = '0', percent] =
      /^(.*?)(?:e([-+]?\d+))?(%)?$/is.exec(cell.normalize('NFKC')) ?? [];
    const readings = typed.length > 40 || /\d\s+(?!\d{3}\b)\d/.test(typed) ? undefined : readingsOf(typed);
    // Where commas part the cells, points are decimal.
    const mark = columnMark ?? (delimiter === ',' && !typed.includes(',') ? '.' : undefined);
    const number = readings?.[mark ?? '.'];
    if (number == null) return { fault: `${quoted(cell)} is not a number.` };
    if (!mark && readings?.[','] !== number) {
      const [one, other] = [Number(number), Number(readings?.[','])].sort((a, b) => a - b);
      return {
        fault: `${quoted(cell)} could be ${one} or ${other}. Write it as ${one?.toFixed(4)} or ${other}.`,
      };
    }
    return { value: Number(`${number}e${Number(exponent) - (percent ? 2 : 0)}`) };
  };
}
