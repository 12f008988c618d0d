import {
  auditDetail,
  callOffInput,
  logEntry,
  reassignInput,
  rescheduleDecision,
  rescheduleInput,
  scheduleInput,
  schedulePatch,
} from '@/domain/schemas/audit';
import { id } from '@/domain/schemas/common';
import { overseers, people } from '../auth/caller';
import { idParams, type Routes } from '../http/api';
import { logOfAudit } from '../log/log';
import { managedAudit } from './access';
import { readAudit } from './detail';
import { reassign } from './reassign';
import { decideReschedule, requestReschedule } from './reschedule';
import { callOff, createAudit, editAudit } from './schedule';

export const scheduleRoutes: Routes = (api, server) => {
  const oneAudit = { params: idParams, response: { 200: auditDetail } };

  api.get(
    '/audits/:id',
    { schema: { ...oneAudit, summary: 'Read an audit with its answers, evidence and issues' } },
    ({ caller, params }) => readAudit(server, caller, params.id),
  );

  api.get(
    '/audits/:id/log',
    {
      schema: {
        summary: 'Read who did what to an audit',
        params: idParams,
        response: { 200: logEntry.array() },
      },
    },
    async ({ caller, params }) => {
      await managedAudit(server.db, caller, params.id);
      return logOfAudit(server.db, params.id);
    },
  );

  api.post(
    '/audits',
    {
      config: { allow: overseers },
      schema: { summary: 'Schedule an audit', body: scheduleInput, response: { 201: auditDetail } },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await createAudit(server, caller, body)),
  );

  api.patch(
    '/audits/:id',
    { schema: { ...oneAudit, summary: 'Change a schedule', body: schedulePatch } },
    ({ caller, params, body }) => editAudit(server, caller, params.id, body),
  );

  api.post(
    '/audits/:id/reassign',
    { schema: { ...oneAudit, summary: "Hand one auditor's place to another", body: reassignInput } },
    ({ caller, params, body }) => reassign(server, caller, params.id, body),
  );

  api.post(
    '/audits/:id/call-off',
    { schema: { ...oneAudit, summary: 'Call off an audit', body: callOffInput } },
    ({ caller, params, body }) => callOff(server, caller, params.id, body.reason),
  );

  api.post(
    '/audits/:id/reschedule-requests',
    {
      config: { allow: people },
      schema: {
        summary: 'Ask for other dates',
        params: idParams,
        body: rescheduleInput,
        response: { 201: auditDetail },
      },
    },
    async ({ caller, params, body }, reply) =>
      reply.code(201).send(await requestReschedule(server, caller, params.id, body)),
  );

  api.post(
    '/audits/:id/reschedule-requests/:requestId/decision',
    {
      schema: {
        ...oneAudit,
        summary: 'Approve or decline a request for other dates',
        params: idParams.extend({ requestId: id }),
        body: rescheduleDecision,
      },
    },
    ({ caller, params, body }) => decideReschedule(server, caller, params, body.decision),
  );
};
