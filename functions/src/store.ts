import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import { fromStored, toStored } from '@/domain/instants';
import type { Path } from '@/domain/paths';

const app = initializeApp();
export const auth = getAuth(app);
export const db = getFirestore(app);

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
