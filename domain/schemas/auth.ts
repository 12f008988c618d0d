import { z } from 'zod';
import { requiredText } from './common';
import { password, user, username } from './organisation';

/** A browser sends this header to get its refresh token as an HttpOnly cookie and not in the reply. */
export const COOKIE_SESSION_HEADER = 'x-session-cookie';

export const organisationLookup = z.object({ code: requiredText('Enter your organisation code.', 40) });
export const entryPoint = z.object({
  name: z.string(),
  subscriptionActive: z.boolean(),
  signInUrl: z.string(),
});
export type EntryPoint = z.infer<typeof entryPoint>;

export const credentials = z.object({
  username,
  password: z.string().min(1, 'Enter your password.').max(200),
});
export type Credentials = z.infer<typeof credentials>;

export const refreshInput = z.object({ refreshToken: z.string().max(200).optional() });
export const signedIn = z.object({ accessToken: z.string(), refreshToken: z.string().optional(), user });
export type SignedIn = z.infer<typeof signedIn>;

export const passwordChange = z.object({
  currentPassword: z.string().min(1, 'Enter your current password.').max(200),
  newPassword: password,
});
export type PasswordChange = z.infer<typeof passwordChange>;

export const health = z.object({ status: z.literal('ok'), serverTime: z.string() });
