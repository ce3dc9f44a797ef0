import { testStack } from '@/dev/stack/local-stacks';
import { PROJECT_ID, urlOf } from '@/dev/stack/stack';

import { formatIndex, isCovered } from './index-coverage';
import { type CompositeIndex, DECLARED_INDEXES } from './index-file';

interface IndexUsage {
  reports?: { index: Omit<CompositeIndex, 'collectionGroup'> & { name: string } }[];
}

/** Returns the exact index of every multi-field query that the emulator has run since it started. */
async function fetchRequiredIndexes(): Promise<CompositeIndex[]> {
  const endpoint = `${urlOf(testStack, 'firestore')}/emulator/v1/projects/${PROJECT_ID}:indexUsage`;
  const response = await fetch(`${endpoint}?database=projects/${PROJECT_ID}/databases/(default)`);
  if (!response.ok) throw new Error(`GET ${endpoint} returned status ${response.status}`);

  const { reports = [] } = (await response.json()) as IndexUsage;
  // The endpoint is undocumented, so an empty report must not pass as "no index is required".
  if (reports.length === 0) throw new Error('indexUsage is empty: run test/rules before this test');
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: /collectionGroups\/([^/]+)/.exec(name)?.[1] ?? name,
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

test('firestore.indexes.json covers every query that the preceding tests ran', async () => {
  const requiredIndexes = await fetchRequiredIndexes();

  const missingIndexes = requiredIndexes.filter((index) => !isCovered(index, DECLARED_INDEXES));
  expect(missingIndexes.map(formatIndex)).toEqual([]);
});
