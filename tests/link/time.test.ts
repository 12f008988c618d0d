import { expect, onTestFinished, test, vi } from 'vitest';
import type { Device } from '../support/device';
import { SettableClock } from '../support/deviceHardware';
import { noNetwork, stall } from '../support/deviceNetwork';
import { UNIT_PLACE } from '../support/worldMember';
import { ANSWERS, sent, setUpField, valuesOf } from './support';

const field = setUpField();
const YEAR_MS = 365 * 86_400_000;

/** A phone whose time, and whose timers, move only when the test says. */
async function stillPhone() {
  const audit = await field.world.started();
  const now = Date.now();
  const phone = await field.phone('auditor-a', { clock: new SettableClock(() => now) });
  return { audit, question: audit.questions[0], phone };
}

/** Does something that starts a sync, and waits for that sync to end. */
async function syncStartedBy(phone: Device, start: () => unknown): Promise<void> {
  await new Promise<void>((resolve) => {
    const stop = phone.sync.link.subscribe(({ syncing }) => syncing || (stop(), setImmediate(resolve)));
    start();
  });
}

async function runNextTimer(phone: Device): Promise<number> {
  // The files' lane has a timer too, which is due at once after a sync.
  phone.clock.advance(0);
  const waitMs = phone.clock.nextTimerInMs;
  await syncStartedBy(phone, () => phone.clock.advance(waitMs));
  return waitMs;
}

test('with the clock a year ahead Yes is synced; the clock is fixed, No is tapped, and No wins', async () => {
  const audit = await field.world.started();
  const [question] = audit.questions;
  const phone = await field.phone();
  phone.clock.wrongByMs = YEAR_MS;
  await phone.answer(audit, question, 'yes');
  await phone.syncAll();
  phone.clock.wrongByMs = 0;
  await phone.answer(audit, question, 'no');
  await phone.syncAll();

  const [answer] = (await field.world.read(audit)).answers;
  expect(answer.value).toBe('no');
  expect(Date.parse(answer.answeredAt)).toBeLessThanOrEqual(Date.now());
  expect(Date.parse(answer.answeredAt)).toBeGreaterThanOrEqual(Date.parse(audit.startedAt!));
});

test("a phone that is a year behind can start an audit, and correct a colleague's answer", async () => {
  const { world } = field;
  const audit = await world.accepted({ auditors: [world.auditorA, world.auditorB] });
  const phone = await field.phone();
  phone.clock.wrongByMs = -YEAR_MS;
  await phone.work.startAudit(audit.id);
  await phone.syncAll();
  await world.auditorB.answer(audit, audit.questions[0], 'yes');
  await phone.syncAll();
  await phone.answer(audit, audit.questions[0], 'no');
  await phone.syncAll();

  expect(valuesOf(await world.read(audit))).toEqual(['no']);
});

test('a request is given up after 20 s, and its work stays pending', async () => {
  const { audit, question, phone } = await stillPhone();
  await phone.answer(audit, question, 'yes');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  phone.intercept = stall;
  const syncing = phone.sync.now();

  await vi.advanceTimersByTimeAsync(0);
  await vi.advanceTimersByTimeAsync(19_999);
  expect(phone.sync.state).toMatchObject({ syncing: true, failure: null });
  await vi.advanceTimersByTimeAsync(1);
  await syncing;
  expect(phone.sync.state.failure?.code).toBe('timeout');
  expect((await phone.queue()).items).toMatchObject([
    { state: 'pending', attempts: 1, error: { code: 'timeout' } },
  ]);
});

test('retries back off with jitter from 2 s to 30 s, and never stop', async () => {
  const { audit, question, phone } = await stillPhone();
  await phone.answer(audit, question, 'yes');
  phone.intercept = noNetwork;
  await syncStartedBy(phone, () => phone.sync.start());

  const waits: number[] = [];
  while (waits.length < 50) waits.push(await runNextTimer(phone));
  waits.forEach((waitMs, retry) => {
    const longest = Math.min(30_000, 2_000 * 2 ** retry);
    expect(waitMs).toBeGreaterThanOrEqual(longest / 2 - 1);
    expect(waitMs).toBeLessThanOrEqual(longest + 1);
  });
  expect(new Set(waits.slice(10)).size).toBeGreaterThan(30);

  phone.intercept = undefined;
  await runNextTimer(phone);
  expect(valuesOf(await field.world.read(audit))).toEqual(['yes']);
});

