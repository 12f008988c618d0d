import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { sweepMedia } from '@/server/evidence/sweep';
import { onEachEngine } from '../support/serverInProcess';
import { recordOf } from '../support/worldMember';
import { expectProblem } from './expectations';

const SIZE = 300_000;

onEachEngine('evidence', (contract) => {
  async function recordedVideo() {
    const world = await contract.world();
    const a = world.auditorA;
    const audit = await world.started({ template: [[{ mandatory: false }]] });
    const bytes = randomBytes(SIZE);
    const record = recordOf(bytes, {
      questionId: audit.questions[0].id,
      kind: 'video',
      mimeType: 'video/mp4',
    });
    await a.push(audit, [], [record]);
    const path = `/evidence/${record.id}/file`;
    const target = () => a.post('/evidence/upload-url', { evidenceId: record.id });
    const range = (start: number, end: number) => ({ 'content-range': `bytes ${start}-${end - 1}/${SIZE}` });
    const piece = (start: number, end: number, source = bytes) =>
      a.send('PUT', path, source.subarray(start, end), range(start, end));

    /** Sends the start of the whole file, and waits until the server holds it. */
    async function hang(sent: number) {
      const headers = { authorization: `Bearer ${a.token}`, 'content-length': SIZE, ...range(0, SIZE) };
      const request = http.request(`${world.url}/api${path}`, { method: 'PUT', headers, agent: false });
      const ended = new Promise((resolve) => request.on('response', resolve).on('error', resolve));
      request.write(bytes.subarray(0, sent));
      await expect.poll(async () => (await target()).offset, { timeout: 30_000 }).toBe(sent);
      return { request, ended };
    }
    const onDisk = async () => join(contract.server.context.mediaFolder, (await target()).remoteKey);
    return { world, a, audit, bytes, record, path, target, piece, hang, onDisk };
  }

  test('a file arrives in pieces, is served with Range as its recorded type, and never changes', async () => {
    const { world, a, audit, bytes, path, target, piece } = await recordedVideo();
    expect(await target()).toMatchObject({ url: `/api${path}`, offset: 0, done: false });
    expect((await piece(0, 100_000)).body).toEqual({ offset: 100_000, done: false });
    expect((await piece(200_000, SIZE)).body).toEqual({ offset: 100_000, done: false });
    expect((await piece(0, 100_000, randomBytes(SIZE))).body).toEqual({ offset: 100_000, done: false });
    await expectProblem(world.lead.send('GET', path), 404, 'not_found');
    expect((await piece(100_000, SIZE)).body).toEqual({ offset: SIZE, done: true });
    expect(await a.put(path, randomBytes(SIZE))).toEqual({ offset: SIZE, done: true });

    const whole = await world.lead.send('GET', path, undefined, { 'accept-encoding': 'gzip' });
    expect(whole.headers).toMatchObject({ 'content-type': 'video/mp4', 'x-content-type-options': 'nosniff' });
    expect(whole.bytes.equals(bytes)).toBe(true);
    const part = await world.lead.send('GET', path, undefined, { range: 'bytes=10-19' });
    expect(part).toMatchObject({ status: 206, bytes: bytes.subarray(10, 20) });
    await expectProblem(
      world.lead.send('GET', path, undefined, { range: 'bytes=900000-' }),
      400,
      'bad_request',
    );
    expect((await world.read(audit)).evidence).toMatchObject([{ uploadState: 'done', site: 'on' }]);
  });

  test('the wrong bytes, or too few, are dropped and the upload starts again', async () => {
    const { a, bytes, path, target, piece } = await recordedVideo();
    await piece(0, 1000, randomBytes(SIZE));
    await expectProblem(piece(1000, SIZE), 422, 'hash_mismatch');
    expect((await target()).offset).toBe(0);
    await expectProblem(a.send('PUT', path, bytes.subarray(1)), 422, 'hash_mismatch');
    await expectProblem(a.send('PUT', path, randomBytes(SIZE + 1)), 413, 'too_large');
    await expectProblem(
      a.send('PUT', path, bytes, { 'content-range': 'bytes 0-9/10' }),
      422,
      'invalid_value',
    );
    await expectProblem(a.send('PUT', path, bytes, { 'content-range': 'all of it' }), 400, 'bad_request');
    expect((await target()).offset).toBe(0);
    expect(await a.call('PUT', path, bytes, { 'content-type': 'video/mp4' })).toMatchObject({ done: true });
  });

  test('the offset grows while a piece is in flight, and stays when the piece breaks off', async () => {
    const { bytes, target, piece, hang } = await recordedVideo();
    const { request, ended } = await hang(40_000);
    request.write(bytes.subarray(40_000, 70_000));
    await expect.poll(async () => (await target()).offset, { timeout: 30_000 }).toBe(70_000);
    request.destroy();
    await ended;
    expect((await piece(70_000, SIZE)).body.done).toBe(true);
  });

  test('a piece that hangs blocks no other, and cannot alter the finished file when it wakes', async () => {
    const { a, bytes, path, piece, hang } = await recordedVideo();
    const { request, ended } = await hang(40_000);
    expect((await piece(40_000, SIZE)).body.done).toBe(true);
    request.end(randomBytes(SIZE - 40_000));
    await ended;
    expect((await a.send('GET', path)).bytes.equals(bytes)).toBe(true);
  });

  test('a record that is empty, too large or not media is refused', async () => {
    const { a, audit, bytes } = await recordedVideo();
    const records = [{ sizeBytes: 0 }, { sizeBytes: 3_000_000 }, { mimeType: 'image/svg+xml' }].map((wrong) =>
      recordOf(bytes, wrong),
    );
    expect((await a.push(audit, [], records)).body.refused).toMatchObject(
      records.map(({ id }) => ({ evidenceId: id, code: 'invalid_value', kept: false })),
    );
  });

  test('deleted evidence stays deleted, whether its record came before the deletion or after', async () => {
    const { world, a, audit, bytes, record, onDisk } = await recordedVideo();
    await a.upload(record, bytes);
    const file = await onDisk();
    await a.delete(`/evidence/${record.id}`);
    await a.delete(`/evidence/${record.id}`);
    const delayed = recordOf(bytes);
    await expectProblem(a.send('DELETE', `/evidence/${delayed.id}`), 404, 'not_found');
    expect((await a.push(audit, [], [record, delayed])).body.refused).toEqual([]);
    expect((await world.read(audit)).evidence).toEqual([]);
    expect(existsSync(file)).toBe(false);
  });

  test('submitted evidence cannot be deleted, and its replay and its file are still taken', async () => {
    const { a, audit, bytes, record } = await recordedVideo();
    await a.submit(audit, audit.template.sections[0]);
    await expectProblem(a.send('DELETE', `/evidence/${record.id}`), 422, 'evidence_locked');
    expect((await a.push(audit, [], [record])).body.refused).toEqual([]);
    expect((await a.upload(record, bytes)).done).toBe(true);
  });

  test('the sweep takes orphans, and leaves awaited pieces and finished files that have no record', async () => {
    const [awaited, deleted, restored] = [
      await recordedVideo(),
      await recordedVideo(),
      await recordedVideo(),
    ];
    const { context, clock } = contract.server;
    const [orphan, unrecorded] = [await deleted.onDisk(), await restored.onDisk()];
    const draft = join(context.mediaFolder, 'incoming', 'left-by-a-crash');
    await awaited.piece(0, 1000);
    await deleted.a.delete(`/evidence/${deleted.record.id}`);
    for (const file of [orphan, unrecorded, draft]) {
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, restored.bytes);
    }

    clock.aheadMs = 48 * 60 * 60_000;
    await sweepMedia(context);
    clock.aheadMs = 0;
    expect([orphan, draft].filter(existsSync)).toEqual([]);
    expect(readdirSync(dirname(draft))).toContain(awaited.record.id);
    expect((await restored.target()).done).toBe(true);
  });
});
