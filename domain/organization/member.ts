import * as z from 'zod';

import type { Instant } from '../days';
import { because } from '../problems';
import { fold, requiredLine, searchTermsOf } from '../text';
import type { Absence } from './absence';

export const ROLES = ['employee', 'approver', 'finance', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export interface Member {
  id: string;
  orgId: string;
  displayName: string;
  email: string;
  roles: Role[];
  managerId: string | null;
  active: boolean;
  /** Not cleared on expiry: read it with `getActiveAbsence`. */
  absence: Absence | null;
  joinedAt: Instant;
  /** Set when they left or deleted their account. Unlike a deactivation, no admin can undo it. */
  leftAt: Instant | null;
  /** In seconds, as a token's `auth_time` is. A password reset raises it to end older sign-ins. */
  signInsValidFrom: number;
  sortName: string;
  searchTerms: string[];
}

export const displayNameSchema = requiredLine(60);

export const rolesSchema = z
  .array(z.enum(ROLES))
  .refine((roles) => roles.length > 0, because('rolesMissing'))
  .overwrite(inRoleOrder);

export function inRoleOrder(roles: Role[]): Role[] {
  return ROLES.filter((role) => roles.includes(role));
}

/** A member's name and address, with the fields that sort and search by them. */
export function identityOf(
  displayName: string,
  email: string,
): Pick<Member, 'displayName' | 'email' | 'sortName' | 'searchTerms'> {
  return {
    displayName,
    email,
    sortName: fold(displayName),
    searchTerms: searchTermsOf(displayName, email),
  };
}

/** Whether the member holds any of these roles. A deactivated member holds none. */
export function holds(member: Pick<Member, 'active' | 'roles'>, ...roles: Role[]): boolean {
  return member.active && roles.some((role) => member.roles.includes(role));
}

export function isReviewer(member: Pick<Member, 'active' | 'roles'>): boolean {
  return holds(member, 'approver', 'finance', 'admin');
}

/** Finance and admins see every submitted request, and the totals. */
export function oversees(member: Member): boolean {
  return holds(member, 'finance', 'admin');
}
