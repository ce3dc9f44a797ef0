import {
  collection,
  type CollectionReference,
  doc,
  type DocumentReference,
  type Firestore,
  getFirestore,
} from 'firebase/firestore';

import { useServices } from '@/contexts/services';
import { fromStored, toStored } from '@/domain/instants';
import type { Path } from '@/domain/paths';

export function useFirestore(): Firestore {
  return getFirestore(useServices().app);
}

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
