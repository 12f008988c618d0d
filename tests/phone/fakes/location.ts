import { codedError, emit, emitter, phone, readPermission, requestPermission } from './state';

function needPermission() {
  if (phone().permissions.location !== 'granted') {
    throw codedError('ERR_LOCATION_UNAUTHORIZED', 'Not authorized to use location services');
  }
}

export function report(watchId: number) {
  const { position, watches, isLocationOn } = phone();
  if (!position || !isLocationOn || !watches.has(watchId)) return;
  phone().lastKnown = { ...position, timestamp: Date.now() + position.clockAheadMs };
  emit('Expo.locationChanged', { watchId, location: phone().lastKnown });
}

export const location = {
  ...emitter,
  getForegroundPermissionsAsync: () => readPermission('location'),
  requestForegroundPermissionsAsync: () => requestPermission('location'),
  hasServicesEnabledAsync: async () => phone().isLocationOn,
  async getLastKnownPositionAsync() {
    needPermission();
    return phone().lastKnown;
  },
  async watchPositionImplAsync(watchId: number, options: unknown) {
    needPermission();
    phone().watches.set(watchId, options);
    phone().watchesStarted += 1;
    void Promise.resolve().then(() => report(watchId));
  },
  removeWatchAsync: async (watchId: number) => void phone().watches.delete(watchId),
};
