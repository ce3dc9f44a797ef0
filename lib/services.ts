import { type FirebaseApp, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth } from 'firebase/auth';
import { type Functions, getFunctions } from 'firebase/functions';

import { createHttpMediaStore } from './media/http-media-store';
import type { MediaStore } from './media/media-store';
import { persistence } from './session/persistence';
import type { Settings } from './settings';

/** All that the app reaches the outside world through. An entry point builds it and hands it in. */
export interface Services {
  settings: Settings;
  /** Firestore is `getFirestore(app)`. Creating it here would add it to the initial scripts. */
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
  mediaStoreFor(orgId: string): MediaStore;
}

export function createServices(settings: Settings): Services {
  const app = initializeApp(settings.firebase);
  const auth = initializeAuth(app, { persistence });
  return {
    settings,
    app,
    auth,
    functions: getFunctions(app),
    mediaStoreFor: (orgId) =>
      createHttpMediaStore({ functionsUrl: settings.functionsUrl, auth, orgId }),
  };
}
