import * as z from 'zod';

import { DAY_MS, type Instant } from '../days';
import { READABLE_ALPHABET } from '../ids';
import type { Role } from '../organization/member';
import { because } from '../problems';

export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_MS = 7 * DAY_MS;

export interface Invite {
  code: string;
  orgId: string;
  roles: Role[];
  createdAt: Instant;
  expiresAt: Instant;
  usedBy: string | null;
  /** Lets a repeated command find the code that it made the first time. */
  operationId: string;
}

const CODE = new RegExp(`^[${READABLE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

export const inviteCodeSchema = z
  .string()
  .overwrite((typed) => typed.replace(/[\s\p{Pd}\p{Cf}]/gu, '').toUpperCase())
  .refine((code) => CODE.test(code), because('inviteMalformed'));
