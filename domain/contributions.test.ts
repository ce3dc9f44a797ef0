import {
  createApprovedRequest,
  createPaidAdvance,
  createPayoutChange,
  createPendingRequest,
  createStep,
  delegate,
  employee,
  finance,
  manager,
  NOW,
} from '@/test/fixtures/domain';

import { computeTotalsDelta, recountTotals } from './contributions';
import { DAY_MS } from './days';
import { recordReturn } from './requests/advance-return';
import { correctPayout } from './requests/payout';
import { approveRequest } from './requests/review';
import { getInboxTally, getNetPaidMinor, listTallies } from './totals';

describe('an advance of 400.00 with an offset of 300.00 and a return of 40.00', () => {
  const advance = createPaidAdvance(40_000);
  const claim = createApprovedRequest({ amountMinor: 30_000, category: 'meals' });
  const offset = { advanceId: advance.id, amountMinor: 30_000 };
  const payout = createPayoutChange(claim, { offset }, advance);
  const advanceReturn = { amountMinor: 4_000, returnedOn: '2026-03-10' };
  const returned = recordReturn(
    payout.advanceChange.request,
    { advanceReturn, comment: '', financeMembers: [] },
    createStep(finance),
  );
  const totals = recountTotals([payout.request, returned.request]);

  test.each(['organization', 'month-2026-03'])(
    'has a net payout of 360.00 in the bucket %s',
    (bucket) => {
      expect(getNetPaidMinor(totals[bucket])).toBe(36_000);
    },
  );

  test.each(['organization', 'member-employee'])(
    'has an open balance of 60.00 in the bucket %s',
    (bucket) => {
      expect(totals[bucket].openAdvances).toEqual({ count: 1, sum: 6_000 });
    },
  );

  test('counts only the reimbursement as spend', () => {
    expect(listTallies(totals['month-2026-03'], 'category')).toEqual([
      { name: 'meals', count: 1, sum: 30_000 },
    ]);
  });
});

test('a corrected payout date moves the payout to the other month', () => {
  const paid = createPayoutChange(createApprovedRequest({ amountMinor: 10_000 })).request;
  const details = { paidOn: '2026-02-27', method: 'cash', reference: '' };
  const corrected = correctPayout(paid, { details, comment: '' }, createStep(finance)).request;
  expect(computeTotalsDelta(paid, corrected)).toMatchObject({
    'month-2026-02': { paid: { count: 1, sum: 10_000 } },
    'month-2026-03': { paid: { count: -1, sum: -10_000 } },
  });
});

test('a decision adds the duration of its stage in seconds', () => {
  const { request } = approveRequest(createPendingRequest(), '', createStep(manager, NOW + DAY_MS));
  expect(listTallies(recountTotals([request])['month-2026-03'], 'stage')).toEqual([
    { name: 'Manager', count: 1, sum: 86_400 },
  ]);
});

test('the inbox count of a delegate excludes expired delegations', () => {
  const endsAt = NOW + DAY_MS;
  const members = [
    employee,
    { ...manager, absence: { delegateId: delegate.id, endsAt } },
    delegate,
  ];
  const tallies = recountTotals([createPendingRequest({}, { members })])['member-delegate'];
  expect(getInboxTally(tallies, endsAt - 1).count).toBe(1);
  expect(getInboxTally(tallies, endsAt).count).toBe(0);
});
