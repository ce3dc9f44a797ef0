import assert from 'node:assert/strict';

import { auditTotals, type Dossier } from '@/domain/audit';
import { recountTotals } from '@/domain/contributions';
import { type Day, getMonth } from '@/domain/days';
import { getMonthBucket, getNetPaidMinor } from '@/domain/totals';

import { listRecordChanges, type Transition } from './transition';

function sumAmounts(items: { amountMinor: number }[]): number {
  return items.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

/** Each payout's offset is logged once on its advance, and no advance is over-settled. */
export function assertAdvancesBalance({ after: { records } }: Transition): void {
  const payoutOffsets = records.flatMap(({ payout }) => payout?.offset ?? []);
  for (const { request, events, payout } of records) {
    const settlements = events.flatMap(({ settlement }) => settlement ?? []);
    assert.equal(
      sumAmounts(settlements.filter(({ kind }) => kind === 'offset')),
      sumAmounts(payoutOffsets.filter(({ advanceId }) => advanceId === request.id)),
    );
    const settledMinor = sumAmounts(settlements);
    const advancedMinor = request.type === 'advance' && payout ? payout.amountMinor : 0;
    assert(
      settledMinor <= advancedMinor,
      `${request.id}: settled ${settledMinor} of ${advancedMinor}`,
    );
  }
}

/** Lists the money that left the organization for one request. A return is negative. */
function listTransfers({ events, payout }: Dossier): { day: Day; amountMinor: number }[] {
  if (!payout) return [];
  const { paidOn } = events.findLast(({ correction }) => correction)?.correction?.after ?? payout;
  const returns = events.flatMap(({ settlement }) =>
    settlement?.kind === 'returned'
      ? { day: settlement.returnedOn, amountMinor: -settlement.amountMinor }
      : [],
  );
  const amountMinor = payout.amountMinor - (payout.offset?.amountMinor ?? 0);
  return [{ day: paidOn, amountMinor }, ...returns];
}

/** Recounts from payouts and log events, independently of domain/contributions.ts. */
export function assertMonthlyTotalsMatchTransfers({ after }: Transition): void {
  const transfers = after.records
    .flatMap(listTransfers)
    .map(({ day, amountMinor }) => ({ bucket: getMonthBucket(getMonth(day)), amountMinor }));
  const storedBuckets = Object.keys(after.totals).filter((key) => key.startsWith('month-'));

  for (const bucket of [...storedBuckets, ...transfers.map((transfer) => transfer.bucket)]) {
    const expected = sumAmounts(transfers.filter((transfer) => transfer.bucket === bucket));
    const actual = getNetPaidMinor(after.totals[bucket]);
    assert(actual === expected, `${bucket}: net paid is ${actual}, expected ${expected}`);
  }
}

export function assertTotalsMatchRecount(transition: Transition): void {
  const { before, after } = transition;
  if (after.totals === before.totals && listRecordChanges(transition).length === 0) return;
  const expected = recountTotals(after.records.map(({ request }) => request));
  assert.equal(JSON.stringify(auditTotals(after.totals, expected)), '[]');
}
