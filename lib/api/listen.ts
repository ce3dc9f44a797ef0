import {
  type DocumentReference,
  onSnapshot,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
  type Unsubscribe,
} from 'firebase/firestore';

export interface Listener<Data> {
  onData(data: Data): void;
  onError(error: Error): void;
  /** The last data may no longer be the server's, most often because the connection dropped. */
  onBehind?(): void;
}

const OPTIONS = { includeMetadataChanges: true };

// Offline, Firestore answers from a memory cache that starts out empty. Such an answer proves
// nothing, so it must never read as "no organization" or "no requests".
function deliver<Data>(
  metadata: SnapshotMetadata,
  read: () => Data,
  listener: Listener<Data>,
): void {
  if (metadata.fromCache && !metadata.hasPendingWrites) listener.onBehind?.();
  else listener.onData(read());
}

/** A document that is missing, or that the person may not read, arrives as null. */
export function listenToDocument<Document>(
  ref: DocumentReference<Document>,
  listener: Listener<Document | null>,
): Unsubscribe {
  return onSnapshot(
    ref,
    OPTIONS,
    (snapshot) => deliver(snapshot.metadata, () => snapshot.data() ?? null, listener),
    (error) =>
      error.code === 'permission-denied' ? listener.onData(null) : listener.onError(error),
  );
}

/** Converts only the changed documents of each snapshot, because a list may hold thousands. */
export function listenToQuery<Document>(
  query: Query<Document>,
  listener: Listener<Document[]>,
): Unsubscribe {
  const rows: Document[] = [];

  function applySnapshot(snapshot: QuerySnapshot<Document>): void {
    for (const { type, doc, oldIndex, newIndex } of snapshot.docChanges()) {
      if (type !== 'added') rows.splice(oldIndex, 1);
      if (type !== 'removed') rows.splice(newIndex, 0, doc.data());
    }
    deliver(snapshot.metadata, () => [...rows], listener);
  }

  return onSnapshot(query, OPTIONS, applySnapshot, listener.onError);
}
