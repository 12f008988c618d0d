import { randomBytes } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { UNIT_PLACE } from '../../support/worldMember';
import { hardware } from '../fakes';
import { currentPath, goBack, goTo, killApp, restartApp, setAppState, sqlite, tap, typeInto } from '../setup';
import { fieldwork, MB, record, startRecording, takePhoto } from './fieldwork';

const field = fieldwork();
const button = (name: string | RegExp) => screen.findByRole('button', { name });
const leftTheCamera = () => waitFor(() => expect(currentPath()).not.toBe('/capture'));

describe('recording', () => {
  test('a video is 720p, at most 60 s and 2.5 Mbit/s, and the screen stays awake only meanwhile', async () => {
    const video = randomBytes(200_000);
    hardware.recording.nextClip(video);
    await field.reachCamera();
    await startRecording('Video');
    expect(hardware.recording.settings()).toEqual({
      maxDuration: 60,
      codec: 'avc1',
      videoQuality: '720p',
      videoBitrate: 2_500_000,
      mute: false,
    });
    await screen.findByText(/^Recording · 0:5\d left$/);
    expect(hardware.isScreenKeptAwake()).toBe(true);
    await tap('Stop recording');

    const [saved] = await field.received(1);
    const mimeType = Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4';
    expect(saved).toMatchObject({
      kind: 'video',
      mimeType,
      site: 'on',
      locationSource: 'live',
      ...UNIT_PLACE,
    });
    expect((await field.fileOf(saved)).equals(video)).toBe(true);
    expect(hardware.isScreenKeptAwake()).toBe(false);
    expect(hardware.gps.watchesStarted()).toBe(1);
  });

  test('audio stops by itself at five minutes', async () => {
    await field.reachCamera();
    await startRecording('Audio');
    hardware.recording.setAudioSeconds(300);
    await screen.findByText('Audio saved at its limit of 5:00');
    expect(await field.received(1)).toMatchObject([{ mimeType: 'audio/mp4', durationS: 300 }]);
  });

  test('a call at 40 s keeps the 40 s and says so', async () => {
    await field.reachCamera();
    await startRecording('Audio');
    hardware.recording.setAudioSeconds(40);
    hardware.recording.interrupt();
    await screen.findByText('The recording was interrupted. Its first 0:40 is saved.');
    expect(await field.received(1)).toMatchObject([{ durationS: 40 }]);
  });

  test.each(['Video', 'Audio'] as const)(
    '%s is saved when the app is left, or the screen is',
    async (kind) => {
      await field.reachCamera();
      await startRecording(kind);
      setAppState('background');
      await screen.findByText(/^The recording was interrupted/);
      setAppState('active');

      await startRecording(kind);
      goBack();
      await leftTheCamera();
      await field.received(2);
    },
  );

  test('a video that the system loses is reported at once, and the next one works', async () => {
    await field.reachCamera();
    await startRecording('Video');
    hardware.recording.failVideo();
    await screen.findByText('Not saved. Video recording failed');
    await record('Video', randomBytes(1000));
    await field.received(1);
  });
});

