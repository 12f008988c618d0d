import { Problem } from '@/domain/problems';

// Keeps the widest row's parameters under SQLite's limit of 32,766 a statement.
const ROWS_PER_STATEMENT = 1000;

/** Runs a statement for each slice of the rows, and none for no rows. */
export async function inSlices<Row>(
  rows: readonly Row[],
  statementFor: (slice: Row[]) => { execute(): Promise<unknown> },
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await statementFor(rows.slice(start, start + ROWS_PER_STATEMENT)).execute();
  }
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Problem('not_found');
  return row;
}

/** A create that names a stored id is a repeat if the record is the caller's, and a clash if not. */
export function isRepeat<Row>(stored: Row | undefined, isOwn: (row: Row) => boolean): stored is Row {
  if (stored !== undefined && !isOwn(stored))
    throw new Problem('already_taken', 'This id is already in use.');
  return stored !== undefined;
}
