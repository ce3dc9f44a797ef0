import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';

import type { Member } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';
import type { Step } from '@/domain/step';

import { doc, read } from './store';

export interface Caller {
  uid: string;
  /** Unverified, so it grants nothing. */
  email: string;
  /** When they typed their password, in seconds. */
  authTime: number;
}

/** One run of a command, before anything has been read. */
export interface Call extends Omit<Step, 'actor'> {
  caller: Caller;
  /** The organization that the caller claims to be in. */
  orgId: string | null;
  utcOffsetMinutes: number;
  /** True inside a bulk command, which sends its notification mail once, at the end. */
  defersMail?: boolean;
}

export function callerOf(token: DecodedIdToken): Caller {
  return { uid: token.uid, email: token.email ?? '', authTime: token.auth_time };
}

export function checkSignIn(
  caller: Caller,
  { signInsValidFrom }: { signInsValidFrom: number },
): void {
  if (caller.authTime < signInsValidFrom) refuse('signedOut');
}

/** Read on every access, never from token claims, so that a change of role holds at once. */
export async function requireMember(
  caller: Caller,
  orgId: string | null,
  tx?: Transaction,
): Promise<Member> {
  const member = orgId ? await read(doc(paths.members(orgId), caller.uid), tx) : null;
  if (!member) refuse('notMember');
  checkSignIn(caller, member);
  if (!member.active) refuse('deactivated');
  return member;
}

export async function stepOf({ caller, orgId, ...clock }: Call, tx?: Transaction): Promise<Step> {
  return { ...clock, actor: await requireMember(caller, orgId, tx) };
}
