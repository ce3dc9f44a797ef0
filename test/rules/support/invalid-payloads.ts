import fc from 'fast-check';

export interface InvalidPayload {
  /** For example, "input.fields.title: a huge string". */
  description: string;
  payload: unknown;
}

const HUGE_STRING = 'x'.repeat(100_000);
const ID_PATH_PATTERN = /(\bid|Ids?|\bcode|storagePath)(\.\d+)?$/;

const INVALID_CONTAINERS = { 'a nested array': [[1]], 'an unknown object': { length: 1 } };

const INVALID_IDS = {
  'an id with slashes': 'a/b/c',
  'a relative path': '../members',
  'a reserved id': '__id__',
  'an empty id': '',
};

const INVALID_NUMBERS = {
  'a fraction': 1.5,
  'an unsafe integer': 2 ** 53,
  'a large negative integer': -1e15,
  'a numeric string': '12',
};

function getInvalidValues(valid: unknown, path: string): Record<string, unknown> {
  if (valid === null) return { 'a boolean': true, 'a huge string': HUGE_STRING };
  if (typeof valid === 'number') return INVALID_NUMBERS;
  if (typeof valid === 'string') {
    const invalidIds = ID_PATH_PATTERN.test(path) ? INVALID_IDS : {};
    return { 'a number': 7, 'a huge string': HUGE_STRING, ...invalidIds };
  }
  if (typeof valid === 'boolean' || Array.isArray(valid)) return { 'a string': 'true', null: null };
  return { 'a string': 'text', 'an extra key': { ...valid, status: 'paid' } };
}

/** Returns copies of `valid` that each have one invalid value, for every path in `valid`. */
export function mutatePayload(valid: unknown, path = 'input'): InvalidPayload[] {
  const invalidValues = { ...INVALID_CONTAINERS, ...getInvalidValues(valid, path) };
  const mutations: InvalidPayload[] = Object.entries(invalidValues).map(([kind, payload]) => ({
    description: `${path}: ${kind}`,
    payload,
  }));
  if (typeof valid !== 'object' || valid === null) return mutations;

  for (const [key, child] of Object.entries(valid)) {
    for (const { description, payload } of mutatePayload(child, `${path}.${key}`)) {
      const copy = Array.isArray(valid)
        ? valid.with(Number(key), payload)
        : { ...valid, [key]: payload };
      mutations.push({ description, payload: copy });
    }
  }
  return mutations;
}

const jsonObjectArbitrary = fc.dictionary(fc.string({ minLength: 1 }), fc.jsonValue(), {
  minKeys: 1,
  noNullPrototype: true,
});

/** Seeded random JSON that matches no schema. */
export const RANDOM_PAYLOADS: InvalidPayload[] = [
  null,
  ...fc.sample(jsonObjectArbitrary, { seed: 4, numRuns: 4 }),
].map((payload) => ({ description: JSON.stringify(payload), payload }));
