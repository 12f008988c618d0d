import { issue, issueInput, issuePatch, responseInput } from '@/domain/schemas/issue';
import { people } from '../auth/caller';
import { snapshot } from '../db/change';
import { idParams, type Routes } from '../http/api';
import { raiseIssue, respondToIssue, setIssueOwner } from './service';
import { visibleIssue } from './store';

export const issueRoutes: Routes = (api, server) => {
  const config = { allow: people };

  api.get(
    '/issues/:id',
    { schema: { summary: 'Read an issue with its timeline', params: idParams, response: { 200: issue } } },
    ({ caller, params }) => snapshot(server, (db) => visibleIssue(db, caller, params.id)),
  );

  api.post(
    '/issues',
    { config, schema: { summary: 'Raise an issue', body: issueInput, response: { 201: issue } } },
    async ({ caller, body }, reply) => reply.code(201).send(await raiseIssue(server, caller, body)),
  );

  api.patch(
    '/issues/:id',
    {
      config,
      schema: {
        summary: "Set an issue's owner",
        params: idParams,
        body: issuePatch,
        response: { 200: issue },
      },
    },
    ({ caller, params, body }) => setIssueOwner(server, caller, params.id, body.ownerId),
  );

  api.post(
    '/issues/:id/responses',
    {
      config,
      schema: {
        summary: 'Comment on, comply with, close or reopen an issue',
        params: idParams,
        body: responseInput,
        response: { 201: issue },
      },
    },
    async ({ caller, params, body }, reply) =>
      reply.code(201).send(await respondToIssue(server, caller, params.id, body)),
  );
};
