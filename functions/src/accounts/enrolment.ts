import type { Transaction } from 'firebase-admin/firestore';

import type { Account } from '@/domain/accounts/account';
import { identityOf, type Member } from '@/domain/organization/member';
import { paths } from '@/domain/paths';

import { type Call, checkSignIn } from '../caller';
import { saveMember } from '../organization/directory';
import { doc, read } from '../store';

export interface Standing {
  account: Account;
  /** In the account's organization, active or not. */
  membership: Member | null;
}

export async function standingOf({ caller }: Call, tx: Transaction): Promise<Standing> {
  const stored = await read(doc(paths.users(), caller.uid), tx);
  const account = stored ?? { id: caller.uid, orgId: null, signInsValidFrom: 0 };
  checkSignIn(caller, account);
  const membership = account.orgId
    ? await read(doc(paths.members(account.orgId), caller.uid), tx)
    : null;
  return { account, membership };
}

/** Whether this very operation is what made the caller a member. */
export async function enrolledBy(
  { operationId }: Call,
  member: Member,
  tx: Transaction,
): Promise<boolean> {
  return (await read(doc(paths.adminLog(member.orgId), operationId), tx))?.actorId === member.id;
}

/** Makes the caller a member, which ends a deactivated membership elsewhere for good. */
export function enrol(
  { caller, now }: Call,
  { account, membership }: Standing,
  { displayName, ...place }: Pick<Member, 'orgId' | 'displayName' | 'roles' | 'managerId'>,
  tx: Transaction,
): Member {
  const member: Member = {
    ...place,
    ...identityOf(displayName, caller.email),
    id: caller.uid,
    active: true,
    absence: null,
    joinedAt: now,
    leftAt: null,
    signInsValidFrom: account.signInsValidFrom,
  };
  if (membership) saveMember({ ...membership, leftAt: now }, tx);
  saveMember(member, tx);
  tx.set(doc(paths.users(), caller.uid), { ...account, orgId: place.orgId });
  return member;
}
