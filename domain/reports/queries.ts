import { addDays, getEndOfDay } from '../days';
import { type Path, paths } from '../paths';
import { addMonths, getFirstDay, getLastDay, listMonths, type Period } from './period';
import type { Report } from './report';
import { getSearchKeyword, type RequestCriteria } from './request-filters';
import { SUBMITTED_STATUSES, type SubmittedRequest } from '../requests/request';

type Operator = '==' | '<' | '<=' | '>=' | 'in' | 'array-contains' | 'array-contains-any';
type Condition = [field: keyof SubmittedRequest, operator: Operator, value: unknown];

/** A query as plain data, so that the app's lists and the server's exports share it. */
export interface RequestSpec {
  path: Path<SubmittedRequest>;
  where: Condition[];
  orderBy: [field: keyof SubmittedRequest, direction: 'asc' | 'desc'];
  /** Inclusive bounds on the `orderBy` field. */
  startAt?: Date | string;
  endAt?: Date | string;
}

// The security rules allow finance a query only if its `status` condition excludes drafts.
const IS_SUBMITTED: Condition = ['status', 'in', SUBMITTED_STATUSES];
const IS_PAID: Condition = ['status', '==', 'paid'];

function createSpec(
  orgId: string,
  where: Condition[],
  orderBy: RequestSpec['orderBy'] = ['submittedAt', 'desc'],
): RequestSpec {
  return { path: paths.requests<SubmittedRequest>(orgId), where, orderBy };
}

/** Uses no range filter, so Firestore serves every combination by merging one index per field. */
export function createAllRequestsSpec(
  orgId: string,
  criteria: RequestCriteria,
  utcOffsetMinutes: number,
): RequestSpec {
  const keyword = getSearchKeyword(criteria.search);
  if (keyword) return createSpec(orgId, [IS_SUBMITTED, ['searchTerms', 'array-contains', keyword]]);

  const { status, type, category, submitterId, approverId, from, to } = criteria.filters;
  const where: Condition[] = [status ? ['status', '==', status] : IS_SUBMITTED];
  if (type) where.push(['type', '==', type]);
  if (category) where.push(['category', '==', category]);
  if (submitterId) where.push(['submitterId', '==', submitterId]);
  if (approverId) where.push(['currentApproverIds', 'array-contains', approverId]);
  return {
    ...createSpec(orgId, where),
    startAt: to && new Date(getEndOfDay(to, utcOffsetMinutes) - 1),
    endAt: from && new Date(getEndOfDay(addDays(from, -1), utcOffsetMinutes)),
  };
}

export function createAwaitingPayoutSpec(orgId: string): RequestSpec {
  return createSpec(orgId, [['status', '==', 'approved']], ['approvedAt', 'asc']);
}

export function createOpenAdvancesSpec(orgId: string): RequestSpec {
  return createSpec(orgId, [IS_PAID, ['hasOpenBalance', '==', true]], ['paidOn', 'asc']);
}

export function createReturnsSpec(orgId: string, period: Period): RequestSpec {
  return createSpec(orgId, [IS_PAID, ['returnMonths', 'array-contains-any', listMonths(period)]]);
}

/** Ordered by `submittedAt`, because a correction can change `paidOn` during an export. */
export function createPayoutExportSpec(orgId: string, { from, to }: Period): RequestSpec {
  return createSpec(orgId, [
    IS_PAID,
    ['paidOn', '>=', getFirstDay(from)],
    ['paidOn', '<=', getLastDay(to)],
  ]);
}

function createPayoutsSpec(orgId: string, { category, period }: Report): RequestSpec {
  const where = [IS_PAID];
  if (category) where.push(['type', '==', 'reimbursement'], ['category', '==', category]);
  return {
    ...createSpec(orgId, where, ['paidOn', 'desc']),
    startAt: getLastDay(period.to),
    endAt: getFirstDay(period.from),
  };
}

/** Selects the requests that can have a decision in `period`. Stage durations use UTC months. */
function createActiveInPeriodSpec(orgId: string, { from, to }: Period): RequestSpec {
  return createSpec(orgId, [
    IS_SUBMITTED,
    ['submittedAt', '<', new Date(getFirstDay(addMonths(to, 1)))],
    ['updatedAt', '>=', new Date(getFirstDay(from))],
  ]);
}

export function createReportSpec(orgId: string, report: Report): RequestSpec {
  switch (report.kind) {
    case 'awaiting':
      return createAwaitingPayoutSpec(orgId);
    case 'unrouted':
      return createSpec(
        orgId,
        [
          ['status', '==', 'pending'],
          ['currentApproverIds', '==', []],
        ],
        ['submittedAt', 'asc'],
      );
    case 'turnaround':
      return createSpec(orgId, [['status', 'in', ['approved', 'paid']]]);
    case 'advances':
      return createOpenAdvancesSpec(orgId);
    case 'payouts':
      return createPayoutsSpec(orgId, report);
    case 'returns':
      return createReturnsSpec(orgId, report.period);
    case 'stage':
      return createActiveInPeriodSpec(orgId, report.period);
  }
}
