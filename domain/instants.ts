type Fields = Record<string, unknown>;

// The domain holds instants as numbers and Firestore as timestamps. They are the top-level
// fields named `at` or ending in `At`.
function mapInstants(document: object, convert: (instant: unknown) => unknown): Fields {
  return Object.fromEntries(
    Object.entries(document).map(([key, value]: [string, unknown]) => [
      key,
      /^at$|At$/.test(key) ? convert(value) : value,
    ]),
  );
}

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

export function toStored(document: object): Fields {
  return mapInstants(document, (value) => (typeof value === 'number' ? new Date(value) : value));
}

export function fromStored<Document>(stored: Fields): Document {
  return mapInstants(stored, (value) =>
    isTimestamp(value) ? value.toMillis() : value,
  ) as Document;
}
