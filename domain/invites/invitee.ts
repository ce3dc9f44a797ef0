import * as z from 'zod';

import { emailSchema } from '../accounts/credentials';
import { idSchema, unique } from '../ids';
import { rolesSchema } from '../organization/member';
import { optionalLine } from '../text';

export const MAX_IMPORT_ROWS = 2000;
export const IMPORT_BATCH_SIZE = 100;
/** Applies per organization and per sender. Allows one full import plus corrections. */
export const MAX_INVITE_MAILS_PER_DAY = 2500;

/** The recipient of a mailed invite. See `Invite` for the fields. */
export const inviteeSchema = z.strictObject({
  email: emailSchema,
  name: optionalLine(60),
  roles: rolesSchema,
  managerId: idSchema.nullable(),
  managerEmail: emailSchema.nullable(),
});
export type Invitee = z.infer<typeof inviteeSchema>;

/** The member or invite that an organization already has for `email`. */
export type Contact = { email: string; name: string } & (
  | { status: 'expired' }
  | { status: 'invited' | 'inactive' }
  | { status: 'member'; memberId: string; isReviewer: boolean }
);

/** True if the address is unknown or its invite can no longer be redeemed. */
export function needsInvite(
  contact: Contact | undefined,
): contact is (Contact & { status: 'expired' }) | undefined {
  return !contact || contact.status === 'expired';
}

/** Returns the distinct, non-empty `email` and `managerEmail` values of `rows`. */
export function listEmails(rows: Pick<Invitee, 'email' | 'managerEmail'>[]): string[] {
  const emails = rows.flatMap(({ email, managerEmail }) => [email, managerEmail ?? '']);
  return unique(emails).filter(Boolean);
}
