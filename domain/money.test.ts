import fc from 'fast-check';

import { CURRENCIES, isCurrency, minorDigits } from './currencies';
import { formatAmount, maxAmountMinor, parseAmount, plainAmount, typedAmount } from './money';

const LOCALES = [
  'en-US',
  'en-IN',
  'de-DE',
  'de-CH',
  'fr-FR',
  'id-ID',
  'es-ES',
  'ja-JP',
  'ar-EG',
  'bn-BD',
];

describe('parseAmount', () => {
  describe.each(LOCALES)('in %s', (locale) => {
    test('reads what has only one reading', () => {
      const cases = [
        ['EUR', '47,80', 4780],
        ['EUR', '47.8', 4780],
        ['EUR', '1.234,56 €', 123456],
        ['EUR', '1\u202f234,56\u00a0EUR', 123456],
        ['EUR', '20,-', 2000],
        ['USD', ' $1,250.00 ', 125000],
        ['USD', 'US$ 5', 500],
        ['USD', 'usd5.', 500],
        ['USD', '.5', 50],
        ['USD', '$.50', 50],
        ['USD', '1,000,000', 100000000],
        ['USD', '10000000.00', 1000000000],
        ['CHF', "1'234.50", 123450],
        ['CHF', 'Fr. 1’234.–', 123400],
        ['INR', '1,23,456.50', 12345650],
        ['INR', 'Rs.500/-', 50000],
        ['INR', '₹१२३४.५०', 123450],
        ['EGP', '١٬٢٣٤٫٥٠', 123450],
        ['JPY', '1500', 1500],
        ['JPY', '1,500', 1500],
        ['JPY', '１５００円', 1500],
        ['JPY', '1500.00', 1500],
        ['KWD', '0.250', 250],
      ];
      for (const [currency, text, amountMinor] of cases) {
        expect([text, parseAmount(text, currency, locale)]).toEqual([
          text,
          { ok: true, amountMinor },
        ]);
      }
    });

    test('refuses with the cause', () => {
      const cases = [
        ['USD', '  ', 'amountMissing'],
        ['USD', '1,2,3', 'amountMalformed'],
        ['USD', '1e3', 'amountMalformed'],
        ['USD', '12 50', 'amountMalformed'],
        ['USD', '5k', 'amountMalformed'],
        ['USD', 'five', 'amountMalformed'],
        ['USD', '9'.repeat(100_000), 'amountMalformed'],
        ['USD', '-5', 'amountNotPositive'],
        ['USD', '($5.00)', 'amountNotPositive'],
        ['USD', '0.00', 'amountNotPositive'],
        ['USD', '€5', 'amountOtherCurrency'],
        ['USD', '5 CAD', 'amountOtherCurrency'],
        ['USD', 'A$5', 'amountOtherCurrency'],
        ['USD', '10000000.01', 'amountTooLarge'],
        ['JPY', '1500.5', 'amountTooManyDecimals'],
        ['KWD', '12.3456', 'amountTooManyDecimals'],
      ];
      for (const [currency, text, reason] of cases) {
        expect([text, parseAmount(text, currency, locale)]).toEqual([text, { ok: false, reason }]);
      }
    });
  });

  test.each([
    ['IDR', '250.000', 'id-ID', { ok: true, amountMinor: 25000000 }],
    ['USD', '1,250', 'en-US', { ok: true, amountMinor: 125000 }],
    ['EUR', '1.250', 'fr-FR', { ok: true, amountMinor: 125000 }],
    ['KWD', '12.345', 'en-US', { ok: true, amountMinor: 12345 }],
    ['KWD', '12.345', 'de-DE', { ok: true, amountMinor: 12345000 }],
    ['KWD', '12.345', 'fr-FR', { ok: false, reason: 'amountAmbiguous' }],
    ['USD', '12.345', 'en-US', { ok: false, reason: 'amountTooManyDecimals' }],
  ])('the locale settles %s %s in %s', (currency, text, locale, expected) => {
    expect(parseAmount(text, currency, locale)).toEqual(expected);
  });

  test('reads back every amount that the app writes', () => {
    const amounts = fc
      .constantFrom(...CURRENCIES.map(({ code }) => code))
      .chain((currency) =>
        fc.tuple(fc.constant(currency), fc.integer({ min: 1, max: maxAmountMinor(currency) })),
      );
    fc.assert(
      fc.property(amounts, fc.constantFrom(...LOCALES), ([currency, amountMinor], locale) => {
        for (const write of [typedAmount, formatAmount]) {
          expect(parseAmount(write(amountMinor, currency, locale), currency, locale)).toEqual({
            ok: true,
            amountMinor,
          });
        }
      }),
      { seed: 4217, numRuns: 2000 },
    );
  });
});

describe('writing amounts', () => {
  test('follows the locale, with ISO 4217’s decimal places', () => {
    expect(formatAmount(12345650, 'INR', 'en-IN')).toBe('₹1,23,456.50');
    expect(formatAmount(1500, 'JPY', 'en-US')).toBe('¥1,500');
    expect(typedAmount(25000050, 'IDR', 'id-ID')).toBe('250.000,50');
  });

  test('sums stay exact', () => {
    const sum = ['19.99', '0.29', '1.15'].reduce(
      (total, text) => total + parseAmount(text, 'USD', 'en-US').amountMinor,
      0,
    );
    expect(formatAmount(sum, 'USD', 'en-US')).toBe('$21.43');
  });

  test('plain amounts keep their leading zero and sign', () => {
    expect([plainAmount(5, 'KWD'), plainAmount(-5, 'USD'), plainAmount(5, 'JPY')]).toEqual([
      '0.005',
      '-0.05',
      '5',
    ]);
  });
});

test('currencies are those that people are paid in', () => {
  expect(['IDR', 'HUF', 'PKR', 'IQD'].map(minorDigits)).toEqual([2, 2, 2, 3]);
  expect(['XOF', 'XCG', 'XAU', 'XXX', 'CLF'].filter(isCurrency)).toEqual(['XOF', 'XCG']);
});
