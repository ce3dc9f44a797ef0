import {
  createAllRequestsSpec,
  createAwaitingPayoutSpec,
  createOpenAdvancesSpec,
  createReportSpec,
} from '@/domain/reports/queries';
import { listStageDurations, type Report } from '@/domain/reports/report';
import { listActiveFilters, type RequestCriteria } from '@/domain/reports/request-filters';
import type { SubmittedRequest } from '@/domain/requests/request';
import { matchesSearch } from '@/domain/text';

import { utcOffsetMinutes } from '../locale';
import { useMember } from '../stores/session';
import { type Live, type LivePage, useFilteredPage, useLiveList, useLivePage } from './live';

export function useAllRequests(criteria: RequestCriteria): LivePage<SubmittedRequest> {
  const { filters, search } = criteria;
  // Saving every filter combination would grow the device's cache without limit.
  const saved = search === '' && listActiveFilters(filters).length === 0;
  const spec = createAllRequestsSpec(useMember().orgId, criteria, utcOffsetMinutes());
  const page = useLivePage(spec, { saved });
  return useFilteredPage(page, (request) => matchesSearch(request, search));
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
