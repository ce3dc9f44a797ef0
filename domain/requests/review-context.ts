import { type Day, DAY_MS } from '../days';
import { plainAmount } from '../money';
import type { Member } from '../organization/member';
import type { Draft } from './draft';
import type { SubmittedRequest } from './request';
import type { Warning } from './warnings';

const MAX_SOON_DAY_COUNT = 3;

export interface Urgency {
  level: 'overdue' | 'soon' | 'later';
  /** The absolute number of days between `today` and `neededBy`. */
  dayCount: number;
}

export function getUrgency(neededBy: Day, today: Day): Urgency {
  const dayCount = (Date.parse(neededBy) - Date.parse(today)) / DAY_MS;
  if (dayCount < 0) return { level: 'overdue', dayCount: -dayCount };
  return { level: dayCount <= MAX_SOON_DAY_COUNT ? 'soon' : 'later', dayCount };
}

/** Returns no warnings if `member` is the submitter, whatever their roles. */
export function listVisibleWarnings(member: Member, request: SubmittedRequest): Warning[] {
  return member.id === request.submitterId ? [] : request.warnings;
}

/** Returns units of `currency` per unit of `originalCurrency`, for display only. */
export function getImpliedRate(
  fields: Pick<Draft, 'amountMinor' | 'originalAmountMinor' | 'originalCurrency'>,
  currency: string,
): number | null {
  const { amountMinor, originalAmountMinor, originalCurrency } = fields;
  if (!amountMinor || !originalAmountMinor || !originalCurrency) return null;
  const originalAmount = Number(plainAmount(originalAmountMinor, originalCurrency));
  return Number(plainAmount(amountMinor, currency)) / originalAmount;
}
