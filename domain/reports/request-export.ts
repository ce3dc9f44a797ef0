import { plainAmount } from '../money';
import { findCategory } from '../organization/organization';
import { getOpenBalanceMinor, listReturns } from '../requests/advance';
import { getTransferMinor } from '../requests/payout';
import type { SubmittedRequest } from '../requests/request';
import type { CsvColumn } from './csv';
import { createAmountColumn, type ExportContext } from './export-context';
import { sumBy } from './sum';

export function formatApprovers({ stages }: SubmittedRequest): string {
  return stages.flatMap(({ approvedByName }) => approvedByName ?? []).join(', ');
}

export function formatOriginalAmount(request: SubmittedRequest): string | null {
  const { originalAmountMinor, originalCurrency } = request;
  if (originalAmountMinor === null || originalCurrency === null) return null;
  return plainAmount(originalAmountMinor, originalCurrency);
}

function isPaidAdvance({ type, status }: SubmittedRequest): boolean {
  return type === 'advance' && status === 'paid';
}

export function createRequestColumns(context: ExportContext): CsvColumn<SubmittedRequest>[] {
  const { organization, getDay } = context;
  const { currency } = organization;
  return [
    { header: 'Reference', getValue: (request) => request.reference },
    { header: 'Type', getValue: (request) => request.type },
    { header: 'Status', getValue: (request) => request.status },
    { header: 'Title', getValue: (request) => request.title },
    { header: 'Submitter', getValue: (request) => request.submitterName },
    { header: 'Category', getValue: ({ category }) => findCategory(organization, category)?.name },
    {
      header: 'Ledger code',
      getValue: ({ category }) => findCategory(organization, category)?.ledgerCode,
    },
    { header: 'Currency', getValue: () => currency },
    createAmountColumn('Amount', currency, (request) => request.amountMinor),
    createAmountColumn('Tax included', currency, (request) => request.taxMinor),
    { header: 'Original amount', getValue: formatOriginalAmount },
    { header: 'Original currency', getValue: (request) => request.originalCurrency },
    { header: 'Expense date', getValue: (request) => request.expenseDate },
    { header: 'Needed by', getValue: (request) => request.neededBy },
    { header: 'Submitted on', getValue: (request) => getDay(request.submittedAt) },
    { header: 'Approved on', getValue: ({ approvedAt }) => approvedAt && getDay(approvedAt) },
    { header: 'Approvers', getValue: formatApprovers },
    { header: 'Paid on', getValue: (request) => request.paidOn },
    createAmountColumn('Paid', currency, (request) => request.paidMinor),
    createAmountColumn('Offset', currency, ({ payout }) => payout?.offset?.amountMinor),
    createAmountColumn('Transferred', currency, ({ payout }) => payout && getTransferMinor(payout)),
    createAmountColumn('Returned', currency, (request) =>
      isPaidAdvance(request) ? sumBy(listReturns(request), (entry) => entry.amountMinor) : null,
    ),
    createAmountColumn('Open balance', currency, (request) =>
      isPaidAdvance(request) ? getOpenBalanceMinor(request) : null,
    ),
    {
      header: 'Advance',
      getValue: ({ payout, advanceReference }) =>
        payout ? payout.offset?.advanceReference : advanceReference,
    },
    { header: 'Method', getValue: ({ payout }) => payout?.method },
    { header: 'Payment reference', getValue: ({ payout }) => payout?.reference },
    { header: 'Files', getValue: (request) => request.attachmentIds.length },
    { header: 'Description', getValue: (request) => request.description },
  ];
}
