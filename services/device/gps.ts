import {
  Accuracy,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  watchPositionAsync,
  type LocationObject,
} from 'expo-location';
import type { Gps } from './tracking';

const fixOf = ({ coords, timestamp, mocked = false }: LocationObject) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  fixedAt: timestamp,
  mocked,
});

export const gps: Gps = {
  isSwitchedOn: hasServicesEnabledAsync,

  async lastKnown() {
    const location = await getLastKnownPositionAsync();
    return location && fixOf(location);
  },

  async watch(onFix, onFailure) {
    const subscription = await watchPositionAsync(
      // High uses the satellites, so it needs no network. With any distance set, a phone held still reports nothing.
      { accuracy: Accuracy.High, distanceInterval: 0, timeInterval: 5000, mayShowUserSettingsDialog: false },
      (location) => onFix(fixOf(location)),
      onFailure,
    );
    return () => subscription.remove();
  },
};
