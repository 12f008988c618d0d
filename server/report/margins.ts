import { palette } from '@/constants/palette';
import { CONTENT_WIDTH, page, type Flow } from './flow';
import type { Report } from './reportData';
import type { Style } from './typesetter';

const HEADER_Y = 34;
const FOOTER_Y = 796;
const INSET = 8;

/** Adds the header and footer to every page, once their number is known. */
export function printMargins({ doc, typesetter }: Flow, report: Report): void {
  const { audit, organisation, unit } = report;
  const isDraft = audit.status !== 'approved';
  const { count } = doc.bufferedPageRange();
  const print = (text: string, y: number, style: Style = {}) => {
    const width = CONTENT_WIDTH - 2 * INSET - (style.align ? 0 : 110);
    typesetter
      .lines(text, width, { size: 7.5, color: palette.muted, ...style })[0]
      ?.draw(page.margin + INSET, y);
  };

  for (let index = 0; index < count; index++) {
    doc.switchToPage(index);
    doc.rect(0, 0, page.width, 8).fill(isDraft ? palette.neutral.mark : palette.primary.DEFAULT);
    print(`${organisation.name} · ${unit.name} · ${audit.templateName}`, HEADER_Y);
    if (isDraft)
      print('DRAFT', HEADER_Y - 6, { size: 14, bold: true, color: palette.danger.DEFAULT, align: 'right' });
    doc.rect(page.margin, FOOTER_Y - 6, CONTENT_WIDTH, 0.6).fill(palette.line);
    print(`Audit ${audit.id} · Generated ${report.timeOf(report.generatedAt)}`, FOOTER_Y);
    print(`Page ${index + 1} of ${count}`, FOOTER_Y, { align: 'right' });
  }
}
