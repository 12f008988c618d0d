import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { expect, test } from 'vitest';
import { SettableClock } from '../support/deviceHardware';
import { type Interceptor, noNetwork, stall, whenSending, withBody } from '../support/deviceNetwork';
import { PIECE, sent, setUpField, valuesOf } from './support';

const field = setUpField();
const MB = 1024 * 1024;

const storedFile = async (id: string) => (await field.world.lead.send('GET', `/evidence/${id}/file`)).bytes;
const bytesSent = (phone) => sent(phone, PIECE).reduce((sum, { bodyBytes }) => sum + bodyBytes, 0);

async function phoneWithVideo(size: number) {
  const audit = await field.world.started();
  const now = Date.now();
  const phone = await field.phone('auditor-a', { clock: new SettableClock(() => now) });
  const video = randomBytes(size);
  const id = await phone.attach(audit, audit.questions[0], video, 'video');
  await phone.sync.now();
  return { audit, phone, id, hasArrived: async () => (await storedFile(id)).equals(video) };
}

test('when the link drops during photo 4 of 6, three are pending and three received, and the rest follow', async () => {
  const audit = await field.world.started();
  const phone = await field.phone();
  for (let photo = 0; photo < 6; photo += 1)
    await phone.attach(audit, audit.questions[0], randomBytes(5_000));
  phone.intercept = (_request, send) => (sent(phone, PIECE).length > 3 ? noNetwork() : send());
  await phone.sync.now();
  await phone.sync.uploadNow();
  const received = async () =>
    (await field.world.read(audit)).evidence.map(({ uploadState }) => uploadState).sort();

  expect((await phone.queue()).total).toBe(3);
  expect(await received()).toEqual(['done', 'done', 'done', 'pending', 'pending', 'pending']);
  phone.intercept = undefined;
  await phone.syncAll();
  expect(await received()).toEqual(Array(6).fill('done'));
});

test("an upload that a kill broke off goes on from the server's offset", async () => {
  const { phone, hasArrived } = await phoneWithVideo(3 * MB);
  await new Promise<void>((resolve) => {
    phone.intercept = (_request, send) =>
      send().finally(() => sent(phone, PIECE).length === 2 && resolve(phone.kill()));
    void phone.sync.uploadNow();
  });
  phone.intercept = undefined;
  await phone.restart();
  await phone.syncAll();

  expect(await hasArrived()).toBe(true);
  expect(bytesSent(phone)).toBe(3 * MB);
});

test('through a link that is cut after every 3 MB, a 20 MB video arrives with at most 1.25 times its size sent', async () => {
  const { phone, hasArrived } = await phoneWithVideo(20 * MB);
  let [room, cuts] = [3 * MB, 0];
  const cutting: Interceptor = async (request, send) => {
    if (request.bodyBytes <= room) return ((room -= request.bodyBytes), send());
    [room, cuts] = [3 * MB, cuts + 1];
    return noNetwork();
  };
  phone.intercept = whenSending(PIECE, cutting, Infinity);
  await phone.syncAll();

  expect(await hasArrived()).toBe(true);
  expect(cuts).toBeGreaterThanOrEqual(6);
  // What crossed the link, of which the server was given no part of any piece that was cut.
  expect((cuts + 1) * 3 * MB - room).toBeLessThanOrEqual(1.25 * 20 * MB);
});

test('an answer does not wait behind a file, and a piece on which nothing moves for 20 s is sent again', async () => {
  const { audit, phone, hasArrived } = await phoneWithVideo(MB);
  let uploading!: Promise<void>;
  const signal = await new Promise<AbortSignal>((resolve) => {
    phone.intercept = whenSending(
      PIECE,
      (request, send) => (resolve(request.init.signal!), stall(request, send)),
    );
    uploading = phone.sync.uploadNow();
  });

  await phone.answer(audit, audit.questions[0], 'yes');
  await phone.sync.now();
  expect(valuesOf(await field.world.read(audit))).toEqual(['yes']);
  expect(signal.aborted).toBe(false);

  phone.clock.advance(20_000);
  await uploading;
  expect((await phone.queue()).items).toMatchObject([{ state: 'pending', error: { code: 'timeout' } }]);
  await phone.syncAll();
  expect(await hasArrived()).toBe(true);
});

test('a piece that crawls is not cut off while its bytes still reach the server', async () => {
  const { phone, id, hasArrived } = await phoneWithVideo(200_000);
  const progress = () => field.world.auditorA.post('/evidence/upload-url', { evidenceId: id });
  const crawling: Interceptor = (request, send) => {
    const body = request.init.body as Uint8Array;
    async function* slowly() {
      for (let end = 50_000; end < body.length; end += 50_000) {
        yield body.subarray(end - 50_000, end);
        await expect.poll(progress, { timeout: 60_000 }).toMatchObject({ offset: end });
        phone.clock.advance(20_000);
        await expect.poll(() => phone.clock.nextTimerInMs, { timeout: 60_000 }).toBe(20_000);
      }
      yield body.subarray(-50_000);
    }
    return send(withBody(request, slowly()));
  };
  phone.intercept = whenSending(PIECE, crawling);
  await phone.sync.uploadNow();

  expect(await hasArrived()).toBe(true);
  expect(sent(phone, PIECE)).toHaveLength(1);
});

test('a file damaged on the way is sent again, and one damaged on the phone is reported and not counted', async () => {
  const { audit, phone, hasArrived } = await phoneWithVideo(1_000);
  await phone.attach(audit, audit.questions[1], randomBytes(1_000));
  const [photo] = phone.files().filter((name) => name.endsWith('.jpg'));
  fs.writeFileSync(phone.pathOf(`media/${photo}`), randomBytes(1_000));
  phone.intercept = whenSending(PIECE, (request, send) => send(withBody(request, randomBytes(1_000))));
  await phone.syncAll();

  expect(await hasArrived()).toBe(true);
  expect((await phone.queue()).items).toMatchObject([{ state: 'failed', error: { code: 'hash_mismatch' } }]);
  const { evidence } = await field.world.read(audit);
  expect(evidence.find(({ kind }) => kind === 'photo')?.uploadState).toBe('pending');
});

test('a file leaves the phone only once it is verified and its audit is submitted', async () => {
  const { audit, phone } = await phoneWithVideo(1_000);
  await phone.syncAll();
  expect(phone.files()).toHaveLength(1);

  await phone.attach(audit, audit.questions[1], randomBytes(1_000));
  for (const question of audit.questions) await phone.answer(audit, question, 'yes');
  await phone.work.submitSection(audit.id, audit.template.sections[0].id);
  await phone.sync.now();
  expect(phone.files()).toEqual([expect.stringMatching(/\.jpg$/)]);

  await phone.syncAll();
  expect(phone.files()).toEqual([]);
});
