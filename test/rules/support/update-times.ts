import { testStack } from '@/dev/stack/local-stacks';
import { PROJECT_ID, urlOf } from '@/dev/stack/stack';
import { paths } from '@/domain/paths';
import { adminDb } from '@/test/support/admin';

import { ALL_ACTORS } from './actors';
import type { Fixture } from './fixture';

const DOCUMENTS_ROOT = `projects/${PROJECT_ID}/databases/(default)/documents`;

interface DocumentMetadata {
  name: string;
  updateTime: string;
}

/** Lists the documents of every collection below `parentPath`, which is '' or starts with '/'. */
export async function listDescendants(parentPath: string): Promise<DocumentMetadata[]> {
  // The REST API has a query across all collections. The Admin SDK does not expose it.
  const url = `${urlOf(testStack, 'firestore')}/v1/${DOCUMENTS_ROOT}${parentPath}:runQuery`;
  const structuredQuery = {
    from: [{ allDescendants: true }],
    select: { fields: [{ fieldPath: '__name__' }] },
  };
  const response = await fetch(url, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ structuredQuery }),
  });
  if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);

  const results = (await response.json()) as { document?: DocumentMetadata }[];
  const documents = results.flatMap(({ document }) => document ?? []);
  if (documents.length === 0) throw new Error(`parentPath "${parentPath}" has no descendants`);
  return documents;
}

/** Maps the path of each document of the fixture's organization and users to its update time. */
export async function readUpdateTimes(fixture: Fixture): Promise<Record<string, unknown>> {
  const organizationRef = adminDb.collection(paths.organizations()).doc(fixture.orgId);
  const userRefs = ALL_ACTORS.map((name) => adminDb.doc(`${paths.users()}/${fixture[name].id}`));
  const [descendants, invites, rootDocuments] = await Promise.all([
    listDescendants(`/${organizationRef.path}`),
    adminDb.collection(paths.invites()).where('orgId', '==', fixture.orgId).get(),
    adminDb.getAll(organizationRef, ...userRefs),
  ]);
  return Object.fromEntries([
    ...descendants.map(({ name, updateTime }) => [name, updateTime]),
    ...[...invites.docs, ...rootDocuments].map(({ ref, updateTime }) => [ref.path, updateTime]),
  ]);
}
