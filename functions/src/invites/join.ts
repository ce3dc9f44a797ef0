import type { Transaction } from 'firebase-admin/firestore';

import type { CommandInput, CommandResult } from '@/domain/commands';
import { HOUR_MS } from '@/domain/days';
import { checkRedeemable, type Invite } from '@/domain/invites/invite';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';

import {
  enrolMember,
  isRepeatedOperation,
  type Enrolment,
  readEnrolment,
} from '../accounts/enrolment';
import type { Call } from '../caller';
import { logAdminChanges } from '../organization/administer';
import { readQuota, type RateLimit } from '../rate-limit';
import { doc, read, runTransaction } from '../store';
import { findReportingLines, saveReportingLines } from './reporting-lines';

const UNKNOWN_CODE_LIMIT: RateLimit = { name: 'inviteGuesses', max: 10, windowMs: HOUR_MS };

export async function joinOrganization(
  { code, displayName }: CommandInput<'joinOrganization'>,
  call: Call,
): Promise<CommandResult<'joinOrganization'>> {
  const orgId = await runTransaction(async (tx) => {
    const enrolment = await readEnrolment(call, tx);
    const { membership } = enrolment;
    if (membership && (await isRepeatedOperation(call, membership, tx))) return membership.orgId;
    if (membership?.active) refuse('alreadyMember');

    const quota = await readQuota(UNKNOWN_CODE_LIMIT, call.caller.uid, call.now, tx);
    if (quota.remaining < 1) refuse('tooManyAttempts');
    const invite = await read(doc(paths.invites(), code), tx);
    // An unknown code is refused after the commit, so that the attempt is counted.
    if (invite) await redeemInvite(invite, { ...enrolment, displayName }, call, tx);
    else quota.consume();
    return invite?.orgId;
  });
  return { orgId: orgId ?? refuse('inviteUnknown', { field: 'code' }) };
}

async function redeemInvite(
  invite: Invite,
  { displayName, ...enrolment }: Enrolment & { displayName: string },
  call: Call,
  tx: Transaction,
): Promise<void> {
  const { code, orgId, roles, createdBy } = invite;
  const { uid } = call.caller;
  const [creator, previousMembership] = await Promise.all([
    read(doc(paths.members(orgId), createdBy), tx),
    read(doc(paths.members(orgId), uid), tx),
  ]);
  checkRedeemable(invite, { creator, previousMembership }, call.now);
  const lines = await findReportingLines(invite, uid, tx);

  tx.update(doc(paths.invites(), code), { usedBy: uid });
  const managerId = lines.manager?.id ?? null;
  const actor = enrolMember(call, enrolment, { orgId, displayName, roles, managerId }, tx);
  logAdminChanges(
    { ...call, actor },
    [{ kind: 'memberJoined', name: displayName, roles }, ...saveReportingLines(actor, lines, tx)],
    tx,
  );
}
