import { createApprovedRequest, organization } from '@/test/fixtures/domain';
import { parseCsv } from '@/test/support/csv';

import { dayAt } from '../days';
import type { Organization } from '../organization/organization';
import type { SubmittedRequest } from '../requests/request';
import { formatCsvHeader, formatCsvRow } from './csv';
import { createRequestColumns } from './request-export';

function exportRequest(
  overrides: Partial<SubmittedRequest>,
  organizationOverrides?: Partial<Organization>,
): string {
  const columns = createRequestColumns({
    organization: { ...organization, name: 'Acme', createdAt: 0, ...organizationOverrides },
    getDay: (instant) => dayAt(instant, 0),
  });
  const request = { ...createApprovedRequest({}, {}), ...overrides };
  return formatCsvHeader(columns) + formatCsvRow(columns, request);
}

test('a title with a comma, quotes and non-ASCII text is one row that parses back unchanged', () => {
  const title = 'Café, "A" ₹';
  const rows = parseCsv(exportRequest({ title, attachmentIds: ['first', 'second'] }));
  expect(rows).toMatchObject([{ Title: title, Files: '2' }]);
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1+1', '＝1+1', '=1+1\nsecond line'])(
  'the text %j is prefixed with an apostrophe',
  (title) => {
    expect(parseCsv(exportRequest({ title }))).toMatchObject([{ Title: `'${title}` }]);
  },
);

test('a cell with a semicolon is quoted', () => {
  expect(exportRequest({ title: 'Taxi;=1+1' })).toContain(',"Taxi;=1+1",');
});

test('a multi-line description stays in one row', () => {
  const description = 'First line\nSecond line';
  expect(parseCsv(exportRequest({ description }))).toMatchObject([{ Description: description }]);
});

test('the file starts with a byte order mark', () => {
  expect(exportRequest({})).toMatch(/^\uFEFFReference,/);
});

test.each([
  ['USD', '12345.67'],
  ['JPY', '1234567'],
  ['KWD', '1234.567'],
])('an amount in %s is the plain decimal %s', (currency, expected) => {
  const rows = parseCsv(exportRequest({ amountMinor: 1_234_567 }, { currency }));
  expect(rows).toMatchObject([{ Amount: expected, Currency: currency }]);
});

test('the original amount uses the decimals of its own currency', () => {
  const rows = parseCsv(exportRequest({ originalAmountMinor: 15_000, originalCurrency: 'JPY' }));
  expect(rows).toMatchObject([{ 'Original amount': '15000', 'Original currency': 'JPY' }]);
});

test('a row has the ledger code, tax, approvers and ISO dates', () => {
  const categories = organization.categories.map((category) => ({
    ...category,
    ledgerCode: '6100',
  }));
  expect(parseCsv(exportRequest({ taxMinor: 1_597 }, { categories }))).toMatchObject([
    {
      'Ledger code': '6100',
      'Tax included': '15.97',
      Approvers: 'manager',
      'Expense date': '2026-03-01',
      'Approved on': '2026-03-10',
      'Paid on': '',
    },
  ]);
});
