import type { Transaction } from 'firebase-admin/firestore';

import { unique } from '@/domain/ids';
import type { Member } from '@/domain/organization/member';
import { MAX_STAGE_APPROVERS } from '@/domain/organization/workflow';
import { paths } from '@/domain/paths';
import type { SubmittedRequest } from '@/domain/requests/request';
import { FALLBACK_ROLES, namedApproverIds, resolveApprovers } from '@/domain/requests/routing';
import { currentStage } from '@/domain/requests/stages';

import { holdersOf } from '../organization/directory';
import { readMany } from '../store';

/** The few members that routing this request depends on, however large its organization is. */
export async function candidatesFor(
  request: SubmittedRequest,
  known: Member[],
  tx: Transaction,
): Promise<Member[]> {
  const members = [...known];
  if (request.status !== 'pending') return members;

  const load = async (ids: string[]): Promise<void> => {
    const missing = unique(ids).filter((id) => !members.some((member) => member.id === id));
    members.push(...(await readMany(paths.members(request.orgId), missing, tx)));
  };
  if (currentStage(request).approverMode === 'manager') await load([request.submitterId]);
  await load([...namedApproverIds(request, members), ...request.currentApproverIds]);

  const rerouting = request.currentApproverIds.length > 0;
  for (const role of FALLBACK_ROLES) {
    if ((rerouting && role === 'admin') || resolveApprovers(request, members).length === 0) {
      // One more than a stage can hold, since the submitter may be among them.
      members.push(...(await holdersOf(request.orgId, role, MAX_STAGE_APPROVERS + 1, tx)));
    }
  }
  return members;
}
