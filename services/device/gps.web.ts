import { LIVE_FIX_MS } from '@/domain/location';
import type { Gps } from './tracking';

/** A browser reports only movement, so a watch that has gone quiet is begun again while its fix is still live. */
const QUIET_MS = LIVE_FIX_MS - 10_000;

export const gps: Gps = {
  isSwitchedOn: async () => true,

  // A browser hands out its old position only by starting a search, which the watch does anyway.
  lastKnown: async () => null,

  async watch(onFix, onFailure) {
    let watchId: number;
    let quiet: ReturnType<typeof setTimeout>;
    const end = () => {
      clearTimeout(quiet);
      navigator.geolocation.clearWatch(watchId);
    };
    const begin = () => {
      watchId = navigator.geolocation.watchPosition(
        ({ coords }) => {
          clearTimeout(quiet);
          quiet = setTimeout(() => {
            end();
            begin();
          }, QUIET_MS);
          const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
          // With no age allowed this is the present position, though it may be dated when it last changed.
          onFix({ lat, lng, accuracyM, fixedAt: Date.now(), mocked: false });
        },
        // After any other error the browser keeps looking by itself.
        (error) => error.code === error.PERMISSION_DENIED && onFailure(),
        { enableHighAccuracy: true, maximumAge: 0 },
      );
    };
    begin();
    return end;
  },
};
