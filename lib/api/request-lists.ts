import { paths } from '@/domain/paths';
import type { Status, StoredRequest } from '@/domain/requests/request';

import { useMember } from '../stores/session';
import { type ListSpec, type LivePage, useLivePage } from './live';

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
