import { t } from 'i18next';

import { findCategory, type Organization } from '@/domain/organization/organization';
import type { Draft } from '@/domain/requests/draft';
import type { RequestFields } from '@/domain/requests/fields';
import type { StoredRequest } from '@/domain/requests/request';
import { getImpliedRate } from '@/domain/requests/review-context';
import { dayText, moneyText, timeText } from '@/lib/format';
import { deviceLocale } from '@/lib/locale';

export const FIELD_NAMES = [
  'title',
  'amount',
  'category',
  'expenseDate',
  'neededBy',
  'originalAmount',
  'tax',
  'description',
] as const;

const ROW_NAMES = [
  'submitter',
  'category',
  'expenseDate',
  'neededBy',
  'originalAmount',
  'impliedRate',
  'tax',
  'advance',
  'createdAt',
  'description',
] as const;

/** Formats the fields that the submitter enters. A field without a value is an empty string. */
export function formatFields(
  fields: RequestFields | Draft,
  organization: Organization,
): Record<(typeof FIELD_NAMES)[number], string> {
  return {
    title: fields.title,
    amount: formatOptionalAmount(fields.amountMinor, organization.currency),
    category: findCategory(organization, fields.category)?.name ?? '',
    expenseDate: fields.expenseDate ? dayText(fields.expenseDate) : '',
    neededBy: fields.neededBy ? dayText(fields.neededBy) : '',
    originalAmount: formatOptionalAmount(fields.originalAmountMinor, fields.originalCurrency),
    tax: formatOptionalAmount(fields.taxMinor, organization.currency),
    description: fields.description,
  };
}

/** Lists the non-empty fields of `request`, except for its title and amount. */
export function listFieldRows(
  request: StoredRequest,
  organization: Organization,
): { label: string; value: string }[] {
  const submitted = request.status === 'draft' ? null : request;
  const values = {
    ...formatFields(request, organization),
    submitter: submitted?.submitterName ?? '',
    impliedRate: formatImpliedRate(request),
    advance: submitted?.advanceReference ?? '',
    createdAt: timeText(request.createdAt),
  };
  return ROW_NAMES.filter((name) => values[name] !== '').map((name) => ({
    label: t(`requests.field.${name}`),
    value: values[name],
  }));
}

function formatOptionalAmount(amountMinor: number | null, currency: string | null): string {
  return amountMinor === null || currency === null ? '' : moneyText(amountMinor, currency);
}

function formatImpliedRate(request: StoredRequest): string {
  const { currency, originalCurrency } = request;
  const impliedRate = getImpliedRate(request, currency);
  if (impliedRate === null || originalCurrency === null) return '';
  const rate = impliedRate.toLocaleString(deviceLocale, { maximumSignificantDigits: 5 });
  return t('requests.field.rateValue', { originalCurrency, rate, currency });
}
