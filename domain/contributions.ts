import { getMonth } from './days';
import { getOpenBalanceMinor, listReturns } from './requests/advance';
import type { StoredRequest, SubmittedRequest } from './requests/request';
import {
  type Entry,
  getMonthBucket,
  memberBucket,
  ORGANIZATION_BUCKET,
  sumEntries,
  type Totals,
} from './totals';

/** Returns the contributions of `after` minus those of `before`. */
export function computeTotalsDelta(before: StoredRequest | null, after: StoredRequest): Totals {
  const negatedEntries = listContributions(before).map((entry) => ({
    ...entry,
    count: -entry.count,
    sum: -entry.sum,
  }));
  return sumEntries([...negatedEntries, ...listContributions(after)]);
}

export function recountTotals(requests: StoredRequest[]): Totals {
  return sumEntries(requests.flatMap(listContributions));
}

/** Returns the entries that `request` adds to the totals. Commits and recounts both use it. */
function listContributions(request: StoredRequest | null): Entry[] {
  if (!request || request.status === 'draft') return [];
  return [
    ...listStatusEntries(request),
    ...listInboxEntries(request),
    ...listDurationEntries(request),
    ...listPayoutEntries(request),
    ...listAdvanceEntries(request),
  ];
}

function createEntry(bucket: string, key: string, sum: number): Entry {
  return { bucket, key, count: 1, sum };
}

function listStatusEntries(request: SubmittedRequest): Entry[] {
  const { status, submitterId, amountMinor, paidMinor } = request;
  const buckets = [ORGANIZATION_BUCKET, memberBucket(submitterId)];
  return buckets.map((bucket) => createEntry(bucket, status, paidMinor ?? amountMinor));
}

function listInboxEntries(request: SubmittedRequest): Entry[] {
  const { status, inboxIds, amountMinor } = request;
  if (status === 'pending' && inboxIds.length === 0) {
    return [createEntry(ORGANIZATION_BUCKET, 'unrouted', amountMinor)];
  }
  return inboxIds.map((id) => createEntry(memberBucket(id), getInboxKey(request, id), amountMinor));
}

/** A delegate's key includes `endsAt`, so readers can skip expired counts without a write. */
function getInboxKey(
  { currentApproverIds, delegations }: SubmittedRequest,
  memberId: string,
): string {
  if (currentApproverIds.includes(memberId)) return 'inbox';
  const memberDelegations = delegations.filter(({ delegateId }) => delegateId === memberId);
  return `delegated:${Math.max(...memberDelegations.map(({ endsAt }) => endsAt))}`;
}

function listDurationEntries({
  stageDurations,
  submittedAt,
  approvedAt,
}: SubmittedRequest): Entry[] {
  const entries = stageDurations.map(({ month, stageName, seconds }) =>
    createEntry(getMonthBucket(month), `stage:${stageName}`, seconds),
  );
  if (approvedAt !== null) {
    const seconds = Math.round((approvedAt - submittedAt) / 1000);
    entries.push(createEntry(ORGANIZATION_BUCKET, 'turnaround', seconds));
  }
  return entries;
}

function listPayoutEntries({ type, category, payout }: SubmittedRequest): Entry[] {
  if (!payout) return [];
  const monthBucket = getMonthBucket(getMonth(payout.paidOn));
  const entries = [createEntry(monthBucket, 'paid', payout.amountMinor)];
  // An advance is not spend: the reimbursements that settle it are.
  if (type === 'reimbursement') {
    entries.push(createEntry(monthBucket, `category:${category}`, payout.amountMinor));
  }
  if (payout.offset) {
    entries.push(createEntry(monthBucket, 'offset', payout.offset.amountMinor));
    entries.push(createEntry(ORGANIZATION_BUCKET, 'offset', payout.offset.amountMinor));
  }
  return entries;
}

function listAdvanceEntries(request: SubmittedRequest): Entry[] {
  const entries = listReturns(request).flatMap(({ returnedOn, amountMinor }) => [
    createEntry(getMonthBucket(getMonth(returnedOn)), 'returned', amountMinor),
    createEntry(ORGANIZATION_BUCKET, 'returned', amountMinor),
  ]);
  if (request.status === 'approved' && request.advanceId !== null) {
    const key = `toOffset:${request.advanceId}`;
    entries.push(createEntry(memberBucket(request.submitterId), key, request.amountMinor));
  }
  if (request.hasOpenBalance) {
    const balanceMinor = getOpenBalanceMinor(request);
    entries.push(createEntry(ORGANIZATION_BUCKET, 'openAdvances', balanceMinor));
    entries.push(createEntry(memberBucket(request.submitterId), 'openAdvances', balanceMinor));
  }
  return entries;
}
