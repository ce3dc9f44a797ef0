import { useQuery } from '@tanstack/react-query';
import { type Firestore, getDocFromServer, getDocsFromServer } from 'firebase/firestore';

import type { Member } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import { listRemainingStages, listReviewerNames } from '@/domain/requests/route-preview';
import type { RoutableRequest } from '@/domain/requests/routing';
import type { MemberSource } from '@/domain/requests/routing-members';

import { useMember } from '../stores/session';
import { buildQuery } from './live';
import { createRoleHoldersSpec } from './members';
import { docAt, useFirestore } from './refs';

export interface StageReviewers {
  stageName: string;
  /** Undefined while loading or offline. Empty if nobody can review. */
  reviewerNames?: string[];
}

/** Lists the stages that the member's own `request` would pass if it were submitted now. */
export function useStageReviewers(request: RoutableRequest): StageReviewers[] {
  const firestore = useFirestore();
  const submitter = useMember();
  const stages = listRemainingStages(request);
  const { data: namesByStage } = useQuery({
    // Keyed by `stages`, not by the amount, so that typing causes no reads.
    queryKey: ['reviewers', submitter, stages],
    queryFn: () => fetchNamesByStage(firestore, request, submitter),
    // The client's default matches array items by `id`, which these arrays lack.
    structuralSharing: false,
  });
  return stages.map(({ name }, index) => ({
    stageName: name,
    reviewerNames: namesByStage?.[index],
  }));
}

function fetchNamesByStage(
  firestore: Firestore,
  request: RoutableRequest,
  submitter: Member,
): Promise<string[][]> {
  const source = createMemberSource(firestore, submitter.orgId);
  const context = { submitter, now: Date.now() };
  return Promise.all(
    listRemainingStages(request).map(({ index }) =>
      listReviewerNames({ ...request, stageIndex: index }, source, context),
    ),
  );
}

function createMemberSource(firestore: Firestore, orgId: string): MemberSource {
  const path = paths.members(orgId);
  return {
    async readByIds(ids) {
      const snapshots = await Promise.all(
        ids.map((id) => getDocFromServer(docAt(firestore, path, id))),
      );
      return snapshots.flatMap((snapshot) => snapshot.data() ?? []);
    },
    async readByRole(role, limit) {
      const query = buildQuery(firestore, createRoleHoldersSpec(orgId, role, limit));
      return (await getDocsFromServer(query)).docs.map((snapshot) => snapshot.data());
    },
  };
}
