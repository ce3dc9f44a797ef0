import { paths } from '@/domain/paths';
import { listMonths, type Period } from '@/domain/reports/period';
import { type PeriodSummary, summarizePeriod } from '@/domain/reports/period-summary';
import { getMonthBucket, sumShards, type Tallies } from '@/domain/totals';

import { useMember } from '../stores/session';
import { type Live, useLiveList } from './live';

export function useTotals(bucket: string): Live<Tallies> {
  const { orgId } = useMember();
  const shards = useLiveList(
    { path: paths.totals(orgId), where: [['bucket', '==', bucket]] },
    { saved: true },
  );
  return { ...shards, data: shards.data && (sumShards(shards.data)[bucket] ?? {}) };
}

export function usePeriodSummary(period: Period): Live<PeriodSummary> {
  const { orgId } = useMember();
  const buckets = listMonths(period).map(getMonthBucket);
  const shards = useLiveList(
    { path: paths.totals(orgId), where: [['bucket', 'in', buckets]] },
    { saved: true },
  );
  return { ...shards, data: shards.data && summarizePeriod(sumShards(shards.data), period) };
}
