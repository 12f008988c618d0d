import { sql } from 'kysely';
import { isoTime } from '@/domain/dates';
import { health } from '@/domain/schemas/auth';
import type { Routes } from './api';

export const healthRoutes: Routes = (api, server) => {
  api.get(
    '/health',
    {
      config: { allow: 'public' },
      schema: { summary: 'Check the server and its database', response: { 200: health } },
    },
    async () => {
      await sql`select 1`.execute(server.db);
      return { status: 'ok' as const, serverTime: isoTime(server.now()) };
    },
  );
};