test('Sync now tries at once, however long the phone has seemed to be offline', async () => {
  const { audit, question, phone } = await stillPhone();
  phone.intercept = noNetwork;
  await syncStartedBy(phone, () => phone.sync.start());
  for (let retry = 0; retry < 6; retry += 1) await runNextTimer(phone);
  phone.intercept = undefined;
  await phone.answer(audit, question, 'yes');
  expect(phone.clock.nextTimerInMs).toBeGreaterThan(14_000);

  await phone.sync.now();
  expect(valuesOf(await field.world.read(audit))).toEqual(['yes']);
});

test('by itself it pulls every 30 s, and sends a change after 1.5 s', async () => {
  const { audit, question, phone } = await stillPhone();
  await syncStartedBy(phone, () => phone.sync.start());
  expect(await runNextTimer(phone)).toBe(30_000);

  await phone.answer(audit, question, 'yes');
  expect(await runNextTimer(phone)).toBe(1_500);
  expect(valuesOf(await field.world.read(audit))).toEqual(['yes']);
});

test('steady work is sent at the first pause, or without one within 30 s', async () => {
  const { audit, question, phone } = await stillPhone();
  await syncStartedBy(phone, () => phone.sync.start());
  for (let second = 1; second < 30; second += 1) {
    await phone.answer(audit, question, 'yes', { remark: `${second}` });
    phone.clock.advance(1_000);
    expect(phone.sync.state.syncing).toBe(false);
  }
  await phone.answer(audit, question, 'no');

  expect(await runNextTimer(phone)).toBe(1_000);
  expect(valuesOf(await field.world.read(audit))).toEqual(['no']);
});

test('an answer saved on an old fix waits for a live one, and is sent once, with it', async () => {
  const { audit, question, phone } = await stillPhone();
  phone.locator.holdFix({ lat: 48.1, lng: 11.6, fixedAt: phone.clock.now() - 3 * 3_600_000 });
  await phone.answer(audit, question, 'yes');
  await phone.syncAll();
  expect((await phone.view(audit)).answers[question.id]).toMatchObject({
    locationSource: 'cached',
    site: 'unverified',
  });
  expect(sent(phone, ANSWERS)).toEqual([]);

  phone.clock.advance(14_000);
  phone.locator.holdFix(UNIT_PLACE);
  await phone.syncAll();
  expect(sent(phone, ANSWERS)).toHaveLength(1);
  expect((await field.world.read(audit)).answers).toMatchObject([{ locationSource: 'live', site: 'on' }]);
});

test.each([
  ['15 s have passed', (phone: Device) => phone.clock.advance(15_000)],
  ['the app has restarted', (phone: Device) => phone.restart()],
])('a stamp is final once %s, and a later fix leaves it alone', async (_name, pass) => {
  const { audit, question, phone } = await stillPhone();
  phone.locator.holdFix({ lat: 48.1, lng: 11.6, fixedAt: phone.clock.now() - 3 * 3_600_000 });
  await phone.answer(audit, question, 'yes');
  await pass(phone);
  phone.locator.holdFix(UNIT_PLACE);
  await phone.syncAll();

  expect((await field.world.read(audit)).answers).toMatchObject([
    { locationSource: 'cached', lat: 48.1, site: 'unverified' },
  ]);
});

test('with location denied an answer is sent without waiting', async () => {
  const { audit, question, phone } = await stillPhone();
  phone.locator.isAllowed = false;
  phone.locator.holdFix(null);
  await phone.answer(audit, question, 'yes');
  await phone.syncAll();

  expect((await field.world.read(audit)).answers).toMatchObject([
    { locationSource: 'none', site: 'unverified' },
  ]);
});
