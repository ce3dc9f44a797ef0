import {
  collection,
  type CollectionReference,
  doc,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore';

import { fromStored, toStored } from '@/domain/instants';
import type { Path } from '@/domain/paths';

export function collectionAt<Document extends object>(
  firestore: Firestore,
  path: Path<Document>,
): CollectionReference<Document> {
  return collection(firestore, path).withConverter<Document>({
    toFirestore: toStored,
    fromFirestore: (snapshot) => fromStored(snapshot.data()),
  });
}

export function docAt<Document extends object>(
  firestore: Firestore,
  path: Path<Document>,
  id: string,
): DocumentReference<Document> {
  return doc(collectionAt(firestore, path), id);
}
