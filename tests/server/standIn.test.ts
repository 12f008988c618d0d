import { afterAll, beforeAll, expect, test } from 'vitest';
import { spawnServer, type TestServer } from '../support/server';
import { Client } from '../support/serverClient';
import { startInProcess } from '../support/serverInProcess';
import { signIn } from '../support/worldMember';
import { expectProblem, minutesAgo } from './expectations';

let server: TestServer;
let switches: Client;
const as = (username: string) => new Client(server.url, `stand-in-${username}`);

beforeAll(async () => {
  server = await spawnServer({ command: 'stand-in' });
  switches = new Client(server.url);
});
afterAll(() => server.stop());

test('each user has a fixed token, which sign-in gives and sign-out does not end', async () => {
  for (const username of ['admin', 'lead', 'auditor-a', 'auditor-b', 'auditor-c', 'auditor-d', 'auditee']) {
    const member = await signIn(server.url, 'demo', username, 'demo');
    expect(member.token).toBe(`stand-in-${username}`);
    await member.post('/auth/sign-out');
    expect((await as(username).pull()).me.username).toBe(username);
  }
  await expectProblem(as('nobody').send('GET', '/audits'), 401, 'unauthenticated');
});

test('the subscription can be switched off and on', async () => {
  await switches.post('/stand-in/subscription', { active: false });
  expect((await switches.post('/auth/org', { code: 'DEMO' })).subscriptionActive).toBe(false);
  await expectProblem(as('lead').send('GET', '/units'), 403, 'subscription_inactive');
  await switches.post('/stand-in/subscription', { active: true });
  expect((await as('lead').send('GET', '/units')).status).toBe(200);
});

test('a fault meets its path as many times as asked, and no other path', async () => {
  await switches.post('/stand-in/faults', { path: '/units', times: 2, status: 401 });
  await switches.post('/stand-in/faults', { path: '/units', times: 1, status: 403 });
  const statuses = [];
  for (const path of ['/users', '/units', '/units?a=1', '/units', '/units'])
    statuses.push((await as('lead').send('GET', path)).status);
  expect(statuses).toEqual([200, 401, 401, 403, 200]);
});

test('a delayed request is held back, and then served', async () => {
  await switches.post('/stand-in/faults', { path: '/organisation', times: 1, delayMs: 1000 });
  const sentAt = performance.now();
  expect((await as('lead').get('/organisation')).code).toBe('DEMO');
  expect(performance.now() - sentAt).toBeGreaterThan(900);
});

test('its 409 is a real conflict with a rival answer', async () => {
  const a = await signIn(server.url, 'DEMO', 'auditor-a', 'demo');
  const [lead, today] = [as('lead'), minutesAgo(0).slice(0, 10)];
  const [[unit], [{ id: templateId }]] = [await lead.get('/units'), await lead.get('/templates')];
  const assignments = [{ userId: a.id, isLead: true }];
  const audit = await lead.post('/audits', {
    unitId: unit.id,
    templateId,
    startDate: today,
    endDate: today,
    assignments,
  });
  await a.accept(audit);
  await a.start(audit);
  const { sections } = await a.get(`/templates/${templateId}`);
  const question = sections.flatMap((section) => section.questions).find(({ type }) => type === 'yesno');

  await switches.post('/stand-in/faults', { path: '/answers', times: 1, status: 409 });
  const { status, body } = await a.push(audit, [a.edit(question, 'yes', { answeredAt: minutesAgo(-5) })]);
  expect(status).toBe(409);
  expect(body.conflicts).toMatchObject([{ value: 'no', history: [{ value: 'yes', why: 'conflict' }] }]);
  expect((await a.get(`/audits/${audit.id}`)).answers).toEqual(body.conflicts);
});

test('the real server has no switches', async () => {
  const real = await startInProcess();
  const reply = await new Client(real.url)
    .send('POST', '/stand-in/subscription', { active: false })
    .finally(real.close);
  await expectProblem(reply, 404, 'not_found');
});
