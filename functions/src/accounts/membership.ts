import type { Transaction } from 'firebase-admin/firestore';

import type { CommandInput } from '@/domain/commands';
import { identityOf, type Member } from '@/domain/organization/member';
import { paths } from '@/domain/paths';

import { type Call, stepOf } from '../caller';
import { deleteDocuments } from '../delete-documents';
import { queryInvites } from '../invites/queries';
import { logAdminChanges } from '../organization/administer';
import { checkAdminRemains, saveMember } from '../organization/directory';
import { collection, find, runTransaction } from '../store';
import { isRepeatedOperation, saveAccount, type Enrolment, readEnrolment } from './enrolment';

export function setDisplayName(
  { displayName }: CommandInput<'setDisplayName'>,
  call: Call,
): Promise<void> {
  return runTransaction(async (tx) => {
    const { actor } = await stepOf(call, tx);
    saveMember({ ...actor, ...identityOf(displayName, actor.email) }, tx);
  });
}

export async function leaveOrganization(_input: unknown, call: Call): Promise<void> {
  const orgIds = await runTransaction(async (tx) => {
    const enrolment = await readEnrolment(call, tx);
    const { account, membership } = enrolment;
    if (membership?.orgId === call.orgId && !(await isRepeatedOperation(call, membership, tx))) {
      await endMembership(call, enrolment, tx);
    }
    return account.orgIds;
  });
  if (call.orgId && orgIds.includes(call.orgId)) await revokeInvitesIfEmpty(call.orgId);
}

/** The `rerouteRequests` trigger then reassigns the member's pending approvals. */
export async function endMembership(
  call: Call,
  { account, membership }: Enrolment,
  tx: Transaction,
): Promise<void> {
  if (!membership) return;
  const actor = { ...membership, active: false, leftAt: call.now };
  const activeMembers = await findActiveMembers(actor.orgId, 2, tx);
  const hasOtherMembers = activeMembers.some(({ id }) => id !== actor.id);
  if (hasOtherMembers) await checkAdminRemains(membership, actor, tx);

  saveMember(actor, tx);
  saveAccount({ ...account, orgId: null }, tx);
  logAdminChanges({ ...call, actor }, [{ kind: 'memberLeft', name: actor.displayName }], tx);
}

/** Deletes the invites of `orgId` if it has no active member. */
export async function revokeInvitesIfEmpty(orgId: string): Promise<void> {
  if ((await findActiveMembers(orgId, 1)).length === 0) await deleteDocuments(queryInvites(orgId));
}

function findActiveMembers(orgId: string, limit: number, tx?: Transaction): Promise<Member[]> {
  return find(collection(paths.members(orgId)).where('active', '==', true).limit(limit), tx);
}
