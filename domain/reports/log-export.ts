import type { LogEvent } from '../requests/log';
import { payoutDetailsSchema } from '../requests/payment';
import type { CsvColumn } from './csv';
import { createAmountColumn, type ExportContext } from './export-context';

function formatDetails({ approverNames, settlement, correction }: LogEvent): string | undefined {
  if (settlement) {
    return settlement.kind === 'offset' ? settlement.requestReference : settlement.returnedOn;
  }
  if (correction) {
    const { before, after } = correction;
    return payoutDetailsSchema
      .keyof()
      .options.filter((key) => before[key] !== after[key])
      .map((key) => `${key}: "${before[key]}" → "${after[key]}"`)
      .join(', ');
  }
  return approverNames?.join(', ');
}

export function createLogColumns({ organization, getDay }: ExportContext): CsvColumn<LogEvent>[] {
  return [
    { header: 'Date', getValue: (event) => getDay(event.at) },
    { header: 'Time (UTC)', getValue: (event) => new Date(event.at).toISOString() },
    { header: 'Reference', getValue: (event) => event.requestReference },
    { header: 'Sequence', getValue: (event) => event.sequence },
    { header: 'Action', getValue: (event) => event.action },
    { header: 'Actor', getValue: (event) => event.actorName },
    { header: 'On behalf of', getValue: (event) => event.onBehalfOf?.name },
    { header: 'Stage', getValue: (event) => event.stageName },
    createAmountColumn(
      'Amount',
      organization.currency,
      ({ snapshot, paidMinor, settlement }) =>
        snapshot?.fields.amountMinor ?? paidMinor ?? settlement?.amountMinor,
    ),
    { header: 'Details', getValue: formatDetails },
    { header: 'Comment', getValue: (event) => event.comment },
  ];
}
