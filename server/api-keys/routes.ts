import { apiKey, apiKeyInput, createdApiKey } from '@/domain/schemas/organisation';
import { admins } from '../auth/caller';
import { idParams, noContent, type Routes } from '../http/api';
import { createApiKey, listApiKeys, revokeApiKey } from './service';

export const apiKeyRoutes: Routes = (api, server) => {
  const config = { allow: admins };

  api.get(
    '/api-keys',
    { config, schema: { summary: 'List API keys', response: { 200: apiKey.array() } } },
    ({ caller }) => listApiKeys(server.db, caller.orgId),
  );

  api.post(
    '/api-keys',
    {
      config,
      schema: { summary: 'Make an API key, shown once', body: apiKeyInput, response: { 201: createdApiKey } },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await createApiKey(server, caller, body)),
  );

  api.delete(
    '/api-keys/:id',
    { config, schema: { summary: 'Revoke an API key', params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await revokeApiKey(server, caller, params.id);
      return reply.code(204).send();
    },
  );
};
