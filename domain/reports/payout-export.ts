import type { Day } from '../days';
import { findCategory, type Organization } from '../organization/organization';
import { getTransferMinor, type Payout } from '../requests/payout';
import type { SubmittedRequest } from '../requests/request';
import type { CsvColumn } from './csv';
import { createAmountColumn } from './export-context';
import type { Period } from './period';
import { listReturnsInPeriod } from './report';
import { formatApprovers, formatOriginalAmount } from './request-export';

/** A payout of `request`, or a return on it if `payout` is null. */
export interface PayoutRow {
  request: SubmittedRequest;
  day: Day;
  payout: Payout | null;
  /** Negative for a return. */
  netPaidMinor: number;
  recordedByName: string | undefined;
}

export function listPayoutRows(requests: SubmittedRequest[]): PayoutRow[] {
  return requests.flatMap((request) => {
    const { payout } = request;
    if (!payout) return [];
    const { paidOn, recordedByName } = payout;
    return { request, day: paidOn, payout, netPaidMinor: getTransferMinor(payout), recordedByName };
  });
}

export function listReturnRows(advances: SubmittedRequest[], period: Period): PayoutRow[] {
  return advances.flatMap((request) =>
    listReturnsInPeriod(request, period).map(({ returnedOn, amountMinor, recordedByName }) => ({
      request,
      day: returnedOn,
      payout: null,
      netPaidMinor: -amountMinor,
      recordedByName,
    })),
  );
}

export function createPayoutColumns(organization: Organization): CsvColumn<PayoutRow>[] {
  const { currency } = organization;
  return [
    { header: 'Date', getValue: ({ day }) => day },
    { header: 'Entry', getValue: ({ payout }) => (payout ? 'payout' : 'return') },
    { header: 'Reference', getValue: ({ request }) => request.reference },
    { header: 'Type', getValue: ({ request }) => request.type },
    { header: 'Title', getValue: ({ request }) => request.title },
    { header: 'Submitter', getValue: ({ request }) => request.submitterName },
    {
      header: 'Category',
      getValue: ({ request }) => findCategory(organization, request.category)?.name,
    },
    {
      header: 'Ledger code',
      getValue: ({ request }) => findCategory(organization, request.category)?.ledgerCode,
    },
    { header: 'Currency', getValue: () => currency },
    createAmountColumn('Paid', currency, ({ payout }) => payout?.amountMinor),
    createAmountColumn('Offset', currency, ({ payout }) => payout?.offset?.amountMinor),
    createAmountColumn('Returned', currency, (row) => (row.payout ? null : -row.netPaidMinor)),
    createAmountColumn('Money out', currency, (row) => row.netPaidMinor),
    createAmountColumn('Tax included', currency, ({ request }) => request.taxMinor),
    { header: 'Original amount', getValue: ({ request }) => formatOriginalAmount(request) },
    { header: 'Original currency', getValue: ({ request }) => request.originalCurrency },
    { header: 'Expense date', getValue: ({ request }) => request.expenseDate },
    { header: 'Advance', getValue: ({ payout }) => payout?.offset?.advanceReference },
    { header: 'Method', getValue: ({ payout }) => payout?.method },
    { header: 'Payment reference', getValue: ({ payout }) => payout?.reference },
    { header: 'Approvers', getValue: ({ request }) => formatApprovers(request) },
    { header: 'Recorded by', getValue: ({ recordedByName }) => recordedByName },
    { header: 'Self-paid', getValue: ({ payout }) => (payout?.selfPaid ? 'yes' : null) },
  ];
}
