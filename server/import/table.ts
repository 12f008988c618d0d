/** A number is one that the workbook stored as such; everything else is trimmed text. */
export type Cell = string | number;

export interface Row {
  /** As a spreadsheet shows it, from 1. */
  number: number;
  cells: Cell[];
  /** Why the row's cells cannot be trusted. */
  fault?: string;
}

/** Merged cells. Rows count from 1 and columns from 0, as `Row` does. */
export interface Merge {
  top: number;
  bottom: number;
  left: number;
  right: number;
}

/** A sheet or a CSV file, without its empty rows. */
export interface Table {
  name: string;
  rows: Row[];
  merges: Merge[];
  /** Absent in a workbook. */
  delimiter?: string;
}

export const isFilled = (cell: Cell | undefined): cell is Cell => cell !== undefined && cell !== '';

/** What is left of a heading or a value once case, spacing and punctuation are ignored. */
export const keyOf = (cell: Cell): string =>
  String(cell)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

export function quoted(cell: Cell): string {
  const characters = [...String(cell).slice(0, 200)];
  return `"${characters.slice(0, 60).join('')}${characters.length > 60 ? '…' : ''}"`;
}
