import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
  GrpcStatus,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import { fromStored, toStored } from '@/domain/instants';
import type { Path } from '@/domain/paths';

const app = initializeApp();
export const auth = getAuth(app);
export const db = getFirestore(app);

/**
 * If contention aborts a transaction during a read, the SDK repeats the read in that closed
 * transaction and treats the resulting error as permanent. As `ABORTED`, it makes `update` run again.
 */
export function runTransaction<Result>(
  update: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(async (tx) => {
    try {
      return await update(tx);
    } catch (error) {
      if (!String(error).includes('Transaction is invalid or closed')) throw error;
      throw Object.assign(new Error('The transaction was aborted', { cause: error }), {
        code: GrpcStatus.ABORTED,
      });
    }
  });
}

export function collection<Document extends object>(
  path: Path<Document>,
): CollectionReference<Document> {
  return db.collection(path).withConverter<Document>({
    toFirestore: toStored,
    fromFirestore: (snapshot) => fromStored(snapshot.data()),
  });
}

export function doc<Document extends object>(
  path: Path<Document>,
  id: string,
): DocumentReference<Document> {
  return collection(path).doc(id);
}

export async function read<Document>(
  ref: DocumentReference<Document>,
  tx?: Transaction,
): Promise<Document | null> {
  return (await (tx ? tx.get(ref) : ref.get())).data() ?? null;
}

/** For a document whose absence would be our fault, never the caller's. */
export async function readExisting<Document>(
  ref: DocumentReference<Document>,
  tx?: Transaction,
): Promise<Document> {
  const document = await read(ref, tx);
  if (!document) throw new Error(`${ref.path} is missing`);
  return document;
}

/** Those of the documents that exist, in one round trip. */
export async function readMany<Document extends object>(
  path: Path<Document>,
  ids: string[],
  tx: Transaction,
): Promise<Document[]> {
  if (ids.length === 0) return [];
  const snapshots = await tx.getAll(...ids.map((id) => doc(path, id)));
  return snapshots.flatMap((snapshot) => snapshot.data() ?? []);
}

export async function find<Document>(
  query: Query<Document>,
  tx?: Transaction,
): Promise<Document[]> {
  return (await (tx ? tx.get(query) : query.get())).docs.map((snapshot) => snapshot.data());
}
