import type { ReceiptReading } from '../receipts/reading';
import type { RequestForm } from './draft';
import {
  applySuggestions,
  getMerchantKey,
  getOfferedSumMinor,
  pickValues,
  type Receipt,
  SUGGESTED_FIELDS,
  type SuggestionInput,
  suggestValues,
} from './suggestions';

const BLANK_FORM: RequestForm = {
  type: 'reimbursement',
  title: '',
  category: 'other',
  amount: '',
  expenseDate: '2026-03-10',
  neededBy: '',
  description: '',
  attachmentIds: [],
  advanceId: '',
  originalAmount: '',
  originalCurrency: '',
  tax: '',
  merchant: '',
};

function createReceipt(values: Partial<ReceiptReading>): Receipt {
  return {
    reading: {
      currency: null,
      totalMinor: null,
      taxMinor: null,
      date: null,
      merchant: null,
      ...values,
    },
  };
}

const CAFE = createReceipt({
  currency: 'USD',
  totalMinor: 1845,
  taxMinor: 145,
  date: '2026-03-04',
  merchant: 'Juniper Café',
});
const MARKET = createReceipt({
  currency: 'USD',
  totalMinor: 2945,
  taxMinor: 97,
  merchant: 'Market',
});
const EURO_INVOICE = createReceipt({ currency: 'EUR', totalMinor: 4780, taxMinor: 763 });

function createInput(receipts: Receipt[], typed: Partial<RequestForm> = {}): SuggestionInput {
  const untouchedDefaults = pickValues(BLANK_FORM, (field) => !(field in typed));
  return {
    form: { ...BLANK_FORM, ...typed },
    untouchedDefaults,
    receipts,
    currency: 'USD',
    locale: 'en-US',
  };
}

describe('suggestValues', () => {
  test('suggests every value of a readable receipt', () => {
    expect(suggestValues(createInput([{ ...CAFE, lastCategory: 'meals' }]))).toEqual({
      amount: '18.45',
      tax: '1.45',
      expenseDate: '2026-03-04',
      title: 'Juniper Café',
      category: 'meals',
      merchant: 'junipercafe',
    });
  });

  test('suggests nothing for an unread or unreadable file', () => {
    expect(suggestValues(createInput([{}, createReceipt({})]))).toEqual({});
  });

  test('omits the values that were not read', () => {
    expect(suggestValues(createInput([createReceipt({ date: '2026-03-01' })]))).toEqual({
      expenseDate: '2026-03-01',
    });
  });

  test.each(SUGGESTED_FIELDS)('does not suggest %s after the user cleared it', (field) => {
    const receipt = field.startsWith('original')
      ? EURO_INVOICE
      : { ...CAFE, lastCategory: 'meals' };
    expect(suggestValues(createInput([receipt]))).toHaveProperty(field);
    expect(suggestValues(createInput([receipt], { [field]: '' }))).not.toHaveProperty(field);
  });

  test('puts a foreign total in originalAmount, not in amount or tax', () => {
    expect(suggestValues(createInput([EURO_INVOICE]))).toEqual({
      originalAmount: '47.80',
      originalCurrency: 'EUR',
    });
  });

  test('does not pair a foreign total with a different currency chosen by the user', () => {
    expect(suggestValues(createInput([EURO_INVOICE], { originalCurrency: 'GBP' }))).toEqual({});
  });

  test('formats amounts for the locale', () => {
    expect(suggestValues({ ...createInput([CAFE]), locale: 'de-DE' }).amount).toBe('18,45');
  });

  test('takes all values from the first receipt that has a total', () => {
    const receipts = [createReceipt({ merchant: 'Cover page' }), MARKET, CAFE];
    expect(suggestValues(createInput(receipts))).toEqual({
      amount: '29.45',
      tax: '0.97',
      title: 'Market',
      merchant: 'market',
    });
  });

  test.each([
    { amount: '18.45', expected: '1.45' },
    { amount: '47.90', expected: '2.42' },
    { amount: '10.00', expected: undefined },
  ])('suggests tax $expected for a typed amount of $amount', ({ amount, expected }) => {
    expect(suggestValues(createInput([CAFE, MARKET], { amount })).tax).toBe(expected);
  });

  test('suggests no tax for a sum if one receipt’s tax is unknown', () => {
    const receipts = [CAFE, createReceipt({ currency: 'USD', totalMinor: 1000 })];
    expect(suggestValues(createInput(receipts, { amount: '28.45' })).tax).toBeUndefined();
  });
});

describe('applySuggestions', () => {
  test('keeps typed values and fills the others', () => {
    expect(applySuggestions(createInput([CAFE], { amount: '5' }))).toMatchObject({
      amount: '5',
      title: 'Juniper Café',
    });
  });

  test('restores the defaults when the receipt is removed', () => {
    const form = applySuggestions(createInput([CAFE]));
    expect(applySuggestions({ ...createInput([]), form })).toEqual(BLANK_FORM);
  });
});

describe('getOfferedSumMinor', () => {
  test('returns the sum of several receipts', () => {
    expect(getOfferedSumMinor(createInput([CAFE, MARKET], { amount: '18.45' }))).toBe(4790);
  });

  test.each([
    { name: 'there is one receipt', receipts: [CAFE], amount: '' },
    { name: 'the amount equals the sum', receipts: [CAFE, MARKET], amount: '47.9' },
    { name: 'a receipt is foreign', receipts: [CAFE, EURO_INVOICE], amount: '' },
    { name: 'a receipt is unread', receipts: [CAFE, MARKET, {}], amount: '' },
  ])('returns null if $name', ({ receipts, amount }) => {
    expect(getOfferedSumMinor(createInput(receipts, { amount }))).toBeNull();
  });
});

test('getMerchantKey ignores case, accents, spaces and punctuation', () => {
  expect(getMerchantKey('JUNIPERCAFE, INC.')).toBe(getMerchantKey('Juniper Café Inc'));
});
