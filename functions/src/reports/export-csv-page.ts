import { dayAt, type Instant } from '@/domain/days';
import { oversees } from '@/domain/organization/member';
import type { Organization } from '@/domain/organization/organization';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';
import type { CsvPage, ExportCursor, ExportPageInput } from '@/domain/reports/commands';
import { type CsvColumn, formatCsvHeader, formatCsvRow } from '@/domain/reports/csv';
import { createLogColumns } from '@/domain/reports/log-export';
import {
  createPayoutColumns,
  listPayoutRows,
  listReturnRows,
} from '@/domain/reports/payout-export';
import {
  createAllRequestsSpec,
  createPayoutExportSpec,
  createReturnsSpec,
} from '@/domain/reports/queries';
import { createRequestColumns } from '@/domain/reports/request-export';
import { matchesSearch } from '@/domain/text';

import { type Call, requireMember } from '../caller';
import { doc, readExisting } from '../store';
import { readEventPage, readRequestPage } from './read-page';

const PAGE_SIZE = 2500;

interface ExportOptions {
  organization: Organization;
  utcOffsetMinutes: number;
  pageSize: number;
}

/** Formats on the server, so that a phone downloads only the text and not the whole documents. */
export async function handleExportCsvPage(input: ExportPageInput, call: Call): Promise<CsvPage> {
  const member = await requireMember(call.caller, call.orgId);
  if (!oversees(member)) refuse('notAllowed');
  const organization = await readExisting(doc(paths.organizations(), member.orgId));
  const { utcOffsetMinutes } = call;
  return readCsvPage(input, { organization, utcOffsetMinutes, pageSize: PAGE_SIZE });
}

export async function readCsvPage(
  { source, cursor }: ExportPageInput,
  { organization, utcOffsetMinutes, pageSize }: ExportOptions,
): Promise<CsvPage> {
  const orgId = organization.id;
  const context = { organization, getDay: (instant: Instant) => dayAt(instant, utcOffsetMinutes) };

  switch (source.kind) {
    case 'requests': {
      const spec = createAllRequestsSpec(orgId, source.criteria, utcOffsetMinutes);
      const { rows, nextCursor } = await readRequestPage(spec, cursor, pageSize);
      const matches = rows.filter((request) => matchesSearch(request, source.criteria.search));
      return formatPage(createRequestColumns(context), matches, nextCursor);
    }
    case 'payouts': {
      const spec = createPayoutExportSpec(orgId, source.period);
      const { rows, nextCursor } = await readRequestPage(spec, cursor, pageSize);
      return formatPage(createPayoutColumns(organization), listPayoutRows(rows), nextCursor);
    }
    case 'returns': {
      const spec = createReturnsSpec(orgId, source.period);
      const { rows, nextCursor } = await readRequestPage(spec, cursor, pageSize);
      const returnRows = listReturnRows(rows, source.period);
      return formatPage(createPayoutColumns(organization), returnRows, nextCursor);
    }
    case 'log-events': {
      const { rows, nextCursor } = await readEventPage({ orgId, ...source }, cursor, pageSize);
      return formatPage(createLogColumns(context), rows, nextCursor);
    }
  }
}

function formatPage<Row>(
  columns: CsvColumn<Row>[],
  rows: Row[],
  nextCursor: ExportCursor | null,
): CsvPage {
  const lines = rows.map((row) => formatCsvRow(columns, row));
  return { header: formatCsvHeader(columns), lines, nextCursor };
}
