import { Problem } from '@/domain/problems';
import { importFields, type ImportField } from '@/domain/schemas/template';
import { importFieldLabels } from '@/domain/wording';
import { isFilled, keyOf, quoted, type Cell, type Row } from './table';

/** Headings chosen by the user. An empty one leaves the field to its default. */
export type NamedColumns = Partial<Record<ImportField, string>>;
export type Columns = Partial<Record<ImportField, number>> & { text: number };

export const ROWS_SEARCHED = 50;

// Each field's sure names, then those that count only when no sure one is there.
const usualNames: Record<ImportField, [sure: RegExp, likely: RegExp]> = {
  section: [/^section(s|name|title)?$/, /^(category|(main|audit)?area|chapter|topic|domain|group|heading)$/],
  text: [
    /^((audit|checklist)?question(s|text)?|check(list)?(item|point)s?)$/,
    /^(text|item|check|control|requirement|criteri(a|on)|description)$/,
  ],
  type: [/^(answer|question|response)type$/, /^type$/],
  riskGrade: [/^risk(grade|level|rating|category)?$/, /^(severity|criticality|priority)$/],
  weight: [/^(question)?weight(s|ing|age)?$/, /^(points|max(imum)?(points|score))$/],
  mandatory: [/^(is)?(mandatory|compulsory)$/, /^(is|answer)?required$/],
  evidenceRequired: [/^(evidence(required|needed)|requires?evidence)$/, /^(evidence|photo(required)?)$/],
};

interface Match {
  columns: number[];
  isSure: boolean;
}

export interface Header {
  row: Row;
  matches: Record<ImportField, Match>;
  /** How much the row looks like a header. */
  likeness: number;
}

const columnsWhere = (cells: Cell[], test: (cell: Cell, column: number) => boolean) =>
  cells.flatMap((cell, column) => (isFilled(cell) && test(cell, column) ? [column] : []));

function columnsNamed(cells: Cell[], name: string): number[] {
  const exact = columnsWhere(cells, (cell) => String(cell) === name);
  return exact.length > 0 || name === '' ? exact : columnsWhere(cells, (cell) => keyOf(cell) === keyOf(name));
}

function asHeader(row: Row, named: NamedColumns): Header {
  const taken = Object.values(named).flatMap((name) => columnsNamed(row.cells, name));
  // "Weight (1-5)" is the weight.
  const keys = row.cells.map((cell) =>
    keyOf(
      String(cell)
        .slice(0, 200)
        .replace(/\(.*\)|\[.*\]/s, ''),
    ),
  );
  const matchOf = (field: ImportField): Match => {
    const name = named[field];
    if (name !== undefined) return { columns: columnsNamed(row.cells, name), isSure: true };
    const [sure = [], likely = []] = usualNames[field].map((pattern) =>
      columnsWhere(keys, (key, column) => pattern.test(String(key)) && !taken.includes(column)),
    );
    return sure.length > 0 ? { columns: sure, isSure: true } : { columns: likely, isSure: false };
  };
  const matches = Object.fromEntries(importFields.map((f) => [f, matchOf(f)])) as Header['matches'];
  const found = importFields.filter((field) => matches[field].columns.length > 0).length;
  const hasSureQuestion = matches.text.isSure && matches.text.columns.length > 0;
  return { row, matches, likeness: found + (hasSureQuestion ? 2 : 0) };
}

const widthOf = (row: Row) => row.cells.filter(isFilled).length;

/** The likeliest header among the first rows: titles and notes may stand above it. */
export function findHeader(rows: Row[], named: NamedColumns): Header | undefined {
  const candidates = rows.slice(0, ROWS_SEARCHED).map((row) => asHeader(row, named));
  const likeness = Math.max(...candidates.map((candidate) => candidate.likeness));
  const likeliest = candidates.find((candidate) => candidate.likeness === likeness);
  if (likeness > 1 || !likeliest) return likeliest;
  // One vague match may be a value, such as the answer type "Text", so trust the table's shape instead.
  const width = Math.max(...candidates.map(({ row }) => widthOf(row)));
  if (width === 1) return likeness === 1 ? likeliest : candidates[0];
  return candidates.find(({ row }) => widthOf(row) === width);
}

export const headingsOf = ({ row }: Header): string[] =>
  row.cells
    .filter(isFilled)
    .slice(0, 500)
    .map((cell) => String(cell).slice(0, 1_000));

/** Each field's column. Throws when the question's is missing, or when a field could have two. */
export function columnsOf(header: Header, named: NamedColumns): Columns {
  const seen = `Row ${header.row.number} has the headings ${headingsOf(header).slice(0, 40).map(quoted).join(', ')}.`;
  const columns: Partial<Columns> = {};
  for (const field of importFields) {
    const candidates = header.matches[field].columns;
    const name = named[field];
    if (name && candidates.length === 0) {
      throw new Problem('invalid_value', `No column is called ${quoted(name)}. ${seen}`);
    }
    if (candidates.length > 1) {
      const rivals = candidates.slice(0, 5).map((column) => quoted(header.row.cells[column] ?? ''));
      throw new Problem(
        'invalid_value',
        `The columns ${rivals.join(' and ')} could each be the ${importFieldLabels[field].toLowerCase()} column. Rename one, or name the one to use.`,
      );
    }
    if (candidates[0] !== undefined) columns[field] = candidates[0];
  }
  const { text } = columns;
  if (text === undefined) {
    throw new Problem(
      'invalid_value',
      `No question column was found. ${seen} Call one "Question", or name the one to use.`,
    );
  }
  return { ...columns, text };
}
