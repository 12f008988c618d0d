import { randomBytes } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { hardware } from '../fakes';
import {
  goTo,
  killApp,
  launchApp,
  network,
  restartApp,
  setAirplaneMode,
  switchToNewPhone,
  tap,
} from '../setup';
import { fieldwork, MB, record, sha256, takePhoto } from './fieldwork';

const field = fieldwork();

const offsetOf = async ({ id }: { id: string }) =>
  (await field.world.auditorA.post('/evidence/upload-url', { evidenceId: id })).offset;

/** Records a video and lets only its first megabyte or so through. */
async function stallVideo(video: Buffer) {
  await field.reachCamera();
  field.link.holdFilesAfter = field.link.bytesSent + MB;
  await record('Video', video);
  return waitFor(async () => {
    const [saved] = await field.records();
    expect(await offsetOf(saved)).toBeGreaterThan(MB / 2);
    return saved;
  });
}

test('when the link drops during photo 4 of 6, three are pending and three received, and the rest follow', async () => {
  await field.reachCamera();
  setAirplaneMode(true);
  for (let position = 1; position <= 6; position++) await takePhoto(position);
  await tap('Done');

  field.link.onFile = (count) => {
    if (count === 4) setAirplaneMode(true);
    return count === 4;
  };
  setAirplaneMode(false);
  await waitFor(() => expect(network.isInAirplaneMode).toBe(true));
  await waitFor(() => expect(screen.getAllByLabelText(/^Open photo \d, To upload/).length).toBe(3));
  expect(await screen.findByLabelText(/\b3 pending upload/)).toBeVisible();
  expect((await field.records()).map(({ uploadState }) => uploadState).sort()).toEqual([
    ...Array(3).fill('done'),
    ...Array(3).fill('pending'),
  ]);

  setAirplaneMode(false);
  await field.received(6);
  await waitFor(() => expect(screen.getAllByLabelText(/^Open photo \d, Received/).length).toBe(6));
});

test("killed during an upload, the app resumes by itself from the server's offset", async () => {
  const video = randomBytes(3 * MB);
  const saved = await stallVideo(video);
  await screen.findByLabelText(/^Open video 1, .*\d+% sent/);
  killApp();
  field.link.holdFilesAfter = Infinity;
  const [offset, sentBefore] = [await offsetOf(saved), field.link.bytesSent];

  launchApp();
  await field.received(1);
  expect((await field.fileOf(saved)).equals(video)).toBe(true);
  expect(field.link.bytesSent - sentBefore).toBeLessThan(video.length - offset + 100_000);
});

test('a video that crawls for longer than any timeout is not cut off, and answers do not wait behind it', async () => {
  const video = randomBytes(250_000);
  field.link.fileBytesPerSecond = 10_000;
  await field.reachCamera();
  await record('Video', video);
  await tap('Done');
  await waitFor(() => expect(field.link.filesBegun).toBe(1));

  await field.answerFirstQuestion();
  const audit = await waitFor(async () => {
    const read = await field.world.read(field.audit);
    expect(read.answers).toHaveLength(1);
    return read;
  });
  expect(audit.evidence).toMatchObject([{ uploadState: 'pending' }]);
  await field.received(1);
  expect(field.link.filesBegun).toBe(1);
});

test('through a link cut after every 3 MB, a 20 MB video arrives whole with at most 1.25 times its size sent', async () => {
  const video = randomBytes(20 * MB);
  field.link.cutEvery = 3 * MB;
  await field.reachCamera();
  await record('Video', video);

  const [saved] = await field.received(1);
  expect(sha256(await field.fileOf(saved))).toBe(sha256(video));
  expect(field.link.cuts).toBeGreaterThanOrEqual(6);
  expect(field.link.bytesSent).toBeLessThanOrEqual(1.25 * video.length);
});

test('pending files still upload after the cache is cleared and the documents folder has moved', async () => {
  await field.reachCamera();
  setAirplaneMode(true);
  await takePhoto();
  await record('Audio', randomBytes(50_000));
  killApp();
  hardware.disk.clearCache();
  hardware.disk.moveDocuments();

  setAirplaneMode(false);
  launchApp();
  await field.received(2);
});

describe('a file leaves the phone', () => {
  async function submitFromAnotherDevice() {
    const { world, audit } = field;
    for (const question of audit.questions) await world.auditorA.answer(audit, question, 'yes');
    for (const section of audit.template.sections) await world.auditorA.submit(audit, section);
  }

  test('not when it is verified, but when its audit is also submitted, and then it plays from the server', async () => {
    await field.reachCamera();
    await record('Video', randomBytes(50_000));
    const [saved] = await field.received(1);
    restartApp({ at: `/audit/${field.audit.id}/run` });
    await tap(/^Open video 1, .*Received/);
    expect((await screen.findByTestId('player')).props.source.uri).toMatch(/^file:/);
    expect(hardware.disk.documents()).toHaveLength(1);

    await submitFromAnotherDevice();
    restartApp();
    await waitFor(() => expect(hardware.disk.documents()).toEqual([]));
    await field.openRunner();
    await tap(/^Open video 1, .*Received/);
    expect((await screen.findByTestId('player')).props.source).toEqual({
      uri: `${field.link.url}/api/evidence/${saved.id}/file`,
      headers: { authorization: expect.stringMatching(/^Bearer /) },
    });
    expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
  });

  test('not when its audit is submitted, but when it is also verified', async () => {
    await stallVideo(randomBytes(2 * MB));
    await submitFromAnotherDevice();
    restartApp();
    await screen.findByText('Submitted');
    expect(hardware.disk.documents()).toHaveLength(1);

    field.link.holdFilesAfter = Infinity;
    field.link.cut();
    await field.received(1);
    await waitFor(() => expect(hardware.disk.documents()).toEqual([]));
  });
});

test('the lead is told that a file on its way is not received yet', async () => {
  await stallVideo(randomBytes(2 * MB));
  switchToNewPhone();
  await field.signIn('lead');
  goTo(`/review/${field.audit.id}` as never);
  await screen.findByText(/0 of 1 files? received/);
  await tap(/^Open video 1, .*Not received yet/);
  await screen.findByText(/^The file will be here once/);
});
