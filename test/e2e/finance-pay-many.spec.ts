import { pay, seen, submit } from '@/dev/client/requests';
import { paths } from '@/domain/paths';
import { expect, test } from '@/test/support/browser';
import { createCompany } from '@/test/support/company';
import { submitAndApprove, submitAndPayAdvance } from '@/test/support/finance';

import { FinancePage } from './pages/finance';

/** One more than the first page of a list. */
const MULTI_PAGE_COUNT = 21;

async function reviewAll(finance: FinancePage): Promise<void> {
  await finance.getButton('Select all').click();
  await finance.getButton('Continue').click();
  await expect(finance.page.getByRole('heading', { name: 'Review payouts' })).toBeVisible();
}

test('finance: paying many transfers one sum per person, after offsets', async ({ open }) => {
  const company = await createCompany();
  const colleague = await company.hire('Lee Mora', { manager: company.manager });
  const advance = await submitAndPayAdvance(company, 40_000);
  await submitAndApprove(company, { title: 'Hotel', amountMinor: 55_000, advanceId: advance.id });
  await submitAndApprove(company, { title: 'Train', amountMinor: 5_800 });
  await submitAndApprove(company, { title: 'Lunch', amountMinor: 9_620 }, colleague);
  await submitAndApprove(company, { title: 'Monitor', amountMinor: 20_000 }, colleague);
  const finance = new FinancePage(await open(company.finance, '/dashboard'));
  const { page } = finance;

  await finance.getButton('Pay many').click();
  for (const name of ['Hotel', 'Train', 'Lunch'])
    await page.getByRole('checkbox', { name }).click();
  await finance.getButton('Continue').click();
  await expect(finance.getGroup('Dana Ito')).toContainText('$208.00');
  await expect(finance.getGroup('Lee Mora')).toContainText('$96.20');
  await page.getByLabel('Method').selectOption({ label: 'Payroll' });
  await page.getByLabel('Reference').fill('January run');
  await finance.getButton('Mark 3 as paid').click();

  await expect(page.getByText('3 of 3 marked as paid')).toBeVisible();
  const shared = { Method: 'payroll', 'Payment reference': 'January run' };
  expect(await finance.downloadCsv('Transfer list (CSV)')).toMatchObject([
    { ...shared, Name: 'Dana Ito', 'E-mail': company.employee.email, 'To transfer': '208.00' },
    { ...shared, Name: 'Lee Mora', 'E-mail': colleague.email, 'To transfer': '96.20' },
  ]);
  await finance.getButton('Done').click();
  await expect(finance.requestRows).toHaveText([/Monitor/]);
});

test('finance: Pay many can offset advances that the claims do not name', async ({ open }) => {
  const company = await createCompany();
  await submitAndPayAdvance(company, 40_000);
  await submitAndApprove(company, { amountMinor: 55_000 });
  const finance = new FinancePage(await open(company.finance, '/finance/pay'));
  await reviewAll(finance);

  await finance.page.getByRole('switch', { name: 'Settle open advances' }).click();

  expect(await finance.downloadCsv('Transfer list (CSV)')).toMatchObject([
    { Approved: '550.00', Offset: '400.00', 'To transfer': '150.00' },
  ]);
});

test('finance: Select all includes requests beyond the loaded page', async ({ open }) => {
  const { employee, manager, finance: financeMember } = await createCompany();
  const requests = await Promise.all(
    Array.from({ length: MULTI_PAGE_COUNT }, (_, index) =>
      submit(employee, { type: 'advance', amountMinor: 100 * (index + 1) }),
    ),
  );
  await manager.run('approveMany', { requests: requests.map(seen) });
  const finance = new FinancePage(await open(financeMember, '/finance/pay'));

  await finance.getButton('Select all').click();

  await expect(finance.page.getByText('21 selected · $231.00')).toBeVisible();
});

test('finance: Pay many leaves out a request that lies between two selected ones', async ({
  open,
}) => {
  const company = await createCompany();
  await submitAndApprove(company, { title: 'Hotel', amountMinor: 55_000 });
  await submitAndApprove(company, { title: 'Train', amountMinor: 5_800 });
  await submitAndApprove(company, { title: 'Monitor', amountMinor: 20_000 });
  const finance = new FinancePage(await open(company.finance, '/finance/pay'));

  await finance.page.getByRole('checkbox', { name: 'Monitor' }).click();
  await finance.page.getByRole('checkbox', { name: 'Hotel' }).click();
  await finance.getButton('Continue').click();

  await expect(finance.getGroup('Total')).toContainText('$750.00');
});

test('finance: a request paid during the review is reported and left out of the transfer list', async ({
  open,
}) => {
  const company = await createCompany();
  const first = await submitAndApprove(company, { type: 'advance', amountMinor: 10_000 });
  await submitAndApprove(company, { type: 'advance', amountMinor: 25_000 });
  const finance = new FinancePage(await open(company.finance, '/finance/pay'));
  await reviewAll(finance);

  await pay(company.finance, first);
  await finance.getButton('Mark 2 as paid').click();

  await expect(finance.getGroup(first.reference)).toContainText('This request was already updated');
  expect(await finance.downloadCsv('Transfer list (CSV)')).toMatchObject([
    { 'To transfer': '250.00' },
  ]);
});

test('finance: a run whose response was lost resumes without paying twice', async ({ open }) => {
  const company = await createCompany();
  await submitAndApprove(company, { type: 'advance', amountMinor: 10_000 });
  await submitAndApprove(company, { type: 'advance', amountMinor: 25_000 });
  const finance = new FinancePage(await open(company.finance, '/finance/pay'));
  await reviewAll(finance);
  await finance.page.route(
    /\/command$/,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await finance.getButton('Mark 2 as paid').click();
  await finance.getButton('Resume').click();

  await expect(finance.page.getByText('2 of 2 marked as paid')).toBeVisible();
  expect(await company.finance.list(paths.payouts(company.orgId))).toHaveLength(2);
});

test('finance: Pay many leaves out an own request while another finance member is active', async ({
  open,
}) => {
  const company = await createCompany();
  const payer = await company.hire('Ana Kaya', {
    roles: ['employee', 'finance'],
    manager: company.manager,
  });
  await submitAndApprove(company, { type: 'advance', amountMinor: 10_000 }, payer);
  await submitAndApprove(company, { type: 'advance', amountMinor: 25_000 });
  const finance = new FinancePage(await open(payer, '/finance/pay'));

  await reviewAll(finance);

  await expect(finance.page.getByText(/^1 request was left out/)).toBeVisible();
  await expect(finance.getGroup('Total')).toContainText('$250.00');
});
