import {
  createApprovedRequest,
  createPaidAdvance,
  createPayoutChange,
  createPendingRequest,
  createStep,
  employee,
  finance,
} from '@/test/fixtures/domain';

import { recountTotals } from '../contributions';
import { getExpectedTransferMinor, getOpenBalanceMinor } from './advance';
import { recordReturn } from './advance-return';
import { computeOffset, getTransferMinor } from './payout';

const advance = createPaidAdvance(40_000);

function createClaim(amountMinor) {
  return createApprovedRequest({ amountMinor, advanceId: advance.id }, { advance });
}

function payWithOffset(claim, offsetMinor) {
  const offset = { advanceId: advance.id, amountMinor: offsetMinor };
  return createPayoutChange(claim, { offset }, advance);
}

function returnAmount(
  amountMinor,
  { actor = finance, financeMembers = [], returnedOn = '2026-03-10' } = {},
) {
  const advanceReturn = { amountMinor, returnedOn };
  return recordReturn(advance, { advanceReturn, comment: '', financeMembers }, createStep(actor));
}

test('a claim above the balance settles the advance and transfers the remainder', () => {
  const { payout, advanceChange } = payWithOffset(createClaim(55_000), 40_000);
  expect(getTransferMinor(payout)).toBe(15_000);
  expect(advanceChange.request.hasOpenBalance).toBe(false);
});

test('a claim below the balance reduces the balance and transfers nothing', () => {
  const { payout, advanceChange } = payWithOffset(createClaim(30_000), 30_000);
  expect(getTransferMinor(payout)).toBe(0);
  expect(getOpenBalanceMinor(advanceChange.request)).toBe(10_000);
});

test.each([39_999, 40_001, 0, -1])(
  'an offset of %d is refused if the server computes 40000',
  (offsetMinor) => {
    expect(() => payWithOffset(createClaim(55_000), offsetMinor)).toThrow('offsetChanged');
  },
);

test('a claim that names an open advance cannot be paid without an offset', () => {
  expect(() => createPayoutChange(createClaim(55_000), {}, advance)).toThrow('offsetChanged');
});

test('computeOffset subtracts reservedMinor from the balance', () => {
  expect(computeOffset(createClaim(30_000), advance, 25_000).amountMinor).toBe(15_000);
});

test('computeOffset returns null for the advance of another submitter', () => {
  expect(computeOffset(createClaim(30_000), { ...advance, submitterId: 'other' })).toBeNull();
});

test.each([
  ['is missing', null],
  ['is unpaid', createApprovedRequest({ type: 'advance' })],
  ['belongs to another submitter', { ...advance, submitterId: 'other' }],
  ['is settled', returnAmount(40_000).request],
])('a submission is refused if its advance %s', (_name, named) => {
  expect(() => createPendingRequest({ advanceId: advance.id }, { advance: named })).toThrow(
    'advanceNotOpen',
  );
});

test('the expected transfer subtracts an advance once, and only from claims that name it', () => {
  const claims = [
    createClaim(30_000),
    createClaim(25_000),
    createApprovedRequest({ amountMinor: 700 }),
  ];
  const tallies = recountTotals(claims)['member-employee'];
  expect(getExpectedTransferMinor(tallies, [advance])).toBe(15_700);
});

test('a return reduces the balance', () => {
  expect(getOpenBalanceMinor(returnAmount(15_000).request)).toBe(25_000);
});

test('a return above the balance is refused', () => {
  expect(() => returnAmount(40_001)).toThrow('returnAboveBalance');
});

test('a return dated before the payout is refused', () => {
  expect(() => returnAmount(100, { returnedOn: '2026-03-09' })).toThrow('returnBeforePayout');
});

test('the submitter cannot record their own return while another finance member is active', () => {
  const actor = { ...employee, roles: ['finance'] };
  expect(() => returnAmount(100, { actor, financeMembers: [actor, finance] })).toThrow('ownReturn');
});
