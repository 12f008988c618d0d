import { unit, unitInput, unitPatch } from '@/domain/schemas/organisation';
import { adminsAndKeys } from '../auth/caller';
import { idParams, type Routes } from '../http/api';
import { createUnit, updateUnit } from './service';
import { unitsVisibleTo } from './store';

export const unitRoutes: Routes = (api, server) => {
  const config = { allow: adminsAndKeys };

  api.get('/units', { schema: { summary: 'List units', response: { 200: unit.array() } } }, ({ caller }) =>
    unitsVisibleTo(server.db, caller).orderBy('name').execute(),
  );

  api.post(
    '/units',
    { config, schema: { summary: 'Add a unit', body: unitInput, response: { 201: unit } } },
    async ({ caller, body }, reply) => reply.code(201).send(await createUnit(server, caller, body)),
  );

  api.patch(
    '/units/:id',
    {
      config,
      schema: { summary: 'Change a unit', params: idParams, body: unitPatch, response: { 200: unit } },
    },
    ({ caller, params, body }) => updateUnit(server, caller, params.id, body),
  );
};
