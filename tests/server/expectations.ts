import { spawnSync } from 'node:child_process';
import { expect } from 'vitest';
import type { Reply } from '../support/serverClient';

/** Checks that a reply is problem JSON with this status and code, and gives its body. */
export async function expectProblem(pending: Reply | Promise<Reply>, status: number, code: string) {
  const reply = await pending;
  expect({ status: reply.status, code: reply.body?.code }, reply.body?.detail).toEqual({ status, code });
  expect(reply.headers['content-type']).toContain('application/problem+json');
  expect(reply.body.detail).toMatch(/\w/);
  return reply.body;
}

export const minutesAgo = (minutes: number): string => new Date(Date.now() - minutes * 60_000).toISOString();

export const idsOf = (records: { id: string }[]): string[] => records.map(({ id }) => id);

/** Whether a test that needs these programs should run. In CI it always does, and fails without them. */
export const hasTools = (...names: string[]): boolean =>
  Boolean(process.env.CI) || names.every((name) => !spawnSync(name, ['--version']).error);
