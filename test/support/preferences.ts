import type { Person } from '@/dev/client/person';
import { paths } from '@/domain/paths';

import { adminDb } from './admin';

/**
 * Call before a test saves a preference. With the emulator, a client that syncs while a document is
 * being created can keep it cached as missing until its next update.
 */
export async function createEmptyPreferences({ id }: Person): Promise<void> {
  await adminDb.collection(paths.preferences()).doc(id).create({});
}
