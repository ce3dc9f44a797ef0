import type { Transaction } from 'firebase-admin/firestore';

import type { CommandInput, CommandResult } from '@/domain/commands';
import { type Invite, INVITE_CODE_LENGTH, INVITE_LIFETIME_MS } from '@/domain/invites/invite';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';
import type { Step } from '@/domain/step';

import type { Call } from '../caller';
import { runAdminCommand } from '../organization/administer';
import { readableCode } from '../readable-code';
import { doc, find, read } from '../store';
import { queryInvites } from './queries';

const NO_RECIPIENT = { email: null, name: null, managerId: null, managerEmail: null };

export async function createInvite(
  { roles }: CommandInput<'createInvite'>,
  call: Call,
): Promise<CommandResult<'createInvite'>> {
  await runAdminCommand(call, async (step, tx) => {
    issueInvite({ ...NO_RECIPIENT, roles }, step, tx);
    return [{ kind: 'inviteCreated', name: null, roles }];
  });
  const [invite] = await find(
    queryInvites(call.orgId).where('operationId', '==', call.operationId),
  );
  return { code: invite?.code ?? refuse('invalidInput', { field: 'operationId' }) };
}

export function revokeInvite({ code }: CommandInput<'revokeInvite'>, call: Call): Promise<void> {
  return runAdminCommand(call, async ({ actor }, tx) => {
    const ref = doc(paths.invites(), code);
    const invite = await read(ref, tx);
    // Another organization's code is also `notFound`, so that codes cannot be enumerated here.
    if (invite?.orgId !== actor.orgId) refuse('notFound');
    if (invite.usedBy) refuse('inviteUsed');
    tx.delete(ref);
    return [{ kind: 'inviteRevoked', name: invite.name, roles: invite.roles }];
  });
}

export function issueInvite(
  fields: Pick<Invite, 'roles' | keyof typeof NO_RECIPIENT>,
  { actor, operationId, now }: Step,
  tx: Transaction,
): string {
  const code = readableCode(INVITE_CODE_LENGTH);
  tx.create(doc(paths.invites(), code), {
    ...fields,
    code,
    orgId: actor.orgId,
    createdBy: actor.id,
    createdAt: now,
    expiresAt: now + INVITE_LIFETIME_MS,
    usedBy: null,
    operationId,
  });
  return code;
}
