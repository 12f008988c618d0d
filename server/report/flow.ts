import { palette } from '@/constants/palette';
import { Typesetter, type Line, type Style } from './typesetter';

/** A4, in points. */
export const page = { width: 595.28, height: 841.89, margin: 48, top: 64, bottom: 778 };
export const CONTENT_WIDTH = page.width - 2 * page.margin;

export type Text = string | [text: string, style: Style];
export type Content = Text | Line | false | null | undefined;

export interface Cell {
  /** Cells without a width share what is left. */
  width?: number;
  content: Content[];
}

interface RowStyle {
  fill?: string;
  stripe?: string;
  /** Whether a line is drawn above the row. */
  ruled?: boolean;
  padding?: number;
}

export const note = (text: string, color: string = palette.muted): Text => [text, { size: 8, color }];
export const strong = (text: string, color?: string): Text => [text, { bold: true, color }];
export const right = (text: string, style: Style = {}): Text => [text, { ...style, align: 'right' }];

const INSET = 8;
const GUTTER = 10;
const KEPT_WHOLE = 260;
const heightOf = (lines: Line[]) => lines.reduce((sum, line) => sum + line.height, 0);

/** Sets rows of cells down the pages. A tall row runs on over as many pages as it needs. */
export class Flow {
  readonly typesetter: Typesetter;
  private y = page.top;

  constructor(readonly doc: PDFKit.PDFDocument) {
    this.typesetter = new Typesetter(doc);
  }

  gap(height: number): void {
    if (this.y > page.top) this.y += height;
  }

  /** Starts a new page unless this one has the room. */
  reserve(height: number): void {
    if (this.y + height <= page.bottom) return;
    this.doc.addPage();
    this.y = page.top;
  }

  heading(title: string): void {
    this.gap(18);
    this.reserve(130);
    this.row([{ content: [[title, { size: 13, bold: true, color: palette.primary.dark }]] }], {
      ruled: false,
    });
  }

  row(cells: Cell[], { fill, stripe, ruled = true, padding = 5 }: RowStyle = {}): void {
    const columns = this.columnsOf(cells);
    const wholeHeight = Math.max(...columns.map(({ lines }) => heightOf(lines))) + 2 * padding;
    this.reserve(wholeHeight <= KEPT_WHOLE ? wholeHeight : KEPT_WHOLE / 4);
    if (ruled) this.doc.rect(page.margin, this.y, CONTENT_WIDTH, 0.6).fill(palette.line);

    while (columns.some(({ lines }) => lines.length > 0)) {
      const room = page.bottom - this.y - 2 * padding;
      const parts = columns.map(({ x, lines }) => {
        let used = 0;
        const overflow = lines.findIndex((line) => (used += line.height) > room + 0.01);
        return { x, lines: lines.splice(0, overflow < 0 ? lines.length : overflow) };
      });
      const height = Math.max(...parts.map(({ lines }) => heightOf(lines))) + 2 * padding;
      if (fill) this.doc.rect(page.margin, this.y, CONTENT_WIDTH, height).fill(fill);
      if (stripe) this.doc.rect(page.margin, this.y, 3, height).fill(stripe);
      for (const { x, lines } of parts) {
        let y = this.y + padding;
        for (const line of lines) {
          line.draw(x, y);
          y += line.height;
        }
      }
      this.y += height;
      if (columns.some(({ lines }) => lines.length > 0)) this.reserve(Infinity);
    }
  }

  private columnsOf(cells: Cell[]): { x: number; lines: Line[] }[] {
    const fixed = cells.reduce(
      (sum, cell) => sum + (cell.width ?? 0),
      2 * INSET + GUTTER * (cells.length - 1),
    );
    const share = (CONTENT_WIDTH - fixed) / cells.filter((cell) => !cell.width).length;
    let next = page.margin + INSET;
    return cells.map(({ width = share, content }) => {
      const x = next;
      next += width + GUTTER;
      const lines = content.flatMap((item) => {
        if (!item) return [];
        if (typeof item === 'string') return this.typesetter.lines(item, width);
        return Array.isArray(item) ? this.typesetter.lines(item[0], width, item[1]) : [item];
      });
      return { x, lines };
    });
  }
}
