import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { answerInput, batchResult, deviceId } from '@/domain/schemas/answer';
import { evidenceInput } from '@/domain/schemas/evidence';
import { people } from '../auth/caller';
import { idParams, type Routes } from '../http/api';
import { takeBatch } from './batch';

const batchOf = (answer: z.ZodType, record: z.ZodType) =>
  z.object({ deviceId, answers: z.array(answer).default([]), evidence: z.array(record).optional() });

const described = batchOf(answerInput, evidenceInput);
const envelope = batchOf(z.unknown(), z.unknown());

export const answerRoutes: Routes = (api, server) => {
  // OpenAPI shows the items' shapes, but only the envelope is checked here: `takeBatch` checks each item.
  api.setValidatorCompiler<z.ZodType>((part) =>
    validatorCompiler(part.schema === described ? { ...part, schema: envelope } : part),
  );

  api.post(
    '/audits/:id/answers',
    {
      config: { allow: people },
      schema: {
        summary: 'Send a batch of answers and evidence records',
        params: idParams,
        body: described,
        response: { 200: batchResult, 409: batchResult.describe('Some answers lost to newer ones') },
      },
    },
    async ({ caller, params, body }, reply) => {
      const result = await takeBatch(server, caller, params.id, body);
      return reply.code(result.conflicts.length > 0 ? 409 : 200).send(result);
    },
  );
};
