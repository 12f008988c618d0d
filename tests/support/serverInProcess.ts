// For vitest only: the server's own code in the test's process, on each database engine.
import { randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, describe } from 'vitest';
import { openContext, type ServerContext } from '@/server/context';
import { createServer, type ServerOptions } from '@/server/createServer';
import type { Engine } from '@/server/db/tables';
import { createOrganisation } from '@/server/organisation/service';
import { tempFolder } from './server';
import { createWorld, type Host, type World } from './world';

const clusterUrl = process.env.TEST_DATABASE_URL;

/** PostgreSQL joins in when TEST_DATABASE_URL names a cluster in which databases may be created. */
export const engines: Engine[] = clusterUrl ? ['sqlite', 'postgres'] : ['sqlite'];

async function onCluster(statement: string): Promise<void> {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function freshPostgres() {
  const name = `test_${randomBytes(6).toString('hex')}`;
  await onCluster(`create database ${name}`);
  const url = new URL(clusterUrl!);
  url.pathname = name;
  return { url: url.href, drop: () => onCluster(`drop database ${name} with (force)`) };
}

export interface InProcessServer extends Host {
  context: ServerContext;
  /** `aheadMs` moves the server's clock; `frozenAt` stops it. */
  clock: { aheadMs: number; frozenAt?: number };
  close(): Promise<void>;
}

export async function startInProcess(
  engine: Engine = 'sqlite',
  options?: ServerOptions,
): Promise<InProcessServer> {
  const folder = tempFolder();
  const postgres = engine === 'postgres' ? await freshPostgres() : undefined;
  const clock: InProcessServer['clock'] = { aheadMs: 0 };
  const context = await openContext({
    database: postgres ? { url: postgres.url } : { file: ':memory:' },
    mediaFolder: join(folder, 'media'),
    now: () => (clock.frozenAt ?? Date.now()) + clock.aheadMs,
    passwordCost: 16,
  });
  const app = await createServer(context, options);
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    context,
    clock,
    async createOrganisation(code, timeZone, password) {
      const admin = { username: 'admin', displayName: 'Admin', password };
      await createOrganisation(context, { code, name: `Organisation ${code}`, timeZone, admin });
    },
    async close() {
      await app.close();
      await context.db.destroy();
      await postgres?.drop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

export interface Contract {
  engine: Engine;
  server: InProcessServer;
  /** A new organisation, with the server's clock put right. */
  world(options?: { timeZone: string }): Promise<World>;
}

/** Runs the same tests against a server on each engine. */
export function onEachEngine(title: string, define: (contract: Contract) => void): void {
  describe.each(engines)(`${title} on %s`, (engine) => {
    const contract = { engine } as Contract;
    contract.world = (options) => {
      Object.assign(contract.server.clock, { aheadMs: 0, frozenAt: undefined });
      return createWorld(contract.server, options);
    };
    beforeAll(async () => {
      contract.server = await startInProcess(engine);
    });
    afterAll(() => contract.server?.close());
    define(contract);
  });
}
