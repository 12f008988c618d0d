import { posix } from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { limits } from '@/domain/limits';
import { Problem } from '@/domain/problems';
import type { Cell, Merge, Table } from './table';

// The reader gives values only, in a full grid. What else matters here is taken from the sheets' XML.

const MAX_GRID_CELLS = 10_000_000;
const EMPTY_SHEET = '<worksheet><sheetData></sheetData></worksheet>';

function unzip(bytes: Uint8Array): Unzipped {
  let total = 0;
  // A first pass adds up the declared sizes. The second inflates nothing beyond them.
  unzipSync(bytes, {
    filter: ({ size, originalSize }) => {
      total += Math.max(size, originalSize);
      return false;
    },
  });
  if (total > limits.unzippedImportBytes) {
    throw new Problem('too_large', 'A workbook can hold at most 100 MB once unzipped.');
  }
  return unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
}

const xmlOf = (files: Unzipped, path: string) => strFromU8(files[path] ?? new Uint8Array());
const tagsOf = (xml: string, name: string) => xml.match(new RegExp(`<(\\w+:)?${name}\\s[^<>]*>`, 'g')) ?? [];
const attributeOf = (tag: string, name: string) =>
  new RegExp(`[\\s:]${name}=["']([^"']*)`).exec(tag)?.[1] ?? '';

function positionOf(address: string): { row: number; column: number } {
  const letters = [...address.replace(/\d/g, '')];
  const column = letters.reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;
  return { row: Number(address.slice(letters.length)), column };
}

/** One stray value in a far corner would make the reader fill millions of empty cells. */
function checkSpan(xml: string): void {
  let lowest = { address: '', row: 0 };
  let rightmost = { address: '', column: 0 };
  const cellsWithContent = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+\d+)[^<>]*[^/<>]>(?!<\/)/g;
  for (const [, address = ''] of xml.matchAll(cellsWithContent)) {
    const { row, column } = positionOf(address);
    if (row > lowest.row) lowest = { address, row };
    if (column > rightmost.column) rightmost = { address, column };
  }
  if (lowest.row * (rightmost.column + 1) > MAX_GRID_CELLS) {
    const corners = [...new Set([lowest.address, rightmost.address])].join(' and ');
    throw new Problem(
      'too_large',
      `A sheet reaches as far as ${corners}. Delete what lies outside the checklist.`,
    );
  }
}

const mergesOf = (xml: string): Merge[] =>
  tagsOf(xml, 'mergeCell').map((tag) => {
    const [from = '', to = from] = attributeOf(tag, 'ref').split(':');
    const [first, last] = [positionOf(from), positionOf(to)];
    return { top: first.row, bottom: last.row, left: first.column, right: last.column };
  });

/** Each worksheet's file, with its position among the workbook's sheets. */
function worksheetsOf(files: Unzipped): { index: number; path: string; isHidden: boolean }[] {
  const relations = tagsOf(xmlOf(files, 'xl/_rels/workbook.xml.rels'), 'Relationship');
  return tagsOf(xmlOf(files, 'xl/workbook.xml'), 'sheet').flatMap((tag, index) => {
    const relation =
      relations.find((candidate) => attributeOf(candidate, 'Id') === attributeOf(tag, 'id')) ?? '';
    if (!attributeOf(relation, 'Type').endsWith('/worksheet')) return [];
    const path = posix.resolve('/xl', attributeOf(relation, 'Target')).slice(1);
    return [{ index, path, isHidden: /hidden/i.test(attributeOf(tag, 'state')) }];
  });
}

function cellOf(value: unknown): Cell {
  // A spreadsheet shows 15 digits, so its 0.1 + 0.2 is 0.3.
  if (typeof value === 'number') return Number(value.toPrecision(15));
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return String(value ?? '').replace(/\r\n?/g, '\n');
}

async function readSheets(bytes: Uint8Array): Promise<Table[]> {
  const files = unzip(bytes);
  const sheets = worksheetsOf(files).map(({ index, path, isHidden }) => {
    const xml = isHidden ? EMPTY_SHEET : xmlOf(files, path);
    checkSpan(xml);
    // The reader would turn #REF! into an empty cell, and an empty weight into 1.
    files[path] = strToU8(xml.replace(/(<(?:\w+:)?c\s[^<>]*?\bt=["'])e(?=["'])/g, '$1str'));
    return { index, merges: mergesOf(xml) };
  });
  const read = await readXlsxFile(Buffer.from(zipSync(files, { level: 0 })));
  return sheets.map(({ index, merges }) => ({
    name: read[index]?.sheet ?? '',
    merges,
    rows: (read[index]?.data ?? []).flatMap((values, position) =>
      values.some((value) => value !== null) ? [{ number: position + 1, cells: values.map(cellOf) }] : [],
    ),
  }));
}

export async function readWorkbook(bytes: Uint8Array): Promise<Table[]> {
  try {
    return await readSheets(bytes);
  } catch (error) {
    if (error instanceof Problem) throw error;
    throw new Problem(
      'invalid_value',
      'This file is damaged or is not an XLSX workbook. Save it as XLSX or CSV.',
    );
  }
}
