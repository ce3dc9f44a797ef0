import type { Instant, Month } from '@/domain/days';
import type { Member } from '@/domain/organization/member';
import type {
  CsvPage,
  ExportCursor,
  ExportPageInput,
  ExportSource,
} from '@/domain/reports/commands';
import { formatCsvHeader, formatCsvRow } from '@/domain/reports/csv';
import type { PlannedPayout } from '@/domain/reports/payout-plan';
import { addMonths, getFirstDay, type Period } from '@/domain/reports/period';
import type { RequestCriteria } from '@/domain/reports/request-filters';
import { createTransferColumns, listTransferRows } from '@/domain/reports/transfer-export';
import type { PayoutDetails } from '@/domain/requests/payment';

type PagedSource =
  | { kind: 'requests'; criteria: RequestCriteria }
  | { kind: 'payouts' | 'log-events'; period: Period };

interface TransferSource {
  kind: 'transfers';
  payouts: PlannedPayout[];
  details: PayoutDetails;
  submitters: Member[];
}

export type CsvSource = PagedSource | TransferSource;

export interface CsvContent {
  text: string;
  rowCount: number;
}

export interface BuildOptions {
  currency: string;
  /** Runs the `exportCsvPage` command. */
  fetchPage(input: ExportPageInput): Promise<CsvPage>;
  onProgress?(rowCount: number): void;
}

/** Rejects if any page fails to load, so the result is never partial. */
export async function buildCsv(source: CsvSource, options: BuildOptions): Promise<CsvContent> {
  if (source.kind === 'transfers') return buildTransfersCsv(source, options.currency);

  let header = '';
  const lines: string[] = [];
  for (const exportSource of listExportSources(source)) {
    let cursor: ExportCursor | null = null;
    do {
      const page: CsvPage = await options.fetchPage({ source: exportSource, cursor });
      header = page.header;
      lines.push(...page.lines);
      cursor = page.nextCursor;
      options.onProgress?.(lines.length);
    } while (cursor);
  }
  // Payouts arrive in order of submission. Each line starts with its ISO date.
  if (source.kind === 'payouts') lines.sort();
  return { text: header + lines.join(''), rowCount: lines.length };
}

function buildTransfersCsv(source: TransferSource, currency: string): CsvContent {
  const columns = createTransferColumns(currency, source.details, source.submitters);
  const lines = listTransferRows(source.payouts).map((row) => formatCsvRow(columns, row));
  return { text: formatCsvHeader(columns) + lines.join(''), rowCount: lines.length };
}

function listExportSources(source: PagedSource): ExportSource[] {
  if (source.kind === 'requests') return [source];
  const { kind, period } = source;
  if (kind === 'payouts')
    return [
      { kind, period },
      { kind: 'returns', period },
    ];
  const startsAt = getLocalMonthStart(period.from);
  const endsAt = getLocalMonthStart(addMonths(period.to, 1));
  return [{ kind, startsAt, endsAt }];
}

function getLocalMonthStart(month: Month): Instant {
  return Date.parse(`${getFirstDay(month)}T00:00:00`);
}
