import { createOrganization } from './create-organization';

export const accountHandlers = { createOrganization };
