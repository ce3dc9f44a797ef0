import * as z from 'zod';

import { DAY_MS, type Instant } from '../days';
import { READABLE_ALPHABET } from '../ids';
import { holds, type Member, type Role } from '../organization/member';
import { because, refuse } from '../problems';

export const INVITE_CODE_LENGTH = 8;
export const INVITE_DAYS = 7;
export const INVITE_LIFETIME_MS = INVITE_DAYS * DAY_MS;

export interface Invite {
  code: string;
  orgId: string;
  roles: Role[];
  createdBy: string;
  createdAt: Instant;
  expiresAt: Instant;
  usedBy: string | null;
  /** Lets a repeated command find the code that it made the first time. */
  operationId: string;
  /** The recipient, unique per organization. It does not restrict who can redeem the code. */
  email: string | null;
  name: string | null;
  managerId: string | null;
  /** Refers to the invite with this `email`. Replaced by `managerId` when that is redeemed. */
  managerEmail: string | null;
}

const CODE = new RegExp(`^[${READABLE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

/** Accepts a code or an invite URL that ends in one. */
export const inviteCodeSchema = z
  .string()
  .overwrite((input) => input.slice(input.lastIndexOf('/') + 1))
  .overwrite((input) => input.replace(/[\s\p{Pd}\p{Cf}]/gu, '').toUpperCase())
  .refine((code) => CODE.test(code), because('inviteMalformed'));

/** Formats `ABCD2345` as `ABCD-2345`. */
export function formatInviteCode(code: string): string {
  const half = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, half)}-${code.slice(half)}`;
}

export function buildJoinPath(code: string): string {
  return `/join/${code}`;
}

export type InviteState = 'open' | 'used' | 'expired' | 'lapsed';

/** Returns `lapsed` if `creator` is no longer an admin, so that they cannot regain the role with it. */
export function getInviteState(invite: Invite, creator: Member | null, now: Instant): InviteState {
  if (invite.usedBy) return 'used';
  if (invite.expiresAt <= now) return 'expired';
  return creator && holds(creator, 'admin') ? 'open' : 'lapsed';
}

const REASON_BY_STATE = {
  used: 'inviteUsed',
  expired: 'inviteExpired',
  lapsed: 'inviteLapsed',
} as const;

/** `previousMembership` is the caller's existing member document in `invite.orgId`, if any. */
export function checkRedeemable(
  invite: Invite,
  { creator, previousMembership }: { creator: Member | null; previousMembership: Member | null },
  now: Instant,
): void {
  const state = getInviteState(invite, creator, now);
  if (state !== 'open') refuse(REASON_BY_STATE[state], { field: 'code' });
  if (!previousMembership) return;
  if (previousMembership.leftAt === null) refuse('deactivated');
  // A former member may have read any code created before `leftAt`.
  if (invite.createdAt <= previousMembership.leftAt) refuse('inviteLapsed', { field: 'code' });
}
