// A table written column by column, which is a fraction of the size when rows are much alike.

type Cell = string | number | boolean | null | readonly unknown[];
type Row = readonly (Cell | undefined)[];

/** A code for each row, in base 32, all of one width. */
interface Codes {
  width: number;
  codes: string;
}

/** A code is a place in the list. */
interface Listed extends Codes {
  cells: Cell[];
}

/** Code 0 is null. Any other is `base + code` parts of `scale`; with `from`, since the number before. */
interface Counted extends Codes {
  scale: number;
  from?: number;
  base: number;
}

/** A bare cell is the same in every row, so a table of one row is that row. */
export type Column = Cell | Listed | Counted;

const DIGITS = '0123456789abcdefghijklmnopqrstuv';
const RADIX = DIGITS.length;
// Whole numbers, and coordinates.
const SCALES = [1, 1e6];
// Leaves room for differences of differences to stay exact.
const LARGEST_COUNT = 2 ** 50;

const varies = (column: Column | undefined): column is Listed | Counted =>
  typeof column === 'object' && column !== null && !Array.isArray(column);

function writeCodes(codes: readonly number[], highest: number): Codes {
  const width = highest.toString(RADIX).length;
  const firstPlace = RADIX ** (width - 1);
  let text = '';
  for (const code of codes) {
    for (let place = firstPlace; place >= 1; place /= RADIX)
      text += DIGITS.charAt((code / place) & (RADIX - 1));
  }
  return { width, codes: text };
}

const readCodes = ({ width, codes }: Codes): number[] =>
  Array.from({ length: codes.length / width }, (_, row) =>
    parseInt(codes.slice(row * width, (row + 1) * width), RADIX),
  );

function listed(cells: readonly Cell[]): Listed {
  const places = new Map<Cell, number>();
  const codes = cells.map((cell) => places.get(cell) ?? places.set(cell, places.size).size - 1);
  return { cells: [...places.keys()], ...writeCodes(codes, places.size - 1) };
}

/** Each cell in parts of `scale`, with NaN for null, unless one would not come back exactly. */
function countsOf(cells: readonly Cell[], scale: number): readonly number[] | undefined {
  const counts: number[] = [];
  for (const cell of cells) {
    const count = typeof cell === 'number' ? Math.round(cell * scale) : NaN;
    if (cell !== null && (count / scale !== cell || Math.abs(count) >= LARGEST_COUNT)) return undefined;
    counts.push(count);
  }
  return counts;
}

function rangeOf(numbers: readonly number[]) {
  let least = Infinity;
  let most = -Infinity;
  for (const number of numbers) {
    if (number < least) least = number;
    if (number > most) most = number;
  }
  return { numbers, base: least - 1, size: most - least + 1 };
}

function counted(counts: readonly number[], scale: number): Counted {
  const from = counts.find((count) => !Number.isNaN(count)) ?? 0;
  let before = from;
  const steps: number[] = [];
  for (const count of counts) {
    steps.push(count - before);
    if (!Number.isNaN(count)) before = count;
  }
  const [whole, stepped] = [rangeOf(counts), rangeOf(steps)];
  const { numbers, base, size } = stepped.size < whole.size ? stepped : whole;
  const codes = numbers.map((number) => number - base || 0);
  return { scale, from: numbers === steps ? from : undefined, base, ...writeCodes(codes, size) };
}

function columnOf(cells: readonly Cell[]): Column {
  const [first = null] = cells;
  if (cells.every((cell) => cell === first)) return first;
  for (const scale of SCALES) {
    const counts = countsOf(cells, scale);
    if (counts) return counted(counts, scale);
  }
  return listed(cells);
}

function cellsOf(column: Listed | Counted): (Cell | undefined)[] {
  if ('cells' in column) return readCodes(column).map((code) => column.cells[code]);
  const { scale, from, base } = column;
  let count = from ?? 0;
  return readCodes(column).map((code) => {
    if (code === 0) return null;
    count = (from === undefined ? 0 : count) + base + code;
    return count / scale;
  });
}

/** No two rows may share their first cell. A cell that a row lacks is null. */
export function toColumns(rows: readonly Row[]): Column[] {
  const length = rows.reduce((longest, row) => Math.max(longest, row.length), 0);
  return Array.from({ length }, (_, at) => columnOf(rows.map((row) => row[at] ?? null)));
}

export function toRows(table: readonly Column[]): Row[] {
  if (!varies(table[0])) return [table as Row];
  const varying = table.map((column) => (varies(column) ? cellsOf(column) : undefined));
  return cellsOf(table[0]).map((_, row) =>
    varying.map((cells, at) => (cells ? cells[row] : (table[at] as Cell))),
  );
}
