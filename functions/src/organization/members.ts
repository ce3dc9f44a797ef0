import type { Transaction } from 'firebase-admin/firestore';

import type { CommandInput } from '@/domain/commands';
import { sameItems } from '@/domain/ids';
import type { AdminChange } from '@/domain/organization/admin-log';
import { isReviewer, type Member } from '@/domain/organization/member';
import { asReviewer, checkManager } from '@/domain/organization/staffing';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';

import type { Call } from '../caller';
import { doc, read } from '../store';
import { runAdminCommand } from './administer';
import { checkAdminRemains, saveMember } from './directory';

export function setRoles({ memberId, roles }: CommandInput<'setRoles'>, call: Call): Promise<void> {
  return administerMember(call, memberId, async (member, tx) => {
    if (sameItems(member.roles, roles)) return [];
    await checkAdminRemains(member, { ...member, roles }, tx);
    return [saveRoles({ ...member, roles }, tx)];
  });
}

export function setManager(
  { memberId, managerId }: CommandInput<'setManager'>,
  call: Call,
): Promise<void> {
  return administerMember(call, memberId, async (member, tx) => {
    if (member.managerId === managerId) return [];
    const chain = await readManagerChain(member.orgId, managerId, tx);
    if (managerId) checkManager(memberId, chain);

    saveMember({ ...member, managerId }, tx);
    return [
      {
        kind: 'managerChanged',
        name: member.displayName,
        managerName: chain[0]?.displayName ?? null,
      },
      ...makeReviewers(chain.slice(0, 1), tx),
    ];
  });
}

export function setActive(
  { memberId, active }: CommandInput<'setActive'>,
  call: Call,
): Promise<void> {
  return administerMember(call, memberId, async (member, tx) => {
    if (member.active === active) return [];
    await checkAdminRemains(member, { ...member, active }, tx);
    saveMember({ ...member, active }, tx);
    return [{ kind: active ? 'memberReactivated' : 'memberDeactivated', name: member.displayName }];
  });
}

/** Gives the approver role to those who could not review. */
export function makeReviewers(members: Member[], tx: Transaction): AdminChange[] {
  return members
    .filter((member) => !isReviewer(member))
    .map((member) => saveRoles(asReviewer(member), tx));
}

function saveRoles(member: Member, tx: Transaction): AdminChange {
  saveMember(member, tx);
  return { kind: 'rolesChanged', name: member.displayName, roles: member.roles };
}

function administerMember(
  call: Call,
  memberId: string,
  applyChange: (member: Member, tx: Transaction) => Promise<AdminChange[]>,
): Promise<void> {
  return runAdminCommand(call, async ({ actor }, tx) => {
    const member =
      (await read(doc(paths.members(actor.orgId), memberId), tx)) ?? refuse('notFound');
    if (member.leftAt !== null) refuse('memberGone');
    return applyChange(member, tx);
  });
}

/** Returns the member `memberId`, then their manager, and so on. */
export async function readManagerChain(
  orgId: string,
  memberId: string | null,
  tx: Transaction,
): Promise<Member[]> {
  const member = memberId ? await read(doc(paths.members(orgId), memberId), tx) : null;
  return member ? [member, ...(await readManagerChain(orgId, member.managerId, tx))] : [];
}
