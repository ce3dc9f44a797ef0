import { isSignOf, minorDigits } from './currencies';
import { marksOf, type Numeral, readNumeral, toAsciiNumerals } from './numerals';
import type { Problem } from './problems';

export type AmountReason =
  | 'amountMissing'
  | 'amountMalformed'
  | 'amountAmbiguous'
  | 'amountOtherCurrency'
  | 'amountTooManyDecimals'
  | 'amountNotPositive'
  | 'amountTooLarge'
  | 'currencyUnknown';

export type ParsedAmount = { ok: true; amountMinor: number } | { ok: false; reason: AmountReason };

const MAX_MAJOR_UNITS = 10_000_000;
const MAX_AMOUNT_TEXT_LENGTH = 60;

export function maxAmountMinor(currency: string): number {
  return MAX_MAJOR_UNITS * 10 ** minorDigits(currency);
}

/** Reads an amount as people type or paste it. The locale matters only when the text is ambiguous. */
export function parseAmount(text: string, currency: string, locale: string): ParsedAmount {
  const numeral = numeralIn(text.trim(), currency, locale);
  if (typeof numeral === 'string') return { ok: false, reason: numeral };

  const digits = minorDigits(currency);
  const fraction = numeral.fraction.replace(/0+$/, '');
  if (fraction.length > digits) return { ok: false, reason: 'amountTooManyDecimals' };
  return checkAmount(Number(numeral.whole + fraction.padEnd(digits, '0')), currency);
}

function numeralIn(text: string, currency: string, locale: string): Numeral | AmountReason {
  if (text === '') return 'amountMissing';
  if (text.length > MAX_AMOUNT_TEXT_LENGTH) return 'amountMalformed';

  // "500/-" and "20.-" are how India and much of Europe write a round sum.
  const cleaned = toAsciiNumerals(text).replace(/(\d) ?[/.,:]-+/, '$1');
  const [, before = '', number, after = ''] =
    /^((?:[^\d.,]|[\p{L}\p{M}]\.)*)([.,]?\d(?:[\d.,' ]*\d)?[.,]?)(\D*)$/u.exec(
      cleaned.replace(/([\p{L}\p{M}]\.)(\d)/u, '$1 $2'),
    ) ?? [];
  if (number === undefined) return 'amountMalformed';
  if (/[-(]/.test(before + after)) return 'amountNotPositive';

  const stray = [before, after].find((sign) => sign.trim() && !isSignOf(sign, currency, locale));
  if (stray) return /\p{Sc}|\b[A-Z]{3}\b/u.test(stray) ? 'amountOtherCurrency' : 'amountMalformed';

  const [, whole, mark, tail] = /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(number) ?? [];
  if (whole && mark && tail)
    return settleLoneMark({ whole, fraction: tail }, mark, currency, locale);
  return readNumeral(number, '.') ?? readNumeral(number, ',') ?? 'amountMalformed';
}

/** One mark before three digits, as in 1.250, is the only text with two readings. */
function settleLoneMark(
  asDecimal: Numeral,
  mark: string,
  currency: string,
  locale: string,
): Numeral | AmountReason {
  const asThousands = { whole: asDecimal.whole + asDecimal.fraction, fraction: '' };
  const digits = minorDigits(currency);
  const { group, decimal } = marksOf(locale);

  if (digits === 0 || mark === group) return asThousands;
  if (digits >= 3) return mark === decimal ? asDecimal : 'amountAmbiguous';
  // After the locale's own decimal mark, a slip of the thumb must not claim a thousandfold.
  return mark === decimal ? 'amountTooManyDecimals' : asThousands;
}

export function checkAmount(amountMinor: number, currency: string): ParsedAmount {
  if (amountMinor <= 0) return { ok: false, reason: 'amountNotPositive' };
  if (amountMinor > maxAmountMinor(currency)) return { ok: false, reason: 'amountTooLarge' };
  return { ok: true, amountMinor };
}

/** The problem with a refused amount, with the figures that its message names. */
export function amountProblems(amount: ParsedAmount, currency: string, field: string): Problem[] {
  if (amount.ok) return [];
  const values = { currency, count: minorDigits(currency), maxMinor: maxAmountMinor(currency) };
  return [{ reason: amount.reason, field, values }];
}

/** 125000 cents as "1250.00": for exports, and so that no float comes between cents and text. */
export function plainAmount(amountMinor: number, currency: string): `${number}` {
  const digits = minorDigits(currency);
  const padded = String(Math.abs(amountMinor)).padStart(digits + 1, '0');
  const unsigned = digits === 0 ? padded : `${padded.slice(0, -digits)}.${padded.slice(-digits)}`;
  return (amountMinor < 0 ? `-${unsigned}` : unsigned) as `${number}`;
}

// Making a formatter costs far more than using one, and lists format an amount on every row.
const formatters = new Map<string, Intl.NumberFormat>();

function formatter(
  style: 'currency' | 'decimal',
  currency: string,
  locale: string,
): Intl.NumberFormat {
  const key = `${style} ${currency} ${locale}`;
  const digits = minorDigits(currency);
  const found =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      style,
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formatters.set(key, found);
  return found;
}

export function formatAmount(amountMinor: number, currency: string, locale: string): string {
  return formatter('currency', currency, locale).format(plainAmount(amountMinor, currency));
}

/** The amount without its sign, to fill a field with. `parseAmount` reads it back unchanged. */
export function typedAmount(amountMinor: number, currency: string, locale: string): string {
  return formatter('decimal', currency, locale).format(plainAmount(amountMinor, currency));
}
