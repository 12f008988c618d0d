import { mkdtemp, open, rm, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { idParams, type Routes } from '../http/api';
import { runInWorker } from '../workers/runInWorker';
import { gatherReport } from './gather';
import type { ReportData } from './reportData';
import type { ReportJob } from './writeReport';

/** The file is removed while still open, so nothing stays behind however the download ends. */
async function openReport(data: ReportData): Promise<FileHandle> {
  const folder = await mkdtemp(join(tmpdir(), 'audit-report-'));
  try {
    const job: ReportJob = { data, target: join(folder, 'report.pdf') };
    await runInWorker('report', job);
    return await open(job.target);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

export const reportRoutes: Routes = (api, server) => {
  api.get(
    '/audits/:id/report.pdf',
    {
      compress: false,
      exposeHeadRoute: false,
      schema: { summary: "Download an audit's report as a PDF", params: idParams },
    },
    async ({ caller, params }, reply) => {
      const data = await gatherReport(server, caller, params.id);
      const file = await openReport(data);
      return reply
        .type('application/pdf')
        .header('content-length', (await file.stat()).size)
        .header(
          'content-disposition',
          `attachment; filename="audit-${data.audit.endDate}-${params.id.slice(0, 8)}.pdf"`,
        )
        .send(file.createReadStream({ highWaterMark: 1024 * 1024 }));
    },
  );
};
