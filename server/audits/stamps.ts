import { inUtc, isoTime } from '@/domain/dates';
import { placeOf } from '@/domain/location';
import type { Place, Stamp } from '@/domain/schemas/location';
import type { Unit } from '@/domain/schemas/organisation';
import type { Change } from '../db/change';

/**
 * Judges the place by the times as the phone sent them, and then brings times from a fast clock
 * back to the present, so that the fix keeps its age.
 */
export function receiveStamp(
  { now, at }: Change,
  stamp: Stamp,
  sentAt: string,
  unit: Unit,
): { at: string; place: Place } {
  const place = placeOf(stamp, sentAt, unit);
  const sent = inUtc(sentAt);
  const ahead = Math.max(0, Date.parse(sent) - now);
  if (place.fixedAt !== null && (ahead > 0 || Date.parse(place.fixedAt) > now)) {
    place.fixedAt = isoTime(Math.min(Date.parse(place.fixedAt) - ahead, now));
  }
  return { at: ahead > 0 ? at : sent, place };
}
