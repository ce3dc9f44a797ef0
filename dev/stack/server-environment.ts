import '../functions/stay-local';
import { addressOf, PROJECT_ID, urlOf, type Stack } from './stack';

/** Points the Admin SDK in this process at `stack`. Call it before importing any server module. */
export function setServerEnvironment(stack: Stack): void {
  process.env.GCLOUD_PROJECT = PROJECT_ID;
  process.env.FIRESTORE_EMULATOR_HOST = addressOf(stack, 'firestore');
  process.env.FIREBASE_AUTH_EMULATOR_HOST = addressOf(stack, 'auth');
  process.env.WEB_URL = urlOf(stack, 'web');
}
