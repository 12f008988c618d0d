import { z } from 'zod';
import { isTimeZone } from '../dates';
import { allDistinct, id, latitude, longitude, name, requiredText, riskGrade, role, text } from './common';

export const positiveFactor = z
  .number('Enter a number.')
  .positive('Use a number above 0.')
  .max(1_000_000, 'Use at most 1,000,000.');

export const gradeBands = z
  .array(
    z.object({
      grade: requiredText('Name the grade.', 20),
      min: z.number('Enter a number.').min(0, 'Use 0 to 100.').max(100, 'Use 0 to 100.'),
    }),
  )
  .max(20)
  .refine((bands) => allDistinct(bands.map((band) => band.grade)), 'Each grade needs its own name.')
  .refine((bands) => allDistinct(bands.map((band) => band.min)), 'Each grade needs its own minimum.')
  .refine((bands) => bands.some((band) => band.min === 0), 'The lowest grade must start at 0.');
export type GradeBand = z.infer<typeof gradeBands>[number];

export const riskMultipliers = z.record(riskGrade, positiveFactor);
export type RiskMultipliers = z.infer<typeof riskMultipliers>;

export const timeZone = text(64).trim().refine(isTimeZone, 'Use a time zone name such as Europe/Berlin.');

export const organisation = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  subscriptionActive: z.boolean(),
  timeZone: z.string(),
  gradeBands,
  riskMultipliers,
});
export type Organisation = z.infer<typeof organisation>;

export const organisationPatch = z.object({ gradeBands, riskMultipliers, timeZone }).partial();
export type OrganisationPatch = z.infer<typeof organisationPatch>;

/** What colleagues may know of a user. */
export const person = z.object({
  id: z.string(),
  displayName: z.string(),
  role,
  unitIds: z.array(z.string()),
  active: z.boolean(),
});
export type Person = z.infer<typeof person>;

export const user = person.extend({ orgId: z.string(), username: z.string() });
export type User = z.infer<typeof user>;

export const password = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');
export const username = requiredText('Enter a username.', 100).toLowerCase();

const userFields = z.object({
  username,
  displayName: name,
  role,
  unitIds: z.array(id).max(10_000),
  password,
  active: z.boolean(),
});
export const userInput = userFields.partial({ unitIds: true, active: true }).extend({ id: id.optional() });
export const userPatch = userFields.partial();
export type UserInput = z.infer<typeof userInput>;
export type UserPatch = z.infer<typeof userPatch>;

const unitFields = z.object({
  name,
  lat: latitude,
  lng: longitude,
  radiusM: z.int('Enter whole metres.').positive('Use at least 1 metre.').max(1_000_000),
});
export const unitInput = unitFields.extend({ id: id.optional() });
export const unitPatch = unitFields.partial();
export type UnitInput = z.infer<typeof unitInput>;

export const unit = unitFields.extend({ id: z.string(), orgId: z.string() });
export type Unit = z.infer<typeof unit>;

export const apiKeyInput = z.object({ id: id.optional(), name });
export const apiKey = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
  revokedAt: z.string().nullable(),
});
export const createdApiKey = z.object({ id: z.string(), key: z.string() });
export type ApiKey = z.infer<typeof apiKey>;
export type CreatedApiKey = z.infer<typeof createdApiKey>;
