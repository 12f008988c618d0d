import { pullPage, pullQuery } from '@/domain/schemas/pull';
import type { Routes } from '../http/api';
import { pull } from './pull';

export const pullRoutes: Routes = (api, server) => {
  api.get(
    '/audits',
    {
      schema: {
        summary: 'Pull what changed since a cursor',
        querystring: pullQuery,
        response: { 200: pullPage },
      },
    },
    ({ caller, query }) => pull(server, caller, query),
  );
};
