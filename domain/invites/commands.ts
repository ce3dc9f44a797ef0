import * as z from 'zod';

import { emailSchema } from '../accounts/credentials';
import { displayNameSchema, rolesSchema } from '../organization/member';
import { inviteCodeSchema } from './invite';
import { type Contact, IMPORT_BATCH_SIZE, inviteeSchema, MAX_IMPORT_ROWS } from './invitee';

export const inviteCommands = {
  createInvite: z.strictObject({ roles: rolesSchema }),
  revokeInvite: z.strictObject({ code: inviteCodeSchema }),
  joinOrganization: z.strictObject({ code: inviteCodeSchema, displayName: displayNameSchema }),
  /** Read-only. Each import row contributes up to two addresses: `email` and `managerEmail`. */
  lookUpInvitees: z.strictObject({ emails: z.array(emailSchema).max(2 * MAX_IMPORT_ROWS) }),
  importInvites: z.strictObject({ invitees: z.array(inviteeSchema).max(IMPORT_BATCH_SIZE) }),
};

export interface InviteResults {
  createInvite: { code: string };
  joinOrganization: { orgId: string };
  lookUpInvitees: { contacts: Contact[]; remainingMailCount: number };
}
