import { createHash, randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import http from 'node:http';
import { Readable } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';
import { spawnServer, type SpawnOptions } from '../support/server';
import { Client } from '../support/serverClient';
import { engines, freshPostgres } from '../support/serverInProcess';
import { createWorld } from '../support/world';
import { recordOf } from '../support/worldMember';

const MB = 1024 * 1024;

async function serving(options?: SpawnOptions) {
  const server = await spawnServer(options);
  onTestFinished(() => server.stop());
  return server;
}

test(
  'killed 20 times under load, the server loses no write that it acknowledged',
  { timeout: 300_000 },
  async () => {
    const server = await serving();
    const world = await createWorld(server);
    const a = world.auditorA;
    const template = await world.addTemplate([Array(50).fill({ type: 'number' })]);
    const audits = await Promise.all(Array.from({ length: 4 }, () => world.started({ template })));
    const acknowledged = new Map(audits.map(({ id }) => [id, 0]));
    const video = randomBytes(4 * MB);
    const record = recordOf(video, { kind: 'video', mimeType: 'video/mp4' });
    await a.push(audits[0], [], [record]);
    const heldOffset = async () => (await a.post('/evidence/upload-url', { evidenceId: record.id })).offset;
    let [counter, offset] = [0, 0];

    for (let kill = 0; kill < 20; kill += 1) {
      let untilKill = 5 + kill;
      // Each loop ends when its request meets the dead server.
      const writers = audits.map(async (audit) => {
        for (;;) {
          const value = ++counter;
          const { status } = await a.push(
            audit,
            audit.questions.map((question) => a.edit(question, String(value))),
          );
          if (status === 200) acknowledged.set(audit.id, value);
          if (--untilKill === 0) setTimeout(() => server.kill(), kill % 7);
        }
      });
      const uploader = async () => {
        for (;;) {
          const range = { 'content-range': `bytes ${offset}-${offset + 999}/${video.length}` };
          ({ offset } = await a.call(
            'PUT',
            `/evidence/${record.id}/file`,
            video.subarray(offset, offset + 1000),
            range,
          ));
        }
      };
      await Promise.allSettled([...writers, uploader()]);
      await server.restart();

      for (const audit of audits) {
        const values = (await world.read(audit)).answers.map(({ value }) => Number(value));
        expect(new Set(values).size, 'a batch is whole or absent').toBeLessThanOrEqual(1);
        expect(values[0] ?? 0).toBeGreaterThanOrEqual(acknowledged.get(audit.id)!);
      }
      expect(await heldOffset()).toBeGreaterThanOrEqual(offset);
    }
    expect(Math.min(offset, ...acknowledged.values())).toBeGreaterThan(0);
    offset = await heldOffset();
    const rest = { 'content-range': `bytes ${offset}-${video.length - 1}/${video.length}` };
    expect((await a.call('PUT', `/evidence/${record.id}/file`, video.subarray(offset), rest)).done).toBe(
      true,
    );
  },
);

test.runIf(engines.includes('postgres'))(
  'a follower misses nothing that eight writers send through two servers',
  async () => {
    const { url: databaseUrl, drop } = await freshPostgres();
    onTestFinished(drop);
    // Started together, so that both try to migrate.
    const servers = await Promise.all([serving({ databaseUrl }), serving({ databaseUrl })]);
    const world = await createWorld(servers[0]);
    const audit = await world.started();
    const { key } = await world.admin.post('/api-keys', { name: 'Follower' });
    const through = (turn: number, token?: string) => new Client(servers[turn % 2].url, token);

    const written: string[] = [];
    let isWriting = true;
    const writers = Promise.all(
      Array.from({ length: 8 }, async (_, writer) => {
        const [admin, auditor] = [through(writer, world.admin.token), through(writer, world.auditorA.token)];
        for (let round = 0; round < 20; round += 1) {
          written.push((await admin.post('/units', { name: 'Depot', lat: 0, lng: 0, radiusM: 1 })).id);
          written.push((await admin.post('/audits', { ...audit, id: undefined })).id);
          written.push(
            (
              await auditor.post('/issues', {
                auditId: audit.id,
                title: 'Leak',
                riskGrade: 'low',
                dueDate: world.day(),
              })
            ).id,
          );
        }
      }),
    ).finally(() => (isWriting = false));

    const seen = new Set<string>();
    let [cursor, pulls] = [undefined, 0];
    for (let isLast = false; !isLast; pulls += 1) {
      isLast = !isWriting;
      const pulled = await through(pulls, key).pull(cursor, 50);
      expect(pulled.reset).toBe(false);
      for (const { id } of [...pulled.units, ...pulled.audits, ...pulled.issues]) seen.add(id);
      cursor = pulled.cursor;
    }
    await writers;
    expect(pulls).toBeGreaterThan(2);
    expect(written).toHaveLength(480);
    expect(written.filter((id) => !seen.has(id))).toEqual([]);
    expect(servers.map(({ errors }) => errors)).toEqual(['', '']);
  },
);

test.runIf(existsSync('/proc/self/status'))(
  "a 200 MB upload adds under 50 MB to the server's memory",
  async () => {
    const server = await serving();
    const world = await createWorld(server);
    const a = world.auditorA;
    const chunks = Array(200).fill(randomBytes(MB));
    const sha256 = chunks.reduce((hash, chunk) => hash.update(chunk), createHash('sha256')).digest('hex');
    const record = recordOf(chunks[0], { kind: 'video', mimeType: 'video/mp4', sizeBytes: 200 * MB, sha256 });
    await a.push(await world.started(), [], [record]);

    const residentMb = () =>
      Number(/VmRSS:\s+(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'))![1]) / 1024;
    const samples = [residentMb()];
    const sampler = setInterval(() => samples.push(residentMb()), 10);
    const status = await new Promise((resolve, reject) => {
      const options = { method: 'PUT', headers: { authorization: `Bearer ${a.token}` }, agent: false };
      const request = http.request(`${server.apiUrl}/evidence/${record.id}/file`, options, (reply) =>
        resolve(reply.resume().statusCode),
      );
      Readable.from(chunks).pipe(request.on('error', reject));
    }).finally(() => clearInterval(sampler));
    expect(status).toBe(200);
    expect(Math.max(...samples) - samples[0]).toBeLessThan(50);
  },
);
