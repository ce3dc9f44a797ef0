import type { Instant } from '../days';
import { unique } from '../ids';
import { getActiveAbsence } from '../organization/absence';
import type { Member, Role } from '../organization/member';
import { MAX_STAGE_APPROVERS } from '../organization/workflow';
import {
  FALLBACK_ROLES,
  listNamedApproverIds,
  resolveApprovers,
  type RoutableRequest,
} from './routing';
import { currentStage } from './stages';

export interface MemberSource {
  readByIds(ids: string[]): Promise<Member[]>;
  /** Returns active members only. */
  readByRole(role: Role, limit: number): Promise<Member[]>;
}

/** Loads the members that routing `request` depends on: a bounded number in any organization. */
export async function loadRoutingMembers(
  request: RoutableRequest,
  source: MemberSource,
  { loadedMembers, now }: { loadedMembers: Member[]; now: Instant },
): Promise<Member[]> {
  const members = [...loadedMembers];
  async function loadMissing(ids: string[]): Promise<void> {
    const missingIds = unique(ids).filter((id) => !members.some((member) => member.id === id));
    members.push(...(await source.readByIds(missingIds)));
  }

  if (currentStage(request).approverMode === 'manager') await loadMissing([request.submitterId]);
  await loadMissing([...listNamedApproverIds(request, members), ...request.currentApproverIds]);

  const isReroute = request.currentApproverIds.length > 0;
  for (const role of FALLBACK_ROLES) {
    if ((isReroute && role === 'admin') || resolveApprovers(request, members).length === 0) {
      // One extra, since the submitter may hold `role`.
      members.push(...(await source.readByRole(role, MAX_STAGE_APPROVERS + 1)));
    }
  }

  const approverIds = [...request.currentApproverIds, ...resolveApprovers(request, members)];
  const approvers = members.filter(({ id }) => approverIds.includes(id));
  await loadMissing(approvers.flatMap((member) => getActiveAbsence(member, now)?.delegateId ?? []));
  return members;
}
