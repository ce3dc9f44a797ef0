import { saveDraft, today } from '@/dev/client/drafts';
import { submit } from '@/dev/client/requests';
import { addDays } from '@/domain/days';
import type { SubmittedRequest } from '@/domain/requests/request';
import { expect, test } from '@/test/support/browser';
import { type Company, createCompany } from '@/test/support/company';
import { submitAndApprove } from '@/test/support/finance';

import { FinancePage } from './pages/finance';
import { RequestPage } from './pages/request';

const ALL_TITLES = [/Desk lamp/, /Team lunch/, /Berlin trade fair/, /Hotel in Berlin/];

let company: Company;
let hotel: SubmittedRequest;

test.beforeAll(async () => {
  company = await createCompany();
  const { employee, manager } = company;
  hotel = await submitAndApprove(company, { title: 'Hotel in Berlin', category: 'lodging' });
  await submit(employee, { type: 'advance', title: 'Berlin trade fair' });
  await submit(employee, { title: 'Team lunch', category: 'meals', amountMinor: 9_620 });
  // The manager has no manager, so this request is routed to the admin.
  await submit(manager, { title: 'Desk lamp', category: 'supplies', amountMinor: 2_199 });
  await saveDraft(employee, { title: 'Berlin draft' });
});

test('finance: filters combine, survive a reload and are removed by their tags', async ({
  open,
}) => {
  const finance = new FinancePage(await open(company.finance, '/finance/requests'));
  await expect(finance.requestRows).toHaveText(ALL_TITLES);

  await finance.filterByOption('Status', 'Pending');
  await finance.filterByOption('Type', 'Reimbursement');
  await finance.filterByMember('Submitted by', 'Dana Ito');
  await expect(finance.requestRows).toHaveText([/Team lunch/]);

  await finance.page.reload();
  await finance.getFilterTag('By Dana Ito').click();
  await expect(finance.requestRows).toHaveText([/Desk lamp/, /Team lunch/]);
  await finance.getButton('Clear all').click();
  await expect(finance.requestRows).toHaveText(ALL_TITLES);
});

test('finance: filters by the current approver', async ({ open }) => {
  const finance = new FinancePage(await open(company.finance, '/finance/requests'));
  await finance.filterByMember('Waiting on', 'Ada Novak');
  await expect(finance.requestRows).toHaveText([/Desk lamp/]);
});

test('finance: filters by the day of submission, including both ends', async ({ open }) => {
  const path = `/finance/requests?from=${addDays(today(), -2)}&to=${today()}`;
  const finance = new FinancePage(await open(company.finance, path));
  await expect(finance.requestRows).toHaveText(ALL_TITLES);

  await finance.filterByDay('Submitted until', addDays(today(), -2));
  await expect(finance.page.getByText('No requests match')).toBeVisible();
});

test('finance: the export contains only the filtered requests', async ({ open }) => {
  const finance = new FinancePage(await open(company.finance, '/finance/requests'));
  await finance.filterByOption('Category', 'Meals');
  expect(await finance.downloadCsv('Export as CSV')).toMatchObject([
    { Title: 'Team lunch', Amount: '96.20' },
  ]);
});

test('finance: search matches every title word and ignores the filters', async ({ open }) => {
  const finance = new FinancePage(await open(company.finance, '/finance/requests?status=paid'));
  await finance.page.getByRole('searchbox').fill('berl');
  await expect(finance.requestRows).toHaveText([/Berlin trade fair/, /Hotel in Berlin/]);

  await finance.page.getByRole('searchbox').fill('berlin hot');
  await expect(finance.requestRows).toHaveText([/Hotel in Berlin/]);
});

test('finance: search matches a reference in lower case', async ({ open }) => {
  const finance = new FinancePage(await open(company.finance, '/finance/requests'));
  await finance.page.getByRole('searchbox').fill(hotel.reference.toLowerCase());
  await expect(finance.requestRows).toHaveText([/Hotel in Berlin/]);
});

test('finance: on a wide screen the keyboard opens a request beside the list', async ({ open }) => {
  const viewport = { width: 1366, height: 800 };
  const finance = new FinancePage(await open(company.finance, '/finance/requests', { viewport }));

  await finance.getButton(/Team lunch/).press('Enter');

  await expect(new RequestPage(finance.page).summary).toContainText('$96.20');
  await expect(finance.getButton(/Desk lamp/)).toBeVisible();
});

test('finance: a new submission appears in the open list', async ({ open }) => {
  const newCompany = await createCompany();
  const finance = new FinancePage(await open(newCompany.finance, '/finance/requests'));
  await expect(finance.page.getByText('No requests yet', { exact: true })).toBeVisible();

  await submit(newCompany.employee, { type: 'advance', title: 'Site survey' });

  await expect(finance.requestRows).toHaveText([/Site survey/]);
});
