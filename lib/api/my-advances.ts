import { paths } from '@/domain/paths';
import type { SubmittedRequest } from '@/domain/requests/request';

import { useMember } from '../stores/session';
import { type Live, PAGE_SIZE, useLiveList } from './live';

/** The member's paid advances that have an open balance, oldest first. */
export function useMyOpenAdvances(): Live<SubmittedRequest[]> {
  const { id, orgId } = useMember();
  return useLiveList(
    {
      path: paths.requests<SubmittedRequest>(orgId),
      where: [
        ['submitterId', '==', id],
        ['hasOpenBalance', '==', true],
      ],
      orderBy: ['paidOn', 'asc'],
      limit: PAGE_SIZE,
    },
    { saved: true },
  );
}
