import { useEffect } from 'react';

import { listStageDurations, type Report } from '@/domain/reports/report';
import {
  hasSearchWords,
  listActiveFilters,
  type RequestCriteria,
} from '@/domain/reports/request-filters';
import type { SubmittedRequest } from '@/domain/requests/request';

import { useMember } from '../stores/session';
import {
  createAllRequestsSpec,
  createAwaitingPayoutSpec,
  createOpenAdvancesSpec,
  createReportSpec,
} from './finance-queries';
import { type Live, type LivePage, PAGE_SIZE, useLiveList, useLivePage } from './live';

export function useAllRequests(criteria: RequestCriteria): LivePage<SubmittedRequest> {
  const { filters, search } = criteria;
  // Saving every filter combination would grow the device's cache without limit.
  const saved = search === '' && listActiveFilters(filters).length === 0;
  const page = useLivePage(createAllRequestsSpec(useMember().orgId, criteria), { saved });
  return useFilteredPage(page, (request) => hasSearchWords(request, search));
}

export function useReportRequests(report: Report): LivePage<SubmittedRequest> {
  const saved = report.kind === 'awaiting' || report.kind === 'advances';
  const page = useLivePage(createReportSpec(useMember().orgId, report), { saved });
  return useFilteredPage(
    page,
    (request) => report.kind !== 'stage' || listStageDurations(request, report).length > 0,
  );
}

export function useAwaitingPayout(): LivePage<SubmittedRequest> {
  return useLivePage(createAwaitingPayoutSpec(useMember().orgId), { saved: true });
}

export function useOldestAwaitingPayout(limit: number): Live<SubmittedRequest[]> {
  return useLiveList({ ...createAwaitingPayoutSpec(useMember().orgId), limit }, { saved: true });
}

export function useOldestOpenAdvances(limit: number): Live<SubmittedRequest[]> {
  return useLiveList({ ...createOpenAdvancesSpec(useMember().orgId), limit }, { saved: true });
}

/** Applies a condition that Firestore cannot, and loads more until `PAGE_SIZE` rows match. */
function useFilteredPage<Row>(page: LivePage<Row>, isMatch: (row: Row) => boolean): LivePage<Row> {
  const { hasMore, loadMore } = page;
  const matches = page.data?.filter(isMatch);
  const needsMore = hasMore && (matches?.length ?? 0) < PAGE_SIZE;

  useEffect(() => {
    if (needsMore) loadMore();
  }, [needsMore, loadMore]);

  return { ...page, data: needsMore && matches?.length === 0 ? undefined : matches };
}
