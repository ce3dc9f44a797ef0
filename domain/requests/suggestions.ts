import { parseAmount, typedAmount } from '../money';
import {
  getReceiptTotalMinor,
  MAX_MERCHANT_LENGTH,
  type ReceiptReading,
} from '../receipts/reading';
import { fold } from '../text';
import type { RequestForm } from './draft';

export const SUGGESTED_FIELDS = [
  'amount',
  'originalAmount',
  'originalCurrency',
  'tax',
  'expenseDate',
  'title',
  'category',
  'merchant',
] as const;
export type SuggestedField = (typeof SUGGESTED_FIELDS)[number];
export type SuggestedValues = Partial<Record<SuggestedField, string>>;

export interface Receipt {
  /** Undefined until the file has been read. */
  reading?: ReceiptReading;
  /** The category of the submitter's latest request with `reading.merchant`. */
  lastCategory?: string | null;
}

export interface SuggestionInput {
  form: RequestForm;
  /** The initial value of each field that the user has not edited. Only these are suggested. */
  untouchedDefaults: SuggestedValues;
  /** One entry per id in `form.attachmentIds`. */
  receipts: Receipt[];
  /** The organization's currency. */
  currency: string;
  locale: string;
}

/** Returns `form` with each untouched field set to its suggestion, or else to its default. */
export function applySuggestions(input: SuggestionInput): RequestForm {
  return { ...input.form, ...input.untouchedDefaults, ...suggestValues(input) };
}

/** Returns values for untouched fields. All come from one receipt, so they describe one purchase. */
export function suggestValues(input: SuggestionInput): SuggestedValues {
  const { form, untouchedDefaults, receipts, currency, locale } = input;
  const { reading, lastCategory } = findPrimaryReceipt(receipts) ?? {};
  if (!reading) return {};

  const amount = reading.currency === currency ? formatTotal(reading, locale) : null;
  const claimedAmount = 'amount' in untouchedDefaults ? amount : form.amount;
  const candidates = {
    ...suggestOriginalAmount(reading, input),
    amount,
    tax: claimedAmount ? suggestTax(claimedAmount, input) : null,
    expenseDate: reading.date,
    title: reading.merchant,
    category: lastCategory,
    merchant: reading.merchant && getMerchantKey(reading.merchant),
  };
  return pickValues(candidates, (field) => field in untouchedDefaults);
}

/** Returns the sum of two or more receipts in `currency`, or null if `form.amount` equals it. */
export function getOfferedSumMinor({
  form,
  receipts,
  currency,
  locale,
}: Omit<SuggestionInput, 'untouchedDefaults'>): number | null {
  if (receipts.length < 2) return null;
  const sumMinor = getReceiptTotalMinor(receipts, currency);
  const amount = parseAmount(form.amount, currency, locale);
  return amount.ok && amount.amountMinor === sumMinor ? null : sumMinor;
}

/** Drops case, accents, spaces and punctuation, which vary between two readings of one name. */
export function getMerchantKey(merchant: string): string {
  return fold(merchant)
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '')
    .slice(0, MAX_MERCHANT_LENGTH);
}

/** Returns the non-null `values` of the `SUGGESTED_FIELDS` that pass `isIncluded`. */
export function pickValues(
  values: Partial<Record<SuggestedField, string | null>>,
  isIncluded: (field: SuggestedField) => boolean,
): SuggestedValues {
  const picked: SuggestedValues = {};
  for (const field of SUGGESTED_FIELDS.filter(isIncluded)) {
    const value = values[field];
    if (typeof value === 'string') picked[field] = value;
  }
  return picked;
}

function findPrimaryReceipt(receipts: Receipt[]): Receipt | undefined {
  return (
    receipts.find(({ reading }) => reading?.totalMinor) ??
    receipts.find(({ reading }) => reading?.merchant ?? reading?.date)
  );
}

function formatTotal({ totalMinor, currency }: ReceiptReading, locale: string): string | null {
  return totalMinor && currency ? typedAmount(totalMinor, currency, locale) : null;
}

function suggestOriginalAmount(
  reading: ReceiptReading,
  { form, untouchedDefaults, currency, locale }: SuggestionInput,
): SuggestedValues {
  const originalAmount = formatTotal(reading, locale);
  if (!originalAmount || !reading.currency || reading.currency === currency) return {};
  const isCurrencyEdited = !('originalCurrency' in untouchedDefaults);
  if (isCurrencyEdited && form.originalCurrency !== reading.currency) return {};
  return { originalAmount, originalCurrency: reading.currency };
}

/** Returns null unless `claimedAmount` is the total of one receipt or the sum of all of them. */
function suggestTax(
  claimedAmount: string,
  { receipts, currency, locale }: SuggestionInput,
): string | null {
  const amount = parseAmount(claimedAmount, currency, locale);
  if (!amount.ok) return null;
  const groups = [receipts, ...receipts.map((receipt) => [receipt])];
  const claimedReceipts = groups.find(
    (group) => getReceiptTotalMinor(group, currency) === amount.amountMinor,
  );
  if (!claimedReceipts) return null;

  let sumMinor = 0;
  for (const { reading } of claimedReceipts) {
    if (!reading || reading.taxMinor === null) return null;
    sumMinor += reading.taxMinor;
  }
  return sumMinor > 0 ? typedAmount(sumMinor, currency, locale) : null;
}
