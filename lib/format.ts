import { t } from 'i18next';

import {
  type Day,
  DAY_MS,
  dayAt,
  formatDay,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
} from '@/domain/days';
import { formatAmount } from '@/domain/money';

import { deviceLocale, utcOffsetMinutes } from './locale';

export function moneyText(amountMinor: number, currency: string): string {
  return formatAmount(amountMinor, currency, deviceLocale);
}

export function numberText(value: number): string {
  return value.toLocaleString(deviceLocale, { maximumFractionDigits: 1 });
}

export function dayText(day: Day): string {
  return formatDay(day, deviceLocale);
}

export function timeText(instant: Instant): string {
  return new Date(instant).toLocaleString(deviceLocale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** "20 min", "3 h", "2 days". */
export function durationText(milliseconds: number): string {
  if (milliseconds >= DAY_MS) return t('time.days', { count: Math.floor(milliseconds / DAY_MS) });
  if (milliseconds >= HOUR_MS)
    return t('time.hours', { count: Math.floor(milliseconds / HOUR_MS) });
  return t('time.minutes', { count: Math.max(1, Math.floor(milliseconds / MINUTE_MS)) });
}

/** "just now", "3 h ago", and the date once a week has passed. */
export function agoText(instant: Instant, now: Instant): string {
  const elapsed = now - instant;
  if (elapsed < MINUTE_MS) return t('time.justNow');
  if (elapsed < 7 * DAY_MS) return t('time.ago', { duration: durationText(elapsed) });
  return dayText(dayAt(instant, utcOffsetMinutes()));
}
