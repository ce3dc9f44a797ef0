import { onlineManager } from '@tanstack/react-query';
import {
  type Firestore,
  FirestoreError,
  getDocsFromServer,
  query,
  type Query,
  type QueryDocumentSnapshot,
  startAfter,
} from 'firebase/firestore';

import { MAX_IN_VALUES, splitIntoBatches } from '@/domain/batches';
import { refuse } from '@/domain/problems';

import { type ListSpec, buildQuery } from './live';

const FETCH_PAGE_SIZE = 1000;

async function fetchSnapshots<Row>(rowQuery: Query<Row>): Promise<QueryDocumentSnapshot<Row>[]> {
  if (!onlineManager.isOnline()) refuse('offline');
  try {
    return (await getDocsFromServer(rowQuery)).docs;
  } catch (error) {
    if (error instanceof FirestoreError && error.code === 'unavailable') refuse('unreachable');
    throw error;
  }
}

/** Reads `spec` once from the server, never from the cache. */
export async function fetchRows<Row extends object>(
  firestore: Firestore,
  spec: ListSpec<Row>,
): Promise<Row[]> {
  const snapshots = await fetchSnapshots(buildQuery(firestore, spec));
  return snapshots.map((snapshot) => snapshot.data());
}

/** Reads the rows of `spec` whose `field` is in `values`, which may have any length. */
export async function fetchRowsByField<Row extends object>(
  firestore: Firestore,
  spec: ListSpec<Row>,
  field: keyof Row & string,
  values: string[],
): Promise<Row[]> {
  const results = await Promise.all(
    splitIntoBatches(values, MAX_IN_VALUES).map((batch) =>
      fetchRows(firestore, { ...spec, where: [...(spec.where ?? []), [field, 'in', batch]] }),
    ),
  );
  return results.flat();
}

/** Reads `spec` in pages. `spec.orderBy` must be immutable, so that no row crosses the cursor. */
export async function fetchAllRows<Row extends object>(
  firestore: Firestore,
  spec: ListSpec<Row>,
): Promise<Row[]> {
  const firstPage = buildQuery(firestore, { ...spec, limit: FETCH_PAGE_SIZE });
  const rows: Row[] = [];
  let cursor: QueryDocumentSnapshot<Row> | undefined;
  do {
    const snapshots = await fetchSnapshots(
      cursor ? query(firstPage, startAfter(cursor)) : firstPage,
    );
    rows.push(...snapshots.map((snapshot) => snapshot.data()));
    cursor = snapshots[FETCH_PAGE_SIZE - 1];
  } while (cursor);
  return rows;
}
