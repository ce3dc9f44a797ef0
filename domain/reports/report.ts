import * as z from 'zod';

import { getMonth, type Month } from '../days';
import { listReturns, type ReturnSettlement } from '../requests/advance';
import type { SubmittedRequest } from '../requests/request';
import type { StageDuration } from '../requests/stages';
import { isInPeriod, parsePeriod, type Period } from './period';

const REPORT_KINDS = [
  'awaiting',
  'unrouted',
  'turnaround',
  'advances',
  'payouts',
  'returns',
  'stage',
] as const;

const reportSchema = z.object({
  kind: z.enum(REPORT_KINDS).catch('awaiting'),
  /** Limits `payouts` to the reimbursements with this category id. */
  category: z.string().optional().catch(undefined),
  /** The stage name of a `stage` report. */
  stage: z.string().optional().catch(undefined),
});

export type ReportParams = z.infer<typeof reportSchema> & Partial<Period>;

/** Selects the requests of one Dashboard figure. Only `payouts`, `returns` and `stage` use `period`. */
export type Report = z.infer<typeof reportSchema> & { period: Period };

/** Replaces invalid values in `params`, which come from a URL, with defaults. */
export function parseReport(params: object, currentMonth: Month): Report {
  return { ...reportSchema.parse(params), period: parsePeriod(params, currentMonth) };
}

export function listReturnsInPeriod(advance: SubmittedRequest, period: Period): ReturnSettlement[] {
  return listReturns(advance).filter(({ returnedOn }) => isInPeriod(getMonth(returnedOn), period));
}

export function listStageDurations(request: SubmittedRequest, report: Report): StageDuration[] {
  return request.stageDurations.filter(
    ({ stageName, month }) => stageName === report.stage && isInPeriod(month, report.period),
  );
}
