import { today } from '@/dev/client/drafts';
import type { Person } from '@/dev/client/person';
import { approve, pay, reread, seen, submit } from '@/dev/client/requests';
import { paths } from '@/domain/paths';
import { getOpenBalanceMinor } from '@/domain/requests/advance';
import type { RequestType, SubmittedRequest } from '@/domain/requests/request';
import { type Company, createCompany } from '@/test/support/company';
import { createSmallReceipt } from '@/test/support/small-receipt';

import { countOutcomes, expectAuditToPass, warmUpWorkers } from './race-support';

let company: Company;
let secondFinance: Person;
beforeAll(async () => {
  company = await createCompany();
  secondFinance = await company.hire('Femi Ade', { roles: ['finance'] });
  await warmUpWorkers(company.admin);
});
afterEach(() => expectAuditToPass(company.orgId));

async function createApprovedRequest(
  type: RequestType,
  amountMinor: number,
): Promise<SubmittedRequest> {
  const files = type === 'advance' ? [] : [await createSmallReceipt()];
  return approve(company.manager, await submit(company.employee, { type, amountMinor }, files));
}

async function countPayouts({ id }: SubmittedRequest): Promise<number> {
  const payouts = await company.finance.list(paths.payouts(company.orgId));
  return payouts.filter(({ requestId }) => requestId === id).length;
}

test('two concurrent payouts of one request record one payout', async () => {
  const request = await createApprovedRequest('advance', 40_000);

  const calls = [pay(company.finance, request), pay(secondFinance, request)];

  expect(await countOutcomes(calls)).toEqual({ accepted: 1, alreadyUpdated: 1 });
  expect(await countPayouts(request)).toBe(1);
});

test('a bulk payout concurrent with a single payout records one payout', async () => {
  const request = await createApprovedRequest('advance', 40_000);
  const requests = [{ ...seen(request), amountMinor: 40_000, offset: null }];
  const details = { paidOn: today(), method: 'payroll', reference: '' } as const;

  const calls = [
    company.finance.run('payMany', { requests, details }),
    pay(secondFinance, request),
  ];

  expect(await countOutcomes(calls)).toEqual({ accepted: 1, alreadyUpdated: 1 });
  expect(await countPayouts(request)).toBe(1);
});

test('of two concurrent corrections of one payout, one succeeds', async () => {
  const request = await pay(company.finance, await createApprovedRequest('advance', 40_000));

  const calls = ['2026-01-15', '2026-02-15'].map((paidOn) => {
    const details = { paidOn, method: 'cash', reference: '' } as const;
    return company.finance.run('correctPayout', { ...seen(request), details, comment: '' });
  });

  expect(await countOutcomes(calls)).toEqual({ accepted: 1, alreadyUpdated: 1 });
});

describe('an advance with an open balance of 400.00', () => {
  let advance: SubmittedRequest;
  beforeEach(async () => {
    advance = await pay(company.finance, await createApprovedRequest('advance', 40_000));
  });

  function payWithFullOffset(request: SubmittedRequest): Promise<unknown> {
    const offset = { advanceId: advance.id, amountMinor: request.amountMinor };
    return pay(company.finance, request, { offset });
  }

  function recordReturn(amountMinor: number): Promise<void> {
    const advanceReturn = { amountMinor, returnedOn: today() };
    return secondFinance.run('recordReturn', { ...seen(advance), advanceReturn, comment: '' });
  }

  async function readOpenBalanceMinor(): Promise<number> {
    return getOpenBalanceMinor(await reread(company.finance, advance));
  }

  test('accepts two of four concurrent offsets of 150.00', async () => {
    const requests = await Promise.all(
      Array.from({ length: 4 }, () => createApprovedRequest('reimbursement', 15_000)),
    );

    const outcomes = await countOutcomes(requests.map(payWithFullOffset));

    expect(outcomes).toEqual({ accepted: 2, offsetChanged: 2 });
    expect(await readOpenBalanceMinor()).toBe(10_000);
  });

  test('accepts one of two concurrent returns of 300.00', async () => {
    const outcomes = await countOutcomes([recordReturn(30_000), recordReturn(30_000)]);

    expect(outcomes).toEqual({ accepted: 1, alreadyUpdated: 1 });
    expect(await readOpenBalanceMinor()).toBe(10_000);
  });

  test('accepts one of a concurrent offset and return of 300.00 each', async () => {
    const request = await createApprovedRequest('reimbursement', 30_000);

    const outcomes = await countOutcomes([payWithFullOffset(request), recordReturn(30_000)]);

    expect([
      { accepted: 1, alreadyUpdated: 1 },
      { accepted: 1, offsetChanged: 1 },
    ]).toContainEqual(outcomes);
    expect(await readOpenBalanceMinor()).toBe(10_000);
  });
});
