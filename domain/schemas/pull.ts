import { z } from 'zod';
import { audit } from './audit';
import { id } from './common';
import { evidence } from './evidence';
import { issue } from './issue';
import { organisation, person, unit, user } from './organisation';
import { template } from './template';

/**
 * A phone sends its cursor in this header with each queued write. A server that does not know the
 * cursor answers 412 `server_restored`, so that a section is never sealed on a restored, older state.
 */
export const CURSOR_HEADER = 'x-sync-cursor';

/** A page holds at most `limit` records and as many notices, and ends early once it has 100 answers for each of them. */
export const MAX_PULL_LIMIT = 1000;

export const pullQuery = z.object({
  since: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PULL_LIMIT).default(MAX_PULL_LIMIT),
});

const notice = z.object({
  id: z.string(),
  kind: z.string(),
  text: z.string(),
  auditId: z.string().nullable(),
  issueId: z.string().nullable(),
  createdAt: z.string(),
  read: z.boolean(),
});
export type Notice = z.infer<typeof notice>;
export const noticesReadInput = z.object({ ids: z.array(id).max(2_000) });

/** An audit's answers and evidence: all of them, or those changed since the last finished pull. */
const work = z.object({
  mode: z.enum(['full', 'delta']),
  /** As `condense` packs them. */
  answers: z.string(),
  /** The whole list. A delta leaves it out when it has not changed. */
  evidence: z.array(evidence).optional(),
});
export type Work = z.infer<typeof work>;

export const pullPage = z.object({
  cursor: z.string(),
  more: z.boolean(),
  reset: z.boolean(),
  serverTime: z.string(),
  organisation: organisation.optional(),
  me: user.optional(),
  audits: z.array(audit.extend({ work: work.optional() })),
  removedAuditIds: z.array(z.string()),
  templates: z.array(template),
  units: z.array(unit),
  users: z.array(person),
  issues: z.array(issue),
  notices: z.array(notice),
});
export type PullPage = z.infer<typeof pullPage>;
