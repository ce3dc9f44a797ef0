import { data } from 'currency-codes';
import * as z from 'zod';

import { because } from './problems';

export interface Currency {
  code: string;
  name: string;
  /** Decimal places by ISO 4217. `Intl` disagrees for IDR, HUF and others, and varies by device. */
  digits: number;
  countries: string[];
}

// ISO 4217 also lists metals, funds and accounting units, in which nobody is reimbursed.
const NOT_MONEY = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

// Added to ISO 4217 after the package's table was published.
const CARIBBEAN_GUILDER: Currency = {
  code: 'XCG',
  name: 'Caribbean Guilder',
  digits: 2,
  countries: ['Curaçao', 'Sint Maarten'],
};

const byCode = new Map<string, Currency>(
  data
    .filter(({ code }) => !NOT_MONEY.test(code))
    .map(({ code, currency, digits, countries }) => ({ code, name: currency, digits, countries }))
    .concat(CARIBBEAN_GUILDER)
    .map((currency) => [currency.code, currency]),
);

export const CURRENCIES: Currency[] = [...byCode.values()];

export function isCurrency(code: string): boolean {
  return byCode.has(code);
}

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isCurrency, because('currencyUnknown'));

export function minorDigits(code: string): number {
  const currency = byCode.get(code);
  if (!currency) throw new RangeError(`Unknown currency ${code}`);
  return currency.digits;
}

// Signs that people write and `Intl` gives only in the currency's home locale, or never.
const WRITTEN_SIGNS: Record<string, string[]> = {
  AED: ['Dh', 'Dhs', 'د.إ'],
  CHF: ['Fr', 'SFr'],
  CNY: ['元', 'RMB'],
  INR: ['Rs', 'रु'],
  JPY: ['円'],
  KES: ['KSh'],
  KRW: ['원'],
  KWD: ['KD', 'د.ك'],
  SAR: ['SR', 'ر.س'],
};

function bare(sign: string): string {
  return sign
    .normalize('NFKC')
    .replace(/[\s.,٫\p{Nd}\p{Cf}]/gu, '')
    .toUpperCase();
}

/** Whether `text` names this currency: its code, its sign, or the sign with a country, as in US$. */
export function isSignOf(text: string, currency: string, locale: string): boolean {
  const signIn = (where: string, currencyDisplay: 'symbol' | 'narrowSymbol'): string =>
    (0).toLocaleString(where, { style: 'currency', currency, currencyDisplay });
  const narrow = signIn('en', 'narrowSymbol');
  const signs = [
    currency,
    signIn(locale, 'symbol'),
    ...[0, 1, 2, 3].map((letters) => currency.slice(0, letters) + narrow),
    ...(WRITTEN_SIGNS[currency] ?? []),
  ];
  return signs.map(bare).includes(bare(text));
}
