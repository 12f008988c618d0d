import { manages } from '@/domain/access';
import { type Role, roles } from '@/domain/schemas/common';
import type { User } from '@/domain/schemas/organisation';

export type CallerRole = Role | 'apiKey';

/** Who a request comes from: a user, or the wider system with an API key. */
export interface Caller {
  id: string;
  orgId: string;
  name: string;
  role: CallerRole;
  unitIds: string[];
}

export const callerOf = ({ id, orgId, displayName, role, unitIds }: User): Caller => ({
  id,
  orgId,
  name: displayName,
  role,
  unitIds,
});

/** Whoever runs the command line. */
export const operatorOf = (orgId: string): Caller => ({
  id: 'operator',
  orgId,
  name: 'Server operator',
  role: 'admin',
  unitIds: [],
});

// For a route's `allow`.
export const people: readonly CallerRole[] = roles;
export const admins: readonly CallerRole[] = ['admin'];
export const adminsAndKeys: readonly CallerRole[] = ['admin', 'apiKey'];
export const overseers: readonly CallerRole[] = [...roles.filter(manages), 'apiKey'];

/** Sees the whole organisation, and manages its schedules. */
export const oversees = (caller: Caller): boolean => overseers.includes(caller.role);

/** Reviews, approves and closes, which a key never does. */
export const isManager = (caller: Caller): boolean => caller.role !== 'apiKey' && manages(caller.role);
