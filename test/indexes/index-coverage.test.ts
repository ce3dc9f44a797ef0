import { isCovered } from './index-coverage';
import type { CompositeIndex, IndexField } from './index-file';

const STATUS = { fieldPath: 'status', order: 'ASCENDING' };
const TYPE = { fieldPath: 'type', order: 'ASCENDING' };
const CATEGORY = { fieldPath: 'category', order: 'ASCENDING' };
const HAS_APPROVER = { fieldPath: 'currentApproverIds', arrayConfig: 'CONTAINS' };
const EQUALS_APPROVERS = { fieldPath: 'currentApproverIds', order: 'ASCENDING' };
const OLDEST_FIRST = { fieldPath: 'submittedAt', order: 'ASCENDING' };
const NEWEST_FIRST = { fieldPath: 'submittedAt', order: 'DESCENDING' };

function createIndex(...fields: IndexField[]): CompositeIndex {
  return { collectionGroup: 'requests', queryScope: 'COLLECTION', fields };
}

test('equality filters without a sort order need no composite index', () => {
  expect(isCovered(createIndex(HAS_APPROVER, STATUS), [])).toBe(true);
});

test('an unlisted field before an equality field is not a sort field', () => {
  expect(isCovered(createIndex({ fieldPath: 'merchant', order: 'ASCENDING' }, STATUS), [])).toBe(
    true,
  );
});

test('an equality filter with an ascending sort order needs a composite index', () => {
  expect(isCovered(createIndex(STATUS, OLDEST_FIRST), [])).toBe(false);
});

test('two sort fields without a filter need a composite index', () => {
  const required = createIndex({ fieldPath: 'approvedAt', order: 'ASCENDING' }, OLDEST_FIRST);
  expect(isCovered(required, [])).toBe(false);
});

test('the order of the equality fields in an index does not matter', () => {
  const declared = [createIndex(TYPE, STATUS, NEWEST_FIRST)];
  expect(isCovered(createIndex(STATUS, TYPE, NEWEST_FIRST), declared)).toBe(true);
});

test('indexes with the same sort order are merged', () => {
  const declared = [createIndex(STATUS, NEWEST_FIRST), createIndex(HAS_APPROVER, NEWEST_FIRST)];
  expect(isCovered(createIndex(HAS_APPROVER, STATUS, NEWEST_FIRST), declared)).toBe(true);
});

test.each([
  ['the opposite sort direction', createIndex(TYPE, OLDEST_FIRST)],
  ['a filter that the query lacks', createIndex(CATEGORY, TYPE, NEWEST_FIRST)],
  ['another collection', { ...createIndex(TYPE, NEWEST_FIRST), collectionGroup: 'payouts' }],
])('an index with %s is not merged', (_description, index) => {
  const declared = [createIndex(STATUS, NEWEST_FIRST), index];
  expect(isCovered(createIndex(STATUS, TYPE, NEWEST_FIRST), declared)).toBe(false);
});

test('an array-contains index does not cover an equality filter on the same field', () => {
  const declared = [createIndex(HAS_APPROVER, OLDEST_FIRST)];
  expect(isCovered(createIndex(EQUALS_APPROVERS, OLDEST_FIRST), declared)).toBe(false);
});
