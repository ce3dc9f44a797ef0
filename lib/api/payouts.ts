import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Firestore } from 'firebase/firestore';

import { unique } from '@/domain/ids';
import type { Member } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import { createAwaitingPayoutSpec, createOpenAdvancesSpec } from '@/domain/reports/queries';
import { requiresOtherFinanceMember } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';

import { useMember } from '../stores/session';
import { fetchAllRows, fetchRows, fetchRowsByField } from './fetch-rows';
import { createRoleHoldersSpec } from './members';
import { useFirestore } from './refs';

/** The server's current data for a Pay many selection. */
export interface PayableSelection {
  requests: SubmittedRequest[];
  /** The number of selected requests that the member cannot pay. */
  excludedCount: number;
  openAdvances: SubmittedRequest[];
  submitters: Member[];
}

function fetchOpenAdvances(
  firestore: Firestore,
  orgId: string,
  submitterIds: string[],
): Promise<SubmittedRequest[]> {
  return fetchRowsByField(firestore, createOpenAdvancesSpec(orgId), 'submitterId', submitterIds);
}

/**
 * Reads the advances that `request` can be offset against. It is deliberately not live: the amount
 * to transfer must not change between the bank transfer and "Mark as paid" without a refusal.
 */
export function useOffsetCandidates(request: SubmittedRequest): UseQueryResult<SubmittedRequest[]> {
  const firestore = useFirestore();
  const { id, orgId, submitterId, type } = request;
  return useQuery({
    queryKey: ['offsetCandidates', id],
    queryFn: () => (type === 'advance' ? [] : fetchOpenAdvances(firestore, orgId, [submitterId])),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Reads every approved request, including those beyond the loaded page. */
export function useFetchAllAwaitingPayout(): UseMutationResult<SubmittedRequest[], Error, void> {
  const firestore = useFirestore();
  const { orgId } = useMember();
  return useMutation({
    mutationFn: () => fetchAllRows(firestore, createAwaitingPayoutSpec(orgId)),
  });
}

export function useFetchPayableSelection(): UseMutationResult<
  PayableSelection,
  Error,
  SubmittedRequest[]
> {
  const firestore = useFirestore();
  const member = useMember();
  return useMutation({
    mutationFn: (selection) => fetchPayableSelection(firestore, member, selection),
  });
}

/**
 * Returns the current version of each request in `selection` that is still approved. The range
 * spans only rows that the list has already loaded.
 */
async function refetchApproved(
  firestore: Firestore,
  orgId: string,
  selection: SubmittedRequest[],
): Promise<SubmittedRequest[]> {
  const selectedIds = new Set(selection.map(({ id }) => id));
  const approvalTimes = selection.flatMap(({ approvedAt }) => approvedAt ?? []);
  const requests = await fetchAllRows(firestore, {
    ...createAwaitingPayoutSpec(orgId),
    startAt: new Date(Math.min(...approvalTimes)),
    endAt: new Date(Math.max(...approvalTimes)),
  });
  return requests.filter(({ id }) => selectedIds.has(id));
}

/** Omits requests that the server would refuse, so that they never reach the transfer list. */
async function fetchPayableSelection(
  firestore: Firestore,
  member: Member,
  selection: SubmittedRequest[],
): Promise<PayableSelection> {
  const { orgId } = member;
  const [approvedRequests, financeMembers] = await Promise.all([
    refetchApproved(firestore, orgId, selection),
    fetchRows(firestore, createRoleHoldersSpec(orgId, 'finance', 2)),
  ]);
  const requests = approvedRequests
    .filter((request) => !requiresOtherFinanceMember(member, request, financeMembers))
    .sort((left, right) => left.submittedAt - right.submittedAt);

  const submitterIds = unique(requests.map(({ submitterId }) => submitterId));
  const [openAdvances, submitters] = await Promise.all([
    fetchOpenAdvances(firestore, orgId, submitterIds),
    fetchRowsByField(firestore, { path: paths.members(orgId) }, 'id', submitterIds),
  ]);
  return { requests, excludedCount: selection.length - requests.length, openAdvances, submitters };
}
