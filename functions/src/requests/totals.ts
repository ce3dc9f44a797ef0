import { randomInt } from 'node:crypto';

import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { paths } from '@/domain/paths';
import { getShardCount, tallyOf, type Totals } from '@/domain/totals';

import { doc } from '../store';

/** Increments without reading, so that transactions never wait on one another for a counter. */
export function addToTotals(tx: Transaction, orgId: string, delta: Totals): void {
  for (const [bucket, tallies] of Object.entries(delta)) {
    const increments = Object.keys(tallies).map((key) => {
      const { count, sum } = tallyOf(tallies, key);
      return [key, { count: FieldValue.increment(count), sum: FieldValue.increment(sum) }];
    });
    tx.set(
      doc(paths.totals(orgId), `${bucket}-${randomInt(getShardCount(bucket))}`),
      { bucket, tallies: Object.fromEntries(increments) },
      { merge: true },
    );
  }
}
