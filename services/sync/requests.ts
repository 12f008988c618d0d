import { z } from 'zod';
import { SUBMIT_STEP } from '@/domain/schemas/template';
import { noContent } from '../api/reply';
import type { HttpRequest } from '../api/transport';
import { ofKind, type Item } from '../db/outboxItem';

const record = z.object({ id: z.string(), auditId: z.string().optional(), status: z.string() });

export const carriedBy = (item: Item, unsent: readonly Item[]) =>
  ofKind(unsent, 'evidence').filter((evidence) => evidence.parent === item.key);

/** The request for an item that travels alone, and the reply that acknowledges it. */
export function requestFor(item: Item, unsent: readonly Item[]): [z.ZodType, HttpRequest] {
  const post = (path: string, json: unknown): [z.ZodType, HttpRequest] => [
    record,
    { method: 'POST', path, json },
  ];
  const audit = `/audits/${item.auditId}`;
  const evidence = carriedBy(item, unsent).map(({ payload }) => payload);
  switch (item.kind) {
    case 'assignment':
      return post(`${audit}/assignment-response`, item.payload);
    case 'start':
      return post(`${audit}/start`, item.payload);
    case 'deletion':
      return [noContent, { method: 'DELETE', path: `/evidence/${item.payload.evidenceId}` }];
    case 'issue':
      return post('/issues', { ...item.payload, unitId: undefined, auditId: item.auditId, evidence });
    case 'response':
      return post(`/issues/${item.issueId}/responses`, { ...item.payload, evidence });
    case 'section':
      return post(`${audit}/sections/${item.sectionId}/submit`, item.payload);
    case 'submit':
      return post(`${audit}/steps`, { step: SUBMIT_STEP });
    default:
      throw new Error(`An item of kind ${item.kind} does not travel alone.`);
  }
}
