import { getReceiptTotalMinor } from './reading';

function createAttachment(totalMinor: number | null, currency = 'USD') {
  return { reading: { currency, totalMinor, taxMinor: null, date: null, merchant: null } };
}

test('sums the totals of all attachments', () => {
  expect(getReceiptTotalMinor([createAttachment(1250), createAttachment(300)], 'USD')).toBe(1550);
});

test('returns null for no attachments', () => {
  expect(getReceiptTotalMinor([], 'USD')).toBeNull();
});

test.each([
  ['has no reading', {}],
  ['has no total', createAttachment(null)],
  ['is in another currency', createAttachment(300, 'EUR')],
])('returns null if one attachment %s', (_title, attachment) => {
  expect(getReceiptTotalMinor([createAttachment(1250), attachment], 'USD')).toBeNull();
});
