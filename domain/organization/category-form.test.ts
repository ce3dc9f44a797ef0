import { problemOf } from '../problems';
import {
  type CategoryFormValues,
  createCategoryFormSchema,
  getCategoryFormValues,
} from './category-form';

const values: CategoryFormValues = {
  id: 'meals',
  name: 'Meals',
  ledgerCode: '',
  limit: '',
  archived: false,
};
const schema = createCategoryFormSchema('EUR', 'de-DE');

test('parses limit into minor units', () => {
  expect(schema.parse({ ...values, limit: '1.250,50' }).limitMinor).toBe(125_050);
});

test('parses a blank limit as null', () => {
  expect(schema.parse({ ...values, limit: ' ' }).limitMinor).toBeNull();
});

test('reports the errors of all fields together', () => {
  const { error } = schema.safeParse({ ...values, name: '', limit: '0' });
  expect(error?.issues.map(problemOf)).toMatchObject([
    { field: 'limit', reason: 'amountNotPositive' },
    { field: 'name', reason: 'textMissing' },
  ]);
});

test('round-trips limitMinor', () => {
  const expected = { ...schema.parse(values), limitMinor: 123_400 };
  expect(schema.parse(getCategoryFormValues(expected, 'EUR', 'de-DE'))).toEqual(expected);
});
