import { noticesReadInput } from '@/domain/schemas/pull';
import { people } from '../auth/caller';
import { noContent, type Routes } from '../http/api';
import { markRead } from './store';

export const noticeRoutes: Routes = (api, server) => {
  api.post(
    '/notices/read',
    {
      config: { allow: people },
      schema: { summary: "Mark one's own notices as read", body: noticesReadInput, response: noContent },
    },
    async ({ caller, body }, reply) => {
      await markRead(server, caller, body.ids);
      return reply.code(204).send();
    },
  );
};
