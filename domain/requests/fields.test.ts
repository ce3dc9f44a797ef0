import { dayAt } from '../days';
import { DEFAULT_CATEGORIES } from '../organization/organization';
import { createRequestFormSchema } from './draft';
import { listFieldProblems, fieldsSchema } from './fields';

const archived = { id: 'fax', name: 'Fax', ledgerCode: '', archived: true };
const organization = { id: 'acme', currency: 'USD', categories: [...DEFAULT_CATEGORIES, archived] };
const claim = {
  type: 'reimbursement',
  title: 'Taxi',
  category: 'travel',
  amountMinor: 4780,
  expenseDate: '2026-03-01',
  neededBy: null,
  description: '',
  attachmentIds: ['receipt'],
};
const advance = { type: 'advance', neededBy: '2026-03-01', attachmentIds: [] };

function listReasons(changes, context) {
  const fields = fieldsSchema.parse({ ...claim, ...changes });
  return listFieldProblems(fields, { organization, today: '2026-03-01', ...context }).map(
    ({ field, reason }) => `${field}: ${reason}`,
  );
}

test.each([
  [{}, []],
  [advance, []],
  [{ title: '🚕'.repeat(80), description: 'x'.repeat(1000), amountMinor: 1_000_000_000 }, []],
  [{ title: ' ab ' }, ['title: titleLength']],
  [{ title: 'x'.repeat(81) }, ['title: titleLength']],
  [{ description: 'x'.repeat(1001) }, ['description: textTooLong']],
  [{ amountMinor: 0 }, ['amount: amountNotPositive']],
  [{ amountMinor: 1_000_000_001 }, ['amount: amountTooLarge']],
  [{ category: 'yachts' }, ['category: categoryMissing']],
  [{ category: 'fax' }, ['category: categoryArchived']],
  [{ expenseDate: null }, ['expenseDate: dateMissing']],
  [{ expenseDate: '2026-03-02' }, ['expenseDate: dateInFuture']],
  [{ ...advance, neededBy: '2026-02-28' }, ['neededBy: dateInPast']],
  [{ attachmentIds: [] }, ['attachmentIds: receiptMissing']],
  [{ attachmentIds: [...'abcdefghijk'] }, ['attachmentIds: tooManyFiles']],
])('field rule %#', (changes, expected) => {
  expect(listReasons(changes)).toEqual(expected);
});

test('today is accepted at 00:30 in Kolkata and at 22:00 in Los Angeles', () => {
  expect(listReasons({}, { today: dayAt(Date.parse('2026-03-01T00:30+05:30'), 330) })).toEqual([]);
  expect(
    listReasons(advance, { today: dayAt(Date.parse('2026-03-01T22:00-08:00'), -480) }),
  ).toEqual([]);
});

test('a resubmit keeps its type, and may keep a date or category that has since lapsed', () => {
  const lapsed = { ...advance, neededBy: '2026-02-20', category: 'fax' };
  const previous = { ...claim, ...lapsed, stages: [], stageIndex: 0 };
  expect(listReasons(lapsed, { previous })).toEqual([]);
  expect(listReasons({ ...lapsed, neededBy: '2026-02-21' }, { previous })).toEqual([
    'neededBy: dateInPast',
  ]);
  expect(listReasons({}, { previous })).toEqual(['type: typeFixed']);
});

test('an empty form shows all its problems together', () => {
  const form = {
    type: 'reimbursement',
    title: '',
    category: '',
    amount: '',
    expenseDate: '',
    neededBy: '',
    description: '',
    attachmentIds: [],
    advanceId: '',
    originalAmount: '',
    originalCurrency: '',
    tax: '',
    merchant: '',
  };
  const { error } = createRequestFormSchema(
    { organization, today: '2026-03-01' },
    'en-US',
  ).safeParse(form);
  expect(error.issues.map(({ path }) => path[0])).toEqual([
    'attachmentIds',
    'amount',
    'title',
    'category',
    'expenseDate',
  ]);
});
