import * as z from 'zod';

import type { Instant } from '../days';
import { idSchema } from '../ids';
import { amountProblems, checkAmount } from '../money';
import { refuse, refuseIfAny } from '../problems';
import { fold, optionalLine, requiredLine } from '../text';

export const MAX_CATEGORIES = 100;

export const organizationNameSchema = requiredLine(80);

export const categorySchema = z.strictObject({
  id: idSchema,
  name: requiredLine(40),
  ledgerCode: optionalLine(30),
  /** A request above this amount gets a warning. It is not blocked. */
  limitMinor: z.int().nullable().default(null),
  archived: z.boolean(),
});
export type Category = z.infer<typeof categorySchema>;

export interface Organization {
  id: string;
  name: string;
  currency: string;
  /** Requests name a category by id, so one can be renamed or archived but never removed. */
  categories: Category[];
  createdAt: Instant;
}

export const DEFAULT_CATEGORIES: Category[] = Object.entries({
  travel: 'Travel',
  transport: 'Local transport',
  lodging: 'Lodging',
  meals: 'Meals',
  supplies: 'Supplies',
  software: 'Software',
  training: 'Training',
  other: 'Other',
}).map(([id, name]) => ({ id, name, ledgerCode: '', limitMinor: null, archived: false }));

export function openCategories({ categories }: Pick<Organization, 'categories'>): Category[] {
  return categories.filter(({ archived }) => !archived);
}

export function findCategory(organization: Organization, id: string): Category | undefined {
  return organization.categories.find((category) => category.id === id);
}

/** Returns `organization.categories` with `saved` added or replaced. */
export function upsertCategory(organization: Organization, saved: Category): Category[] {
  const { currency } = organization;
  if (saved.limitMinor !== null) {
    refuseIfAny(amountProblems(checkAmount(saved.limitMinor, currency), currency, 'limit'));
  }
  const categories = findCategory(organization, saved.id)
    ? organization.categories.map((category) => (category.id === saved.id ? saved : category))
    : [...organization.categories, saved];

  if (categories.some(({ id, name }) => id !== saved.id && fold(name) === fold(saved.name))) {
    refuse('categoryNameTaken', { field: 'name' });
  }
  if (categories.length > MAX_CATEGORIES) {
    refuse('tooManyCategories', { values: { max: MAX_CATEGORIES } });
  }
  if (openCategories({ categories }).length === 0) refuse('lastCategory');
  return categories;
}

export type CategoryEdit =
  'added' | 'renamed' | 'coded' | 'uncoded' | 'limitSet' | 'limitRemoved' | 'archived' | 'restored';

/** Lists the differences from `before` to `after`. `before` is null for a new category. */
export function listCategoryEdits(before: Category | null, after: Category): CategoryEdit[] {
  const edits: CategoryEdit[] = [];
  if (after.name !== before?.name) edits.push(before ? 'renamed' : 'added');
  if (after.ledgerCode !== (before?.ledgerCode ?? '')) {
    edits.push(after.ledgerCode ? 'coded' : 'uncoded');
  }
  if (after.limitMinor !== (before?.limitMinor ?? null)) {
    edits.push(after.limitMinor === null ? 'limitRemoved' : 'limitSet');
  }
  if (after.archived !== (before?.archived ?? false)) {
    edits.push(after.archived ? 'archived' : 'restored');
  }
  return edits;
}
