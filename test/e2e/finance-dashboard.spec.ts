import { today } from '@/dev/client/drafts';
import { pay, reread, submit } from '@/dev/client/requests';
import { getMonth } from '@/domain/days';
import { formatAmount } from '@/domain/money';
import { addMonths, getLastDay } from '@/domain/reports/period';
import { expect, test } from '@/test/support/browser';
import { type Company, createCompany } from '@/test/support/company';
import { type CsvRow, sumColumnMinor } from '@/test/support/csv';
import {
  payWithOffset,
  recordReturn,
  submitAndApprove,
  submitAndPayAdvance,
} from '@/test/support/finance';

import { FinancePage } from './pages/finance';

let company: Company;

// Last month: an advance of 800. This month: claims of 600 (offset) and 96.20, and a return of 50.
test.beforeAll(async () => {
  company = await createCompany();
  const { finance, employee } = company;
  const paidOn = getLastDay(addMonths(getMonth(today()), -1));
  const advance = await submitAndPayAdvance(company, 80_000, { paidOn });
  const hotel = await submitAndApprove(company, {
    title: 'Hotel',
    category: 'lodging',
    amountMinor: 60_000,
  });
  await payWithOffset(finance, hotel, advance, 60_000);
  await recordReturn(finance, await reread(finance, advance), 5_000);
  await pay(
    finance,
    await submitAndApprove(company, { title: 'Lunch', category: 'meals', amountMinor: 9_620 }),
  );
  await submitAndApprove(company, { title: 'Train', amountMinor: 5_800 });
  await submit(employee, { title: 'Monitor', amountMinor: 20_000 });
});

function formatColumnSum(rows: CsvRow[], header: string): string {
  return formatAmount(sumColumnMinor(rows, header), 'USD', 'en-US');
}

for (const [periodLabel, expected] of [
  ['6 months', '$846.20'],
  ['This month', '$46.20'],
  ['Last month', '$800.00'],
] as const) {
  test(`finance: the payouts export sums to the Dashboard's money out for "${periodLabel}"`, async ({
    open,
  }) => {
    const finance = new FinancePage(await open(company.finance, '/dashboard'));
    await finance.page.getByRole('radio', { name: periodLabel }).click();
    await expect(finance.getButton(/^Money out/)).toContainText(expected);

    expect(formatColumnSum(await finance.downloadCsv('Payouts (CSV)'), 'Money out')).toBe(expected);
  });
}

test('finance: the payouts export names who recorded a return', async ({ open }) => {
  const finance = new FinancePage(await open(company.finance, '/dashboard'));

  const rows = await finance.downloadCsv('Payouts (CSV)');

  expect(rows.find((row) => row.Entry === 'return')?.['Recorded by']).toBe('Farah Khan');
});

test("finance: the requests export sums to the Dashboard's totals by status", async ({ open }) => {
  const finance = new FinancePage(await open(company.finance, '/finance/requests'));
  const rows = await finance.downloadCsv('Export as CSV');
  await finance.getButton('Back').click();

  for (const [label, header] of [
    ['Pending', 'Amount'],
    ['Approved', 'Amount'],
    ['Paid', 'Paid'],
  ] as const) {
    const statusRows = rows.filter((row) => row.Status === label.toLowerCase());
    await expect(finance.getChartRow('By status', label)).toHaveText(
      `${label} · ${statusRows.length}${formatColumnSum(statusRows, header)}`,
    );
  }
});

test('finance: the log export lists the events of an advance in order', async ({ open }) => {
  const finance = new FinancePage(await open(company.finance, '/dashboard'));
  const rows = await finance.downloadCsv('Log events (CSV)');
  expect(rows.filter((row) => row.Reference?.startsWith('A-'))).toMatchObject([
    { Action: 'submitted', Actor: 'Dana Ito', Amount: '800.00' },
    { Action: 'approved', Actor: 'Omar Diaz' },
    { Action: 'paid', Actor: 'Farah Khan' },
    { Action: 'offset', Amount: '600.00' },
    { Action: 'returned', Amount: '50.00' },
  ]);
});

const FIGURES: Record<string, { button: RegExp; expectedRows: RegExp[] }> = {
  'awaiting payout': { button: /1 awaiting payout/, expectedRows: [/Train\$58\.00/] },
  turnaround: {
    button: /Average turnaround/,
    expectedRows: [/Train/, /Lunch/, /Hotel/, /Site survey/],
  },
  status: { button: /^Pending · 1/, expectedRows: [/Monitor\$200\.00/] },
  'open advances': { button: /1 advance to settle/, expectedRows: [/Site survey\$150\.00/] },
  month: { button: /^\w{3} \d{4} \$800\.00/, expectedRows: [/Site survey\$800\.00/] },
  category: { button: /^Lodging \$600\.00/, expectedRows: [/Hotel\$600\.00/] },
  stage: {
    button: /^Manager · 4 decisions/,
    expectedRows: [/Train/, /Lunch/, /Hotel/, /Site survey/],
  },
};

for (const [figureName, { button, expectedRows }] of Object.entries(FIGURES)) {
  test(`finance: the ${figureName} figure opens its requests`, async ({ open }) => {
    const finance = new FinancePage(await open(company.finance, '/dashboard'));
    await finance.getButton(button).click();
    await expect(finance.requestRows).toHaveText(expectedRows);
  });
}

test('finance: the money out figure leads to the returns that it subtracts', async ({ open }) => {
  const finance = new FinancePage(await open(company.finance, '/dashboard'));
  await finance.getButton(/^Money out/).click();
  await finance.getButton(/^Returned/).click();
  await expect(finance.requestRows).toHaveText([/Site survey\$50\.00/]);
});

test('finance: a custom period survives a reload', async ({ open }) => {
  const finance = new FinancePage(await open(company.finance, '/dashboard'));
  const monthRows = finance.page
    .getByRole('list', { name: 'Paid per month' })
    .getByRole('listitem');
  await finance.page.getByRole('radio', { name: 'Other…' }).click();
  await finance.dialog.getByLabel('Length').selectOption({ label: '3 months' });
  await finance.getButton('Apply').click();
  await expect(monthRows).toHaveCount(3);

  await finance.page.reload();

  await expect(monthRows).toHaveCount(3);
});

test('finance: the period is kept after returning from a list', async ({ open }) => {
  const finance = new FinancePage(await open(company.finance, '/dashboard'));
  const lastMonth = finance.page.getByRole('radio', { name: 'Last month' });
  await lastMonth.click();

  await finance.getButton(/^Money out/).click();
  await finance.getButton('Back').click();

  await expect(lastMonth).toBeChecked();
});

test('finance: the "No approver" figure opens the requests that nobody can review', async ({
  open,
}) => {
  const { admin, finance: financeMember } = await createCompany();
  // The only admin's request falls back to finance, and then to nobody.
  await submit(admin, { type: 'advance', title: 'Conference' });
  await admin.run('setActive', { memberId: financeMember.id, active: false });
  const dashboard = new FinancePage(await open(admin, '/dashboard'));

  await dashboard.getButton(/^No approver/).click();

  await expect(dashboard.requestRows).toHaveText([/Conference/]);
});
