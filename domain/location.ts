import { inUtc, isoTime } from './dates';
import type { Place, Stamp } from './schemas/location';
import type { Unit } from './schemas/organisation';

export const LIVE_FIX_MS = 30_000;
export const FIX_WAIT_MS = 15_000;
const VERIFIABLE_FIX_MS = 10 * 60_000;
const EARTH_RADIUS_M = 6_371_008.8;

export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  /** Milliseconds since the epoch, by the phone's own clock. */
  fixedAt: number;
  mocked: boolean;
}

type Point = Pick<Unit, 'lat' | 'lng'>;

export function distanceBetween(a: Point, b: Point): number {
  const radians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const isLive = (fix: Fix, phoneTime: number): boolean =>
  Math.abs(phoneTime - fix.fixedAt) <= LIVE_FIX_MS;

/** The stamp of a change made at `phoneTime` and dated `stampedAt`; the fix keeps its true age. */
export function stampOf(fix: Fix | null, phoneTime: number, stampedAt: number): Stamp {
  if (!fix) return { locationSource: 'none' };
  return {
    locationSource: isLive(fix, phoneTime) ? 'live' : 'cached',
    // Six decimals are about 11 cm: finer than any phone's GPS.
    lat: Number(fix.lat.toFixed(6)),
    lng: Number(fix.lng.toFixed(6)),
    accuracyM: fix.accuracyM === null || fix.accuracyM < 0 ? undefined : Math.round(fix.accuracyM),
    fixedAt: isoTime(stampedAt - (phoneTime - fix.fixedAt)),
    mocked: fix.mocked || undefined,
  };
}

/** Judges a stamp against a unit. `capturedAt` is the time as the phone sent it. */
export function placeOf(
  stamp: Stamp,
  capturedAt: string,
  unit: Omit<Unit, 'id' | 'orgId' | 'name'> | undefined,
): Place {
  const { locationSource, lat = null, lng = null, accuracyM = null } = stamp;
  const fixedAt = stamp.fixedAt ? inUtc(stamp.fixedAt) : null;
  const hasFix = unit !== undefined && locationSource !== 'none' && lat !== null && lng !== null;
  const distance = hasFix ? distanceBetween({ lat, lng }, unit) : null;
  const isRecent =
    fixedAt === null
      ? locationSource === 'live'
      : Math.abs(Date.parse(capturedAt) - Date.parse(fixedAt)) <= VERIFIABLE_FIX_MS;
  let site: Place['site'] = 'unverified';
  if (unit && distance !== null && isRecent) site = distance > unit.radiusM ? 'off' : 'on';
  return {
    locationSource,
    lat,
    lng,
    accuracyM,
    fixedAt,
    mocked: stamp.mocked ?? false,
    site,
    distanceM: distance === null ? null : Math.round(distance),
  };
}
