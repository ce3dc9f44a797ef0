import type { Transaction } from 'firebase-admin/firestore';

import { type Account, createAccount } from '@/domain/accounts/account';
import { unique } from '@/domain/ids';
import { identityOf, type Member } from '@/domain/organization/member';
import { paths } from '@/domain/paths';

import { type Call, checkSignIn } from '../caller';
import { saveMember } from '../organization/directory';
import { doc, read } from '../store';

export interface Enrolment {
  account: Account;
  /** The member document in `account.orgId`, active or not. */
  membership: Member | null;
}

export async function readAccount(uid: string, tx: Transaction): Promise<Account> {
  return (await read(doc(paths.users(), uid), tx)) ?? createAccount(uid);
}

export function saveAccount(account: Account, tx: Transaction): void {
  tx.set(doc(paths.users(), account.id), account);
}

export async function readEnrolment({ caller }: Call, tx: Transaction): Promise<Enrolment> {
  const account = await readAccount(caller.uid, tx);
  checkSignIn(caller, account);
  const membership = account.orgId
    ? await read(doc(paths.members(account.orgId), caller.uid), tx)
    : null;
  return { account, membership };
}

/** True if the admin log already has an entry for `operationId` by `member`. */
export async function isRepeatedOperation(
  { operationId }: Call,
  member: Member,
  tx: Transaction,
): Promise<boolean> {
  return (await read(doc(paths.adminLog(member.orgId), operationId), tx))?.actorId === member.id;
}

/** Creates the caller's member document, and sets `leftAt` on a deactivated one elsewhere. */
export function enrolMember(
  { caller, now }: Call,
  { account, membership }: Enrolment,
  { displayName, ...fields }: Pick<Member, 'orgId' | 'displayName' | 'roles' | 'managerId'>,
  tx: Transaction,
): Member {
  const member: Member = {
    ...fields,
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
  const { orgId } = fields;
  saveAccount({ ...account, orgId, orgIds: unique([...account.orgIds, orgId]) }, tx);
  return member;
}
