import type { Access, Device, WayToSettings } from './access';

const names = { camera: 'camera', microphone: 'microphone', location: 'geolocation' } as const;

/** Some browsers go on reporting "prompt" after an answer that holds for this visit only. */
const answers = new Map<Device, Access['state']>();

export async function readAccess(device: Device): Promise<Access> {
  const { state } = await navigator.permissions.query({ name: names[device] });
  if (state !== 'prompt') return { state, canAsk: false };
  return { state: answers.get(device) ?? 'unasked', canAsk: answers.get(device) !== 'granted' };
}

const askForLocation = () =>
  new Promise<Access['state']>((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      // The time allowed starts once the prompt is answered, and only the answer is wanted.
      { timeout: 1, maximumAge: Infinity },
    ),
  );

async function askForStream(constraints: MediaStreamConstraints): Promise<Access['state']> {
  try {
    for (const track of (await navigator.mediaDevices.getUserMedia(constraints)).getTracks()) track.stop();
    return 'granted';
  } catch (error) {
    return (error as Error).name === 'NotAllowedError' ? 'denied' : 'absent';
  }
}

export async function askForAccess(device: Device): Promise<Access> {
  const state = await (device === 'location'
    ? askForLocation()
    : askForStream(device === 'camera' ? { video: true } : { audio: true }));
  answers.set(device, state);
  return { state, canAsk: false };
}

export const wayToSettings: WayToSettings = {
  instructions: "Allow it in this site's settings, from the icon beside the address bar.",
};
