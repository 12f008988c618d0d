import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import { findHeader, ROWS_SEARCHED, type NamedColumns } from './header';
import { isFilled, type Row, type Table } from './table';

// The first stands for none, so that a file of one column keeps the commas in its questions.
const delimiters = [Papa.RECORD_SEP, ',', ';', '\t', '|'];
const UNPAIRED_QUOTE = 'A quotation mark is not paired. Inside a quoted cell, write it twice.';

function parse(text: string, delimiter: string, maxRows = Infinity): Row[] {
  const rows: Row[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step: ({ data, errors }, parser) => {
      number += 1;
      const cells = data.map((cell) => cell.trim());
      if (cells.some(isFilled)) rows.push({ number, cells, fault: errors[0] && UNPAIRED_QUOTE });
      if (rows.length >= maxRows) parser.abort();
    },
  });
  return rows;
}

/** Title rows and decimal commas mislead a count of separators, so take the one that gives a header. */
function delimiterOf(text: string, named: NamedColumns): string {
  const ranked = delimiters.map((delimiter) => {
    const header = findHeader(parse(text, delimiter, ROWS_SEARCHED), named);
    return { delimiter, likeness: header?.likeness ?? 0, width: header?.row.cells.length ?? 0 };
  });
  return ranked.reduce((best, next) =>
    (next.likeness - best.likeness || next.width - best.width) > 0 ? next : best,
  ).delimiter;
}

export function readCsv(bytes: Uint8Array, named: NamedColumns): Table {
  // Excel shows no row for a leading "sep=;".
  const text = legacyHookDecode(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(/^sep=.\n/i, '');
  const delimiter = delimiterOf(text, named);
  return { name: '', rows: parse(text, delimiter), merges: [], delimiter };
}

/** Marks rows wider than the header: a separator typed inside a cell has pushed the rest out of place. */
export function markOverflow(rows: Row[], header: Row, delimiter: string): Row[] {
  const width = header.cells.length;
  const allAreWider = rows.every((row) => row.cells.length > width);
  const fault = `This row has more cells than the header. Put quotation marks around a cell that contains ${JSON.stringify(delimiter)}.`;
  return rows.map((row) => {
    const extra = row.cells.slice(width);
    return (allAreWider ? extra.some(isFilled) : extra.length > 0)
      ? { ...row, fault: row.fault ?? fault }
      : row;
  });
}
