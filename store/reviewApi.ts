import { audit, logEntry, type Audit, type LogEntry, type StepInput } from '@/domain/schemas/audit';
import { serverApi } from './serverApi';

export const reviewApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    takeStep: build.mutation<Audit, StepInput & { auditId: string }>({
      query: ({ auditId, ...json }) => ({
        schema: audit,
        method: 'POST',
        path: `/audits/${auditId}/steps`,
        json,
      }),
    }),
    // `updatedAt` is not sent: it has the log read again whenever the audit changes.
    auditLog: build.query<LogEntry[], Pick<Audit, 'id' | 'updatedAt'>>({
      query: ({ id }) => ({ schema: logEntry.array(), method: 'GET', path: `/audits/${id}/log` }),
      keepUnusedDataFor: 0,
    }),
  }),
});
