import { palette } from '@/constants/palette';
import type { Evidence } from '@/domain/schemas/evidence';
import { describeCoordinates, describePlace, evidenceKindLabels } from '@/domain/wording';
import { note, type Content, type Flow } from './flow';
import { PHOTO_WIDTH, photoOf } from './photo';
import type { Report } from './reportData';
import { placeColour } from './tones';

/** The width of the column that numbers questions and issues. */
export const NUMBER_WIDTH = 30;

export function describeFile(report: Report, item: Evidence): Content[] {
  const size = `${Math.ceil(item.sizeBytes / 1024).toLocaleString('en')} kB`;
  const length = item.durationS === null ? '' : `, ${Math.round(item.durationS)} s`;
  return [
    [`${evidenceKindLabels[item.kind]}${length}, ${size}`, { size: 8, bold: true }],
    note(report.byline(item.capturedBy, item.capturedAt)),
    note(describePlace(item), placeColour(item)),
    item.lat !== null && item.lng !== null && note(describeCoordinates(item.lat, item.lng)),
    [`SHA-256 ${item.sha256}`, { size: 6.5, color: palette.muted }],
  ];
}

function whyNotShown(item: Evidence): string {
  if (item.uploadState !== 'done') return 'The file has not arrived.';
  return item.kind === 'photo' ? 'This photo cannot be printed. Open it in the app.' : 'Play it in the app.';
}

export async function printEvidence(flow: Flow, report: Report, items: Evidence[]): Promise<void> {
  for (const item of items) {
    const path = report.photoPaths[item.id];
    const photo = path ? await photoOf(flow.doc, path) : null;
    const late = item.late && note('Late work, not applied', palette.caution.DEFAULT);
    flow.row(
      [
        { width: NUMBER_WIDTH, content: [] },
        { width: PHOTO_WIDTH, content: [photo ?? note(whyNotShown(item))] },
        { content: [late, ...describeFile(report, item)] },
      ],
      { ruled: false },
    );
  }
}
