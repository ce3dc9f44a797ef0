import { onlineManager } from '@tanstack/react-query';
import { getFirestore } from 'firebase/firestore';

import { storagePathOf } from '@/domain/files/attachment';
import { isRefusal } from '@/domain/problems';
import type { Receipt } from '@/domain/requests/suggestions';

import { requestReceiptReading } from '../media/read-receipt';
import type { Services } from '../services';
import { heldDraft, useDrafts } from '../stores/drafts';
import { fetchLastCategory } from './last-category';
import { isUnsynced, listUnreadFiles, type LocalDraft } from './local-draft';
import { storeReading } from './readings';

const UNREADABLE_RECEIPT: Receipt = {
  reading: { currency: null, totalMinor: null, taxMinor: null, date: null, merchant: null },
};

/**
 * Requests a reading of each uploaded receipt, one at a time, until the returned function is
 * called. Uploads and Submit never wait for it.
 */
export function startReadingQueue(
  services: Services,
  syncDraft: (draftId: string) => Promise<void>,
): () => void {
  const queuedFileIds = new Set<string>();
  let queue = Promise.resolve();
  let isStopped = false;

  function enqueueUnreadFiles(): void {
    if (isStopped || !onlineManager.isOnline()) return;
    for (const draft of Object.values(useDrafts.getState().drafts)) {
      for (const { id: fileId, uploaded } of listUnreadFiles(draft)) {
        if (!uploaded || queuedFileIds.has(fileId)) continue;
        queuedFileIds.add(fileId);
        queue = queue.then(() => processFile(draft, fileId));
      }
    }
  }

  async function processFile(draft: LocalDraft, fileId: string): Promise<void> {
    // A submitted draft is no longer held. Its files are still read, for the reviewers' warning.
    const isRemoved = heldDraft(draft.id)?.form.attachmentIds.includes(fileId) === false;
    const receipt = isStopped || isRemoved ? null : await readReceipt(services, draft, fileId);
    if (receipt) await pullRemoteChanges(draft.id);
    if (receipt && !isStopped) await storeReading(draft.id, fileId, receipt);
    queuedFileIds.delete(fileId);
    enqueueUnreadFiles();
  }

  /** Applied to a stale but unedited draft, a suggestion would conflict and fork the draft. */
  async function pullRemoteChanges(draftId: string): Promise<void> {
    const draft = heldDraft(draftId);
    // The worker records and retries a failed sync.
    if (draft && !isUnsynced(draft)) await syncDraft(draftId).catch(() => undefined);
  }

  const unsubscribeFromDrafts = useDrafts.subscribe(enqueueUnreadFiles);
  const unsubscribeFromNetwork = onlineManager.subscribe(enqueueUnreadFiles);
  enqueueUnreadFiles();

  return () => {
    isStopped = true;
    unsubscribeFromDrafts();
    unsubscribeFromNetwork();
  };
}

/** Returns null if the device is offline, which leaves the file unread. Other errors are final. */
async function readReceipt(
  services: Services,
  draft: LocalDraft,
  fileId: string,
): Promise<Receipt | null> {
  try {
    const reading = await requestReceiptReading(
      services,
      storagePathOf(draft.orgId, draft.id, fileId),
    );
    if (!reading.merchant) return { reading };
    const lastCategory = await fetchLastCategory(
      getFirestore(services.app),
      draft,
      reading.merchant,
    ).catch(() => null);
    return { reading, lastCategory };
  } catch (error) {
    return isRefusal(error, 'offline') ? null : UNREADABLE_RECEIPT;
  }
}
