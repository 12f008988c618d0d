import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

export type Permission = 'camera' | 'microphone' | 'location';
type Answer = 'granted' | 'denied';

const GB = 1024 ** 3;

function newPhone() {
  const root = mkdtempSync(join(tmpdir(), 'phone-'));
  const documents = join(root, 'container-0', 'Documents');
  const cache = join(root, 'Caches');
  mkdirSync(documents, { recursive: true });
  mkdirSync(cache);
  return {
    root,
    documents,
    cache,
    freeBytes: 8 * GB,
    isStorageDenied: false,
    largestRead: 0,
    nextName: 0,

    isInAirplaneMode: false,
    uploads: new Map<string, { cancel(): void; cut(): void; abandon(): void }>(),

    permissions: { camera: 'granted', microphone: 'granted', location: 'granted' } as Record<
      Permission,
      Answer | 'undetermined'
    >,
    promptAnswers: {} as Partial<Record<Permission, Answer>>,
    prompts: [] as Permission[],

    isLocationOn: true,
    /** Where the phone is, while it can see the sky. */
    position: null as any,
    lastKnown: null as any,
    watches: new Map<number, any>(),
    watchesStarted: 0,

    photos: [] as Buffer[],
    clips: [] as Buffer[],
    reusesPhotoName: false,
    video: null as any,
    audio: null as any,
    audioMode: null as any,

    keptAwake: new Set<string>(),
    settingsOpened: 0,
    printed: [] as string[],
    shared: [] as { name: string; bytes: Buffer; mimeType?: string }[],
  };
}

// The hardware outlives the app, so its state must outlive the module registry.
const holder = globalThis as { fakePhone?: ReturnType<typeof newPhone> };

export const phone = () => (holder.fakePhone ??= newPhone());

export function discardPhone() {
  if (holder.fakePhone) rmSync(holder.fakePhone.root, { recursive: true, force: true });
  holder.fakePhone = undefined;
}

export const uriOf = (path: string) => pathToFileURL(path).href;

export function newCachePath(folder: string, extension: string) {
  mkdirSync(join(phone().cache, folder), { recursive: true });
  return join(phone().cache, folder, `${phone().nextName++}${extension}`);
}

export const codedError = (code: string, message: string) => Object.assign(new Error(message), { code });

// The packages subscribe once and keep it for as long as they are loaded, which is longer than a test.
const listeners = new Set<{ event: string; listener: (payload: any) => void }>();

/** What every Expo native module offers as an event emitter. */
export const emitter = {
  __expo_module_name__: 'Fake',
  addListener(event: string, listener: (payload: any) => void) {
    const entry = { event, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
  removeSubscription: (subscription: { remove(): void }) => subscription.remove(),
};

export function emit(event: string, payload: unknown) {
  for (const entry of [...listeners]) if (entry.event === event) entry.listener(payload);
}

export async function readPermission(name: Permission) {
  const status = phone().permissions[name];
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never' };
}

export async function requestPermission(name: Permission) {
  const { permissions, prompts, promptAnswers } = phone();
  if (permissions[name] === 'undetermined') {
    prompts.push(name);
    permissions[name] = promptAnswers[name] ?? 'granted';
  }
  return readPermission(name);
}
