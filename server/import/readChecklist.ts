import { Problem } from '@/domain/problems';
import type { ImportReading, TemplateInput } from '@/domain/schemas/template';
import { readCsv } from './csv';
import { columnsOf, findHeader, headingsOf, type Header, type NamedColumns } from './header';
import { sectionsOf } from './sections';
import { quoted, type Table } from './table';
import { readWorkbook } from './workbook';

export interface ImportJob {
  bytes: Uint8Array;
  named?: NamedColumns;
  sheet?: string;
}

export interface ReadChecklist {
  sections: TemplateInput['sections'];
  reading: ImportReading;
}

// Phones label a CSV file as anything, an Excel workbook included, so the bytes decide.
async function tablesOf({ bytes, named = {}, sheet }: ImportJob): Promise<Table[]> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === 'd0cf11e0') {
    throw new Problem(
      'invalid_value',
      'This is an old XLS workbook, or one with a password. Save it as XLSX without a password, or as CSV.',
    );
  }
  if (signature !== '504b0304') return [readCsv(bytes, named)];

  const tables = await readWorkbook(bytes);
  if (!sheet) return tables;
  const chosen = tables.filter(({ name }) => name.toLowerCase() === sheet.toLowerCase());
  if (chosen.length > 0) return chosen;
  const names = tables.map(({ name }) => quoted(name)).join(', ');
  throw new Problem('invalid_value', `No sheet is called ${quoted(sheet)}. The sheets are ${names}.`);
}

/** Cover sheets and look-up lists are passed over. A second sheet of questions never is. */
function chooseTable(tables: Table[], named: NamedColumns): { table: Table; header: Header } {
  const ranked = tables
    .flatMap((table) => {
      const header = findHeader(table.rows, named);
      return header ? [{ table, header }] : [];
    })
    .sort((a, b) => b.header.likeness - a.header.likeness);
  const withQuestions = ranked.filter(
    ({ table, header }) => header.matches.text.columns.length > 0 && header.row !== table.rows.at(-1),
  );
  const best = withQuestions[0] ?? ranked[0];
  if (!best)
    throw new Problem('invalid_value', 'The file is empty, or is not a CSV file or an XLSX workbook.');

  const rivals = withQuestions.filter(
    ({ header }) => header.matches.text.isSure || header.likeness === best.header.likeness,
  );
  if (rivals.some((rival) => rival !== best)) {
    const names = [...new Set([best, ...rivals])].map(({ table }) => quoted(table.name)).join(', ');
    throw new Problem(
      'invalid_value',
      `Several sheets hold questions: ${names}. Put them on one sheet, or name the one to use.`,
    );
  }
  return best;
}

function readTable(table: Table, header: Header, named: NamedColumns): ReadChecklist {
  const columns = columnsOf(header, named);
  const { sections, defaults } = sectionsOf(table, header.row, columns);
  const headings = Object.entries(columns).map(([field, column]) => [
    field,
    String(header.row.cells[column]),
  ]);
  return {
    sections,
    reading: {
      headerRow: header.row.number,
      headings: headingsOf(header),
      columns: Object.fromEntries(headings),
      defaults,
    },
  };
}

export async function readChecklist(job: ImportJob): Promise<ReadChecklist> {
  const { named = {} } = job;
  const { table, header } = chooseTable(await tablesOf(job), named);
  try {
    return readTable(table, header, named);
  } catch (error) {
    // With the headings, the app can offer a choice of columns.
    if (error instanceof Problem) Object.assign(error.extras, { headings: headingsOf(header) });
    throw error;
  }
}
