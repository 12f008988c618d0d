import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename } from 'node:path';
import { create, type Font } from 'fontkit';
import { isBundled } from '../workers/isBundled';
import fontFiles from './fontFiles.json';

type Face = keyof typeof fontFiles;

/** Text that one font can shape. */
export interface Run {
  font: Font;
  text: string;
}

/** Stands for a character that the report cannot print. */
export const MISSING = '▯';

const opened: Partial<Record<Face, Font>> = {};

const locationOf = (file: string) =>
  isBundled
    ? new URL(`./fonts/${basename(file)}`, import.meta.url)
    : createRequire(import.meta.url).resolve(file);

const fontOf = (face: Face): Font =>
  (opened[face] ??= create(readFileSync(locationOf(fontFiles[face]))) as Font);

// The maths font has these letters, but a report runs left to right and would print their words backwards.
const rightToLeft = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const devanagari = /[\p{Script=Devanagari}\u200c\u200d]/u;
const invisible = /(?![\u200c\u200d])[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;

function faceFor(character: string, first: Face): Face | undefined {
  if (rightToLeft.test(character)) return undefined;
  const codePoint = character.codePointAt(0) ?? 0;
  return ([first, 'math', 'symbols'] as const).find((face) => fontOf(face).hasGlyphForCodePoint(codePoint));
}

/** pdfkit has no fallback, and shapes a run by one script, so text is split where font or script changes. */
export function runsOf(text: string, isBold: boolean): Run[] {
  const runs: Run[] = [];
  let previous = '';
  for (const character of text.replace(invisible, '')) {
    const face = faceFor(character, isBold ? 'bold' : 'regular');
    const kind = `${face} ${devanagari.test(character)}`;
    const printed = face ? character : MISSING;
    const last = runs.at(-1);
    if (last && kind === previous) last.text += printed;
    else runs.push({ font: fontOf(face ?? 'math'), text: printed });
    previous = kind;
  }
  return runs;
}
