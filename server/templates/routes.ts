import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { limits } from '@/domain/limits';
import { Problem } from '@/domain/problems';
import { template, templateInput, templateSummary } from '@/domain/schemas/template';
import { counted } from '@/domain/wording';
import { adminsAndKeys, overseers } from '../auth/caller';
import { idParams, type Routes } from '../http/api';
import { createTemplate, listTemplates, publishVersion, readTemplate } from './service';

const outline = z.object({ sections: z.array(z.object({ questions: z.array(z.unknown()) })) });

/** Too many questions is a matter of size, and is refused before each one is checked. */
async function refuseOversized({ body }: FastifyRequest): Promise<void> {
  const questions = outline.safeParse(body).data?.sections.flatMap((section) => section.questions) ?? [];
  if (questions.length > limits.questionsPerTemplate) {
    throw new Problem(
      'too_large',
      `A checklist holds at most ${counted(limits.questionsPerTemplate, 'question')}.`,
    );
  }
}

export const templateRoutes: Routes = (api, server) => {
  const publishing = { config: { allow: adminsAndKeys }, preValidation: refuseOversized };

  api.get(
    '/templates',
    {
      config: { allow: overseers },
      schema: {
        summary: 'List checklists at their latest versions',
        response: { 200: templateSummary.array() },
      },
    },
    ({ caller }) => listTemplates(server.db, caller.orgId),
  );

  api.get(
    '/templates/:id',
    {
      schema: {
        summary: 'Read a checklist, by default its latest version',
        params: idParams,
        querystring: z.object({ version: z.coerce.number().int().min(1).max(1_000_000_000).optional() }),
        response: { 200: template },
      },
    },
    ({ caller, params, query }) => readTemplate(server, caller, params.id, query.version),
  );

  api.post(
    '/templates',
    {
      ...publishing,
      schema: { summary: 'Add a checklist', body: templateInput, response: { 201: template } },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await createTemplate(server, caller, body)),
  );

  api.put(
    '/templates/:id',
    {
      ...publishing,
      schema: {
        summary: 'Publish a new version of a checklist',
        params: idParams,
        body: templateInput,
        response: { 200: template },
      },
    },
    ({ caller, params, body }) => publishVersion(server, caller, params.id, body),
  );
};
