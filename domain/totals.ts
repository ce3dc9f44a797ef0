import type { StoredRequest } from './requests/request';

/** How many requests, and the sum of their amounts in minor units (or, for a duration, seconds). */
export interface Tally {
  count: number;
  sum: number;
}

/**
 * Keyed by status, and by:
 * - `turnaround` (organization): first submission to final approval
 * - `unrouted` (organization): pending with no approver
 * - `inbox` (member): waiting on this member
 */
export type Tallies = Partial<Record<string, Tally>>;

/** A bucket is spread over shards, so that many people can add to it at once. */
export interface TotalsShard {
  bucket: string;
  tallies: Tallies;
}

/** Tallies by bucket. */
export type Totals = Record<string, Tallies>;

interface Entry extends Tally {
  bucket: string;
  key: string;
}

export const ORGANIZATION_BUCKET = 'organization';

export function memberBucket(memberId: string): string {
  return `member-${memberId}`;
}

export function shardCount(bucket: string): number {
  return bucket === ORGANIZATION_BUCKET ? 10 : 1;
}

export function tallyOf(tallies: Tallies | undefined, key: string): Tally {
  return tallies?.[key] ?? { count: 0, sum: 0 };
}

/** What one request adds to the totals. Commits and recounts both rest on this alone. */
function contribution(request: StoredRequest | null): Entry[] {
  if (!request || request.status === 'draft') return [];
  const { status, currentApproverIds, approvedAt } = request;
  const entry = (
    bucket: string,
    key: string,
    sum = request.paidMinor ?? request.amountMinor,
  ): Entry => ({ bucket, key, count: 1, sum });

  const entries = [
    entry(ORGANIZATION_BUCKET, status),
    entry(memberBucket(request.submitterId), status),
    ...currentApproverIds.map((id) => entry(memberBucket(id), 'inbox')),
  ];
  if (status === 'pending' && currentApproverIds.length === 0) {
    entries.push(entry(ORGANIZATION_BUCKET, 'unrouted'));
  }
  if (approvedAt !== null) {
    entries.push(
      entry(
        ORGANIZATION_BUCKET,
        'turnaround',
        Math.round((approvedAt - request.submittedAt) / 1000),
      ),
    );
  }
  return entries;
}

/** Sums entries, leaving out whatever comes to nothing. */
function sumEntries(entries: Entry[]): Totals {
  const totals: Totals = {};
  for (const { bucket, key, count, sum } of entries) {
    const tallies = (totals[bucket] ??= {});
    const soFar = tallyOf(tallies, key);
    if (soFar.count === -count && soFar.sum === -sum) delete tallies[key];
    else tallies[key] = { count: soFar.count + count, sum: soFar.sum + sum };
    if (Object.keys(tallies).length === 0) delete totals[bucket];
  }
  return totals;
}

/** What a state change adds to the totals. */
export function totalsDelta(before: StoredRequest | null, after: StoredRequest): Totals {
  const undone = contribution(before).map((entry) => ({
    ...entry,
    count: -entry.count,
    sum: -entry.sum,
  }));
  return sumEntries([...undone, ...contribution(after)]);
}

export function recount(requests: StoredRequest[]): Totals {
  return sumEntries(requests.flatMap(contribution));
}

export function sumShards(shards: TotalsShard[]): Totals {
  return sumEntries(
    shards.flatMap(({ bucket, tallies }) =>
      Object.keys(tallies).map((key) => ({ bucket, key, ...tallyOf(tallies, key) })),
    ),
  );
}
