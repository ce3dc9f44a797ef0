import indexFile from '@/firestore.indexes.json';

export interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

interface FieldOverride {
  collectionGroup: string;
  fieldPath: string;
  ttl?: boolean;
  indexes: unknown[];
}

export const DECLARED_INDEXES: CompositeIndex[] = indexFile.indexes;
export const FIELD_OVERRIDES: FieldOverride[] = indexFile.fieldOverrides;

/** Returns true if firestore.indexes.json disables the single-field indexes of `fieldPath`. */
export function isExemptField(collectionGroup: string, fieldPath: string): boolean {
  return FIELD_OVERRIDES.some(
    (override) =>
      override.collectionGroup === collectionGroup &&
      override.fieldPath === fieldPath &&
      override.indexes.length === 0,
  );
}
