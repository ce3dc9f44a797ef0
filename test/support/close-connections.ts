import { deleteApp, getApps } from 'firebase/app';

// An open Firestore connection would keep Jest from exiting.
afterAll(() => Promise.all(getApps().map(deleteApp)));