describe('saving', () => {
  test('a camera that reuses one file name gives separate files, each on its own question', async () => {
    hardware.camera.reuseFileName();
    await field.reachCamera();
    await takePhoto(1);
    await takePhoto(2);
    await tap('Done');
    await field.openCamera(1);
    await takePhoto(1);

    const photos = await field.received(3);
    const [first, second] = field.audit.questions;
    expect(new Set(photos.map(({ sha256 }) => sha256)).size).toBe(3);
    expect(photos.map(({ questionId }) => questionId).sort()).toEqual([first.id, first.id, second.id].sort());
    expect(hardware.disk.cache()).toEqual([]);
  });

  test('a failed save is shown, guards against leaving, and can be tried again', async () => {
    await field.reachCamera();
    sqlite.beforeStatement = (sql) => {
      if (/INTO outbox/.test(sql)) throw new Error('database or disk is full');
    };
    await tap('Take photo');
    await screen.findByText(/^This photo is not saved yet/);
    await tap('Done');
    await tap('Keep it');
    expect(currentPath()).toBe('/capture');

    sqlite.beforeStatement = undefined;
    await tap('Save again');
    await screen.findByText('Photo saved');
    await field.received(1);
    expect(hardware.disk.documents()).toHaveLength(1);
  });

  test('a capture that cannot be saved can be given up, after a question', async () => {
    await field.reachCamera();
    await startRecording('Video');
    hardware.disk.setFreeBytes(0);
    await tap('Done');
    await screen.findByText(/^This video is not saved yet/);
    await tap('Done');
    await screen.findByText('Discard this evidence?');
    await tap('Discard');
    await leftTheCamera();
    expect([...hardware.disk.cache(), ...hardware.disk.documents()]).toEqual([]);
  });

  test('an empty file never counts as evidence', async () => {
    hardware.camera.nextPhoto(Buffer.alloc(0));
    hardware.recording.nextClip(Buffer.alloc(0));
    await field.reachCamera();
    await tap('Take photo');
    await screen.findByText('Not saved. Nothing was captured. Try again.');
    await startRecording('Video');
    await tap('Stop recording');
    await screen.findByText('Not saved. Nothing was captured. Try again.');
    expect(screen.queryByRole('button', { name: /^Open (photo|video)/ })).toBeNull();
    expect(hardware.disk.documents()).toEqual([]);
  });

  test('when the app dies at the shutter, answers are intact and the unrecorded file is swept', async () => {
    await field.signIn();
    await field.openRunner();
    await field.answerFirstQuestion();
    await field.openCamera();
    const death = new Promise<string[]>((resolve) => {
      sqlite.beforeStatement = (sql) => {
        if (!/INTO outbox/.test(sql)) return;
        sqlite.beforeStatement = undefined;
        killApp();
        resolve(hardware.disk.documents());
      };
    });
    await tap('Take photo');
    expect(await death).toHaveLength(1);

    restartApp();
    await waitFor(async () =>
      expect((await field.world.read(field.audit)).answers).toMatchObject([{ value: 'yes' }]),
    );
    expect(await field.records()).toEqual([]);
    expect(hardware.disk.documents()).toEqual([]);
  });

  test("a photo on an issue's form outlasts a restart, and arrives with the issue", async () => {
    const form = `/issue/new?auditId=${field.audit.id}&questionId=${field.audit.questions[0].id}`;
    await field.signIn();
    goTo(form as never);
    await field.openCamera();
    await takePhoto();

    restartApp({ at: form });
    await screen.findByLabelText(/^Open photo 1/);
    await typeInto('Title', 'Exit blocked');
    await tap('Save issue');
    await waitFor(async () =>
      expect((await field.world.read(field.audit)).issues).toMatchObject([
        { title: 'Exit blocked', evidence: [{ kind: 'photo', uploadState: 'done' }] },
      ]),
    );
  });

  test('deleting asks first, and removes the photo from the server and the phone', async () => {
    await field.reachCamera();
    await takePhoto();
    await field.received(1);
    await tap('Delete photo 1');
    await tap('Cancel');
    await tap('Delete photo 1');
    await tap('Delete');
    await waitFor(async () => expect(await field.records()).toEqual([]));
    await waitFor(() => expect(hardware.disk.documents()).toEqual([]));
  });
});

describe('refusals', () => {
  test('a denied camera turns off photos and video but not audio, until it is allowed in the settings', async () => {
    hardware.permissions.leaveUnasked('camera', 'denied');
    await field.reachCamera();
    await screen.findByText('Camera access is denied, so photos and video are off.');
    expect(await button('Take photo')).toBeDisabled();
    await tap('Video', 'tab');
    await tap('Open settings');
    expect(await button('Record video')).toBeDisabled();
    expect([hardware.settingsOpened(), hardware.permissions.prompts()]).toEqual([1, ['camera']]);
    await record('Audio', randomBytes(1000));

    await tap('Photo', 'tab');
    await screen.findByText(/^Camera access is denied/);
    hardware.permissions.grant('camera');
    setAppState('active');
    await takePhoto(2);
  });

  test('a denied microphone turns off audio, and video goes on without sound', async () => {
    hardware.permissions.deny('microphone');
    await field.reachCamera();
    await tap('Audio', 'tab');
    await screen.findByText('Microphone access is denied, so audio is off.');
    expect(await button('Record audio')).toBeDisabled();
    await record('Video', randomBytes(1000));
    expect(screen.getByText('Without the microphone, video has no sound.')).toBeVisible();
  });

  test('denied storage turns off capture and links to the settings', async () => {
    hardware.disk.denyAccess();
    await field.reachCamera();
    await screen.findByText('Storage access is denied, so evidence cannot be kept.');
    expect(await button('Take photo')).toBeDisabled();
    expect(await button('Open settings')).toBeEnabled();
  });

  test('under 200 MB free blocks capture, also when it happens with the camera open', async () => {
    hardware.disk.setFreeBytes(200 * MB);
    await field.reachCamera();
    await takePhoto();
    hardware.disk.setFreeBytes(200 * MB - 1);
    await tap('Take photo');
    await screen.findByText(/Less than 200 MB is free/);
    await tap('Audio', 'tab');
    await screen.findByText(/^Less than 200 MB is free/);
    expect(await button('Record audio')).toBeDisabled();
    expect(hardware.disk.documents()).toHaveLength(1);
  });
});
