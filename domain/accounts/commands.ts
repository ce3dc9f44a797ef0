import * as z from 'zod';

import { currencySchema } from '../currencies';
import { displayNameSchema } from '../organization/member';
import { organizationNameSchema } from '../organization/organization';

export const accountCommands = {
  createOrganization: z.strictObject({
    name: organizationNameSchema,
    currency: currencySchema,
    displayName: displayNameSchema,
  }),
  setDisplayName: z.strictObject({ displayName: displayNameSchema }),
  leaveOrganization: z.strictObject({}),
  deleteAccount: z.strictObject({}),
};

export interface AccountResults {
  createOrganization: { orgId: string };
}
