import { randomUUID } from 'node:crypto';

import { today } from '@/dev/client/drafts';
import { pay, reread } from '@/dev/client/requests';
import { paths } from '@/domain/paths';
import { createPayManyInput, type PlannedPayout, planPayouts } from '@/domain/reports/payout-plan';
import { getOpenBalanceMinor } from '@/domain/requests/advance';
import type { BulkResult } from '@/domain/requests/commands';
import type { PayoutDetails } from '@/domain/requests/payment';
import type { SubmittedRequest } from '@/domain/requests/request';
import { tallyOf } from '@/domain/totals';
import { type Company, createCompany } from '@/test/support/company';
import { readTallies, submitAndApprove, submitAndPayAdvance } from '@/test/support/finance';

const DETAILS: PayoutDetails = { paidOn: today(), method: 'payroll', reference: 'January run' };

let company: Company;

beforeEach(async () => {
  company = await createCompany();
});

async function planClaims(amounts: number[], advance?: SubmittedRequest): Promise<PlannedPayout[]> {
  const claims = await Promise.all(
    amounts.map((amountMinor) =>
      submitAndApprove(company, { amountMinor, advanceId: advance?.id }),
    ),
  );
  return planPayouts(claims, advance ? [advance] : [], { offsetUnnamed: false });
}

function payMany(payouts: PlannedPayout[], operationId = randomUUID()): Promise<BulkResult> {
  return company.finance.run('payMany', createPayManyInput(payouts, DETAILS), { operationId });
}

test('every request gets a payout with the shared date, method and reference', async () => {
  await payMany(await planClaims([1_000, 2_000]));
  expect(await company.finance.list(paths.payouts(company.orgId))).toMatchObject([
    DETAILS,
    DETAILS,
  ]);
});

test('a request that was already paid fails without stopping the others', async () => {
  const payouts = await planClaims([1_000, 2_000, 4_000]);
  const alreadyPaid = await pay(company.finance, payouts[0]!.request);

  const { failures } = await payMany(payouts);

  expect(failures).toEqual([
    { requestId: alreadyPaid.id, problems: [{ reason: 'alreadyUpdated' }] },
  ]);
  expect(tallyOf(await readTallies(company.finance), 'paid')).toEqual({ count: 3, sum: 7_000 });
});

test('claims that name one advance are all paid, including one after its balance is used up', async () => {
  const advance = await submitAndPayAdvance(company, 40_000);

  const { failures } = await payMany(await planClaims([30_000, 25_000, 5_000], advance));

  expect(failures).toEqual([]);
  expect(tallyOf(await readTallies(company.finance), 'offset')).toEqual({ count: 2, sum: 40_000 });
});

test('a retry after a partial run pays and offsets each request once', async () => {
  const advance = await submitAndPayAdvance(company, 40_000);
  const payouts = await planClaims([1_000, 2_000, 4_000], advance);
  const operationId = randomUUID();
  await payMany(payouts.slice(0, 2), operationId);

  const { failures } = await payMany(payouts, operationId);

  expect(failures).toEqual([]);
  expect(getOpenBalanceMinor(await reread(company.finance, advance))).toBe(33_000);
});

test('two concurrent runs pay each request once', async () => {
  const payouts = await planClaims([1_000, 2_000, 4_000]);

  const results = await Promise.all([payMany(payouts), payMany(payouts)]);

  expect(results.flatMap(({ failures }) => failures)).toHaveLength(3);
  expect(tallyOf(await readTallies(company.finance), 'paid')).toEqual({ count: 3, sum: 7_000 });
});
