import { setAbsence } from './absence';
import { setActive, setManager, setRoles } from './members';
import { renameOrganization, saveCategory } from './settings';
import { saveWorkflow } from './workflows';

export const organizationHandlers = {
  renameOrganization,
  saveCategory,
  setRoles,
  setManager,
  setActive,
  setAbsence,
  saveWorkflow,
};
