import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { listUpcoming } from '@/services/work/lists';
import { sent, setUpField, valuesOf } from './support';

const field = setUpField();

const sharedAudit = (template) =>
  field.world.started({ template, auditors: [field.world.auditorA, field.world.auditorB] });

test('an answer refused for good shows its reason and reopens its section, and the rest still syncs', async () => {
  const { world } = field;
  const audit = await sharedAudit([[{ mandatory: false }], [{}]]);
  const other = await world.started();
  const [cleared, answered] = audit.questions;
  const [held, free] = audit.template.sections;
  const phone = await field.phone();
  await phone.answer(audit, cleared, null);
  await phone.answer(audit, answered, 'yes');
  await phone.work.submitSection(audit.id, held.id);
  await phone.work.submitSection(audit.id, free.id);
  await phone.work.submitAudit(audit.id);
  await phone.answer(other, other.questions[0], 'no');
  await world.auditorB.answer(audit, cleared, 'no');
  await phone.syncAll();

  const view = await phone.view(audit);
  expect(view.refusals[cleared.id]).toMatchObject({ code: 'not_your_answer', detail: expect.any(String) });
  expect(view.refusals[held.id]).toMatchObject({ code: 'answers_refused', questionIds: [cleared.id] });
  expect(view.audit).toMatchObject({
    status: 'partially_submitted',
    sectionSubmissions: [{ sectionId: free.id }],
  });
  expect(sent(phone, /steps/)).toEqual([]);
  expect(valuesOf(await world.read(other))).toEqual(['no']);
  expect(await phone.queue()).toMatchObject({ total: 2, failed: 2 });
});

test('a refused submission reopens its section at the questions, and withdraws Submit audit', async () => {
  const { world } = field;
  const audit = await sharedAudit([[{}, {}]]);
  const [mine, theirs] = audit.questions;
  const [section] = audit.template.sections;
  await world.auditorB.answer(audit, theirs, 'yes');
  const phone = await field.phone();
  await phone.answer(audit, mine, 'yes');
  await phone.work.submitSection(audit.id, section.id);
  await phone.work.submitAudit(audit.id);
  await expect(phone.answer(audit, theirs, 'no')).rejects.toMatchObject({ code: 'section_submitted' });
  await world.auditorB.answer(audit, theirs, null);
  await phone.syncAll();

  const view = await phone.view(audit);
  expect(view.refusals[section.id]).toMatchObject({ code: 'mandatory_unanswered', questionIds: [theirs.id] });
  expect(view.audit).toMatchObject({ status: 'in_progress', sectionSubmissions: [], workflowStep: 0 });
  expect((await phone.queue()).items).toMatchObject([{ kind: 'section', state: 'failed' }]);

  await phone.answer(audit, theirs, 'no');
  await phone.work.submitSection(audit.id, section.id);
  await phone.syncAll();
  expect(await world.read(audit)).toMatchObject({ status: 'submitted', score: 50 });
  expect((await phone.queue()).total).toBe(0);
});

test('an offline auditor who is reassigned loses the card and not the work', async () => {
  const { world } = field;
  const audit = await world.started();
  const [question] = audit.questions;
  const phone = await field.phone();
  const photo = randomBytes(3_000);
  await phone.answer(audit, question, 'no', { remark: 'Door chained' });
  const photoId = await phone.attach(audit, question, photo);
  await phone.raise(audit);
  const reassign = (from, to) =>
    world.lead.post(`/audits/${audit.id}/reassign`, { fromUserId: from.id, toUserId: to.id });
  await reassign(world.auditorA, world.auditorB);
  await phone.syncAll();

  const { store } = phone.workspace;
  expect(await store.use((sql) => listUpcoming(sql, store.settings.me))).toEqual([]);
  const kept = { state: 'failed', unitName: 'Harbour branch', error: { code: 'not_assigned', kept: true } };
  expect((await phone.queue()).items).toMatchObject([kept, kept]);
  expect(await world.read(audit)).toMatchObject({
    answers: [{ value: null, history: [{ value: 'no', remark: 'Door chained', why: 'late' }] }],
    evidence: [{ late: true, uploadState: 'done' }],
    issues: [{ raisedBy: world.auditorA.id }],
  });
  expect((await world.lead.send('GET', `/evidence/${photoId}/file`)).bytes).toEqual(photo);
  expect((await world.lead.pull()).notices.map(({ kind }) => kind)).toContain('late_work');

  await reassign(world.auditorB, world.auditorA);
  await phone.syncAll();
  await phone.work.respondToAssignment(audit.id, { response: 'accepted' });
  await phone.work.retryItems();
  await phone.syncAll();
  expect(await world.read(audit)).toMatchObject({
    answers: [{ value: 'no', history: [] }],
    evidence: [{ late: false }],
  });
  expect((await phone.queue()).total).toBe(0);
});

test('a critical "no" given offline in a section that a colleague submits is late work, which holds up approval', async () => {
  const { world } = field;
  const audit = await sharedAudit([[{ riskGrade: 'critical' }]]);
  const [question] = audit.questions;
  const [a, b] = [await field.phone(), await field.phone('auditor-b')];
  await b.answer(audit, question, 'no');
  await a.answer(audit, question, 'yes');
  await a.work.submitSection(audit.id, question.sectionId);
  await a.work.submitAudit(audit.id);
  await a.syncAll();
  await b.syncAll();

  expect((await b.view(audit)).refusals[question.id]).toMatchObject({
    code: 'section_submitted',
    kept: true,
    value: 'no',
  });
  expect(await world.read(audit)).toMatchObject({
    score: 100,
    answers: [{ value: 'yes', history: [{ value: 'no', answeredBy: world.auditorB.id, why: 'late' }] }],
  });
  await world.lead.step(audit, 'review');
  await expect(world.lead.step(audit, 'approve')).rejects.toThrow('late_work');
  expect(await world.lead.step(audit, 'approve', { overrideReason: 'Checked again' })).toMatchObject({
    status: 'approved',
  });
});
