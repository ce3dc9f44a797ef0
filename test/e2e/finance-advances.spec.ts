import { today } from '@/dev/client/drafts';
import { reread } from '@/dev/client/requests';
import { addDays } from '@/domain/days';
import { expect, test } from '@/test/support/browser';
import { createCompany } from '@/test/support/company';
import { recordReturn, submitAndApprove, submitAndPayAdvance } from '@/test/support/finance';

import { FinancePage } from './pages/finance';
import { getRequestPath, RequestPage } from './pages/request';

test('finance: an advance goes from request to settled', async ({ open }) => {
  const company = await createCompany();
  const advance = await submitAndApprove(company, {
    type: 'advance',
    title: 'Site survey',
    amountMinor: 100_000,
  });
  const employee = new FinancePage(await open(company.employee, getRequestPath(advance)));
  const finance = new FinancePage(await open(company.finance, '/dashboard'));
  const balance = employee.getGroup('Advance balance');

  await test.step('pay 800 of the approved 1,000', async () => {
    await finance.getButton(/Site survey/).click();
    await finance.dialog.getByLabel('Paid amount').fill('800');
    await finance.getButton('Mark as paid').click();
    await expect(finance.getButton(/1 advance to settle/)).toContainText('$800.00');
    await expect(balance).toContainText('$800.00Still to account for');
  });

  await test.step('offset a claim of 600', async () => {
    await submitAndApprove(company, { title: 'Hotel', amountMinor: 60_000, advanceId: advance.id });
    await finance.getButton(/Hotel/).click();
    await expect(finance.dialog).toContainText(`Set against advance ${advance.reference}− $600.00`);
    await expect(finance.dialog).toContainText('To transfer$0.00');
    await finance.getButton('Mark as paid').click();
    await expect(balance).toContainText('$200.00Still to account for');
  });

  await test.step('a return of 300 is refused', async () => {
    await finance.getButton(/Site survey.*\$200\.00/).click();
    await finance.getButton('Record money returned').click();
    await finance.dialog.getByLabel('Returned amount').fill('300');
    await finance.getButton('Record return').click();
    await expect(finance.dialog).toContainText('At most $200.00 is left to return');
  });

  await test.step('a return of 200 settles the advance', async () => {
    await finance.dialog.getByLabel('Returned amount').fill('200');
    await finance.getButton('Record return').click();
    await expect(balance).toContainText('Settled');
    await finance.getButton('Back').click();
    await expect(finance.page.getByText('No open advances')).toBeVisible();
    await expect(finance.getButton(/^Money out/)).toContainText('$600.00');
  });
});

test('finance: the payout sheet offers an advance that the claim does not name', async ({
  open,
}) => {
  const company = await createCompany();
  const advance = await submitAndPayAdvance(company, 40_000);
  const claim = await submitAndApprove(company, { title: 'Hotel', amountMinor: 55_000 });
  const finance = new FinancePage(await open(company.finance, '/dashboard'));

  await finance.getButton(/Hotel/).click();
  await expect(finance.dialog).toContainText('To transfer$550.00');
  await finance.dialog.getByLabel('Advance to settle').selectOption(advance.id);
  await expect(finance.dialog).toContainText('To transfer$150.00');
  await finance.getButton('Mark as paid').click();

  await expect(finance.dialog).toBeHidden();
  expect((await reread(company.finance, claim)).payout?.offset?.amountMinor).toBe(40_000);
});

test('finance: the payout sheet refuses and shows the new transfer if the balance changed', async ({
  open,
}) => {
  const company = await createCompany();
  const advance = await submitAndPayAdvance(company, 40_000);
  await submitAndApprove(company, { title: 'Hotel', amountMinor: 55_000, advanceId: advance.id });
  const finance = new FinancePage(await open(company.finance, '/dashboard'));
  await finance.getButton(/Hotel/).click();
  await expect(finance.dialog).toContainText('To transfer$150.00');

  await recordReturn(company.finance, advance, 10_000);
  await finance.getButton('Mark as paid').click();

  await expect(finance.dialog.getByRole('alert')).toContainText('balance has changed');
  await expect(finance.dialog).toContainText('To transfer$250.00');
});

test('finance: the Dashboard lists open advances oldest first', async ({ open }) => {
  const company = await createCompany();
  await submitAndPayAdvance(company, 100, { title: 'Newer advance' });
  await submitAndPayAdvance(company, 200, {
    title: 'Older advance',
    paidOn: addDays(today(), -30),
  });
  const finance = new FinancePage(await open(company.finance, '/dashboard'));
  await expect(finance.requestRows).toHaveText([/Older advance/, /Newer advance/]);
});

test('finance: a payout correction is appended to the timeline', async ({ open }) => {
  const company = await createCompany();
  const advance = await submitAndPayAdvance(company, 40_000);
  const detail = new RequestPage(await open(company.finance, getRequestPath(advance)));

  await detail.getButton('Correct payout').click();
  await detail.dialog.getByLabel('Reference').fill('TX-4471');
  await detail.getDialogButton('Save correction').click();

  await expect(detail.events).toHaveText([/Submitted/, /Approved/, /Paid/, /TX-4471/]);
});

test('Home lists two open advances until the rest are requested', async ({ open }) => {
  const company = await createCompany();
  for (const amountMinor of [100, 200, 300]) await submitAndPayAdvance(company, amountMinor);
  const home = new FinancePage(await open(company.employee));
  await expect(home.getButton(/To settle since/)).toHaveCount(2);

  await home.getButton('Show 1 more').click();

  await expect(home.getButton(/To settle since/)).toHaveCount(3);
});

test('Home shows how much of the approved total is set against advances', async ({ open }) => {
  const company = await createCompany();
  const advance = await submitAndPayAdvance(company, 40_000);
  await submitAndApprove(company, { amountMinor: 55_000, advanceId: advance.id });

  const page = await open(company.employee);

  await expect(page.getByText('$150.00After $400.00 set against advances')).toBeVisible();
});
