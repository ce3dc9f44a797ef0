import '@/test/support/admin';

import { saveDraft, today } from '@/dev/client/drafts';
import { UTC_OFFSET_MINUTES } from '@/dev/client/person';
import { approve, pay } from '@/dev/client/requests';
import { paths } from '@/domain/paths';
import type { CsvPage, ExportCursor, ExportSource } from '@/domain/reports/commands';
import { readCsvPage } from '@/functions/src/reports/export-csv-page';
import { submitAdvances } from '@/test/fixtures/advances';
import { type Company, createCompany } from '@/test/support/company';
import { parseCsv } from '@/test/support/csv';

const PAGE_SIZE = 2;
const PAYOUT_DAYS = ['2024-02-29', '2024-03-01', '2024-02-01', '2024-01-31', '2024-02-15'];

let company: Company;

beforeAll(async () => {
  company = await createCompany();
  const requests = await submitAdvances(company.employee, PAYOUT_DAYS.length);
  for (const [index, request] of requests.entries()) {
    await pay(company.finance, await approve(company.manager, request), {
      paidOn: PAYOUT_DAYS[index],
    });
  }
});

async function readColumnByPage(source: ExportSource, header: string): Promise<unknown[][]> {
  const organization = await company.finance.read(paths.organizations(), company.orgId);
  const options = { organization, utcOffsetMinutes: UTC_OFFSET_MINUTES, pageSize: PAGE_SIZE };
  const pages: unknown[][] = [];
  let cursor: ExportCursor | null = null;
  do {
    const page: CsvPage = await readCsvPage({ source, cursor }, options);
    pages.push(parseCsv(page.header + page.lines.join('')).map((row) => row[header]));
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

test('a requests export reads each request once across pages', async () => {
  const criteria = { filters: { from: today(), to: today() }, search: '' };
  expect(await readColumnByPage({ kind: 'requests', criteria }, 'Title')).toEqual([
    ['Trip 5', 'Trip 4'],
    ['Trip 3', 'Trip 2'],
    ['Trip 1'],
  ]);
});

test('a search export continues after a page without matches', async () => {
  const criteria = { filters: {}, search: 'trip 1' };
  const pages = await readColumnByPage({ kind: 'requests', criteria }, 'Title');
  expect(pages).toEqual([[], [], ['Trip 1']]);
});

test('a payouts export includes the first and last day of its period and no other month', async () => {
  const period = { from: '2024-02', to: '2024-02' };
  const pages = await readColumnByPage({ kind: 'payouts', period }, 'Date');
  expect(pages).toEqual([['2024-02-15', '2024-02-01'], ['2024-02-29']]);
});

test('a log export reads each event once across pages', async () => {
  const source: ExportSource = { kind: 'log-events', startsAt: 0, endsAt: Date.now() };
  expect((await readColumnByPage(source, 'Action')).flat()).toEqual([
    ...PAYOUT_DAYS.map(() => 'submitted'),
    ...PAYOUT_DAYS.flatMap(() => ['approved', 'paid']),
  ]);
});

test('a cursor that names a draft is refused as notFound', async () => {
  const draft = await saveDraft(company.employee);
  const source: ExportSource = { kind: 'requests', criteria: { filters: {}, search: '' } };
  const cursor = { requestId: draft.id, eventId: null };
  await expect(company.finance.run('exportCsvPage', { source, cursor })).rejects.toThrow(
    'notFound',
  );
});
