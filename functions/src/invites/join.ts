import type { CommandInput, CommandResult } from '@/domain/commands';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';

import { enrol, enrolledBy, standingOf } from '../accounts/enrolment';
import type { Call } from '../caller';
import { logAdminChanges } from '../organization/administer';
import { db, doc, read } from '../store';

export function joinOrganization(
  { code, displayName }: CommandInput<'joinOrganization'>,
  call: Call,
): Promise<CommandResult<'joinOrganization'>> {
  return db.runTransaction(async (tx) => {
    const standing = await standingOf(call, tx);
    const { membership } = standing;
    if (membership && (await enrolledBy(call, membership, tx))) return { orgId: membership.orgId };
    if (membership?.active) refuse('alreadyMember');

    const ref = doc(paths.invites(), code);
    const { orgId, roles, usedBy, expiresAt } =
      (await read(ref, tx)) ?? refuse('inviteUnknown', { field: 'code' });
    if (usedBy) refuse('inviteUsed', { field: 'code' });
    if (expiresAt <= call.now) refuse('inviteExpired', { field: 'code' });
    if (membership?.orgId === orgId) refuse('deactivated');

    tx.update(ref, { usedBy: call.caller.uid });
    const actor = enrol(call, standing, { orgId, displayName, roles, managerId: null }, tx);
    logAdminChanges({ ...call, actor }, [{ kind: 'memberJoined', name: displayName, roles }], tx);
    return { orgId };
  });
}
