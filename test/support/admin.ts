import '@/dev/functions/stay-local';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { testStack } from '@/dev/stack/local-stacks';
import { addressOf, PROJECT_ID, urlOf } from '@/dev/stack/stack';

// What the emulator gives a function, so that a test can also call server code directly.
process.env.GCLOUD_PROJECT = PROJECT_ID;
process.env.FIRESTORE_EMULATOR_HOST = addressOf(testStack, 'firestore');
process.env.FIREBASE_AUTH_EMULATOR_HOST = addressOf(testStack, 'auth');
process.env.WEB_URL = urlOf(testStack, 'web');

const app = initializeApp({ projectId: PROJECT_ID }, 'tests');

/** The test emulators through the Admin SDK, which no security rule stops. */
export const adminDb = getFirestore(app);
export const adminAuth = getAuth(app);
