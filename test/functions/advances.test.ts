import { randomUUID } from 'node:crypto';

import { today } from '@/dev/client/drafts';
import { pay, reread, seen } from '@/dev/client/requests';
import { addDays } from '@/domain/days';
import { paths } from '@/domain/paths';
import { getOpenBalanceMinor } from '@/domain/requests/advance';
import { getTransferMinor } from '@/domain/requests/payout';
import { getNetPaidMinor } from '@/domain/totals';
import { type Company, createCompany } from '@/test/support/company';
import {
  payWithOffset,
  readTallies,
  recordReturn,
  submitAndApprove,
  submitAndPayAdvance,
} from '@/test/support/finance';

let company: Company;

beforeAll(async () => {
  company = await createCompany();
});

async function readBalanceMinor(advance: { id: string }): Promise<number> {
  return getOpenBalanceMinor(await reread(company.finance, advance));
}

async function countFulfilled(promises: Promise<unknown>[]): Promise<number> {
  const results = await Promise.allSettled(promises);
  return results.filter(({ status }) => status === 'fulfilled').length;
}

describe('offsets', () => {
  test('a claim of 550.00 against an advance of 400.00 transfers 150.00 and settles it', async () => {
    const advance = await submitAndPayAdvance(company, 40_000);
    const claim = await submitAndApprove(company, { amountMinor: 55_000, advanceId: advance.id });

    await payWithOffset(company.finance, claim, advance, 40_000);

    const payout = await company.finance.read(paths.payouts(company.orgId), claim.id);
    expect(payout.amountMinor).toBe(55_000);
    expect(getTransferMinor(payout)).toBe(15_000);
    expect(await reread(company.finance, advance)).toMatchObject({ hasOpenBalance: false });
  });

  test('finance can offset a claim that names no advance', async () => {
    const advance = await submitAndPayAdvance(company, 40_000);
    const claim = await submitAndApprove(company, { amountMinor: 15_000 });
    await payWithOffset(company.finance, claim, advance, 15_000);
    expect(await readBalanceMinor(advance)).toBe(25_000);
  });

  test('an offset computed before a return is refused', async () => {
    const advance = await submitAndPayAdvance(company, 40_000);
    const claim = await submitAndApprove(company, { amountMinor: 55_000, advanceId: advance.id });
    await recordReturn(company.finance, advance, 10_000);
    await expect(payWithOffset(company.finance, claim, advance, 40_000)).rejects.toThrow(
      'offsetChanged',
    );
  });

  test('an offset against the advance of another submitter is refused', async () => {
    const advance = await submitAndPayAdvance(company, 40_000);
    const colleague = await company.hire('Lee Mora', { manager: company.manager });
    const claim = await submitAndApprove(company, { amountMinor: 10_000 }, colleague);
    await expect(payWithOffset(company.finance, claim, advance, 10_000)).rejects.toThrow(
      'offsetChanged',
    );
  });

  test('a claim whose named advance is already settled is paid in full', async () => {
    const advance = await submitAndPayAdvance(company, 40_000);
    const claim = await submitAndApprove(company, { amountMinor: 55_000, advanceId: advance.id });
    await recordReturn(company.finance, advance, 40_000);
    expect((await pay(company.finance, claim)).payout).toMatchObject({ offset: null });
  });

  test('of two offsets and a return that race for one balance, exactly one succeeds', async () => {
    const { finance } = company;
    const advance = await submitAndPayAdvance(company, 40_000);
    const firstClaim = await submitAndApprove(company, { amountMinor: 30_000 });
    const secondClaim = await submitAndApprove(company, { amountMinor: 30_000 });

    const successCount = await countFulfilled([
      payWithOffset(finance, firstClaim, advance, 30_000),
      payWithOffset(finance, secondClaim, advance, 30_000),
      recordReturn(finance, advance, 30_000),
    ]);

    expect(successCount).toBe(1);
    expect(await readBalanceMinor(advance)).toBe(10_000);
  });
});

describe('returns', () => {
  test('approved 1,000, paid 800 and claimed 600: a return of 300 is refused with a maximum of 200', async () => {
    const { finance } = company;
    const approved = await submitAndApprove(company, { type: 'advance', amountMinor: 100_000 });
    const advance = await pay(finance, approved, { amountMinor: 80_000 });
    const claim = await submitAndApprove(company, { amountMinor: 60_000, advanceId: advance.id });
    await payWithOffset(finance, claim, advance, 60_000);

    await expect(
      recordReturn(finance, await reread(finance, advance), 30_000),
    ).rejects.toMatchObject({
      problems: [{ reason: 'returnAboveBalance', values: { maxMinor: 20_000 } }],
    });
  });

  test('a repeated operation id records one return', async () => {
    const advance = await submitAndPayAdvance(company, 40_000);
    const advanceReturn = { amountMinor: 10_000, returnedOn: today() };
    const input = { ...seen(advance), advanceReturn, comment: '' };
    const operationId = randomUUID();

    await company.finance.run('recordReturn', input, { operationId });
    await company.finance.run('recordReturn', input, { operationId });

    expect(await readBalanceMinor(advance)).toBe(30_000);
  });

  test('a return dated in the future is refused', async () => {
    const advance = await submitAndPayAdvance(company, 40_000);
    await expect(recordReturn(company.finance, advance, 100, addDays(today(), 2))).rejects.toThrow(
      'dateInFuture',
    );
  });
});

test('net paid subtracts offsets and returns', async () => {
  const newCompany = await createCompany();
  const { finance } = newCompany;
  const advance = await submitAndPayAdvance(newCompany, 80_000);
  const claim = await submitAndApprove(newCompany, { amountMinor: 60_000 });
  await payWithOffset(finance, claim, advance, 60_000);
  await recordReturn(finance, await reread(finance, advance), 15_000);

  expect(getNetPaidMinor(await readTallies(finance))).toBe(65_000);
});
