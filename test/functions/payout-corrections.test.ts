import { today } from '@/dev/client/drafts';
import { reread, seen } from '@/dev/client/requests';
import { addDays } from '@/domain/days';
import { paths } from '@/domain/paths';
import type { PayoutDetails } from '@/domain/requests/payment';
import type { SubmittedRequest } from '@/domain/requests/request';
import { getMonthBucket, getNetPaidMinor } from '@/domain/totals';
import { type Company, createCompany } from '@/test/support/company';
import { readTallies, submitAndPayAdvance } from '@/test/support/finance';

const ORIGINAL: PayoutDetails = { paidOn: today(), method: 'bank_transfer', reference: '' };

let company: Company;

beforeAll(async () => {
  company = await createCompany();
});

function correctPayout(request: SubmittedRequest, changes: Partial<PayoutDetails>): Promise<void> {
  const details = { ...ORIGINAL, ...changes };
  return company.finance.run('correctPayout', { ...seen(request), details, comment: 'Typo' });
}

test('a correction logs the old and the new details', async () => {
  const request = await submitAndPayAdvance(company, 40_000);
  await correctPayout(request, { method: 'cash' });

  const events = await company.finance.list(paths.logEvents(company.orgId, request.id));
  expect(events.filter(({ action }) => action === 'payout_corrected')).toMatchObject([
    { comment: 'Typo', correction: { before: ORIGINAL, after: { ...ORIGINAL, method: 'cash' } } },
  ]);
});

test('a correction updates the request but not the payout document', async () => {
  const { finance, orgId } = company;
  const request = await submitAndPayAdvance(company, 40_000);
  await correctPayout(request, { reference: 'TX-9' });

  expect((await reread(finance, request)).payout).toMatchObject({ reference: 'TX-9' });
  expect(await finance.read(paths.payouts(orgId), request.id)).toMatchObject(ORIGINAL);
});

test('a corrected date moves the amount to the totals of its month', async () => {
  const request = await submitAndPayAdvance(company, 40_000, { paidOn: '2024-03-01' });
  await correctPayout(request, { paidOn: '2024-02-29' });

  expect(getNetPaidMinor(await readTallies(company.finance, getMonthBucket('2024-02')))).toBe(
    40_000,
  );
  expect(getNetPaidMinor(await readTallies(company.finance, getMonthBucket('2024-03')))).toBe(0);
});

test.each([
  ['correctionUnchanged', {}],
  ['dateInFuture', { paidOn: addDays(today(), 2) }],
])('a correction is refused with %s', async (reason, changes) => {
  const request = await submitAndPayAdvance(company, 40_000);
  await expect(correctPayout(request, changes)).rejects.toThrow(reason);
});

test('a correction of a stale revision is refused', async () => {
  const request = await submitAndPayAdvance(company, 40_000);
  await correctPayout(request, { method: 'cash' });
  await expect(correctPayout(request, { method: 'payroll' })).rejects.toThrow('alreadyUpdated');
});
