import { z } from 'zod';
import { Problem } from '@/domain/problems';
import { id, name, text } from '@/domain/schemas/common';
import { defaultWorkflow, importedTemplate, importFields, type ImportField } from '@/domain/schemas/template';
import { adminsAndKeys } from '../auth/caller';
import type { Routes } from '../http/api';
import { buildTemplate, createTemplate } from '../templates/service';
import { runInWorker } from '../workers/runInWorker';
import type { ImportJob, ReadChecklist } from './readChecklist';

const fileTypes = [
  'text/csv',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  // What phones and browsers also call them.
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'text/x-csv',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

const heading = text(1_000).trim().optional();
const headings = Object.fromEntries(importFields.map((field) => [field, heading])) as Record<
  ImportField,
  typeof heading
>;
const importQuery = z.object({
  name,
  id: id.optional(),
  dryRun: z.stringbool().optional(),
  sheet: heading,
  ...headings,
});

export const importRoutes: Routes = (api, server) => {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser(fileTypes, { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  api.post(
    '/templates/import',
    {
      config: { allow: adminsAndKeys },
      schema: {
        summary: 'Import a checklist from the bytes of a CSV or XLSX file',
        consumes: fileTypes,
        querystring: importQuery,
        response: { 200: importedTemplate, 201: importedTemplate },
      },
    },
    async ({ caller, query, body }, reply) => {
      if (!Buffer.isBuffer(body))
        throw new Problem('invalid_value', 'Send the file as the body of the request.');
      const { name, id, dryRun, sheet, ...named } = query;
      const job: ImportJob = { bytes: body, named, sheet };
      const { sections, reading } = await runInWorker<ReadChecklist>('import', job);
      const input = { id, name, workflowSteps: defaultWorkflow, sections };
      const template = dryRun
        ? buildTemplate(caller.orgId, input)
        : await createTemplate(server, caller, input);
      return reply.code(dryRun ? 200 : 201).send({ ...template, reading });
    },
  );
};
