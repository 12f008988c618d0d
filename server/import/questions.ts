import { importFields, questionInput, type ImportField, type QuestionInput } from '@/domain/schemas/template';
import type { Columns } from './header';
import { isFilled, quoted, type Cell, type Row } from './table';
import { isTick, readFlag, readRisk, readType, weightReader, type Reading } from './values';

export type Attribute = Exclude<ImportField, 'section' | 'text'>;
export const attributes = importFields.filter(
  (field): field is Attribute => field !== 'section' && field !== 'text',
);

export const cellOf = (row: Row, column: number | undefined): Cell =>
  column === undefined ? '' : (row.cells[column] ?? '');

type RowReading = { question: QuestionInput; defaulted: Attribute[] } | { faults: string[] };

/** Reads one row as a question. Whole columns are looked at first, for what one cell cannot tell. */
export function questionReader(
  rows: Row[],
  header: Row,
  columns: Columns,
  delimiter: string | undefined,
): (row: Row) => RowReading {
  const columnOf = (field: Attribute) => rows.map((row) => cellOf(row, columns[field])).filter(isFilled);
  const readers: Record<Attribute, (cell: Cell) => Reading<unknown>> = {
    type: readType,
    riskGrade: readRisk,
    weight: weightReader(columnOf('weight'), delimiter),
    mandatory: readFlag,
    evidenceRequired: readFlag,
  };
  const marks = columnOf('mandatory');
  // Where the mandatory questions are ticked, an empty cell means no.
  const unticked = marks.length > 0 && marks.every(isTick) ? { mandatory: false } : {};
  const inColumn = (field: ImportField, fault: string) => `${cellOf(header, columns[field])}: ${fault}`;

  return (row) => {
    const text = String(cellOf(row, columns.text));
    const fields: Partial<Record<ImportField, unknown>> = { text, ...unticked };
    const faults: string[] = [];
    // A column of numbering taken for the questions, or a formula's error, would otherwise import.
    if (text !== '' && (!/\p{L}/u.test(text) || /^#[A-Z/0]+[!?]?$/.test(text))) {
      faults.push(inColumn('text', `${quoted(text)} is not a question.`));
    }
    for (const field of attributes) {
      const cell = cellOf(row, columns[field]);
      if (!isFilled(cell)) continue;
      const reading = readers[field](cell);
      if ('fault' in reading) faults.push(inColumn(field, reading.fault));
      else fields[field] = reading.value;
    }
    const { data, error } = questionInput.safeParse(fields);
    for (const issue of error?.issues ?? [])
      faults.push(inColumn(issue.path[0] as ImportField, issue.message));
    if (!data || faults.length > 0) return { faults };
    return { question: data, defaulted: attributes.filter((field) => fields[field] === undefined) };
  };
}
