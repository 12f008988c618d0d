import { dashboard, type Dashboard } from '@/domain/schemas/dashboard';
import { serverApi } from './serverApi';

export const dashboardApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    dashboard: build.query<Dashboard, void>({
      query: () => ({ schema: dashboard, method: 'GET', path: '/dashboard' }),
    }),
  }),
});
