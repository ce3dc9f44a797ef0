import type { CommandInput, CommandResult } from '@/domain/commands';
import { INVITE_CODE_LENGTH, INVITE_LIFETIME_MS } from '@/domain/invites/invite';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';

import type { Call } from '../caller';
import { runAdminCommand } from '../organization/administer';
import { readableCode } from '../readable-code';
import { collection, doc, find } from '../store';

export async function createInvite(
  { roles }: CommandInput<'createInvite'>,
  call: Call,
): Promise<CommandResult<'createInvite'>> {
  await runAdminCommand(call, async ({ actor: { orgId }, operationId, now }, tx) => {
    const code = readableCode(INVITE_CODE_LENGTH);
    const expiresAt = now + INVITE_LIFETIME_MS;
    tx.create(doc(paths.invites(), code), {
      code,
      orgId,
      roles,
      createdAt: now,
      expiresAt,
      usedBy: null,
      operationId,
    });
    return [{ kind: 'inviteCreated', name: null, roles }];
  });
  const invites = collection(paths.invites()).where('orgId', '==', call.orgId);
  const [invite] = await find(invites.where('operationId', '==', call.operationId));
  return { code: invite?.code ?? refuse('invalidInput', { field: 'operationId' }) };
}
