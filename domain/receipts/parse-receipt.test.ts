import fc from 'fast-check';

import { createTextBoxes } from '@/test/fixtures/receipt-layout';
import { SAMPLE_RECEIPTS } from '@/test/fixtures/receipts';

import type { ReadingContext } from './context';
import { parseReceipt } from './parse-receipt';

const CONTEXT: ReadingContext = { currency: 'USD', locale: 'en-US', today: '2026-12-15' };

/** In `text`, " / " separates rows and "|" separates columns. */
function parseText(text: string, context?: Partial<ReadingContext>) {
  return parseReceipt(createTextBoxes(text.replaceAll(' / ', '\n')), { ...CONTEXT, ...context });
}

describe.each(Object.entries(SAMPLE_RECEIPTS))('%s', (_name, { text, expected }) => {
  test.each(['USD', 'EUR', 'INR'])('is read the same for an organization in %s', (currency) => {
    expect(parseText(text, { currency })).toEqual(expected);
  });
});

describe('total', () => {
  test('pairs labels with a column of amounts that curled paper has shifted', () => {
    const boxes = createTextBoxes('Subtotal | 17.00 \n Tax | 1.45 \n Total | 18.45');
    const shiftedBoxes = boxes.map((box) =>
      /\d/.test(box.text) ? { ...box, y: box.y + 24 } : box,
    );
    expect(parseReceipt(shiftedBoxes, CONTEXT).totalMinor).toBe(1845);
  });

  test.each([
    ['cash less change', 'Lunch | 12.40 / ~~~ | 12.40 / Cash | 20.00 / Change | 7.60', 1240],
    ['subtotal plus tax', 'Subtotal | 10.00 / Tax | 0.80 / ~~~ | 10.80', 1080],
    ['cash rounding', 'Total | 26.82 / Rounding | -0.02 / Total | 26.80', 2680],
    ['a discount', 'Total | 50.00 / Discount | -5.00 / Total | 45.00', 4500],
    ['a tip', 'Total | 45.00 / Tip | 9.00 / Total | 54.00', 5400],
    ['a tip that only the payment includes', 'Total | 45.00 / Tip | 9.00 / Visa | 54.00', 5400],
    [
      'a tip after the payment',
      'Subtotal | 40.00 / Tax | 5.00 / Total | 45.00 / Visa | 45.00 / Tip | 9.00 / Total | 54.00',
      5400,
    ],
    ['an empty tip line', 'Amount | $45.00 / Tip | ______ / Total | ______', 4500],
    [
      'suggested tips',
      'Total | 50.00 / 15% | Tip 7.50 | Total 57.50 / 20% | Tip 10.00 | Total 60.00',
      5000,
    ],
    [
      'a tip equal to a suggestion',
      'Subtotal | 50.00 / Tip (20%) | 10.00 / Total | 60.00 / 18% | 9.00 / 20% | 10.00',
      6000,
    ],
    [
      'an item named like a label',
      'Colgate Total | 4.99 / Gift card | 25.00 / Subtotal | 29.99 / Tax | 0.40 / Total | 30.39',
      3039,
    ],
    ['an item named like a payment', 'Metro card | 20.00 / Water | 2.00 / Total | 22.00', 2200],
    ['a split payment', 'Total | 60.00 / Visa | 30.00 / Mastercard | 30.00', 6000],
    ['a paid invoice', 'Total | 80.00 / Paid | 80.00 / Amount due | 0.00', 8000],
    [
      'a total above its breakdown',
      'Total | $24.10 / Trip fare | $18.00 / Subtotal | $18.00 / Booking fee | $3.10 / Tip | $3.00',
      2410,
    ],
    ['an item count', 'Total items | 3 / Total | 9.00 / Tax | 0.50', 900],
    ['two labels on one row', 'Total | 16.80 / Cash 20.00 | Change 3.20', 1680],
    ['an amount below its label', 'Amount due / $310.00', 31_000],
    ['a garbled label', 'Tatal Amount Payabie | 8.50', 850],
    ['a dropped decimal point', 'Tea | 12.00 / Total | 1200 / Cash | 50.00 / Change | 38.00', 1200],
    ['a note on included tax', 'Total | 7.50 / Total incl. tax 6% | 0.42', 750],
    ['the last digits of a card', 'Fare | 23.25 / Total | 23.25 / VISA 1234', 2325],
    ['whole units', 'Fare | 45 / Total | 45', 4500],
  ])('handles %s', (_title, text, expected) => {
    expect(parseText(text).totalMinor).toBe(expected);
  });

  test.each([
    ['JPY', '合計 | ¥1,280', 1280],
    ['KWD', 'Total | KWD 12.750', 12_750],
    ['IDR', 'Total | Rp 125.000', 12_500_000],
    ['CHF', "Total CHF | 1'250.50", 125_050],
    ['EUR', 'Total | 45,- €', 4500],
    ['SEK', 'Att betala | 1 250,00 kr', 125_000],
  ])('parses an amount in %s', (currency, text, expected) => {
    expect(parseText(text, { currency }).totalMinor).toBe(expected);
  });

  test.each([
    ['unlabelled amounts', 'Soup | 8.50 / Bread | 2.00'],
    ['a subtotal alone', 'Subtotal | 10.00 / Tax | 0.80'],
    ['two conflicting totals', 'Total | 18.00 / Total | 73.00'],
    ['a symbol read as a digit', 'Subtotal | 400.00 / Tax | 72.00 / Total | 7472.00'],
    ['a tip without a final total', 'Total | 45.00 / Tip | 9.00 / Total | ~~~'],
    ['a misread digit', 'Subtotal | 17.00 / Tax | 1.45 / Total | 13.45'],
    ['a refund', 'Total | -25.00'],
    ['an amount above the limit', 'Total | 99,999,999,999.00'],
  ])('is null for %s', (_title, text) => {
    expect(parseText(text).totalMinor).toBeNull();
  });
});

