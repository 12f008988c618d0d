import { palette } from '@/constants/palette';
import { MISSING, runsOf, type Run } from './fonts';

export interface Style {
  size?: number;
  bold?: boolean;
  color?: string;
  align?: 'right';
}

/** One line of text, or anything else that a page break must not cut. */
export interface Line {
  height: number;
  draw(x: number, y: number): void;
}

interface Word {
  runs: (Run & { width: number })[];
  width: number;
}

const BODY_SIZE = 9;
const LEADING = 1.42;
const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** Breaks text into lines. pdfkit's own wrapping cannot change font inside a word. */
export class Typesetter {
  hasMissingCharacters = false;
  private readonly words = new Map<string, Word>();

  constructor(private readonly doc: PDFKit.PDFDocument) {}

  lines(text: string, width: number, style: Style = {}): Line[] {
    const { size = BODY_SIZE, bold = false } = style;
    const paragraphs = text
      .normalize()
      .trim()
      .split(/\r\n|[\r\n\u2028\u2029]/);
    return paragraphs
      .filter((paragraph, index) => paragraph.trim() !== '' || paragraphs[index - 1]?.trim())
      .flatMap((paragraph) => this.wrap(paragraph, width / size, bold))
      .map((words) => ({
        height: size * LEADING,
        draw: (x, y) => this.draw(words, x, y, width, style),
      }));
  }

  private useFont({ font }: Run, size: number) {
    // pdfkit takes a fontkit font, which its typings do not know.
    return this.doc.font(font as unknown as Buffer, size);
  }

  /** Widths are those at a size of 1. */
  private measure(text: string, bold: boolean): Word {
    const key = `${bold} ${text}`;
    let word = this.words.get(key);
    if (!word) {
      const runs = runsOf(text, bold).map((run) => ({
        ...run,
        width: this.useFont(run, 1).widthOfString(run.text),
      }));
      this.hasMissingCharacters ||= runs.some((run) => run.text.includes(MISSING));
      word = { runs, width: runs.reduce((sum, run) => sum + run.width, 0) };
      this.words.set(key, word);
    }
    return word;
  }

  private wrap(paragraph: string, width: number, bold: boolean): Word[][] {
    const space = this.measure(' ', bold).width;
    const words = paragraph.split(/[ \t]+/).flatMap((text, index, all) => {
      const spaced = index < all.length - 1 ? `${text} ` : text;
      const word = this.measure(spaced, bold);
      if (word.width - space <= width) return [word];
      return Array.from(graphemes.segment(spaced), ({ segment }) => this.measure(segment, bold));
    });
    const lines: Word[][] = [[]];
    let used = 0;
    for (const word of words) {
      if (used > 0 && used + word.width - space > width) {
        lines.push([]);
        used = 0;
      }
      lines.at(-1)?.push(word);
      used += word.width;
    }
    return lines;
  }

  private draw(words: Word[], left: number, top: number, width: number, style: Style): void {
    const { size = BODY_SIZE, color = palette.ink, align } = style;
    const runs: Word['runs'] = [];
    for (const run of words.flatMap((word) => word.runs)) {
      const last = runs.at(-1);
      // pdfkit shapes each word by itself, so words of one font can be drawn together.
      if (last?.font === run.font && (last.text.endsWith(' ') || /^[ -~]*$/.test(last.text + run.text))) {
        last.text += run.text;
        last.width += run.width;
      } else runs.push({ ...run });
    }
    let x = align === 'right' ? left + width - size * runs.reduce((sum, run) => sum + run.width, 0) : left;
    this.doc.fillColor(color);
    for (const run of runs) {
      this.useFont(run, size).text(run.text, x, top + size * 1.05, {
        lineBreak: false,
        baseline: 'alphabetic',
      });
      x += run.width * size;
    }
  }
}
