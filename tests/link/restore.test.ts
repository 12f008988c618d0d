import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { listUpcoming } from '@/services/work/lists';
import { deviceFor } from '../support/device';
import { spawnServer, tempFolder } from '../support/server';
import { createWorld } from '../support/world';
import { valuesOf } from './support';

test("after the server is restored from last night's backup, the phone sends today's work again", async () => {
  const [server, backup] = [await spawnServer(), tempFolder()];
  onTestFinished(() => server.stop().then(() => fs.rmSync(backup, { recursive: true })));
  const world = await createWorld(server);
  const audit = await world.scheduled({ template: [[{}, {}], [{}]] });
  const [changed, photographed, last] = audit.questions;
  const phone = await deviceFor(world, 'auditor-a');
  onTestFinished(() => phone.dispose());
  await phone.work.respondToAssignment(audit.id, { response: 'accepted' });
  await phone.work.startAudit(audit.id);
  await phone.answer(audit, changed, 'yes');
  await phone.syncAll();
  await server.cli(['backup', backup]);

  const photo = randomBytes(400_000);
  await world.scheduled();
  await phone.answer(audit, changed, 'no');
  await phone.answer(audit, photographed, 'yes');
  const photoId = await phone.attach(audit, photographed, photo);
  await phone.raise(audit);
  await phone.syncAll();
  expect((await phone.queue()).total).toBe(0);
  // These are still queued, and must not seal the sections on last night's answers.
  await phone.answer(audit, last, 'yes');
  for (const { id } of audit.template.sections) await phone.work.submitSection(audit.id, id);

  await server.restart(backup);
  expect(valuesOf(await world.read(audit))).toEqual(['yes']);
  await phone.sync.now();
  await phone.syncAll();

  const restored = await world.read(audit);
  expect(valuesOf(restored)).toEqual(['no', 'yes', 'yes']);
  expect(restored).toMatchObject({ status: 'submitted', score: 66.7, issues: [{ title: 'Exit blocked' }] });
  expect((await world.lead.send('GET', `/evidence/${photoId}/file`)).bytes.equals(photo)).toBe(true);
  expect((await phone.queue()).total).toBe(0);
  const { store } = phone.workspace;
  expect(await store.use((sql) => listUpcoming(sql, store.settings.me))).toMatchObject([
    { audit: { id: audit.id } },
  ]);
});
