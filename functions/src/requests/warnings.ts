import { paths } from '@/domain/paths';
import type { SubmittedRequest } from '@/domain/requests/request';
import { addReceiptWarning, type PossibleDuplicate } from '@/domain/requests/warnings';

import { collection, doc, find, readMany } from '../store';
import { readRequestVersion, runOptimisticTransaction } from './commit';

const MAX_DUPLICATE_COUNT = 5;

/** Runs outside the transaction: warnings are advisory, and a query in it would lock a range. */
export async function findPossibleDuplicates(
  orgId: string,
  requestId: string,
  duplicateKeys: string[],
): Promise<PossibleDuplicate[]> {
  const matches = await find(
    collection(paths.requests<SubmittedRequest>(orgId))
      .where('duplicateKeys', 'array-contains-any', duplicateKeys)
      .limit(MAX_DUPLICATE_COUNT),
  );
  return matches.filter(({ id }) => id !== requestId);
}

/** Call after storing a receipt's reading, since its request may have been submitted meanwhile. */
export function updateReceiptWarning(orgId: string, requestId: string): Promise<void> {
  return runOptimisticTransaction(async (tx) => {
    const { request, updateTime } = await readRequestVersion(orgId, requestId);
    if (request?.status !== 'pending' && request?.status !== 'approved') return;
    const attachments = await readMany(
      paths.attachments(orgId, requestId),
      request.attachmentIds,
      tx,
    );
    const updated = addReceiptWarning(request, attachments);
    if (!updated) return;
    const ref = doc(paths.requests(orgId), requestId);
    tx.update(ref, { warnings: updated.warnings }, { lastUpdateTime: updateTime });
  });
}
