import type { Columns } from './header';
import { isFilled, keyOf, type Merge, type Row } from './table';

// How people lay a checklist out for the eye: repeated headers, totals, merged cells and section banners.

/** A header is often repeated at the top of each printed page. */
const repeats = (row: Row, header: Row, columns: Columns) =>
  Object.values(columns).every(
    (column) => keyOf(row.cells[column] ?? '') === keyOf(header.cells[column] ?? ''),
  );

/** A sum of the weights would otherwise outweigh every question. A question called "Total" has a type or a risk. */
function isTotal({ cells }: Row, columns: Columns): boolean {
  const label = cells[columns.text] || cells.find(isFilled);
  const isDescribed = [columns.type, columns.riskGrade].some((column) => isFilled(cells[column ?? -1]));
  return !isDescribed && /^((sub|grand|section)?totals?(weight|points|score)?|sum)$/.test(keyOf(label ?? ''));
}

export const rowsBelow = (header: Row, rows: Row[], columns: Columns): Row[] =>
  rows.filter(
    (row) => row.number > header.number && !repeats(row, header, columns) && !isTotal(row, columns),
  );

/** Gives each question the value of a cell that is merged down beside it. */
export function fillMergedCells(rows: Row[], merges: Merge[], columns: Columns): void {
  const positionOf = new Map(rows.map((row, position) => [row.number, position]));
  for (const { top, bottom, left } of merges) {
    const start = positionOf.get(top);
    if (start === undefined || left === columns.text) continue;
    const value = rows[start]?.cells[left] ?? '';
    for (let next = start + 1; ; next++) {
      const row = rows[next];
      if (!row || row.number > bottom) break;
      if (isFilled(row.cells[columns.text])) row.cells[left] = value;
    }
  }
}

/** Rows whose one cell is merged across the question column and others: each is a section's title. */
export function bannersOf(rows: Row[], merges: Merge[], header: Row, columns: Columns): Map<Row, string> {
  const spanning = merges.filter(
    ({ left, right }) =>
      left <= columns.text &&
      columns.text <= right &&
      header.cells.slice(left, right + 1).filter(isFilled).length > 1,
  );
  const tops = new Set(spanning.map(({ top }) => top));
  return new Map(
    rows.flatMap((row) => {
      const filled = row.cells.filter(isFilled);
      return tops.has(row.number) && filled.length === 1 ? [[row, String(filled[0])]] : [];
    }),
  );
}
