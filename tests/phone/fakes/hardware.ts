import { mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Platform } from 'react-native';
import { report } from './location';
import { emit, phone, type Permission } from './state';

interface Position {
  lat: number;
  lng: number;
  accuracyM?: number;
  /** Reported on Android only. */
  mocked?: boolean;
}

const locationOf = ({ lat, lng, accuracyM = 8, mocked = false }: Position) => ({
  coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
  ...(Platform.OS === 'android' && { mocked }),
});

const filesUnder = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

/** What a test can do to the phone. Each test starts with a new one: all allowed, 8 GB free, no fix. */
export const hardware = {
  permissions: {
    grant: (name: Permission) => void (phone().permissions[name] = 'granted'),
    deny: (name: Permission) => void (phone().permissions[name] = 'denied'),
    /** As on a new install, where the user will give `answer` to the prompt. */
    leaveUnasked(name: Permission, answer: 'granted' | 'denied' = 'granted') {
      phone().permissions[name] = 'undetermined';
      phone().promptAnswers[name] = answer;
    },
    prompts: () => phone().prompts,
  },

  gps: {
    /** Reported to every watch now, and to each new watch as it starts. */
    setFix(position: Position & { clockAheadMs?: number }) {
      phone().position = { ...locationOf(position), clockAheadMs: position.clockAheadMs ?? 0 };
      phone().lastKnown = { ...phone().position, timestamp: Date.now() + phone().position.clockAheadMs };
      for (const watchId of phone().watches.keys()) report(watchId);
    },
    /** An old position, with no new one to be had. */
    setLastKnown(position: Position, ageMs: number) {
      phone().position = null;
      phone().lastKnown = { ...locationOf(position), timestamp: Date.now() - ageMs };
    },
    switchOn: (isOn: boolean) => void (phone().isLocationOn = isOn),
    /** On iOS an error ends the watch's stream for good. */
    failWatches() {
      for (const watchId of [...phone().watches.keys()]) {
        phone().watches.delete(watchId);
        emit('Expo.locationError', { watchId, reason: 'Cannot obtain current location' });
      }
    },
    watches: () => [...phone().watches.values()],
    watchesStarted: () => phone().watchesStarted,
  },

  camera: {
    /** Without this, each photo is a small JPEG of its own colour. */
    nextPhoto: (bytes: Buffer) => void phone().photos.push(bytes),
    reuseFileName: () => void (phone().reusesPhotoName = true),
  },

  recording: {
    /** The bytes of the next video or audio recording. */
    nextClip: (bytes: Buffer) => void phone().clips.push(bytes),
    /** The settings of the recording under way, if there is one. */
    settings: () => (phone().video ?? phone().audio)?.settings,
    setAudioSeconds: (seconds: number) => void (phone().audio.recordedMs = seconds * 1000),
    /** A call: a video ends with what it has, and audio is paused. */
    interrupt() {
      phone().video?.finish();
      if (phone().audio) phone().audio.isRecording = false;
    },
    failVideo: () => phone().video.fail(),
  },

  disk: {
    setFreeBytes: (bytes: number) => void (phone().freeBytes = bytes),
    denyAccess: (isDenied = true) => void (phone().isStorageDenied = isDenied),
    documents: () => filesUnder(phone().documents),
    cache: () => filesUnder(phone().cache),
    largestRead: () => phone().largestRead,
    clearCache() {
      rmSync(phone().cache, { recursive: true });
      mkdirSync(phone().cache);
    },
    /** As iOS does when the app is updated. */
    moveDocuments() {
      const container = join(phone().root, `container-${++phone().nextName}`);
      renameSync(dirname(phone().documents), container);
      phone().documents = join(container, 'Documents');
    },
  },

  network: {
    setAirplaneMode(isOn: boolean) {
      phone().isInAirplaneMode = isOn;
      if (isOn) for (const upload of phone().uploads.values()) upload.cut();
    },
  },

  /** Everything the process held is dropped, and nothing that it awaited ever settles. */
  killApp() {
    for (const upload of phone().uploads.values()) upload.abandon();
    Object.assign(phone(), { video: null, audio: null });
    phone().watches.clear();
    phone().keptAwake.clear();
  },

  isScreenKeptAwake: () => phone().keptAwake.size > 0,
  settingsOpened: () => phone().settingsOpened,
  printed: () => phone().printed,
  shared: () => phone().shared,
};
