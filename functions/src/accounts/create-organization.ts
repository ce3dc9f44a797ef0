import type { CommandInput, CommandResult } from '@/domain/commands';
import { DEFAULT_CATEGORIES } from '@/domain/organization/organization';
import { firstWorkflow } from '@/domain/organization/workflow';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';
import { REQUEST_TYPES } from '@/domain/requests/request';

import type { Call } from '../caller';
import { logAdminChanges } from '../organization/administer';
import { storeWorkflow } from '../organization/workflows';
import { collection, runTransaction } from '../store';
import { enrolMember, isRepeatedOperation, readEnrolment } from './enrolment';

export function createOrganization(
  { name, currency, displayName }: CommandInput<'createOrganization'>,
  call: Call,
): Promise<CommandResult<'createOrganization'>> {
  return runTransaction(async (tx) => {
    const enrolment = await readEnrolment(call, tx);
    const { membership } = enrolment;
    if (membership && (await isRepeatedOperation(call, membership, tx)))
      return { orgId: membership.orgId };
    if (membership?.active) refuse('alreadyMember');

    const ref = collection(paths.organizations()).doc();
    const orgId = ref.id;
    tx.create(ref, {
      id: orgId,
      name,
      currency,
      categories: DEFAULT_CATEGORIES,
      createdAt: call.now,
    });
    for (const type of REQUEST_TYPES) storeWorkflow(firstWorkflow(orgId, type, call.now), tx);
    const actor = enrolMember(
      call,
      enrolment,
      { orgId, displayName, roles: ['employee', 'admin'], managerId: null },
      tx,
    );
    logAdminChanges({ ...call, actor }, [{ kind: 'organizationCreated', name }], tx);
    return { orgId };
  });
}
