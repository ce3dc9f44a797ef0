import { t } from 'i18next';

import { NO_FIGURE } from '@/components/requests/wording';
import { DAY_MS, type Month } from '@/domain/days';
import { findCategory, type Organization } from '@/domain/organization/organization';
import { getFirstDay, type Period } from '@/domain/reports/period';
import type { Tally } from '@/domain/totals';
import { moneyText } from '@/lib/format';
import { deviceLocale } from '@/lib/locale';

export function formatMonth(
  month: Month,
  options: Intl.DateTimeFormatOptions = { month: 'short', year: 'numeric' },
): string {
  const firstDay = new Date(getFirstDay(month));
  return firstDay.toLocaleDateString(deviceLocale, { ...options, timeZone: 'UTC' });
}

export function formatPeriod({ from, to }: Period): string {
  return from === to ? formatMonth(from) : `${formatMonth(from)} – ${formatMonth(to)}`;
}

export function formatDeduction(amountMinor: number, currency: string): string {
  return `−\u00A0${moneyText(amountMinor, currency)}`;
}

export function formatAverageDays({ count, sum: seconds }: Tally): string {
  if (count === 0) return NO_FIGURE;
  const days = (seconds * 1000) / DAY_MS / count;
  if (days < 0.1) return t('dashboard.underDays', { count: 0.1 });
  return t('dashboard.days', { count: Math.round(days * 10) / 10 });
}

export function getCategoryName(organization: Organization, categoryId: string): string {
  return findCategory(organization, categoryId)?.name ?? t('finance.filters.unknownCategory');
}
