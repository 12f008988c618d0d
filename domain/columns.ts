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

const RADIX = 32;
// Whole numbers, and coordinates.
const SCALES = [1, 1e6];
// Leaves room for differences of differences to stay exact.
const LARGEST_COUNT = 2 ** 50;

const varies = (column: Column | undefined): column is Listed | Counted =>
  typeof column === 'object' && column !== null && !Array.isArray(column);

function rangeOf(numbers: readonly (number | null)[]): { least: number; size: number } {
  let [least, most] = [Infinity, -Infinity];
  for (const number of numbers) {
    if (number === null) continue;
    least = Math.min(least, number);
    most = Math.max(most, number);
  }
  return { least, size: most - least + 1 };
}

function writeCodes(codes: readonly number[], highest: number): Codes {
  const width = highest.toString(RADIX).length;
  return { width, codes: codes.map((code) => code.toString(RADIX).padStart(width, '0')).join('') };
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

function counted(numbers: readonly (number | null)[], scale: number): Counted {
  const counts = numbers.map((number) => (number === null ? null : Math.round(number * scale)));
  const from = counts.find((count) => count !== null) ?? 0;
  let before = from;
  const steps = counts.map((count) => {
    if (count === null) return null;
    const step = count - before;
    before = count;
    return step;
  });
  const closer = rangeOf(steps).size < rangeOf(counts).size ? steps : counts;
  const { least, size } = rangeOf(closer);
  const base = least - 1;
  const codes = closer.map((number) => (number === null ? 0 : number - base));
  return { scale, from: closer === steps ? from : undefined, base, ...writeCodes(codes, size) };
}

const isCountable = (cell: Cell, scale: number): cell is number | null =>
  cell === null ||
  (typeof cell === 'number' &&
    Math.abs(cell * scale) < LARGEST_COUNT &&
    Math.round(cell * scale) / scale === cell);

function columnOf(cells: readonly Cell[]): Column {
  const [first = null] = cells;
  if (cells.every((cell) => cell === first)) return first;
  for (const scale of SCALES) {
    if (cells.every((cell) => isCountable(cell, scale))) return counted(cells, scale);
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
