import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { testStack } from '@/dev/stack/local-stacks';
import { setServerEnvironment } from '@/dev/stack/server-environment';
import { PROJECT_ID } from '@/dev/stack/stack';

setServerEnvironment(testStack);

const app = initializeApp({ projectId: PROJECT_ID }, 'tests');

/** The test emulators through the Admin SDK, which no security rule stops. */
export const adminDb = getFirestore(app);
export const adminAuth = getAuth(app);
