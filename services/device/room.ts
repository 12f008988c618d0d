import { limits } from '@/domain/limits';
import { freeBytes } from './media';

export type Room = 'enough' | 'low' | 'denied';

export const roomMessages: Record<Exclude<Room, 'enough'>, string> = {
  low: `Less than ${limits.freeSpaceForCaptureBytes / 1024 ** 2} MB is free on this device. Free some space to capture evidence.`,
  denied: 'Storage access is denied, so evidence cannot be kept.',
};

export const checkRoom = (): Promise<Room> =>
  freeBytes().then(
    (bytes) => (bytes < limits.freeSpaceForCaptureBytes ? 'low' : 'enough'),
    () => 'denied',
  );
