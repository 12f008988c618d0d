import { audit, type Audit, type ScheduleInput } from '@/domain/schemas/audit';
import { saveRequest, type Saving } from './saving';
import { serverApi } from './serverApi';

export const scheduleApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    // From the server and not the phone, so that an edit starts from what colleagues last saved.
    schedule: build.query<Audit, string>({
      query: (id) => ({ schema: audit, method: 'GET', path: `/audits/${encodeURIComponent(id)}` }),
      keepUnusedDataFor: 0,
    }),
    saveSchedule: build.mutation<Audit, Saving<ScheduleInput>>({
      query: (saving) => ({ schema: audit, ...saveRequest('/audits', saving) }),
    }),
  }),
});
