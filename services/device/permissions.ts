import { Camera, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { Access, Device, WayToSettings } from './access';

const permissions: Record<Device, Record<'read' | 'ask', () => Promise<PermissionResponse>>> = {
  camera: { read: Camera.getCameraPermissionsAsync, ask: Camera.requestCameraPermissionsAsync },
  microphone: { read: Camera.getMicrophonePermissionsAsync, ask: Camera.requestMicrophonePermissionsAsync },
  location: { read: getForegroundPermissionsAsync, ask: requestForegroundPermissionsAsync },
};

const accessOf = ({ status, granted, canAskAgain }: PermissionResponse): Access => ({
  state: granted ? 'granted' : status === 'undetermined' ? 'unasked' : 'denied',
  canAsk: !granted && canAskAgain,
});

export const readAccess = async (device: Device) => accessOf(await permissions[device].read());
export const askForAccess = async (device: Device) => accessOf(await permissions[device].ask());

export const wayToSettings: WayToSettings = { open: openSettings };
