import { createInvite } from './create-invite';
import { joinOrganization } from './join';

export const inviteHandlers = { createInvite, joinOrganization };
