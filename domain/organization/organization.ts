import * as z from 'zod';

import type { Instant } from '../days';
import { idSchema } from '../ids';
import { refuse } from '../problems';
import { fold, optionalLine, requiredLine } from '../text';

export const MAX_CATEGORIES = 100;

export const organizationNameSchema = requiredLine(80);

export const categorySchema = z.strictObject({
  id: idSchema,
  name: requiredLine(40),
  ledgerCode: optionalLine(30),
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
}).map(([id, name]) => ({ id, name, ledgerCode: '', archived: false }));

export function openCategories({ categories }: Pick<Organization, 'categories'>): Category[] {
  return categories.filter(({ archived }) => !archived);
}

export function findCategory(organization: Organization, id: string): Category | undefined {
  return organization.categories.find((category) => category.id === id);
}

/** The organization's categories with this one added or replaced. */
export function withCategory(organization: Organization, saved: Category): Category[] {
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

export type CategoryEdit = 'added' | 'renamed' | 'coded' | 'uncoded' | 'archived' | 'restored';

/** What saving a category does to it. `before` is null for a new one. */
export function categoryEdits(before: Category | null, after: Category): CategoryEdit[] {
  const edits: CategoryEdit[] = [];
  if (after.name !== before?.name) edits.push(before ? 'renamed' : 'added');
  if (after.ledgerCode !== (before?.ledgerCode ?? '')) {
    edits.push(after.ledgerCode ? 'coded' : 'uncoded');
  }
  if (after.archived !== (before?.archived ?? false)) {
    edits.push(after.archived ? 'archived' : 'restored');
  }
  return edits;
}
