import { today } from '@/dev/client/drafts';
import { approve, pay } from '@/dev/client/requests';
import type { SubmittedRequest } from '@/domain/requests/request';
import { fetchPages } from '@/lib/api/fetch-rows';
import { createAllRequestsSpec, createPayoutExportSpec } from '@/lib/api/finance-queries';
import { buildQuery, type ListSpec } from '@/lib/api/live';
import { submitAdvances } from '@/test/fixtures/advances';
import { type Company, createCompany } from '@/test/support/company';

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

async function fetchTitlesByPage(spec: ListSpec<SubmittedRequest>): Promise<string[][]> {
  const pages: string[][] = [];
  const query = buildQuery(company.finance.firestore, spec);
  await fetchPages(query, (requests) => pages.push(requests.map(({ title }) => title)), PAGE_SIZE);
  return pages;
}

test('a filtered export with a period reads each request once across pages', async () => {
  const criteria = { filters: { from: today(), to: today() }, search: '' };
  expect(await fetchTitlesByPage(createAllRequestsSpec(company.orgId, criteria))).toEqual([
    ['Trip 5', 'Trip 4'],
    ['Trip 3', 'Trip 2'],
    ['Trip 1'],
  ]);
});

test('a payouts export includes the first and last day of its period and no other month', async () => {
  const spec = createPayoutExportSpec(company.orgId, { from: '2024-02', to: '2024-02' });
  expect(await fetchTitlesByPage(spec)).toEqual([['Trip 5', 'Trip 3'], ['Trip 1']]);
});
