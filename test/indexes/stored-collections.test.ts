import { unique } from '@/domain/ids';
import { listDescendants } from '@/test/rules/support/update-times';
import { listCollectionsWithoutRow } from '@/test/rules/table/access-table';
import { adminDb } from '@/test/support/admin';

import { FIELD_OVERRIDES } from './index-file';

// Expired invites stay listed, and used ones stop an import from inviting an address twice.
const COLLECTIONS_WITHOUT_TTL = ['invites'];

/** Every collection in which the other suites left a document. */
let collectionIds: string[];
beforeAll(async () => {
  const documents = await listDescendants('');
  collectionIds = unique(documents.flatMap(({ name }) => name.split('/').at(-2) ?? []));
});
afterAll(() => adminDb.terminate());

async function hasExpiresAtField(collectionId: string): Promise<boolean> {
  const { docs } = await adminDb.collectionGroup(collectionId).select('expiresAt').limit(10).get();
  return docs.some((snapshot) => snapshot.get('expiresAt') !== undefined);
}

test('every stored collection has a row in the access table', () => {
  expect(listCollectionsWithoutRow(collectionIds)).toEqual([]);
});

test('every stored collection with an expiresAt field has a TTL policy', async () => {
  const actual: string[] = [];
  for (const id of collectionIds) {
    const hasTtl = FIELD_OVERRIDES.some(
      ({ collectionGroup, ttl }) => collectionGroup === id && ttl,
    );
    if (!hasTtl && (await hasExpiresAtField(id))) actual.push(id);
  }
  expect(actual).toEqual(COLLECTIONS_WITHOUT_TTL);
});
