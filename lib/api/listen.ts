import {
  type DocumentReference,
  onSnapshot,
  type Query,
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

export function listenToQuery<Document>(
  query: Query<Document>,
  listener: Listener<Document[]>,
): Unsubscribe {
  return onSnapshot(
    query,
    OPTIONS,
    (snapshot) =>
      deliver(snapshot.metadata, () => snapshot.docs.map((row) => row.data()), listener),
    listener.onError,
  );
}
