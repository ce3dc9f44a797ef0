import { refuse } from '../problems';
import { holds, inRoleOrder, isReviewer, type Member } from './member';

/** Being named as a manager or on a stage makes an approver of someone who could not review. */
export function asReviewer(member: Member): Member {
  return isReviewer(member)
    ? member
    : { ...member, roles: inRoleOrder([...member.roles, 'approver']) };
}

/** `chain` is the proposed manager, then their manager, and so on up. */
export function checkManager(memberId: string, chain: Member[]): void {
  const [manager] = chain;
  if (!manager?.active) refuse('managerInactive', { field: 'managerId' });
  if (manager.id === memberId) refuse('managerIsSelf', { field: 'managerId' });
  if (chain.some(({ managerId }) => managerId === memberId)) {
    refuse('managerCycle', { field: 'managerId' });
  }
}

export function stopsBeingAdmin(before: Member, after: Member): boolean {
  return holds(before, 'admin') && !holds(after, 'admin');
}

/** `admins` needs to hold only two of the organization's active admins. */
export function checkAnotherAdmin(member: Member, admins: Member[]): void {
  if (!admins.some((admin) => admin.id !== member.id && holds(admin, 'admin'))) refuse('lastAdmin');
}
