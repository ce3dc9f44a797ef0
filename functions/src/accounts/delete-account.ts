import { type Account, createAccount, MAX_SIGN_IN_AGE_MS } from '@/domain/accounts/account';
import { identityOf } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';

import type { Call } from '../caller';
import { deleteDocuments } from '../delete-documents';
import { discardDraft } from '../requests/delete-draft';
import { auth, collection, doc, find, read, readExisting, runTransaction } from '../store';
import { readEnrolment } from './enrolment';
import { ignoreUserNotFound } from './auth-errors';
import { endMembership, revokeInvitesIfEmpty } from './membership';
import { resetCodes } from './reset-codes';

/** The `signInsValidFrom` of a deleted account: later than any token's `auth_time`. */
const DELETED_ACCOUNT_CUTOFF = Number.MAX_SAFE_INTEGER;

/** Deletes the Auth user last, so that the caller can retry after a partial failure. */
export async function deleteAccount(_input: unknown, call: Call): Promise<void> {
  const { uid, authTime } = call.caller;
  const ref = doc(paths.users(), uid);
  if ((await read(ref))?.signInsValidFrom === DELETED_ACCOUNT_CUTOFF) return;
  if (authTime * 1000 < call.now - MAX_SIGN_IN_AGE_MS) refuse('passwordNeeded');

  const { orgIds } = await runTransaction(async (tx): Promise<Account> => {
    const enrolment = await readEnrolment(call, tx);
    await endMembership(call, enrolment, tx);
    return enrolment.account;
  });
  await Promise.all([
    ...orgIds.map((orgId) => deletePersonalData(orgId, call)),
    deleteDocuments(collection(paths.invites()).where('usedBy', '==', uid)),
    deleteDocuments(collection(resetCodes).where('uid', '==', uid)),
    doc(paths.preferences(), uid).delete(),
  ]);
  await auth.deleteUser(uid).catch(ignoreUserNotFound);
  // ID tokens stay valid for up to an hour. This tombstone rejects them and signs out every device.
  await ref.set({ ...createAccount(uid), signInsValidFrom: DELETED_ACCOUNT_CUTOFF });
}

/** Deletes the caller's email, drafts and activity in `orgId`. Keeps `displayName`. */
async function deletePersonalData(orgId: string, { caller: { uid }, now }: Call): Promise<void> {
  const memberRef = doc(paths.members(orgId), uid);
  const { displayName } = await readExisting(memberRef);
  await memberRef.update(identityOf(displayName, ''));

  const ownRequests = collection(paths.requests(orgId)).where('submitterId', '==', uid);
  for (const draft of await find(ownRequests.where('status', '==', 'draft'))) {
    await discardDraft(draft, now);
  }
  await deleteDocuments(collection(paths.activity(orgId, uid)));
  await revokeInvitesIfEmpty(orgId);
}
