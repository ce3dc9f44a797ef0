import type { Query } from 'firebase-admin/firestore';

import { db } from './store';

const BATCH_SIZE = 400;

/** Deletes every document that matches `query`, in batches. Not atomic. */
export async function deleteDocuments<Document>(query: Query<Document>): Promise<void> {
  const { docs } = await query.select().limit(BATCH_SIZE).get();
  if (docs.length === 0) return;

  const batch = db.batch();
  for (const { ref } of docs) batch.delete(ref);
  await batch.commit();
  await deleteDocuments(query);
}
