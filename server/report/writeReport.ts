import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import PDFDocument from 'pdfkit';
import { printAnswers } from './answers';
import { Flow, note } from './flow';
import { MISSING } from './fonts';
import { printIssues } from './issues';
import { printMargins } from './margins';
import { reportOf, type Report, type ReportData } from './reportData';
import { printSummary } from './summary';
import { printLooseEnds, printWorkflow } from './workflow';

export interface ReportJob {
  data: ReportData;
  /** The file to write. A report of many photos is too large to hand back in memory. */
  target: string;
}

async function print(doc: PDFKit.PDFDocument, report: Report): Promise<void> {
  const flow = new Flow(doc);
  printSummary(flow, report);
  printWorkflow(flow, report);
  printLooseEnds(flow, report);
  await printIssues(flow, report);
  await printAnswers(flow, report);
  if (flow.typesetter.hasMissingCharacters) {
    flow.row([
      {
        content: [
          note(
            `${MISSING} stands for a character that this report cannot print. The app shows the full text.`,
          ),
        ],
      },
    ]);
  }
  printMargins(flow, report);
  doc.end();
}

export async function writeReport({ data, target }: ReportJob): Promise<void> {
  const doc = new PDFDocument({
    size: 'A4',
    bufferPages: true,
    displayTitle: true,
    info: { Title: `Audit report: ${data.unit.name}`, Author: data.organisation.name },
  });
  await Promise.all([pipeline(doc, createWriteStream(target)), print(doc, reportOf(data))]);
}