describe('tax', () => {
  test('does not count a printed sum of taxes twice', () => {
    expect(
      parseText(
        'Subtotal | 100.00 / State tax | 6.00 / City tax | 2.00 / Total tax | 8.00 / Total | 108.00',
      ).taxMinor,
    ).toBe(800);
  });

  test('does not double a single tax that is repeated as the sum', () => {
    expect(
      parseText('Subtotal | 100.00 / Sales tax | 6.00 / Total tax | 6.00 / Total | 106.00')
        .taxMinor,
    ).toBe(600);
  });

  test('is null if only a rate is printed', () => {
    expect(parseText('Total | 12.00 / Includes VAT 20%').taxMinor).toBeNull();
  });
});

describe('currency', () => {
  test.each([
    ['no evidence', 'KES', 'Total | 12.00', 'KES'],
    ['a code', 'USD', 'Total | CHF 12.00', 'CHF'],
    ['a dollar sign at home', 'CAD', 'Total | $12.00', 'CAD'],
    ['a Canadian address', 'USD', 'Toronto, ON M5V 2T6 / Total | $12.00', 'CAD'],
    ['a Mexican tax number', 'USD', 'RFC: ABC010203XY1 / IVA | $16.00 / Total | $116.00', 'MXN'],
    ['rupees at home', 'INR', 'Total | Rs. 450.00', 'INR'],
    ['a dollar sign abroad', 'EUR', 'Total | $12.00', null],
    ['rupees abroad', 'USD', 'Total | Rs. 450.00', null],
    ['yen or yuan abroad', 'USD', '合計 | ¥1,280', null],
    ['crowns abroad', 'EUR', 'Total | 120,00 kr', null],
    ['decimal commas abroad', 'USD', 'Tea | 12,00 / Total | 12,00', null],
    ['a conversion', 'USD', 'Total | EUR 100.00 / Card amount | USD 108.00', null],
  ])('given %s and an organization in %s', (_title, currency, text, expected) => {
    expect(parseText(text, { currency }).currency).toBe(expected);
  });

  test('a total in an unknown currency is withheld', () => {
    expect(parseText('Total | $12.00', { currency: 'EUR' }).totalMinor).toBeNull();
  });
});

describe('date', () => {
  test.each([
    '2026-03-04',
    '03/04/26',
    '4 Mar 2026',
    'March 4th, 2026',
    '4. März 2026',
    '4 de marzo de 2026',
    '03/04/2615:17',
    'Date:04-MAR-26',
    "Mar04'26",
  ])('parses %s', (text) => {
    expect(parseText(text).date).toBe('2026-03-04');
  });

  test('a domestic receipt follows the locale', () => {
    expect(parseText('03/04/2026', { currency: 'GBP', locale: 'en-GB' }).date).toBe('2026-04-03');
  });

  test('a foreign receipt follows its country', () => {
    expect(parseText('03/04/2026 / Total | €9.00').date).toBe('2026-04-03');
  });

  test('prefers the invoice date to the order date', () => {
    expect(parseText('Order date: 2026-03-01 / Invoice date: 2026-03-04').date).toBe('2026-03-04');
  });

  test.each([
    ['a due date', 'Due date: 2026-03-04'],
    ['a future date', '2026-12-16'],
    ['an impossible date', '30/02/2026'],
    ['a phone number', 'Tel 01.02.03.04.05'],
  ])('is null for %s', (_title, text) => {
    expect(parseText(text).date).toBeNull();
  });
});

describe('merchant', () => {
  test.each([
    ['the largest text', 'Fresh every day / # Birch Bakery / 4 Mill Road', 'Birch Bakery'],
    ['a legal name', '# Birch / Birch Foods Ltd (0123456)', 'Birch Foods Ltd'],
    ['a name that wraps', 'Birch Bakery / Pvt. Ltd.', 'Birch Bakery Pvt. Ltd.'],
    ['a name in a greeting', 'Welcome to Birch Bakery #204', 'Birch Bakery'],
    ['a name below a title', '# TAX INVOICE / Birch Bakery', 'Birch Bakery'],
  ])('selects %s', (_title, text, expected) => {
    expect(parseText(text).merchant).toBe(expected);
  });

  test('is not the customer', () => {
    expect(parseText('# INVOICE / Bill to / Acme Inc.').merchant).toBeNull();
  });
});

test('arbitrary text yields no total or a positive integer', () => {
  const token = fc.oneof(
    fc.string(),
    fc.constantFrom('Total', 'Tax', 'Cash', 'Change', '|', '/', '1,250.00', '0.00', '9', '€'),
  );
  fc.assert(
    fc.property(fc.array(token, { maxLength: 40 }), (tokens) => {
      const { totalMinor } = parseText(tokens.join(' '));
      return totalMinor === null || (Number.isSafeInteger(totalMinor) && totalMinor > 0);
    }),
  );
});
