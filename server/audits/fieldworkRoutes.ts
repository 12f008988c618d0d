import {
  assignmentResponseInput,
  audit,
  sectionSubmitInput,
  startInput,
  stepInput,
} from '@/domain/schemas/audit';
import { id } from '@/domain/schemas/common';
import { people } from '../auth/caller';
import { idParams, type Routes } from '../http/api';
import { respondToAssignment, startAudit } from './fieldwork';
import { submitSection, takeStep } from './submission';

export const fieldworkRoutes: Routes = (api, server) => {
  const config = { allow: people };
  const oneAudit = { params: idParams, response: { 200: audit } };

  api.post(
    '/audits/:id/assignment-response',
    {
      config,
      schema: { ...oneAudit, summary: 'Accept or reject an assignment', body: assignmentResponseInput },
    },
    ({ caller, params, body }) => respondToAssignment(server, caller, params.id, body),
  );

  api.post(
    '/audits/:id/start',
    { config, schema: { ...oneAudit, summary: 'Start an audit', body: startInput } },
    ({ caller, params, body }) => startAudit(server, caller, params.id, body),
  );

  api.post(
    '/audits/:id/sections/:sid/submit',
    {
      config,
      schema: {
        ...oneAudit,
        summary: 'Submit a section, which seals it',
        params: idParams.extend({ sid: id }),
        body: sectionSubmitInput,
      },
    },
    ({ caller, params, body }) => submitSection(server, caller, params.id, params.sid, body),
  );

  api.post(
    '/audits/:id/steps',
    { config, schema: { ...oneAudit, summary: 'Take the next workflow step', body: stepInput } },
    ({ caller, params, body }) => takeStep(server, caller, params.id, body),
  );
};
