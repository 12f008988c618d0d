import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { CURSOR_HEADER } from '@/domain/schemas/pull';
import { spawnServer, tempFolder, type TestServer } from '../support/server';
import { createWorld } from '../support/world';
import { expectProblem } from './expectations';

const PHOTO = Buffer.from('a photo');

let server: TestServer;
let copy: string;
beforeEach(async () => {
  server = await spawnServer();
  copy = tempFolder();
});
afterEach(async () => {
  await server.stop();
  rmSync(copy, { recursive: true });
});

test('a backup taken under load opens with its files, knows no cursor, and takes the lost work again', async () => {
  const world = await createWorld(server);
  const a = world.auditorA;
  const audit = await world.started({ template: [[{ type: 'number' }, {}]] });
  const photo = await a.attach(audit, audit.questions[0], PHOTO);
  const { cursor } = await a.pull();

  let isCopying = true;
  const backup = server.cli(['backup', copy]).finally(() => (isCopying = false));
  for (let count = 0; isCopying; count += 1) await a.answer(audit, audit.questions[0], String(count));
  await backup;
  await expect(server.cli(['backup', copy])).rejects.toThrow('is not empty');
  const afterwards = a.edit(audit.questions[1], 'no');
  await a.push(audit, [afterwards]);
  expect((await a.pull(cursor)).reset).toBe(false);

  await server.restart(copy);
  expect((await a.pull(cursor)).reset).toBe(true);
  expect((await a.send('GET', `/evidence/${photo.id}/file`)).bytes).toEqual(PHOTO);
  expect((await world.read(audit)).answers).toHaveLength(1);
  await a.push(audit, [afterwards]);
  expect((await world.read(audit)).answers).toHaveLength(2);
});

test('a plain copy of the folder is recognised as a restore, even once its counter has overtaken the cursor', async () => {
  const world = await createWorld(server);
  const a = world.auditorA;
  const audit = await world.started({ template: [[{ mandatory: false }]] });
  await server.kill();
  cpSync(server.data, join(copy, 'data'), { recursive: true });
  await server.restart();
  await a.answer(audit, audit.questions[0], 'no');
  const { cursor } = await a.pull();

  await server.restart(join(copy, 'data'));
  for (const name of ['Depot', 'Kiosk', 'Yard']) await world.addUnit(name);
  const submit = `/audits/${audit.id}/sections/${audit.questions[0].sectionId}/submit`;
  await expectProblem(a.send('POST', submit, {}, { [CURSOR_HEADER]: cursor }), 412, 'server_restored');
  expect(await a.pull(cursor)).toMatchObject({ reset: true, audits: [{ status: 'in_progress' }] });
});
