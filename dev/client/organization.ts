import type { Role } from '@/domain/organization/member';
import type { StageRule } from '@/domain/organization/workflow';
import { paths } from '@/domain/paths';
import { REQUEST_TYPES } from '@/domain/requests/request';
import type { Person } from './person';

export interface Post {
  roles?: Role[];
  manager?: Person;
}

/** Invites `person` into the admin's organization, and has them join. */
export async function hire(
  admin: Person,
  person: Person,
  { roles = ['employee'], manager }: Post = {},
): Promise<Person> {
  const { code } = await admin.run('createInvite', { roles });
  await person.run('joinOrganization', { code, displayName: person.name }, { orgId: null });
  if (manager) await admin.run('setManager', { memberId: person.id, managerId: manager.id });
  return person;
}

export function managerStage(minAmountMinor: number | null = null): StageRule {
  return { name: 'Manager', approverMode: 'manager', approverIds: [], minAmountMinor };
}

export function membersStage(
  name: string,
  approvers: Person[],
  minAmountMinor: number | null = null,
): StageRule {
  const approverIds = approvers.map(({ id }) => id);
  return { name, approverMode: 'members', approverIds, minAmountMinor };
}

/** Gives reimbursements and advances the same stages. */
export async function saveWorkflows(admin: Person, stages: StageRule[]): Promise<void> {
  for (const requestType of REQUEST_TYPES) {
    const { version } = await admin.read(paths.workflows(admin.orgId), requestType);
    await admin.run('saveWorkflow', { requestType, version, stages });
  }
}
