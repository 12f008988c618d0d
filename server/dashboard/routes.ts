import { dashboard } from '@/domain/schemas/dashboard';
import { overseers } from '../auth/caller';
import { snapshot } from '../db/change';
import type { Routes } from '../http/api';
import { dashboardOf } from './dashboard';

export const dashboardRoutes: Routes = (api, server) => {
  api.get(
    '/dashboard',
    {
      config: { allow: overseers },
      schema: { summary: "Read the organisation's figures and unit grades", response: { 200: dashboard } },
    },
    ({ caller }) => snapshot(server, (db) => dashboardOf(db, caller.orgId, server.now())),
  );
};
