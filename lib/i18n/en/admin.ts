import type { OrganizationReason } from '@/domain/organization/reasons';

export const admin = {} as const;

export const organizationProblems: Record<OrganizationReason, string> = {
  rolesMissing: 'Choose at least one role',
  lastAdmin: 'The organization needs an admin. Make someone else an admin first.',
  managerInactive: 'A manager must be an active member',
  managerIsSelf: 'Nobody can be their own manager',
  managerCycle: 'This person already reports to them, directly or through others',
  memberGone: 'This person has left the organization. Invite them again.',
  categoryNameTaken: 'There is already a category with this name',
  tooManyCategories: 'An organization can have at most {{max}} categories',
  lastCategory: 'Keep at least one category in use',
  stageCount: 'A workflow has 1 to {{max}} stages',
  approversMissing: 'Choose at least one member',
  approverInactive: 'A stage names someone who is no longer active. Remove them first.',
  tooManyApprovers: 'A stage can name at most {{max}} members',
  workflowChanged: 'Another admin has just changed this workflow. Check their version first.',
};
