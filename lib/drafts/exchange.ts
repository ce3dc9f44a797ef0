import { type FirestoreError, getFirestore, runTransaction } from 'firebase/firestore';

import { unique } from '@/domain/ids';
import { paths } from '@/domain/paths';
import { Refusal, refuse, refuseIfAny } from '@/domain/problems';
import { draftProblems } from '@/domain/requests/draft';
import type { StoredRequest } from '@/domain/requests/request';

import { docAt } from '../api/refs';
import { decideSync, type SyncStep } from './decide-sync';
import { createDraftDocument, type LocalDraft } from './local-draft';
import { amend, current, type Sync } from './sync-context';

interface Outcome {
  step: SyncStep;
  /** The two versions that the step was decided on. */
  local: LocalDraft;
  server: StoredRequest | null;
}

// Enough to lose one race. Further attempts would only sit out a dead connection.
const ATTEMPTS = { maxAttempts: 2 };

/**
 * Runs `decideSync`, and writes the draft if the step is `push`. Uses a transaction, because
 * Firestore's offline write queue would overwrite another device's changes.
 */
export async function reconcileDraft(sync: Sync): Promise<Outcome> {
  const firestore = getFirestore(sync.services.app);
  const ref = docAt(firestore, paths.requests(current(sync).orgId), sync.id);
  try {
    return await runTransaction(
      firestore,
      async (tx) => {
        const server = (await tx.get(ref)).data() ?? null;
        const local = current(sync);
        const step = decideSync(local, server);
        if (step === 'push') {
          refuseIfAny(draftProblems(local.form));
          await amend(sync, ({ pushes }) => ({ pushes: unique([...pushes, local.updatedAt]) }));
          tx.set(ref, createDraftDocument(local, server?.revision));
        }
        return { step, local, server };
      },
      ATTEMPTS,
    );
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (!(await isIdTaken(sync, error))) refuse('unreachable');
    const local = current(sync);
    return { step: local.deleted ? 'drop' : 'keepBoth', local, server: null };
  }
}

/** An old link can open the editor on the id of a deleted draft, or of someone else's request. */
async function isIdTaken(sync: Sync, error: unknown): Promise<boolean> {
  const { orgId, spareId, baseRevision, movedBecause } = current(sync);
  const denied = (error as FirestoreError).code === 'permission-denied';
  if (!denied || baseRevision > 0 || movedBecause) return false;

  // If the unused `spareId` is also denied, the user has lost access to the organization.
  const firestore = getFirestore(sync.services.app);
  const spare = docAt(firestore, paths.requests(orgId), spareId);
  return runTransaction(firestore, async (tx) => !(await tx.get(spare)).exists(), ATTEMPTS);
}
