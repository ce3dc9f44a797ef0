import type { Month } from '../days';
import {
  getMonthBucket,
  getNetPaidMinor,
  listTallies,
  sumShards,
  type Tally,
  tallyOf,
  type Totals,
} from '../totals';
import { listMonths, type Period } from './period';

type NamedTally = Tally & { name: string };

export interface PeriodSummary {
  period: Period;
  months: { month: Month; netPaidMinor: number }[];
  paidMinor: number;
  offsetMinor: number;
  returnedMinor: number;
  netPaidMinor: number;
  /** `name` is the category id. Sorted by `sum`, descending. */
  categories: NamedTally[];
  /** `sum` is in seconds. Sorted by average duration, descending. */
  stages: NamedTally[];
}

export function summarizePeriod(totals: Totals, period: Period): PeriodSummary {
  const months = listMonths(period).map((month) => ({
    month,
    tallies: totals[getMonthBucket(month)] ?? {},
  }));
  const { combined } = sumShards(months.map(({ tallies }) => ({ bucket: 'combined', tallies })));
  return {
    period,
    months: months.map(({ month, tallies }) => ({ month, netPaidMinor: getNetPaidMinor(tallies) })),
    paidMinor: tallyOf(combined, 'paid').sum,
    offsetMinor: tallyOf(combined, 'offset').sum,
    returnedMinor: tallyOf(combined, 'returned').sum,
    netPaidMinor: getNetPaidMinor(combined),
    categories: listTallies(combined, 'category').sort((left, right) => right.sum - left.sum),
    stages: listTallies(combined, 'stage').sort(
      (left, right) => right.sum / right.count - left.sum / left.count,
    ),
  };
}
