import { auditRequest, auditTotals, type Difference } from '@/domain/audit';
import { recountTotals } from '@/domain/contributions';
import { sumShards, type Totals } from '@/domain/totals';

import { asOfNow, dossierPages, storedTotals } from './books';

export interface Audit {
  requestCount: number;
  differences: Difference[];
}

/** Checks each request against its log, and the totals against a recount. It writes nothing. */
export function auditOrganization(orgId: string): Promise<Audit> {
  return asOfNow(orgId, async (tx) => {
    const differences: Difference[] = [];
    let requestCount = 0;
    let expectedTotals: Totals = {};
    for await (const dossiers of dossierPages(orgId, tx)) {
      requestCount += dossiers.length;
      differences.push(...dossiers.flatMap(auditRequest));
      expectedTotals = sumTotals(
        expectedTotals,
        recountTotals(dossiers.map(({ request }) => request)),
      );
    }
    const totalsDifferences = auditTotals(await storedTotals(orgId, tx), expectedTotals);
    return { requestCount, differences: [...differences, ...totalsDifferences] };
  });
}

function sumTotals(...parts: Totals[]): Totals {
  return sumShards(
    parts.flatMap((part) => Object.entries(part).map(([bucket, tallies]) => ({ bucket, tallies }))),
  );
}
