import { createHash, randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { printHtml, sharePdf } from '@/services/device/documents';
import { openMediaFolder } from '@/services/device/media';
import { shrinkPhoto } from '@/services/device/photo';
import { decodeJpeg, hardware, makeJpeg } from '../fakes';
import { newCachePath, uriOf } from '../fakes/state';
import { setAirplaneMode, setAppState } from '../setup';

const MB = 1024 * 1024;
const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

function captured(bytes: Buffer) {
  const path = newCachePath('Camera', '.mp4');
  writeFileSync(path, bytes);
  return { kind: 'video' as const, uri: uriOf(path), mimeType: 'video/mp4' };
}

describe('keeping a capture', () => {
  test('a large video is hashed without being read whole', async () => {
    const video = randomBytes(5 * MB + 17);
    const kept = await openMediaFolder('org/user').keep(captured(video), 'a.mp4');
    expect(kept).toEqual({ localPath: 'a.mp4', sizeBytes: video.length, sha256: sha256(video) });
    expect(hardware.disk.largestRead()).toBeLessThan(MB);
  });

  test('hashing finishes behind another app, where Android runs no timers', async () => {
    const video = randomBytes(5 * MB);
    setAppState('background');
    const timers = jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => 0 as never);
    try {
      expect((await openMediaFolder('user').keep(captured(video), 'a.mp4')).sha256).toBe(sha256(video));
    } finally {
      timers.mockRestore();
      setAppState('active');
    }
  });

  test('a missing or empty file is refused and leaves nothing behind', async () => {
    const folder = openMediaFolder('user');
    const empty = captured(Buffer.alloc(0));
    await expect(folder.keep(empty, 'a.mp4')).rejects.toThrow('Nothing was captured');
    await expect(folder.keep({ ...empty, uri: `${empty.uri}.gone` }, 'b.mp4')).rejects.toThrow('Nothing');
    expect(await folder.list()).toEqual([]);
  });

  test("one user's folder shows nothing of another's", async () => {
    await openMediaFolder('org/a').keep(captured(randomBytes(10)), 'a.mp4');
    expect(await openMediaFolder('org/a').list()).toEqual(['a.mp4']);
    expect(await openMediaFolder('org_a').list()).toEqual([]);
    expect(await openMediaFolder('org').list()).toEqual([]);
    expect(await openMediaFolder('org/b').sizeOf('a.mp4')).toBeNull();
  });

  test('removing a file twice succeeds', async () => {
    const folder = openMediaFolder('user');
    await folder.keep(captured(randomBytes(10)), 'a.mp4');
    await folder.remove('a.mp4');
    await folder.remove('a.mp4');
    expect(hardware.disk.documents()).toEqual([]);
  });
});

describe('sending a piece', () => {
  let server: http.Server;
  let respond: (request: http.IncomingMessage, reply: http.ServerResponse) => void;
  const file = randomBytes(300_000);

  beforeEach((done) => {
    server = http.createServer((request, reply) => respond(request, reply)).listen(0, '127.0.0.1', done);
  });
  afterEach(() => void server.close().closeAllConnections());

  async function send(overrides = {}) {
    const folder = openMediaFolder('user');
    await folder.keep(captured(file), 'a.mp4');
    hardware.disk.clearCache();
    return folder.sendPiece({
      localPath: 'a.mp4',
      start: 1000,
      end: 201_000,
      url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
      headers: { Authorization: 'Bearer t' },
      signal: new AbortController().signal,
      onProgress() {},
      ...overrides,
    });
  }

  test('just that range is PUT, with progress, and a refusal comes back as a reply', async () => {
    respond = async (request, reply) => {
      const body = Buffer.concat(await request.toArray());
      reply.writeHead(422).end(`${request.method} ${request.headers.authorization} ${sha256(body)}`);
    };
    const onProgress = jest.fn();
    const body = `PUT Bearer t ${sha256(file.subarray(1000, 201_000))}`;
    expect(await send({ onProgress })).toEqual({ status: 422, body });
    expect(onProgress).toHaveBeenLastCalledWith(200_000);
    expect(hardware.disk.cache()).toEqual([]);
  });

  test('an abort rejects while the server is silent', async () => {
    const abort = new AbortController();
    respond = () => abort.abort();
    await expect(send({ signal: abort.signal })).rejects.toThrow('stopped');
    expect(hardware.disk.cache()).toEqual([]);
  });

  test('a link that drops rejects', async () => {
    respond = () => setAirplaneMode(true);
    await expect(send()).rejects.toThrow('lost');
  });

  test('a file that has gone is not sent, nor made anew as an empty one', async () => {
    await expect(send({ localPath: 'gone.mp4' })).rejects.toThrow('no longer on this phone');
    expect(hardware.disk.documents().map((path) => basename(path))).toEqual(['a.mp4']);
  });
});

test('a 6 MB portrait photo with a rotation tag becomes at most 2 MB, upright and untagged', async () => {
  // Pure noise, the hardest picture to compress.
  const noise = randomBytes(2048 * 1536);
  // Sideways pixels: the sensor's left edge is the top of the picture.
  const original = await makeJpeg({
    width: 2048,
    height: 1536,
    orientation: 6,
    quality: 100,
    colourAt: (x, y) => (x < 200 ? [255, 0, 0] : [0, noise[y * 2048 + x], noise[x * 1536 + y]]),
  });
  expect(original.length).toBeGreaterThan(6 * MB);

  const photo = readFileSync(fileURLToPath((await shrinkPhoto(captured(original).uri)).uri));

  expect(photo.length).toBeLessThanOrEqual(2 * MB);
  expect(photo.subarray(0, 1000).includes('Exif')).toBe(false);
  const image = await decodeJpeg(photo);
  expect(image.width / image.height).toBe(3 / 4);
  expect(image.height).toBeGreaterThanOrEqual(1600);
  const redAt = (x: number, y: number) => image.getPixelColor(x, y) >>> 24;
  expect(redAt(600, 50)).toBeGreaterThan(200);
  expect(redAt(600, 1550)).toBeLessThan(100);
  expect(hardware.disk.cache()).toHaveLength(1);
});

test('a report is printed, and shared under a name that any file system takes', async () => {
  await printHtml('<h1>Report</h1>');
  await sharePdf(Buffer.from('old and longer'), 'Zürich 1/2 #3.pdf');
  await sharePdf(Buffer.from('%PDF'), 'Zürich 1/2 #3.pdf');
  expect(hardware.printed()).toEqual(['<h1>Report</h1>']);
  expect(hardware.shared().at(-1)).toEqual({
    name: 'Zürich-1-2-3.pdf',
    bytes: Buffer.from('%PDF'),
    mimeType: 'application/pdf',
  });
});
