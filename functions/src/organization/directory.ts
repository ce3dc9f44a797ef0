import type { Transaction } from 'firebase-admin/firestore';

import type { Member, Role } from '@/domain/organization/member';
import { checkAnotherAdmin, stopsBeingAdmin } from '@/domain/organization/staffing';
import { paths } from '@/domain/paths';

import { collection, doc, find } from '../store';

export function holdersOf(
  orgId: string,
  role: Role,
  limit: number,
  tx: Transaction,
): Promise<Member[]> {
  const members = collection(paths.members(orgId));
  return find(
    members.where('roles', 'array-contains', role).where('active', '==', true).limit(limit),
    tx,
  );
}

export async function checkAdminRemains(
  before: Member,
  after: Member,
  tx: Transaction,
): Promise<void> {
  if (stopsBeingAdmin(before, after))
    checkAnotherAdmin(before, await holdersOf(before.orgId, 'admin', 2, tx));
}

export function saveMember(member: Member, tx: Transaction): void {
  tx.set(doc(paths.members(member.orgId), member.id), member);
}
