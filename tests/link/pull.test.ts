import { expect, onTestFinished, test, vi } from 'vitest';
import { listingDate } from '@/domain/status';
import { describeDate } from '@/domain/wording';
import { listUpcoming } from '@/services/work/lists';
import type { Device } from '../support/device';
import { whenSending, withPageLimit } from '../support/deviceNetwork';
import { createWorld } from '../support/world';
import { PULL, sent, setUpField, valuesOf } from './support';

const field = setUpField();

const upcoming = ({ workspace: { store } }: Device) =>
  store.use((sql) => listUpcoming(sql, store.settings.me));

async function scheduleMany(count: number) {
  const template = await field.world.addTemplate([[{}]]);
  const ids: string[] = [];
  while (ids.length < count) ids.push((await field.world.scheduled({ template })).id);
  return ids;
}

test('a local write that fails halfway through a pull rolls it back, and the cursor stays', async () => {
  const phone = await field.phone();
  const { cursor } = phone.workspace.store.settings;
  const audit = await field.world.scheduled();
  phone.beforeStep = ({ statement }) => {
    if (statement?.includes('INTO notices')) throw new Error('disk I/O error');
  };
  await phone.sync.now();

  expect(phone.sync.state.failure).toEqual({ code: 'local', detail: 'disk I/O error' });
  expect(await upcoming(phone)).toEqual([]);
  expect(phone.workspace.store.settings.cursor).toBe(cursor);
  await phone.restart();
  expect(phone.workspace.store.settings.cursor).toBe(cursor);

  phone.beforeStep = undefined;
  await phone.syncAll();
  expect(await upcoming(phone)).toMatchObject([{ audit: { id: audit.id }, readyOffline: true }]);
});

test('250 audits changed in the same millisecond all arrive, across pages and a kill between them', async () => {
  const phone = await field.phone();
  field.server.clock.frozenAt = Date.now();
  const ids = await scheduleMany(250);
  phone.requests.length = 0;
  await new Promise<void>((resolve) => {
    phone.intercept = (request, send) => {
      if (sent(phone, PULL).length === 3) resolve(phone.kill());
      return send(withPageLimit(request, 40));
    };
    void phone.sync.now();
  });
  await phone.restart();
  expect(await upcoming(phone)).toHaveLength(80);
  await phone.sync.now();

  const listed = await upcoming(phone);
  expect(listed.map(({ audit }) => audit.id).sort()).toEqual(ids.sort());
  expect(listed.every(({ readyOffline }) => readyOffline)).toBe(true);
  expect(new Set(listed.map(({ audit }) => audit.updatedAt)).size).toBe(1);
});

test('twenty quick taps while a large pull is being written are all saved', async () => {
  const audit = await field.world.started({ template: [Array(20).fill({})] });
  const phone = await field.phone();
  phone.workspace.store.watch(audit.id, () => {});
  await scheduleMany(250);
  let taps: Promise<void>[] = [];
  phone.beforeStep = ({ statement }) => {
    if (!statement?.includes('INTO audits') || taps.length > 0) return;
    taps = audit.questions.map((question) => phone.answer(audit, question, 'yes'));
  };
  await phone.sync.now();
  await Promise.all(taps);
  await phone.restart();

  expect((await phone.queue()).total).toBe(20);
  expect(await upcoming(phone)).toHaveLength(251);
  await phone.syncAll();
  expect(valuesOf(await field.world.read(audit))).toEqual(Array(20).fill('yes'));
});

test("a pull that brings a colleague's answer never overwrites a pending one", async () => {
  const { world } = field;
  const audit = await world.started({ auditors: [world.auditorA, world.auditorB] });
  const [question] = audit.questions;
  const phone = await field.phone();
  await world.auditorB.answer(audit, question, 'yes');
  phone.intercept = whenSending(PULL, (_request, send) =>
    phone.answer(audit, question, 'no').then(() => send()),
  );
  await phone.sync.now();

  expect((await phone.view(audit)).answers[question.id]).toMatchObject({ value: 'no', unsent: true });
});

test('when version 2 of the checklist is published mid-audit, the audit is run and scored on version 1', async () => {
  const { world } = field;
  const audit = await world.started({ template: [[{ weight: 3 }, { weight: 1 }]] });
  const phone = await field.phone();
  await phone.answer(audit, audit.questions[0], 'yes');
  const questions = [{ text: 'First', weight: 1 }, { text: 'Second', weight: 9 }, { text: 'Third' }];
  const second = await world.admin.put(`/templates/${audit.templateId}`, {
    name: 'Revised',
    sections: [{ title: 'All', questions }],
  });
  const later = await world.scheduled({ template: second });
  await phone.syncAll();

  expect((await phone.view(audit)).template).toEqual(audit.template);
  expect((await phone.view(later)).template?.version).toBe(2);
  await phone.answer(audit, audit.questions[1], 'no');
  await phone.work.submitSection(audit.id, audit.template.sections[0].id);
  await phone.syncAll();
  expect(await world.read(audit)).toMatchObject({ templateVersion: 1, score: 75, grade: 'B' });
});

test('10 March, set by a lead at UTC+13, reads as 10 March on a phone at UTC−8', async () => {
  onTestFinished(() => void vi.unstubAllEnvs());
  vi.stubEnv('TZ', 'Pacific/Tongatapu');
  field.world = await createWorld(field.server, { timeZone: 'Pacific/Tongatapu' });
  await field.world.scheduled({ startDate: '2099-03-10' });
  vi.stubEnv('TZ', 'Pacific/Pitcairn');
  expect(new Date().getTimezoneOffset()).toBe(8 * 60);

  const [{ audit }] = await upcoming(await field.phone());
  expect(audit).toMatchObject({ startDate: '2099-03-10', endDate: '2099-03-10' });
  expect(describeDate(listingDate(audit, field.world.day()))).toMatch(/\b10 Mar/);
});
