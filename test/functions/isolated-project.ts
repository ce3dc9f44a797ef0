import '../support/admin';

import { randomBytes } from 'node:crypto';

// Server modules imported after this one use a Firestore emulator project of their own. The
// Functions emulator does not watch it, so the test controls when each trigger runs.
process.env.GCLOUD_PROJECT = `demo-isolated-${randomBytes(4).toString('hex')}`;
