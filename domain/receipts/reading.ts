import * as z from 'zod';

import { type Day, HOUR_MS, utcOffsetSchema } from '../days';

/** The fields read from one file. A field is null unless the receipt shows it clearly. */
export interface ReceiptReading {
  /** ISO 4217 code of both amounts. If it is null, so are they. */
  currency: string | null;
  totalMinor: number | null;
  /** The tax included in `totalMinor`. */
  taxMinor: number | null;
  date: Day | null;
  merchant: string | null;
}

export const MAX_MERCHANT_LENGTH = 80;

/** Applies per person. */
export const READING_RATE_LIMIT = { name: 'readReceipt', max: 120, windowMs: HOUR_MS };

/** The input of the `readReceipt` callable, which returns a `ReceiptReading`. */
export const readReceiptInputSchema = z.strictObject({
  storagePath: z.string().max(400),
  /** A BCP 47 tag. It resolves ambiguous dates such as 03/04/2026. */
  locale: z.string().max(60).refine(isLocale),
  utcOffsetMinutes: utcOffsetSchema,
});
export type ReadReceiptInput = z.infer<typeof readReceiptInputSchema>;

function isLocale(tag: string): boolean {
  try {
    return Intl.getCanonicalLocales(tag).length === 1;
  } catch {
    return false;
  }
}

/** Sums the totals of `attachments`. Returns null unless every one has a total in `currency`. */
export function getReceiptTotalMinor(
  attachments: readonly { reading?: ReceiptReading }[],
  currency: string,
): number | null {
  if (attachments.length === 0) return null;
  let sumMinor = 0;
  for (const { reading } of attachments) {
    if (reading?.currency !== currency || reading.totalMinor === null) return null;
    sumMinor += reading.totalMinor;
  }
  return sumMinor;
}
