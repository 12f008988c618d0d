import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { responseDraftKey } from '@/services/work/drafts';
import { jsonOf, loseReply, noNetwork, whenSending } from '../support/deviceNetwork';
import { ANSWERS, replyWith, sent, setUpField, valuesOf } from './support';

const field = setUpField();

test('an answer changed while its batch is in flight stays pending, and is sent next', async () => {
  const audit = await field.world.started();
  const [question] = audit.questions;
  const phone = await field.phone();
  await phone.answer(audit, question, 'yes');
  phone.intercept = whenSending(ANSWERS, async (_request, send) => {
    await phone.answer(audit, question, 'no');
    return send();
  });

  await phone.sync.now();
  expect(valuesOf(await field.world.read(audit))).toEqual(['yes']);
  expect((await phone.view(audit)).answers[question.id]).toMatchObject({ value: 'no', unsent: true });

  await phone.sync.now();
  expect((await field.world.read(audit)).answers).toMatchObject([{ value: 'no', history: [] }]);
  expect((await phone.queue()).total).toBe(0);
});

test('when the server commits and every first reply is lost, there is one record and one notice', async () => {
  const { world } = field;
  const audit = await world.scheduled({ template: [[{}]] });
  const phone = await field.phone();
  await phone.work.respondToAssignment(audit.id, { response: 'accepted' });
  await phone.work.startAudit(audit.id);
  await phone.answer(audit, audit.questions[0], 'yes');
  await phone.attach(audit, audit.questions[0], randomBytes(500));
  await phone.raise(audit, { ownerId: world.auditee.id });
  await phone.work.submitSection(audit.id, audit.template.sections[0].id);
  await phone.work.submitAudit(audit.id);
  const tried = new Set<string>();
  phone.intercept = (request, send) =>
    tried.has(request.path) ? send() : (tried.add(request.path), loseReply(request, send));

  for (let round = 0; round < 10; round += 1) await phone.sync.now().then(() => phone.sync.uploadNow());

  expect((await phone.queue()).total).toBe(0);
  expect(sent(phone, /^POST \/issues$/)).toHaveLength(2);
  expect(await world.read(audit)).toMatchObject({
    status: 'in_review',
    answers: [{ value: 'yes', history: [] }],
    evidence: [{ uploadState: 'done' }],
    issues: [{ title: 'Exit blocked' }],
    sectionSubmissions: [{ submittedBy: world.auditorA.id }],
    steps: [{ step: 'submit' }],
  });
  expect((await world.auditee.pull()).notices).toMatchObject([{ kind: 'issue_raised' }]);
  expect((await world.lead.pull()).notices).toMatchObject([{ kind: 'submitted' }]);
});

test('a remark with emoji, Arabic and a NUL is stored without the NUL', async () => {
  const audit = await field.world.started();
  const phone = await field.phone();
  await phone.answer(audit, audit.questions[0], 'no', { remark: '🧯 الطفاية\0 منتهية' });
  await phone.syncAll();

  expect((await field.world.read(audit)).answers[0].remark).toBe('🧯 الطفاية منتهية');
  expect(sent(phone, ANSWERS)).toHaveLength(1);
  expect((await phone.queue()).total).toBe(0);
});

test.each([
  ['a web page with status 200', 200, '<html>Welcome to the hotel</html>', 'offline'],
  ['JSON that is not ours', 200, '{"ok":true}', 'offline'],
  ['a redirect', 302, '', 'offline'],
  ["a proxy's 403", 403, 'Blocked', 'offline'],
  ['a 429', 429, '', 'busy'],
  ['a 503', 503, '', 'busy'],
  ['a 500', 500, '', 'fault'],
])(
  'nothing is marked sent or refused when the network answers with %s',
  async (_name, status, body, code) => {
    const audit = await field.world.started();
    const phone = await field.phone();
    await phone.answer(audit, audit.questions[0], 'yes');
    await phone.raise(audit);
    phone.intercept = replyWith(status, body);
    await phone.sync.now();

    expect(phone.sync.state.failure?.code).toBe(code);
    expect(await phone.queue()).toMatchObject({ total: 2, failed: 0 });

    phone.intercept = undefined;
    await phone.syncAll();
    expect(await field.world.read(audit)).toMatchObject({ answers: [{ value: 'yes' }], issues: [{}] });
  },
);

