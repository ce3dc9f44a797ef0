import fc from 'fast-check';

import { createApprovedRequest, createPaidAdvance } from '@/test/fixtures/domain';

import { MAX_BULK_SIZE } from '../requests/commands';
import type { SubmittedRequest } from '../requests/request';
import {
  listTransfers,
  type PlannedPayout,
  planPayouts,
  splitIntoPayoutBatches,
  sumPayouts,
} from './payout-plan';

const advance: SubmittedRequest = createPaidAdvance(40_000);
const baseClaim: SubmittedRequest = createApprovedRequest({}, {});

function createClaim(amountMinor: number, overrides?: Partial<SubmittedRequest>): SubmittedRequest {
  return { ...baseClaim, amountMinor, ...overrides };
}

function createPayouts(submitterId: string, count: number): PlannedPayout[] {
  return Array(count).fill({ request: createClaim(100, { submitterId }), offset: null });
}

function listOffsetAmounts(payouts: PlannedPayout[]): (number | undefined)[] {
  return payouts.map(({ offset }) => offset?.amountMinor);
}

test('claims that name the same advance use its balance in order', () => {
  const claims = [30_000, 25_000, 5_000].map((amount) =>
    createClaim(amount, { advanceId: advance.id }),
  );
  const payouts = planPayouts(claims, [advance], { offsetUnnamed: false });
  expect(listOffsetAmounts(payouts)).toEqual([30_000, 10_000, undefined]);
});

test.each([
  [false, undefined],
  [true, 30_000],
])(
  'with offsetUnnamed %s, a claim that names no advance is offset by %s',
  (offsetUnnamed, expected) => {
    const payouts = planPayouts([createClaim(30_000)], [advance], { offsetUnnamed });
    expect(listOffsetAmounts(payouts)).toEqual([expected]);
  },
);

test('a claim that names an advance has priority over one that does not', () => {
  const claims = [createClaim(40_000), createClaim(30_000, { advanceId: advance.id })];
  const payouts = planPayouts(claims, [advance], { offsetUnnamed: true });
  expect(listOffsetAmounts(payouts)).toEqual([30_000, 10_000]);
});

test('an advance is not offset against the claim of another submitter', () => {
  const claim = createClaim(30_000, { submitterId: 'other' });
  const payouts = planPayouts([claim], [advance], { offsetUnnamed: true });
  expect(listOffsetAmounts(payouts)).toEqual([undefined]);
});

test('the offsets of an advance never exceed its balance', () => {
  const amounts = fc.array(fc.integer({ min: 1, max: 100_000 }), { maxLength: 8 });
  fc.assert(
    fc.property(amounts, amounts, (claimAmounts, balances) => {
      const advances = balances.map((paidMinor, index) => ({
        ...advance,
        id: `a${index}`,
        paidMinor,
      }));
      const claims = claimAmounts.map((amount) => createClaim(amount));
      const payouts = planPayouts(claims, advances, { offsetUnnamed: true });
      for (const { id, paidMinor } of advances) {
        const advancePayouts = payouts.filter(({ offset }) => offset?.advanceId === id);
        expect(sumPayouts(advancePayouts).offsetMinor).toBeLessThanOrEqual(paidMinor);
      }
    }),
  );
});

test('submitters with the same name get separate transfers', () => {
  const transfers = listTransfers([...createPayouts('first', 2), ...createPayouts('second', 1)]);
  expect(transfers.map(({ transferMinor }) => transferMinor)).toEqual([200, 100]);
});

test('the payouts of one submitter stay in one batch', () => {
  const payouts = [...createPayouts('a', 30), ...createPayouts('b', 30), ...createPayouts('c', 10)];
  expect(splitIntoPayoutBatches(payouts).map(({ length }) => length)).toEqual([30, 40]);
});

test('no batch exceeds MAX_BULK_SIZE', () => {
  const batches = splitIntoPayoutBatches(createPayouts('a', MAX_BULK_SIZE + 1));
  expect(batches.map(({ length }) => length)).toEqual([MAX_BULK_SIZE, 1]);
});
