import { audit, type Audit, type RescheduleInput } from '@/domain/schemas/audit';
import { serverApi } from './serverApi';

type OnAudit<Fields> = Fields & { auditId: string };

const post = (auditId: string, action: string, json: object) => ({
  schema: audit,
  method: 'POST' as const,
  path: `/audits/${auditId}/${action}`,
  json,
});

/** The changes to an audit that need a connection. */
export const auditApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    requestReschedule: build.mutation<Audit, OnAudit<RescheduleInput>>({
      query: ({ auditId, ...proposal }) => post(auditId, 'reschedule-requests', proposal),
    }),
    decideReschedule: build.mutation<Audit, OnAudit<{ id: string; decision: 'approved' | 'declined' }>>({
      query: ({ auditId, id, decision }) => post(auditId, `reschedule-requests/${id}/decision`, { decision }),
    }),
    reassign: build.mutation<Audit, OnAudit<{ fromUserId: string; toUserId: string }>>({
      query: ({ auditId, ...handover }) => post(auditId, 'reassign', handover),
    }),
    callOff: build.mutation<Audit, OnAudit<{ reason: string }>>({
      query: ({ auditId, reason }) => post(auditId, 'call-off', { reason }),
    }),
  }),
});
