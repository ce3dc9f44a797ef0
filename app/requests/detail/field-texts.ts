import { findCategory, type Organization } from '@/domain/organization/organization';
import type { Draft } from '@/domain/requests/draft';
import { dayText, moneyText } from '@/lib/format';

export const STATED_FIELDS = [
  'title',
  'amountMinor',
  'category',
  'expenseDate',
  'neededBy',
  'description',
] as const;
type StatedField = (typeof STATED_FIELDS)[number];

/** What the submitter stated, as people read it. A field that was left out is empty. */
export function fieldTexts(
  { title, amountMinor, category, expenseDate, neededBy, description }: Pick<Draft, StatedField>,
  organization: Organization,
): Record<StatedField, string> {
  return {
    title,
    amountMinor: amountMinor === null ? '' : moneyText(amountMinor, organization.currency),
    category: findCategory(organization, category)?.name ?? '',
    expenseDate: expenseDate ? dayText(expenseDate) : '',
    neededBy: neededBy ? dayText(neededBy) : '',
    description,
  };
}
