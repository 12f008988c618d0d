import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/node';
import { type ImportJob, readChecklist } from '@/server/import/readChecklist';

type Options = Omit<ImportJob, 'bytes'>;

export const xlsx = (data: unknown[][]): Promise<Buffer> => workbook({ Checklist: data });

export const workbook = (sheets: Record<string, unknown[][]>): Promise<Buffer> =>
  writeXlsxFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

/** Rewrites one of a workbook's parts, for what the writer cannot produce. */
export function edited(
  bytes: Buffer,
  edit: (xml: string) => string,
  part = 'xl/worksheets/sheet1.xml',
): Buffer {
  const files = unzipSync(bytes);
  return Buffer.from(zipSync({ ...files, [part]: strToU8(edit(strFromU8(files[part]))) }, { level: 1 }));
}

export const read = (file: string | Buffer, options?: Options) =>
  readChecklist({ bytes: Buffer.from(file), ...options });

export const questionsOf = async (file: string | Buffer, options?: Options) =>
  (await read(file, options)).sections.flatMap(({ title, questions }) =>
    questions.map((question) => ({ title, ...question })),
  );

export const column = async (field: string, file: string | Buffer, options?: Options) =>
  (await questionsOf(file, options)).map((question) => question[field]);

export const refusalOf = (file: string | Buffer, options?: Options) =>
  read(file, options).then(
    () => Promise.reject(new Error('The file was imported.')),
    ({ code, message, extras }) => ({ code, detail: message, ...extras }),
  );
