import type { Member } from '../organization/member';
import type { PayoutDetails } from '../requests/payment';
import type { CsvColumn } from './csv';
import { createAmountColumn } from './export-context';
import { listTransfers, type PlannedPayout, type Transfer } from './payout-plan';

/** Omits submitters whose payouts are fully offset, because banks reject a transfer of zero. */
export function listTransferRows(payouts: PlannedPayout[]): Transfer[] {
  return listTransfers(payouts).filter(({ transferMinor }) => transferMinor > 0);
}

export function createTransferColumns(
  currency: string,
  details: PayoutDetails,
  submitters: Pick<Member, 'id' | 'email'>[],
): CsvColumn<Transfer>[] {
  const emailsById = new Map(submitters.map(({ id, email }) => [id, email]));
  return [
    { header: 'Name', getValue: (transfer) => transfer.submitterName },
    { header: 'E-mail', getValue: (transfer) => emailsById.get(transfer.submitterId) },
    createAmountColumn('To transfer', currency, (transfer) => transfer.transferMinor),
    { header: 'Currency', getValue: () => currency },
    { header: 'Date', getValue: () => details.paidOn },
    { header: 'Method', getValue: () => details.method },
    { header: 'Payment reference', getValue: () => details.reference },
    createAmountColumn('Approved', currency, (transfer) => transfer.approvedMinor),
    createAmountColumn('Offset', currency, (transfer) => transfer.offsetMinor),
    { header: 'Requests', getValue: (transfer) => transfer.references.join(' ') },
  ];
}
