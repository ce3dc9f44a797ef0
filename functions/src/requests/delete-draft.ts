import type { CommandInput } from '@/domain/commands';
import type { Instant } from '@/domain/days';
import { type Path, paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';

import { type Call, stepOf } from '../caller';
import { deleteRequestFiles } from '../media/removal';
import { doc, read } from '../store';
import { transactUntilFirst } from './commit';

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

/** Safe to repeat, and to run for a draft that never reached the server. */
export async function discardDraft(
  { orgId, submitterId, id }: { orgId: string; submitterId: string; id: string },
  now: Instant,
): Promise<void> {
  const ref = doc(paths.requests(orgId), id);
  await transactUntilFirst(async (tx) => {
    const request = await read(ref, tx);
    if (request && request.submitterId !== submitterId) refuse('notFound');
    if (request && request.status !== 'draft') refuse('alreadyUpdated');
    tx.delete(ref);
    tx.set(doc(tombstones(orgId), id), { deletedAt: now });
  });
  await deleteRequestFiles(orgId, id);
}
