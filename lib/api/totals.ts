import { paths } from '@/domain/paths';
import { sumShards, type Tallies } from '@/domain/totals';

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
