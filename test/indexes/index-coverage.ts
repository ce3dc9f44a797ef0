import { type CompositeIndex, type IndexField, isExemptField } from './index-file';

/**
 * Fields that multi-field queries compare only with `==` or `in`. The emulator reports an equality
 * filter and an ascending sort identically, so a field that is not listed counts as a sort.
 */
const EQUALITY_FIELDS: Record<string, string[]> = {
  fileChunks: ['uploadId', 'variant'],
  invites: ['managerEmail', 'operationId', 'orgId', 'usedBy'],
  members: ['active', 'managerId'],
  requests: [
    'category',
    'currentApproverIds',
    'hasOpenBalance',
    'id',
    'status',
    'submitterId',
    'type',
  ],
};

function formatField({ fieldPath, order, arrayConfig }: IndexField): string {
  return `${fieldPath} ${order ?? arrayConfig}`;
}

export function formatIndex({ collectionGroup, queryScope, fields }: CompositeIndex): string {
  return `${queryScope} ${collectionGroup}: ${fields.map(formatField).join(', ')}`;
}

/** Splits `fields` into the leading equality or array-contains filters and the sort order. */
function splitFields({ collectionGroup, fields }: CompositeIndex) {
  const isFilter = ({ fieldPath, order, arrayConfig }: IndexField) =>
    arrayConfig === 'CONTAINS' ||
    (order === 'ASCENDING' && EQUALITY_FIELDS[collectionGroup]?.includes(fieldPath));
  // Sort fields come last, so every field before a known filter is also a filter.
  const filterCount = fields.findLastIndex(isFilter) + 1;
  return {
    filters: fields.slice(0, filterCount).map(formatField),
    sortOrder: fields.slice(filterCount).map(formatField).join(', '),
  };
}

/**
 * Returns true if Firestore can run the query whose exact index is `required`. It merges indexes
 * that have the query's sort order and that together contain exactly the query's filters:
 * https://firebase.google.com/docs/firestore/query-data/index-overview#use_index_merging
 */
export function isCovered(required: CompositeIndex, declared: CompositeIndex[]): boolean {
  const { collectionGroup, queryScope, fields } = required;
  if (declared.some((index) => formatIndex(index) === formatIndex(required))) return true;

  const query = splitFields(required);
  // Automatic single-field indexes exist only for collection scope.
  if (query.sortOrder === '' && queryScope === 'COLLECTION') {
    return fields.every(({ fieldPath }) => !isExemptField(collectionGroup, fieldPath));
  }

  const mergedFilters = declared
    .filter((index) => index.collectionGroup === collectionGroup && index.queryScope === queryScope)
    .map(splitFields)
    .filter(({ sortOrder }) => sortOrder === query.sortOrder)
    .filter(({ filters }) => filters.every((filter) => query.filters.includes(filter)))
    .flatMap(({ filters }) => filters);
  return (
    mergedFilters.length > 0 && query.filters.every((filter) => mergedFilters.includes(filter))
  );
}
