import fs from 'node:fs';
import { expect, test } from 'vitest';
import { health } from '@/domain/schemas/auth';
import { baseUrlFor } from '@/services/api/address';
import { Device } from '../support/device';
import { type Interceptor, loseReply, whenSending } from '../support/deviceNetwork';
import { sent, setUpField, valuesOf } from './support';

const field = setUpField();
const REFRESH = /^POST \/auth\/refresh$/;
const TWO_HOURS_MS = 2 * 3_600_000;

test('when the subscription lapses with ten items pending, nothing is erased, and all arrive once it is renewed', async () => {
  const { world, server } = field;
  const audit = await world.started({ template: [Array(8).fill({})] });
  const phone = await field.phone();
  for (const question of audit.questions) await phone.answer(audit, question, 'yes');
  await phone.attach(audit, audit.questions[0], Buffer.from('a photo'));
  await phone.raise(audit);
  const setSubscription = (subscriptionActive: number) =>
    server.context.db
      .updateTable('organisations')
      .set({ subscriptionActive })
      .where('code', '=', world.code)
      .execute();

  await setSubscription(0);
  await phone.sync.now();
  await phone.restart();
  expect(phone.sync.state.blockedBy).toBe('subscription_inactive');
  expect(await phone.queue()).toMatchObject({ total: 10, failed: 0 });

  await setSubscription(1);
  await phone.syncAll();
  expect(phone.sync.state.blockedBy).toBeNull();
  const arrived = await world.read(audit);
  expect(valuesOf(arrived)).toEqual(Array(8).fill('yes'));
  expect(arrived).toMatchObject({ evidence: [{ uploadState: 'done' }], issues: [{}] });
});

test('four requests that get 401 at once share one refresh', async () => {
  const phone = await field.phone();
  field.server.clock.aheadMs = TWO_HOURS_MS;
  const ask = () =>
    phone.workspace.api.call(health.pick({ serverTime: true }), { method: 'GET', path: '/audits' });

  expect(await Promise.all([ask(), ask(), ask(), ask()])).toHaveLength(4);
  expect(sent(phone, REFRESH)).toHaveLength(1);
});

test('a lost refresh reply signs nobody out, even if the app is then killed', async () => {
  const phone = await field.phone();
  field.server.clock.aheadMs = TWO_HOURS_MS;
  phone.intercept = whenSending(REFRESH, loseReply);
  await phone.sync.now();
  expect(phone.sync.state.failure?.code).toBe('offline');

  await phone.restart();
  await phone.sync.now();
  expect(phone.sync.state.failure).toBeNull();
});

test('an expired sign-in blocks sync and nothing else, and the work goes after signing in again', async () => {
  const { world } = field;
  const audit = await world.started();
  const phone = await field.phone();
  await phone.answer(audit, audit.questions[0], 'yes');
  field.server.clock.aheadMs = 100 * 86_400_000;
  await phone.sync.now();
  expect(phone.sync.state.failure?.code).toBe('expired');
  await phone.answer(audit, audit.questions[1], 'no');

  await phone.signIn(world, 'auditor-a');
  await phone.syncAll();
  expect(valuesOf(await (await world.signIn('lead')).get(`/audits/${audit.id}`))).toEqual(['yes', 'no']);
});

test("A's pending work is neither seen nor sent by B, and arrives as A's when A returns", async () => {
  const { world } = field;
  const audit = await world.started({ auditors: [world.auditorA, world.auditorB] });
  const a = await field.phone();
  await a.answer(audit, audit.questions[0], 'no');
  a.kill();
  const b = await field.phone('auditor-b');
  expect((await b.view(audit)).answers).toEqual({});

  // In a browser, the cookie that A's data would be opened with is now B's.
  fs.writeFileSync(a.pathOf('tokens.json'), JSON.stringify({ refreshToken: world.auditorB.refreshToken }));
  await a.restart();
  await a.sync.now();
  expect(a.sync.state.failure?.code).toBe('expired');
  expect((await world.read(audit)).answers).toEqual([]);

  await a.signIn(world, 'auditor-a');
  await a.syncAll();
  expect((await world.read(audit)).answers).toMatchObject([{ value: 'no', answeredBy: world.auditorA.id }]);
});

test.each([
  'http://audit.example',
  'http://localhost.example',
  'http://127.0.0.1.example',
  'ftp://localhost',
])('the address %s is refused, as it is neither encrypted nor loopback', (address) =>
  expect(() => baseUrlFor(address)).toThrow('https://'),
);

test.each([
  [' audit.example/ ', 'https://audit.example/api'],
  ['https://audit.example/api/', 'https://audit.example/api'],
  ['http://localhost:3000', 'http://localhost:3000/api'],
])('the address "%s" is taken as %s', (typed, baseUrl) => expect(baseUrlFor(typed)).toBe(baseUrl));

/** Puts another origin in one field of the server's replies. Only requests for the server are passed on. */
const pointingElsewhere =
  (key: string, address: string): Interceptor =>
  async (request, send) => {
    if (!request.url.startsWith(field.world.url)) throw new Error('Not passed on');
    const body = await (await send()).json();
    return Response.json(key in body ? { ...body, [key]: address } : body);
  };

const originsOf = ({ requests }: Device) => [...new Set(requests.map(({ url }) => new URL(url).origin))];

test.each(['https://elsewhere.invalid/sign-in', '//elsewhere.invalid/sign-in'])(
  'a password is not sent to the sign-in address %s',
  async (address) => {
    const phone = new Device(field.world.url);
    phone.intercept = pointingElsewhere('signInUrl', address);
    await expect(phone.signIn(field.world, 'auditor-a')).rejects.toThrow('not trusted');
    expect(phone.requests).toMatchObject([{ path: '/auth/org' }]);
    phone.dispose();
  },
);

test('a token and a file are not sent to an upload address on another origin, and the file is kept', async () => {
  const audit = await field.world.started();
  const phone = await field.phone();
  await phone.attach(audit, audit.questions[0], Buffer.from('a photo'));
  phone.intercept = pointingElsewhere('url', 'https://elsewhere.invalid/upload');
  await phone.syncAll();

  expect(originsOf(phone)).toEqual([field.world.url]);
  expect((await phone.queue()).items).toMatchObject([{ state: 'failed', error: { code: 'forbidden' } }]);
  expect(phone.files()).toHaveLength(1);
});
