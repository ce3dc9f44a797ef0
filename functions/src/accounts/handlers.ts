import { createOrganization } from './create-organization';
import { deleteAccount } from './delete-account';
import { leaveOrganization, setDisplayName } from './membership';

export const accountHandlers = {
  createOrganization,
  setDisplayName,
  leaveOrganization,
  deleteAccount,
};
