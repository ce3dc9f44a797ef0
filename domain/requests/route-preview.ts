import type { Instant } from '../days';
import type { Member } from '../organization/member';
import { listDelegations } from './delegation';
import { resolveApprovers, type RoutableRequest } from './routing';
import { loadRoutingMembers, type MemberSource } from './routing-members';
import { currentStage, type RequestStage, stagesAhead } from './stages';

/** Returns the current stage and the later ones that apply to `request.amountMinor`. */
export function listRemainingStages(request: RoutableRequest): RequestStage[] {
  return [currentStage(request), ...stagesAhead(request)];
}

/**
 * Returns the names of those who could act at `request.stageIndex` if it were submitted at `now`:
 * the approvers, then their delegates. Uses the same routing rules as the server.
 */
export async function listReviewerNames(
  request: RoutableRequest,
  source: MemberSource,
  { submitter, now }: { submitter: Member; now: Instant },
): Promise<string[]> {
  const members = await loadRoutingMembers(request, source, { loadedMembers: [submitter], now });
  const currentApproverIds = resolveApprovers(request, members);
  const delegations = listDelegations({ ...request, currentApproverIds }, members, now);
  const reviewerIds = new Set([
    ...currentApproverIds,
    ...delegations.map(({ delegateId }) => delegateId),
  ]);
  return [...reviewerIds].flatMap(
    (reviewerId) => members.find(({ id }) => id === reviewerId)?.displayName ?? [],
  );
}
