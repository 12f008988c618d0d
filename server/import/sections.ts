import { limits } from '@/domain/limits';
import { Problem } from '@/domain/problems';
import { sectionInput, type ImportReading, type TemplateInput } from '@/domain/schemas/template';
import { counted } from '@/domain/wording';
import { markOverflow } from './csv';
import type { Columns } from './header';
import { bannersOf, fillMergedCells, rowsBelow } from './layout';
import { attributes, cellOf, questionReader } from './questions';
import { isFilled, type Row, type Table } from './table';

type Sections = TemplateInput['sections'];

const DEFAULT_SECTION = 'General';
const FAULTS_LISTED = 500;
const NOT_UNICODE = 'Some characters cannot be read. Save the file as "CSV UTF-8" or as XLSX.';

function bodyOf(table: Table, header: Row, columns: Columns): Row[] {
  const rows = rowsBelow(header, table.rows, columns);
  const count = rows.filter((row) => isFilled(row.cells[columns.text])).length;
  if (count > limits.questionsPerTemplate) {
    const most = counted(limits.questionsPerTemplate, 'question');
    throw new Problem(
      'too_large',
      `A checklist holds at most ${most}, and this file has ${count.toLocaleString('en')}.`,
    );
  }
  fillMergedCells(rows, table.merges, columns);
  return table.delimiter ? markOverflow(rows, header, table.delimiter) : rows;
}

/** Gathers the rows under a header into sections, or throws with every row that cannot be read. */
export function sectionsOf(
  table: Table,
  header: Row,
  columns: Columns,
): { sections: Sections; defaults: ImportReading['defaults'] } {
  const rows = bodyOf(table, header, columns);
  const banners = bannersOf(rows, table.merges, header, columns);
  const readQuestion = questionReader(rows, header, columns, table.delimiter);
  const sections = new Map<string, Sections[number]>();
  const defaults: ImportReading['defaults'] = {};
  const faulty: { row: number; detail: string }[] = [];
  // An empty section cell continues the section above it.
  let title: string | undefined;

  for (const row of rows) {
    const refuse = (detail: string) => faulty.push({ row: row.number, detail });
    const isGarbled = Object.values(columns).some((column) => String(cellOf(row, column)).includes('\ufffd'));
    if (row.fault || (isGarbled && table.delimiter)) {
      refuse(row.fault ?? NOT_UNICODE);
      continue;
    }
    const typedTitle = (banners.get(row) ?? String(cellOf(row, columns.section))).replace(/\s+/g, ' ');
    if (typedTitle !== '') {
      const { data, error } = sectionInput.shape.title.safeParse(typedTitle);
      if (error) refuse(`Section: ${error.issues[0]?.message}`);
      title = data;
    }
    const isQuestion = ['text' as const, ...attributes].some((field) =>
      isFilled(cellOf(row, columns[field])),
    );
    if (banners.has(row) || !isQuestion) continue;

    const reading = readQuestion(row);
    if ('faults' in reading) {
      refuse(reading.faults.join(' '));
      continue;
    }
    for (const field of reading.defaulted) defaults[field] = String(reading.question[field]);
    title ??= defaults.section = DEFAULT_SECTION;
    const key = title.normalize('NFKC').toLowerCase().replace(/[.:]$/, '');
    const section = sections.get(key) ?? { title, questions: [] };
    section.questions.push(reading.question);
    sections.set(key, section);
  }

  if (faulty.length > 0) {
    const listed = faulty.length > FAULTS_LISTED ? ` The first ${FAULTS_LISTED} are listed.` : '';
    throw new Problem(
      'invalid_rows',
      `${counted(faulty.length, 'row')} cannot be imported, so nothing was.${listed}`,
      {
        rows: faulty.slice(0, FAULTS_LISTED),
      },
    );
  }
  if (sections.size === 0) {
    throw new Problem('invalid_value', `There are no questions below the header in row ${header.number}.`);
  }
  return { sections: [...sections.values()], defaults };
}
