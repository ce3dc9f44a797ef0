import * as z from 'zod';

import { displayNameSchema, rolesSchema } from '../organization/member';
import { inviteCodeSchema } from './invite';

export const inviteCommands = {
  createInvite: z.strictObject({ roles: rolesSchema }),
  joinOrganization: z.strictObject({ code: inviteCodeSchema, displayName: displayNameSchema }),
};

export interface InviteResults {
  createInvite: { code: string };
  joinOrganization: { orgId: string };
}
