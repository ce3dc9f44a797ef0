import * as z from 'zod';

import { idSchema } from '../ids';
import { REQUEST_TYPES } from '../requests/request';
import { absenceInputSchema } from './absence';
import { rolesSchema } from './member';
import { categorySchema, organizationNameSchema } from './organization';
import { stageRulesSchema } from './workflow';

export const organizationCommands = {
  renameOrganization: z.strictObject({ name: organizationNameSchema }),
  saveCategory: categorySchema,
  setRoles: z.strictObject({ memberId: idSchema, roles: rolesSchema }),
  setManager: z.strictObject({ memberId: idSchema, managerId: idSchema.nullable() }),
  setActive: z.strictObject({ memberId: idSchema, active: z.boolean() }),
  setAbsence: z.strictObject({ memberId: idSchema, absence: absenceInputSchema.nullable() }),
  saveWorkflow: z.strictObject({
    requestType: z.enum(REQUEST_TYPES),
    /** The version that was edited, so that two admins cannot overwrite each other. */
    version: z.int().positive(),
    stages: stageRulesSchema,
  }),
};
