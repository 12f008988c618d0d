import { z } from 'zod';
import { instant, latitude, longitude } from './common';

const locationSource = z.enum(['live', 'cached', 'none']);

export const stampInput = z.object({
  locationSource: locationSource.default('none'),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  accuracyM: z.number().nonnegative().nullish(),
  fixedAt: instant.nullish(),
  mocked: z.boolean().nullish(),
});
export type Stamp = z.infer<typeof stampInput>;

/** A stamp as it is read back, judged against the audit's unit. */
export const place = z.object({
  locationSource,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  fixedAt: z.string().nullable(),
  mocked: z.boolean(),
  site: z.enum(['on', 'off', 'unverified']),
  distanceM: z.number().nullable(),
});
export type Place = z.infer<typeof place>;
