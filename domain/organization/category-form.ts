import * as z from 'zod';

import { problemOf, reportProblems } from '../problems';
import { formatOptionalAmount, parseOptionalAmount } from './optional-amount';
import { type Category, categorySchema } from './organization';

/** A blank `limit` means that the category has no limit. */
export interface CategoryFormValues extends Omit<Category, 'limitMinor'> {
  limit: string;
}

export function getCategoryFormValues(
  { limitMinor, ...category }: Category,
  currency: string,
  locale: string,
): CategoryFormValues {
  return { ...category, limit: formatOptionalAmount(limitMinor, { currency, locale }) };
}

export function createCategoryFormSchema(
  currency: string,
  locale: string,
): z.ZodType<Category, CategoryFormValues> {
  return z.custom<CategoryFormValues>().transform(({ limit, ...values }, context) => {
    const limitMinor = parseOptionalAmount(limit, 'limit', { currency, locale }, context);
    const category = categorySchema.safeParse({ ...values, limitMinor });
    reportProblems(context, category.error?.issues.map(problemOf) ?? []);
    return category.data ?? z.NEVER;
  });
}
