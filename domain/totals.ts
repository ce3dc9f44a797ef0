import type { Instant, Month } from './days';

/** How many requests, and the sum of their amounts in minor units (or, for a duration, seconds). */
export interface Tally {
  count: number;
  sum: number;
}

/**
 * The keys in each bucket:
 * - organization: each status, `unrouted`, `turnaround`, `openAdvances`, `offset`, `returned`
 * - member: each status, `openAdvances`, `inbox`, `delegated:<endsAt>`, `toOffset:<advanceId>`
 * - month: `paid`, `offset`, `returned`, `category:<id>`, `stage:<name>`
 */
export type Tallies = Partial<Record<string, Tally>>;

/** A bucket is spread over shards, so that many people can add to it at once. */
export interface TotalsShard {
  bucket: string;
  tallies: Tallies;
}

/** Tallies by bucket. */
export type Totals = Record<string, Tallies>;

export interface Entry extends Tally {
  bucket: string;
  key: string;
}

export const ORGANIZATION_BUCKET = 'organization';

export function memberBucket(memberId: string): string {
  return `member-${memberId}`;
}

const MONTH_BUCKET_PREFIX = 'month-';

export function getMonthBucket(month: Month): string {
  return MONTH_BUCKET_PREFIX + month;
}

/** More shards allow more writes per second, and each costs the Dashboard one read. */
export function getShardCount(bucket: string): number {
  if (bucket === ORGANIZATION_BUCKET) return 10;
  return bucket.startsWith(MONTH_BUCKET_PREFIX) ? 3 : 1;
}

export function tallyOf(tallies: Tallies | undefined, key: string): Tally {
  return tallies?.[key] ?? { count: 0, sum: 0 };
}

/** Returns the tallies with keys of the form `<prefix>:<name>`. */
export function listTallies(
  tallies: Tallies | undefined,
  prefix: 'category' | 'stage' | 'delegated' | 'toOffset',
): (Tally & { name: string })[] {
  return Object.keys(tallies ?? {})
    .filter((key) => key.startsWith(`${prefix}:`))
    .map((key) => ({ ...tallyOf(tallies, key), name: key.slice(prefix.length + 1) }));
}

/** Tallies the requests that a member can review at `now`, as approver or as delegate. */
export function getInboxTally(memberTallies: Tallies | undefined, now: Instant): Tally {
  return listTallies(memberTallies, 'delegated')
    .filter(({ name: endsAt }) => now < Number(endsAt))
    .reduce<Tally>(
      (total, { count, sum }) => ({ count: total.count + count, sum: total.sum + sum }),
      tallyOf(memberTallies, 'inbox'),
    );
}

/** Returns payouts minus offsets and returns, for the organization's bucket or a month's. */
export function getNetPaidMinor(tallies: Tallies | undefined): number {
  return (
    tallyOf(tallies, 'paid').sum - tallyOf(tallies, 'offset').sum - tallyOf(tallies, 'returned').sum
  );
}

/** Sums `entries` by bucket and key. Omits tallies whose `count` and `sum` are both 0. */
export function sumEntries(entries: Entry[]): Totals {
  const totals: Totals = {};
  for (const { bucket, key, count, sum } of entries) {
    const tallies = (totals[bucket] ??= {});
    const subtotal = tallyOf(tallies, key);
    if (subtotal.count === -count && subtotal.sum === -sum) delete tallies[key];
    else tallies[key] = { count: subtotal.count + count, sum: subtotal.sum + sum };
    if (Object.keys(tallies).length === 0) delete totals[bucket];
  }
  return totals;
}

export function sumShards(shards: TotalsShard[]): Totals {
  return sumEntries(
    shards.flatMap(({ bucket, tallies }) =>
      Object.keys(tallies).map((key) => ({ bucket, key, ...tallyOf(tallies, key) })),
    ),
  );
}
