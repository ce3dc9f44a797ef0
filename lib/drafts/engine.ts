import { focusManager, onlineManager } from '@tanstack/react-query';

import { Refusal, refuse } from '@/domain/problems';

import type { Services } from '../services';
import { type DraftsState, setEntry, useDrafts } from '../stores/drafts';
import { startReadingQueue } from './reading-queue';
import { startWorker, TYPING_PAUSE_MS, type Worker } from './worker';

type Drafts = DraftsState['drafts'];

const workers = new Map<string, Worker>();

/** Runs one sync worker per draft, and the reading queue, until the returned function is called. */
export function startEngine(services: Services): () => void {
  function updateWorkers(drafts: Drafts, before: Drafts): void {
    for (const [id, worker] of workers) {
      if (id in drafts) continue;
      workers.delete(id);
      worker.stop();
    }
    for (const draft of Object.values(drafts)) {
      const worker = workers.get(draft.id) ?? startWorker(services, draft);
      workers.set(draft.id, worker);
      const { form, deleted } = before[draft.id] ?? {};
      if (draft.deleted !== deleted || draft.form.attachmentIds !== form?.attachmentIds) {
        worker.wake(0);
      } else if (draft.form !== form) {
        worker.wake(TYPING_PAUSE_MS);
      }
    }
  }

  const wakeWorkers = (): void => workers.forEach((worker) => worker.wake(0));
  const subscriptions = [
    useDrafts.subscribe((state, before) => updateWorkers(state.drafts, before.drafts)),
    onlineManager.subscribe(wakeWorkers),
    focusManager.subscribe(wakeWorkers),
    startReadingQueue(services, syncNow),
  ];
  updateWorkers(useDrafts.getState().drafts, {});

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    updateWorkers({}, {});
  };
}

export function retryUpload(id: string, fileId: string): void {
  setEntry('uploads', fileId);
  workers.get(id)?.wake(0);
}

/** Waits for a draft and its files to sync. It fails the moment that the device is offline. */
export async function syncNow(id: string): Promise<void> {
  if (!onlineManager.isOnline()) refuse('offline');
  const worker = workers.get(id);
  if (!worker) return;
  return new Promise((resolve, reject) => {
    const unsubscribe = onlineManager.subscribe(() => reject(new Refusal([{ reason: 'offline' }])));
    void worker.run().then(resolve, reject).finally(unsubscribe);
  });
}
