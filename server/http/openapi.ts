import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { problemReply } from '@/domain/schemas/common';
import { version } from '@/package.json';
import { type Api, API_PREFIX } from './api';
import { PROBLEM_TYPE } from './errors';

const refusal = { description: 'A refusal', content: { [PROBLEM_TYPE]: { schema: problemReply } } };

/** Describes every route that is added after it, from the route's own schemas. */
export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Internal Audit Management', version },
      servers: [{ url: API_PREFIX }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform: (route) =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...route.schema,
          ...(route.route.config?.allow === 'public' && { security: [] }),
          response: { ...(route.schema?.response as object | undefined), '4xx': refusal },
        },
      }),
  });
  api.get(
    '/openapi.json',
    { config: { allow: 'public' }, schema: { summary: 'This description of the API' } },
    () => api.swagger(),
  );
}