test('a response and its photo wait for an issue whose first send fails, and arrive in order', async () => {
  const audit = await field.world.started();
  const phone = await field.phone();
  const issueId = await phone.raise(audit);
  const photoId = await phone.attach(audit, responseDraftKey(issueId), randomBytes(900));
  await phone.work.respondToIssue({ id: randomUUID(), issueId, kind: 'comment', text: 'See the photo' });
  const writes = () => sent(phone, /^(POST|PUT) \/(issues|evidence)/).map(({ path }) => path);
  phone.intercept = whenSending(/^POST \/issues$/, replyWith(500));

  await phone.sync.now();
  await phone.sync.uploadNow();
  expect(writes()).toEqual(['/issues']);

  await phone.syncAll();
  expect(writes().slice(1)).toEqual([
    '/issues',
    `/issues/${issueId}/responses`,
    '/evidence/upload-url',
    `/evidence/${photoId}/file`,
  ]);
  expect((await field.world.read(audit)).issues[0].responses).toMatchObject([
    { text: 'See the photo', evidence: [{ id: photoId, uploadState: 'done' }] },
  ]);
});

test('an audit on which the server keeps failing holds up no other', async () => {
  const [broken, sound] = [await field.world.started(), await field.world.started()];
  const phone = await field.phone();
  await phone.answer(broken, broken.questions[0], 'no');
  await phone.answer(sound, sound.questions[0], 'yes');
  phone.intercept = whenSending(new RegExp(broken.id), replyWith(500), Infinity);
  await phone.sync.now();

  expect(valuesOf(await field.world.read(sound))).toEqual(['yes']);
  expect((await phone.queue()).items).toMatchObject([
    { state: 'pending', attempts: 1, error: { code: 'fault' } },
  ]);
});

test('more answers than one batch holds all arrive before their section is submitted', async () => {
  const audit = await field.world.started({ template: [Array(2_100).fill({})] });
  const phone = await field.phone('auditor-a', { fsync: false });
  phone.workspace.store.watch(audit.id, () => {});
  for (const question of audit.questions) await phone.answer(audit, question, 'yes');
  await phone.work.submitSection(audit.id, audit.template.sections[0].id);
  const batches: number[] = [];
  phone.intercept = whenSending(
    ANSWERS,
    (request, send) => (batches.push(jsonOf(request).answers.length), send()),
    9,
  );
  await phone.syncAll();

  expect(batches).toEqual([2_000, 100]);
  expect(await field.world.read(audit)).toMatchObject({ status: 'submitted', score: 100 });
});

test("an older answer loses to a colleague's newer one, and both phones show it in the history", async () => {
  const { world } = field;
  const audit = await world.started({ auditors: [world.auditorA, world.auditorB] });
  const [question] = audit.questions;
  const [a, b] = [await field.phone(), await field.phone('auditor-b')];
  await a.answer(audit, question, 'yes', { remark: 'Looked fine' });
  field.server.clock.aheadMs = 60_000;
  b.clock.advance(60_000);
  await b.answer(audit, question, 'no');
  await b.syncAll();
  a.intercept = whenSending(/^GET/, noNetwork);
  await a.sync.now();
  await b.syncAll();

  const history = [{ value: 'yes', remark: 'Looked fine', answeredBy: world.auditorA.id, why: 'conflict' }];
  for (const phone of [a, b]) {
    expect((await phone.view(audit)).answers[question.id]).toMatchObject({ value: 'no', history });
  }
});
