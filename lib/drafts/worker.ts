import { onlineManager } from '@tanstack/react-query';
import { getFirestore } from 'firebase/firestore';

import { paths } from '@/domain/paths';

import { listenToDocument } from '../api/listen';
import { docAt } from '../api/refs';
import { problemsIn } from '../i18n/problem-text';
import type { Services } from '../services';
import { heldDraft, setEntry, useDrafts } from '../stores/drafts';
import { decideSync } from './decide-sync';
import { type LocalDraft, waitingFiles } from './local-draft';
import { syncDraft } from './sync-draft';

export const TYPING_PAUSE_MS = 800;
const RETRY_MS = 20_000;

export interface Worker {
  /** Syncs once any sync already under way is over. */
  run(): Promise<void>;
  /** Syncs after a delay, if by then there is something to do and a connection. */
  wake(delayMs: number): void;
  stop(): void;
}

/** Syncs one draft. Each has its own worker, so a slow upload does not block other drafts. */
export function startWorker(services: Services, { id, orgId }: LocalDraft): Worker {
  const controller = new AbortController();
  let queue = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function run(): Promise<void> {
    const result = queue.then(() => syncDraft({ id, services, signal: controller.signal }));
    queue = result.then(() => setEntry('syncProblems', id), handleFailure);
    return result;
  }

  function handleFailure(error: unknown): void {
    if (controller.signal.aborted) return;
    setEntry('syncProblems', id, problemsIn(error)[0]);
    wake(RETRY_MS);
  }

  function wake(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (onlineManager.isOnline() && needsSync(id)) void run();
    }, delayMs);
  }

  const stopListening = listenToDocument(
    docAt(getFirestore(services.app), paths.requests(orgId), id),
    {
      onError: handleFailure,
      onData: (server) => {
        const local = heldDraft(id);
        const step = local ? decideSync(local, server) : 'keep';
        if (step === 'push') wake(TYPING_PAUSE_MS);
        else if (step !== 'keep') void run();
      },
    },
  );

  function stop(): void {
    controller.abort();
    clearTimeout(timer);
    stopListening();
    setEntry('syncProblems', id);
  }

  return { run, wake, stop };
}

function needsSync(id: string): boolean {
  const draft = heldDraft(id);
  if (!draft) return false;
  if (id in useDrafts.getState().syncProblems) return true;
  const fileCount = waitingFiles(draft).length + draft.removedIds.length;
  return draft.deleted || (draft.edited && !draft.sentBack) || fileCount > 0;
}
