import { expect, onTestFinished, test } from 'vitest';
import { migrations } from '@/services/db/migrations';
import type { Device } from '../support/device';
import { setUpField, valuesOf } from './support';

const field = setUpField();

async function phoneWithPendingWork() {
  const audit = await field.world.scheduled();
  const phone = await field.phone();
  await phone.work.respondToAssignment(audit.id, { response: 'accepted' });
  await phone.work.startAudit(audit.id);
  await phone.answer(audit, audit.questions[0], 'yes');
  await phone.raise(audit);
  return { audit, phone };
}

/** Resolves with whether the app was killed before `job` ended. */
function killedDuring(phone: Device, steps: number, job: () => Promise<unknown>): Promise<boolean> {
  return new Promise<boolean>((resolve, reject) => {
    phone.beforeStep = () => steps-- === 0 && (phone.kill(), resolve(true));
    job().then(() => resolve(false), reject);
  }).finally(() => (phone.beforeStep = undefined));
}

test('a save that does not fit on the disk fails, and leaves the earlier answer standing', async () => {
  const { audit, phone } = await phoneWithPendingWork();
  const [question] = audit.questions;
  phone.workspace.store.watch(audit.id, () => {});
  phone.database.exec('VACUUM; PRAGMA max_page_count = 1');

  await expect(phone.answer(audit, question, 'no', { remark: 'x'.repeat(10_000) })).rejects.toThrow(
    'disk is full',
  );
  expect((await phone.view(audit)).answers[question.id]?.value).toBe('yes');
  await phone.restart();
  await phone.syncAll();
  expect(valuesOf(await field.world.read(audit))).toEqual(['yes']);
});

test('on a disk where nothing can be written, the app still opens and sends its answers and issues', async () => {
  const { audit, phone } = await phoneWithPendingWork();
  phone.beforeStep = ({ statement = '' }) => {
    if (/^\s*(INSERT|UPDATE|DELETE|WITH)/.test(statement)) throw new Error('database or disk is full');
  };
  await phone.restart();
  await expect(phone.answer(audit, audit.questions[1], 'no')).rejects.toThrow('disk is full');
  await phone.sync.now();

  const arrived = { status: 'in_progress', answers: [{ value: 'yes' }], issues: [{}] };
  expect(await field.world.read(audit)).toMatchObject(arrived);
  expect(phone.sync.state.failure?.code).toBe('local');
  expect(await phone.queue()).toMatchObject({ total: 4, failed: 0 });

  phone.beforeStep = undefined;
  await phone.syncAll();
  expect(await field.world.read(audit)).toMatchObject(arrived);
  expect((await phone.queue()).total).toBe(0);
});

test('pending work survives a kill at each step of the migration that an update brings', async () => {
  const { audit, phone } = await phoneWithPendingWork();
  const released = migrations as string[];
  // Neither can run twice, and the first rewrites the table that holds the work.
  released.push(
    'ALTER TABLE outbox ADD COLUMN note TEXT; UPDATE outbox SET note = title',
    'CREATE TABLE later (id TEXT)',
  );
  onTestFinished(() => void released.splice(-2));

  const versions = new Set<unknown>();
  for (let steps = 0; await killedDuring(phone, steps, () => phone.restart()); steps += 1) {
    versions.add(phone.readDatabase('PRAGMA user_version')[0].user_version);
    expect(phone.readDatabase(`SELECT key FROM outbox WHERE state = 'pending'`)).toHaveLength(4);
  }

  expect(versions.size).toBe(3);
  await phone.syncAll();
  expect(await field.world.read(audit)).toMatchObject({ answers: [{ value: 'yes' }], issues: [{}] });
});

test('data saved by a newer version of the app is left untouched, with a clear error', async () => {
  const { phone } = await phoneWithPendingWork();
  phone.database.pragma(`user_version = ${migrations.length + 1}`);

  await expect(phone.restart()).rejects.toThrow('Update the app');
  expect(phone.readDatabase(`SELECT key FROM outbox WHERE state = 'pending'`)).toHaveLength(4);
});

test('a kill at any step of saving a photo leaves a record with its file, or neither', async () => {
  const { audit, phone } = await phoneWithPendingWork();
  const counts: number[] = [];
  const attach = () => phone.attach(audit, audit.questions[0], Buffer.from('a photo'));
  for (let steps = 0; await killedDuring(phone, steps, attach); steps += 1) {
    await phone.restart();
    const { evidence } = await phone.view(audit);
    expect(evidence.map(({ localPath }) => localPath).sort()).toEqual(phone.files());
    counts.push(evidence.length);
  }

  expect(counts.length).toBeGreaterThan(3);
  expect((await phone.view(audit)).evidence).toHaveLength(counts.at(-1)! + 1);
});

test('the uploaded photo of a called-off audit leaves the phone after 30 days', async () => {
  const audit = await field.world.started();
  const phone = await field.phone();
  await phone.attach(audit, audit.questions[0], Buffer.from('a photo'));
  await phone.syncAll();
  await field.world.lead.post(`/audits/${audit.id}/call-off`, { reason: 'The branch is closed.' });
  await phone.syncAll();
  expect(phone.files()).toHaveLength(1);

  await field.world.scheduled();
  field.server.clock.aheadMs = 31 * 86_400_000;
  await phone.syncAll();
  expect(phone.files()).toEqual([]);
});
