import { listOriginalAmountProblems, listTaxProblems } from './optional-amounts';

test.each([
  [null, null, []],
  [1_500, 'JPY', []],
  [1_500, null, ['currencyUnknown']],
  [null, 'EUR', ['amountMissing']],
  [0, 'EUR', ['amountNotPositive']],
  [1_500, 'USD', ['originalCurrencySame']],
])(
  'in a USD organization, the original amount %p %p has the problems %j',
  (originalAmountMinor, originalCurrency, expected) => {
    const problems = listOriginalAmountProblems({ originalAmountMinor, originalCurrency }, 'USD');
    expect(problems.map(({ reason }) => reason)).toEqual(expected);
  },
);

test.each([
  [null, []],
  [1_000, []],
  [1_001, ['taxAboveAmount']],
  [-1, ['amountNotPositive']],
])('on an amount of 1000, the tax %p has the problems %j', (taxMinor, expected) => {
  const problems = listTaxProblems({ amountMinor: 1_000, taxMinor }, 'USD');
  expect(problems.map(({ reason }) => reason)).toEqual(expected);
});
