import type { CommandInput } from '@/domain/commands';
import type { Instant } from '@/domain/days';
import { type Path, paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';

import { type Call, stepOf } from '../caller';
import { deleteRequestFiles } from '../media/removal';
import { doc, read } from '../store';
import { runOptimisticTransaction } from './commit';

/** A deleted draft's id stays taken, so that a second device cannot bring the draft back. */
export const tombstones = (orgId: string): Path<{ deletedAt: Instant }> =>
  `organizations/${orgId}/tombstones`;

export async function deleteDraft(
  { requestId }: CommandInput<'deleteDraft'>,
  call: Call,
): Promise<void> {
  const { actor, now } = await stepOf(call);
  await discardDraft({ orgId: actor.orgId, submitterId: actor.id, id: requestId }, now);
}

/** Idempotent. Also writes the tombstone if the draft `id` was never synced. */
export async function discardDraft(
  { orgId, submitterId, id }: { orgId: string; submitterId: string; id: string },
  now: Instant,
): Promise<void> {
  const requestRef = doc(paths.requests(orgId), id);
  const tombstoneRef = doc(tombstones(orgId), id);
  await runOptimisticTransaction(async (tx) => {
    const [request, tombstone] = await Promise.all([read(requestRef, tx), read(tombstoneRef, tx)]);
    if (tombstone) return;
    if (request && request.submitterId !== submitterId) refuse('notFound');
    if (request && request.status !== 'draft') refuse('alreadyUpdated');
    tx.delete(requestRef);
    tx.set(tombstoneRef, { deletedAt: now });
  });
  await deleteRequestFiles(orgId, id);
}
