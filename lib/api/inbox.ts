import { paths } from '@/domain/paths';
import { canReviewRequest } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { getInboxTally, memberBucket, type Tally } from '@/domain/totals';

import { useNow } from '../hooks/use-now';
import { useMember } from '../stores/session';
import { type LivePage, type ResizablePage, useFilteredPage, useLivePage } from './live';
import { useTotals } from './totals';

/** Orders by `submittedAt`, so a request that was delayed at one stage is first at the next. */
export function useInbox(): ResizablePage<SubmittedRequest> {
  const member = useMember();
  const now = useNow();
  const page = useLivePage(
    {
      path: paths.requests<SubmittedRequest>(member.orgId),
      where: [['inboxIds', 'array-contains', member.id]],
      orderBy: ['submittedAt', 'asc'],
    },
    { saved: true },
  );
  // `inboxIds` still contains a delegate after the delegation expires.
  return useFilteredPage(page, (request) => canReviewRequest(member, request, now));
}

/** Returns the count and sum of the whole Inbox from one totals document. */
export function useInboxTally(): Tally {
  const totals = useTotals(memberBucket(useMember().id));
  return getInboxTally(totals.data, useNow());
}

export function useReviewedRequests(): LivePage<SubmittedRequest> {
  const { id, orgId } = useMember();
  return useLivePage(
    {
      path: paths.requests<SubmittedRequest>(orgId),
      where: [['deciderIds', 'array-contains', id]],
      orderBy: ['updatedAt', 'desc'],
    },
    { saved: true },
  );
}
