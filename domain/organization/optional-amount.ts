import type * as z from 'zod';

import { amountProblems, parseAmount, typedAmount } from '../money';
import { reportProblems } from '../problems';

interface AmountFormat {
  currency: string;
  locale: string;
}

/** Returns null if `text` is blank or invalid. Invalid `text` adds an issue at `field`. */
export function parseOptionalAmount(
  text: string,
  field: string,
  { currency, locale }: AmountFormat,
  context: z.RefinementCtx,
): number | null {
  if (text.trim() === '') return null;
  const amount = parseAmount(text, currency, locale);
  reportProblems(context, amountProblems(amount, currency, field));
  return amount.ok ? amount.amountMinor : null;
}

/** The inverse of `parseOptionalAmount`. */
export function formatOptionalAmount(
  amountMinor: number | null,
  { currency, locale }: AmountFormat,
): string {
  return amountMinor === null ? '' : typedAmount(amountMinor, currency, locale);
}
