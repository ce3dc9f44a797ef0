import type { Firestore } from 'firebase/firestore';

import { today } from '@/dev/client/drafts';
import { getMonth } from '@/domain/days';
import { paths } from '@/domain/paths';
import { createPeriod, MAX_PERIOD_MONTHS } from '@/domain/reports/period';
import type { Report } from '@/domain/reports/report';
import type { RequestFilters } from '@/domain/reports/request-filters';
import { fetchRows, fetchRowsByField } from '@/lib/api/fetch-rows';
import {
  createAllRequestsSpec,
  createOpenAdvancesSpec,
  createReportSpec,
} from '@/domain/reports/queries';

import { FINANCE_AND_ADMIN, REQUEST_READERS } from '../support/actors';
import type { RequestFixture } from '../support/requests';
import type { QueryRow } from './row';

export const LONGEST_PERIOD = createPeriod(getMonth(today()), MAX_PERIOD_MONTHS);
/** More than one `in` filter accepts. */
const IDS = Array.from({ length: 31 }, (_, index) => `id-${index}`);

function createFinanceRow(
  runQuery: (firestore: Firestore, fixture: RequestFixture) => Promise<unknown>,
): QueryRow {
  return { allowed: FINANCE_AND_ADMIN, runQuery };
}

function createFilterRow(filters: RequestFilters, search = ''): QueryRow {
  return createFinanceRow((firestore, { orgId }) =>
    fetchRows(firestore, createAllRequestsSpec(orgId, { filters, search }, 0)),
  );
}

function createReportRow(report: Omit<Report, 'period'>): QueryRow {
  return createFinanceRow((firestore, { orgId }) =>
    fetchRows(firestore, createReportSpec(orgId, { ...report, period: LONGEST_PERIOD })),
  );
}

export const FINANCE_QUERY_ROWS: Record<string, Record<string, QueryRow>> = {
  'api/finance-lists.ts': {
    'no filter': createFilterRow({}),
    search: createFilterRow({}, 'taxi'),
    'by type': createFilterRow({ type: 'advance' }),
    'by category': createFilterRow({ category: 'travel' }),
    'by submitter': createFilterRow({ submitterId: 'member' }),
    'by approver': createFilterRow({ approverId: 'member' }),
    'every filter': createFilterRow({
      status: 'pending',
      type: 'advance',
      category: 'travel',
      submitterId: 'member',
      approverId: 'member',
      from: today(),
      to: today(),
    }),
    'awaiting payout': createReportRow({ kind: 'awaiting' }),
    unrouted: createReportRow({ kind: 'unrouted' }),
    turnaround: createReportRow({ kind: 'turnaround' }),
    'open advances': createReportRow({ kind: 'advances' }),
    payouts: createReportRow({ kind: 'payouts' }),
    'payouts by category': createReportRow({ kind: 'payouts', category: 'travel' }),
    returns: createReportRow({ kind: 'returns' }),
    'stage durations': createReportRow({ kind: 'stage' }),
  },
  'api/payouts.ts': {
    'open advances by submitter': createFinanceRow((firestore, { orgId }) =>
      fetchRowsByField(firestore, createOpenAdvancesSpec(orgId), 'submitterId', IDS),
    ),
  },
  'exports/fetch-record-data.ts': {
    'log events': {
      allowed: REQUEST_READERS,
      runQuery: (firestore, { orgId, paid }) =>
        fetchRows(firestore, {
          path: paths.logEvents(orgId, paid.id),
          orderBy: ['sequence', 'asc'],
        }),
    },
  },
};
