import { closeConnections } from '@/dev/client/connections';

// An open Firestore connection would keep Jest from exiting.
afterAll(closeConnections);
