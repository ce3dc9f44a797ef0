import { createInvite, revokeInvite } from './codes';
import { importInvites, lookUpInvitees } from './import';
import { joinOrganization } from './join';

export const inviteHandlers = {
  createInvite,
  revokeInvite,
  joinOrganization,
  lookUpInvitees,
  importInvites,
};
