import { problemOf } from '../problems';
import { createStageFormSchema, getStageFormValues, type StageFormValues } from './stage-form';
import { uncoveredBelow } from './workflow';

const values: StageFormValues = {
  name: 'Finance',
  approverMode: 'members',
  approverIds: ['farah'],
  minimum: '',
};
const schema = createStageFormSchema('USD', 'en-US');

test('parses form values into a stage rule', () => {
  expect(schema.parse({ ...values, name: ' Finance\n', minimum: '5,000' })).toEqual({
    name: 'Finance',
    approverMode: 'members',
    approverIds: ['farah'],
    minAmountMinor: 500_000,
  });
});

test('clears approverIds if approverMode is manager', () => {
  expect(schema.parse({ ...values, approverMode: 'manager' }).approverIds).toEqual([]);
});

test('parses a blank minimum as null', () => {
  expect(schema.parse({ ...values, minimum: ' ' }).minAmountMinor).toBeNull();
});

test('reports the errors of all fields together', () => {
  const { error } = schema.safeParse({ ...values, name: '', approverIds: [], minimum: '0' });
  expect(error?.issues.map(problemOf)).toMatchObject([
    { field: 'minimum', reason: 'amountNotPositive' },
    { field: 'name', reason: 'textMissing' },
    { field: 'approverIds', reason: 'approversMissing' },
  ]);
});

test.each([
  ['USD', 'en-US'],
  ['EUR', 'de-DE'],
  ['KWD', 'fr-FR'],
  ['JPY', 'ja-JP'],
])('round-trips minAmountMinor in %s, %s', (currency, locale) => {
  const expected = { ...schema.parse(values), minAmountMinor: 1_234_000 };
  const formValues = getStageFormValues(expected, currency, locale);
  expect(createStageFormSchema(currency, locale).parse(formValues)).toEqual(expected);
});

test.each([
  [['50', '10'], 1000],
  [['50', ''], null],
  [['0.01'], null],
])('for the minimums %j, uncoveredBelow returns %p', (minimums, expected) => {
  const stages = minimums.map((minimum) => schema.parse({ ...values, minimum }));
  expect(uncoveredBelow(stages)).toBe(expected);
});
