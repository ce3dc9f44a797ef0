import { isCurrency, isSignOf } from '../currencies';
import { unique } from '../ids';
import type { ReadingContext } from './context';
import { classifyLabel } from './labels';
import type { Row } from './rows';

const CURRENCY_BY_SYMBOL: Record<string, string> = {
  '€': 'EUR',
  '£': 'GBP',
  '₹': 'INR',
  '₩': 'KRW',
  '฿': 'THB',
  '₱': 'PHP',
  RM: 'MYR',
  RP: 'IDR',
  US$: 'USD',
  A$: 'AUD',
  CA$: 'CAD',
  HK$: 'HKD',
  NZ$: 'NZD',
  R$: 'BRL',
  S$: 'SGD',
};

/** Symbols that several currencies use. */
const SHARED_SYMBOLS = ['$', '¥', 'RS', 'KR'];

/** ISO 4217 codes that on a receipt are far more often words or abbreviations. */
const AMBIGUOUS_CODE = /^(ALL|AMD|BHD|BOB|CUP|GEL|MAD|MOP|PEN|SOS|SVC|TOP|TRY)$/;
const SYMBOL_NEXT_TO_AMOUNT =
  /(?<![A-Z])([A-Z]{0,2}\p{Sc}|[A-Z]{2,3})(?=[.:) $]*\d)|(?<=\d {0,2})(\p{Sc}|[A-Z]{3}$|KR\b)/gu;

// The OCR alphabet lacks € and ₹, so tax numbers and postal codes must identify the country.
const COUNTRY_PATTERNS: Record<string, RegExp> = {
  AED: /\bTRN[: ]*\d{15}/,
  AUD: /\bABN[: ]*\d\d/,
  CAD: /\b(ON|QC|BC|AB|MB|NS|NB|SK),? *[A-Z] ?\d[A-Z] ?\d[A-Z] ?\d\b/,
  CHF: /\bCHE ?-\d{3}/,
  EUR: /\b(DE ?\d{9}|ATU ?\d{8}|FR ?\d\d ?\d{9}|NL ?\d{9}B ?\d\d)\b|\bSIRE[TN]\b|\bP(ARTITA|\.) ?IVA/,
  GBP: /VAT.*\bGB ?\d{3}|\b[A-Z]{1,2} ?\d[\dA-Z]? ?\d[A-Z] ?[A-Z]$[^]*\bVAT/m,
  INR: /\bGSTIN(?!C|V)|\b[CS] ?GST\b|FSSAI|\d\d[A-Z]{5}\d{4}[A-Z]\d|\bINDIA\W*\d{6}\b/,
  MXN: /\bRFC[: ]*[A-Z ]{3,6}\d{6}/,
  MYR: /\bSDN\W*BHD/,
  SGD: /SINGAPORE ?\d{6}/,
  USD: /[A-Z](?: ?, ?| )(A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ALN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]),? ?\d{5}(-\d{4})?(?=$|[, ])/m,
};

const EUROZONE_TAX_LABEL = /MWST|\b(UST|TVA|IVA|BTW)(?![A-Z])/;
/** Receipts in these currencies have neither decimal commas nor a `EUROZONE_TAX_LABEL`. */
const ENGLISH_FORMAT_CURRENCIES =
  'AED AUD CNY GBP HKD INR JPY KES MYR NGN NZD PHP SAR SGD THB USD'.split(' ');

/**
 * Returns the currency that the receipt names or its country implies, else `context.currency`.
 * Returns null for a receipt that is evidently foreign but whose currency is unknown.
 */
export function selectCurrency(rows: Row[], context: ReadingContext): string | null {
  const lines = rows.map(({ text }) => text.toUpperCase());
  const symbols = unique(
    lines.filter(classifyLabel).flatMap((line) => line.match(SYMBOL_NEXT_TO_AMOUNT) ?? []),
  );
  const namedCurrencies = unique(
    symbols.map((symbol) => CURRENCY_BY_SYMBOL[symbol] ?? symbol),
  ).filter((code) => code === context.currency || (isCurrency(code) && !AMBIGUOUS_CODE.test(code)));
  // With a conversion printed too, the total could be in either currency.
  if (namedCurrencies.length > 0) return getOnlyItem(namedCurrencies);

  const text = lines.join('\n');
  const isPossible = (code: string): boolean =>
    !symbols.includes('$') || isSignOf('$', code, context.locale);
  const countryCurrencies = Object.keys(COUNTRY_PATTERNS).filter((code) =>
    COUNTRY_PATTERNS[code]?.test(text),
  );
  if (countryCurrencies.length > 0) return getOnlyItem(countryCurrencies.filter(isPossible));
  const hasForeignSymbol = symbols.some(
    (symbol) =>
      SHARED_SYMBOLS.includes(symbol) && !isSignOf(symbol, context.currency, context.locale),
  );
  if (hasForeignSymbol) return null;

  if (!ENGLISH_FORMAT_CURRENCIES.includes(context.currency)) return context.currency;
  const hasDecimalCommas =
    countMatches(text, /\d,\d\d(?![\d,])/g) > 2 * countMatches(text, /\d\.\d\d(?![\d.])/g);
  const hasEurozoneTax = EUROZONE_TAX_LABEL.test(text);
  if (hasDecimalCommas && hasEurozoneTax) return 'EUR';
  return hasDecimalCommas || hasEurozoneTax ? null : context.currency;
}

function getOnlyItem(codes: string[]): string | null {
  return codes.length === 1 ? (codes[0] ?? null) : null;
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}
