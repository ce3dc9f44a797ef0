import { paths } from '@/domain/paths';
import type { Status, StoredRequest, SubmittedRequest } from '@/domain/requests/request';

import { useMember } from '../stores/session';
import { type ListSpec, type Live, type LivePage, useLiveList, useLivePage } from './live';

const UNROUTED_SHOWN = 5;

export function useMyRequests(status?: Status): LivePage<StoredRequest> {
  const { id, orgId } = useMember();
  const where: ListSpec<StoredRequest>['where'] = [['submitterId', '==', id]];
  return useLivePage(
    {
      path: paths.requests(orgId),
      where: status ? [...where, ['status', '==', status]] : where,
      orderBy: ['updatedAt', 'desc'],
    },
    { saved: true },
  );
}

export function useAwaitingPayout(): LivePage<SubmittedRequest> {
  return useLivePage(
    {
      path: paths.requests<SubmittedRequest>(useMember().orgId),
      where: [['status', '==', 'approved']],
      orderBy: ['approvedAt', 'asc'],
    },
    { saved: true },
  );
}

/** The oldest few requests that nobody can review. One more admin would route them all. */
export function useUnrouted(): Live<SubmittedRequest[]> {
  return useLiveList(
    {
      path: paths.requests<SubmittedRequest>(useMember().orgId),
      where: [
        ['status', '==', 'pending'],
        ['currentApproverIds', '==', []],
      ],
      orderBy: ['submittedAt', 'asc'],
      limit: UNROUTED_SHOWN,
    },
    { saved: true },
  );
}
