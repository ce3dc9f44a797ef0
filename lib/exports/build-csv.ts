import {
  collectionGroup,
  type Firestore,
  orderBy,
  query,
  type Query,
  where,
} from 'firebase/firestore';

import { type Day, dayAt, type Instant } from '@/domain/days';
import { fromStored } from '@/domain/instants';
import type { Member } from '@/domain/organization/member';
import type { Organization } from '@/domain/organization/organization';
import { type CsvColumn, formatCsvHeader, formatCsvRows } from '@/domain/reports/csv';
import { createLogColumns } from '@/domain/reports/log-export';
import {
  createPayoutColumns,
  listPayoutRows,
  listReturnRows,
  type PayoutRow,
} from '@/domain/reports/payout-export';
import type { PlannedPayout } from '@/domain/reports/payout-plan';
import { getFirstDay, getLastDay, type Period } from '@/domain/reports/period';
import { createRequestColumns } from '@/domain/reports/request-export';
import { hasSearchWords, type RequestCriteria } from '@/domain/reports/request-filters';
import { createTransferColumns, listTransferRows } from '@/domain/reports/transfer-export';
import type { LogEvent } from '@/domain/requests/log';
import type { PayoutDetails } from '@/domain/requests/payment';

import { fetchPages } from '../api/fetch-rows';
import {
  createAllRequestsSpec,
  createPayoutExportSpec,
  createReturnsSpec,
  getLocalDayEnd,
  getLocalDayStart,
} from '../api/finance-queries';
import { buildQuery } from '../api/live';

export type CsvSource =
  | { kind: 'requests'; criteria: RequestCriteria }
  | { kind: 'payouts' | 'log-events'; period: Period }
  | { kind: 'transfers'; payouts: PlannedPayout[]; details: PayoutDetails; submitters: Member[] };

export interface CsvContent {
  text: string;
  rowCount: number;
}

export interface BuildOptions {
  firestore: Firestore;
  organization: Organization;
  onProgress?(rowCount: number): void;
}

/** Rejects if any page fails to load, so the result is never partial. */
export function buildCsv(source: CsvSource, options: BuildOptions): Promise<CsvContent> {
  const { firestore, organization, onProgress } = options;
  const { id: orgId, currency } = organization;
  const context = { organization, getDay: getLocalDay };

  switch (source.kind) {
    case 'requests':
      return collectRows(createRequestColumns(context), onProgress, (appendRows) =>
        fetchPages(
          buildQuery(firestore, createAllRequestsSpec(orgId, source.criteria)),
          (requests) =>
            appendRows(
              requests.filter((request) => hasSearchWords(request, source.criteria.search)),
            ),
        ),
      );
    case 'payouts':
      return buildPayoutsCsv(source.period, options);
    case 'log-events':
      return collectRows(createLogColumns(context), onProgress, (appendRows) =>
        fetchPages(createLogQuery(firestore, orgId, source.period), (documents) =>
          appendRows(documents.map((document) => fromStored<LogEvent>(document))),
        ),
      );
    case 'transfers':
      return collectRows(
        createTransferColumns(currency, source.details, source.submitters),
        onProgress,
        async (appendRows) => appendRows(listTransferRows(source.payouts)),
      );
  }
}

/** Sorts the formatted lines by date, because the pages arrive in order of submission. */
async function buildPayoutsCsv(
  period: Period,
  { firestore, organization, onProgress }: BuildOptions,
): Promise<CsvContent> {
  const columns = createPayoutColumns(organization);
  const lines: { instant: Instant; text: string }[] = [];

  function appendRows(rows: PayoutRow[]): void {
    for (const row of rows) {
      lines.push({ instant: Date.parse(row.day), text: formatCsvRows(columns, [row]) });
    }
    onProgress?.(lines.length);
  }

  const payoutsQuery = buildQuery(firestore, createPayoutExportSpec(organization.id, period));
  const returnsQuery = buildQuery(firestore, createReturnsSpec(organization.id, period));
  await fetchPages(payoutsQuery, (requests) => appendRows(listPayoutRows(requests)));
  await fetchPages(returnsQuery, (advances) => appendRows(listReturnRows(advances, period)));

  lines.sort((left, right) => left.instant - right.instant);
  const text = formatCsvHeader(columns) + lines.map((line) => line.text).join('');
  return { text, rowCount: lines.length };
}

/** Formats each page as it arrives, so that only the text stays in memory. */
async function collectRows<Row>(
  columns: CsvColumn<Row>[],
  onProgress: BuildOptions['onProgress'],
  readRows: (appendRows: (rows: Row[]) => void) => Promise<void>,
): Promise<CsvContent> {
  const chunks = [formatCsvHeader(columns)];
  let rowCount = 0;
  await readRows((rows) => {
    chunks.push(formatCsvRows(columns, rows));
    rowCount += rows.length;
    onProgress?.(rowCount);
  });
  return { text: chunks.join(''), rowCount };
}

function createLogQuery(firestore: Firestore, orgId: string, { from, to }: Period): Query {
  return query(
    collectionGroup(firestore, 'logEvents'),
    where('orgId', '==', orgId),
    where('at', '>=', getLocalDayStart(getFirstDay(from))),
    where('at', '<=', getLocalDayEnd(getLastDay(to))),
    orderBy('at'),
  );
}

/** Uses the UTC offset at `instant`, which differs from today's across daylight saving time. */
function getLocalDay(instant: Instant): Day {
  return dayAt(instant, -new Date(instant).getTimezoneOffset());
}
