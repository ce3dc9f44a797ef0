import { onCall } from 'firebase-functions/https';
import { db } from '@/functions/src/store';

/** The baseline that `npm run bench` compares a review with. */
export const writeOneDocument = onCall(async () => {
  await db.collection('benchmarkWrites').add({ at: new Date() });
});
