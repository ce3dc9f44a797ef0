import { createPendingRequest, employee, manager, organization } from '@/test/fixtures/domain';

import { problemOf } from '../problems';
import { canCopyRequest, createForm, createRequestFormSchema, type RequestForm } from './draft';
import { SUBMITTED_STATUSES } from './request';

const schema = createRequestFormSchema({ organization, today: '2026-03-10' }, 'en-US');
const request = createPendingRequest();
const VALID_FORM = createForm(request, 'en-US');

test('optional amounts are parsed in their own currencies', () => {
  const form = { ...VALID_FORM, originalCurrency: 'JPY', originalAmount: '15,000', tax: '8.25' };
  expect(schema.parse(form)).toMatchObject({
    originalCurrency: 'JPY',
    originalAmountMinor: 15_000,
    taxMinor: 825,
  });
});

test('a blank original amount clears the original currency', () => {
  expect(schema.parse({ ...VALID_FORM, originalCurrency: 'EUR' })).toMatchObject({
    originalCurrency: null,
    originalAmountMinor: null,
  });
});

test.each<[Partial<RequestForm>, string, string]>([
  [{ tax: '1,2,3' }, 'tax', 'amountMalformed'],
  [{ tax: '100.01' }, 'tax', 'taxAboveAmount'],
  [
    { originalCurrency: 'JPY', originalAmount: '1500.5' },
    'originalAmount',
    'amountTooManyDecimals',
  ],
  [{ originalCurrency: 'USD', originalAmount: '5' }, 'originalCurrency', 'originalCurrencySame'],
])('%j is refused at %s with %s', (values, field, reason) => {
  const problems = schema.safeParse({ ...VALID_FORM, ...values }).error?.issues.map(problemOf);
  expect(problems?.[0]).toMatchObject({ field, reason });
});

test('an advance ignores invalid text in the hidden reimbursement fields', () => {
  const form = { ...VALID_FORM, type: 'advance', neededBy: '2026-03-20', tax: '1,2,3' };
  expect(schema.parse(form).taxMinor).toBeNull();
});

test('createForm formats every amount for the given locale', () => {
  const foreign = createPendingRequest({
    originalCurrency: 'KWD',
    originalAmountMinor: 30_750,
    taxMinor: 825,
  });
  expect(createForm(foreign, 'de-DE')).toMatchObject({
    amount: '100,00',
    originalAmount: '30,750',
    tax: '8,25',
  });
});

test('only a rejected or withdrawn request can be copied', () => {
  const copyable = SUBMITTED_STATUSES.filter((status) =>
    canCopyRequest(employee, { ...request, status }),
  );
  expect(copyable).toEqual(['rejected', 'withdrawn']);
});

test('only the submitter can copy a request', () => {
  expect(canCopyRequest(manager, { ...request, status: 'rejected' })).toBe(false);
});
