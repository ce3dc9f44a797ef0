import { t } from 'i18next';

import type { Instant } from '@/domain/days';
import type { StoredRequest, SubmittedRequest } from '@/domain/requests/request';
import type { Live } from '@/lib/api/live';
import { agoText, moneyText } from '@/lib/format';

/** Stands in for a figure that is not known, which a zero would misstate. */
export const NO_FIGURE = '–';

/** Joins the parts that have something to say. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function titleText({ title }: StoredRequest): string {
  return title.trim() || t('requests.untitled');
}

export function amountText({ amountMinor, currency }: StoredRequest): string {
  return amountMinor === null ? NO_FIGURE : moneyText(amountMinor, currency);
}

/** How much of an approved request has been paid. */
export function payoutText({ amountMinor, paidMinor, currency }: SubmittedRequest): string {
  if (paidMinor === null) return t('requests.whereabouts.awaitingPayout');
  if (paidMinor === amountMinor) return t('requests.whereabouts.paidInFull');
  return t('requests.whereabouts.paidInPart', { amount: moneyText(paidMinor, currency) });
}

export function freshnessText(
  { isCurrent, updatedAt }: Live<unknown>,
  now: Instant,
): string | null {
  if (isCurrent) return t('requests.updated');
  return updatedAt === null ? null : t('requests.lastUpdated', { ago: agoText(updatedAt, now) });
}
