import { organisation, organisationPatch } from '@/domain/schemas/organisation';
import { admins } from '../auth/caller';
import type { Routes } from '../http/api';
import { updateOrganisation } from './service';
import { organisationById } from './store';

export const organisationRoutes: Routes = (api, server) => {
  api.get(
    '/organisation',
    { schema: { summary: "Read the organisation's settings", response: { 200: organisation } } },
    ({ caller }) => organisationById(server.db, caller.orgId),
  );

  api.patch(
    '/organisation',
    {
      config: { allow: admins },
      schema: {
        summary: 'Change grade bands, risk multipliers or the time zone',
        body: organisationPatch,
        response: { 200: organisation },
      },
    },
    ({ caller, body }) => updateOrganisation(server, caller, body),
  );
};
