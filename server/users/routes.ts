import { user, userInput, userPatch } from '@/domain/schemas/organisation';
import { admins, overseers } from '../auth/caller';
import { idParams, type Routes } from '../http/api';
import { createUser, updateUser } from './service';
import { listUsers } from './store';

export const userRoutes: Routes = (api, server) => {
  api.get(
    '/users',
    { config: { allow: overseers }, schema: { summary: 'List users', response: { 200: user.array() } } },
    ({ caller }) => listUsers(server.db, caller.orgId),
  );

  api.post(
    '/users',
    {
      config: { allow: admins },
      schema: { summary: 'Add a user', body: userInput, response: { 201: user } },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await createUser(server, caller, body)),
  );

  api.patch(
    '/users/:id',
    {
      config: { allow: admins },
      schema: {
        summary: 'Change or deactivate a user',
        params: idParams,
        body: userPatch,
        response: { 200: user },
      },
    },
    ({ caller, params, body }) => updateUser(server, caller, params.id, body),
  );
};
