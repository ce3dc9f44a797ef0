import { type Day, dayOrNull } from '../days';
import { fold } from '../text';
import type { ReadingContext } from './context';
import type { Row } from './rows';

type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

interface DateMatch {
  date: Day;
  textBefore: string;
}

/** Prefixes in English, German, French, Spanish, Italian, Dutch and Portuguese. */
const MONTH_PREFIXES = [
  'jan|ene|gen',
  'feb|fev',
  'mar|maa|mrt',
  'apr|avr|abr',
  'may|mai|mag|mei',
  'jun|juin|giu',
  'jul|juil|lug',
  'aug|aou|ago',
  'sep|set',
  'oct|okt|ott|out',
  'nov',
  'dec|dez|dic',
];

const MONTH_NAME = `(?<monthName>${MONTH_PREFIXES.join('|')})[a-z]{0,7}`;
// OCR often drops the space before a time, so "2015:17" is the year 20 at 15:17.
const YEAR = String.raw`(?<year>20\d\d(?!:\d)|\d\d(?=$|[^\d:.,]|[.,](?!\d)|\d\d?:\d\d)|(?<=/)\d\d(?=\d{4}))`;
const DATE_PATTERNS = [
  String.raw`(?<!\d)(?<year>20\d\d) ?[-/.年] ?(?<month>\d\d?) ?[-/.月] ?(?<day>\d\d?)`,
  String.raw`(?<first>\d\d?) ?(?<separator>[-/.]) ?(?<second>\d\d?) ?\k<separator> ?${YEAR}`,
  String.raw`(?<!\d|\d:)(?<day>\d\d?)(?:st|nd|rd|th|er)?[-/. ]*(?:de ?)?${MONTH_NAME}[-/.,' ]*(?:de ?)?${YEAR}`,
  String.raw`${MONTH_NAME}[. ]*(?<day>\d\d?)(?:st|nd|rd|th)?[,.' ]+${YEAR}`,
].map((source) => new RegExp(source, 'g'));

const REPETITION_SCORE = 0.25;
const INVOICE_DATE_LABEL = /(invoice|bill|rechnungs|factuur) ?dat\D*$/;
const PURCHASE_DATE_LABEL = /date|datum|fecha|data|tarikh|paid|issued/;
const OTHER_DATE_LABEL =
  /\b(due|exp(?!ress|ense)|valid|until|before|return|arriv|check.?in|period|fallig|zahlbar|liefer|anreise|echeance|limite|vencim|scadenza|verval)\D*$/;

/** Returns the purchase date: labelled or repeated dates score higher, and the first wins a tie. */
export function selectDate(
  rows: Row[],
  currency: string | null,
  context: ReadingContext,
): Day | null {
  const order = getDateOrder(currency, context);
  const scores = new Map<Day, number>();
  for (const { date, textBefore } of rows.flatMap(({ text }) => findDates(fold(text), order))) {
    if (date > context.today || OTHER_DATE_LABEL.test(textBefore)) continue;
    const score = scoreDateLabel(textBefore) + (scores.has(date) ? REPETITION_SCORE : 0);
    scores.set(date, Math.max(score, scores.get(date) ?? 0));
  }
  const [best] = [...scores].sort(([, a], [, b]) => b - a);
  return best?.[0] ?? null;
}

function scoreDateLabel(textBefore: string): number {
  if (INVOICE_DATE_LABEL.test(textBefore)) return 3;
  if (PURCHASE_DATE_LABEL.test(textBefore)) return 2;
  // A match that directly follows digits may be part of a reference number.
  return /\d[-/]?$/.test(textBefore) ? 0.5 : 1;
}

/** A domestic receipt follows `context.locale`, and a foreign one the custom of its `currency`. */
function getDateOrder(currency: string | null, context: ReadingContext): DateOrder {
  if (currency === 'USD') return 'monthFirst';
  // Many phones outside the United States are set to en-US.
  if (currency !== context.currency || context.locale === 'en-US') return 'dayFirst';
  const sample = new Date(2033, 10, 22).toLocaleDateString(context.locale, {
    numberingSystem: 'latn',
  });
  if (sample.startsWith('2033')) return 'yearFirst';
  return sample.startsWith('11') ? 'monthFirst' : 'dayFirst';
}

/** Returns the valid dates in `text` that match the first pattern having any. */
function findDates(text: string, order: DateOrder): DateMatch[] {
  for (const pattern of DATE_PATTERNS) {
    const matches = [...text.matchAll(pattern)].flatMap(({ groups = {}, index }) => {
      const date = parseDate(groups, order);
      const textBefore = text.slice(0, index);
      const isInPhoneNumber = /\d\d\.\d\d\.\d?$/.test(textBefore);
      return date && !isInPhoneNumber ? { date, textBefore } : [];
    });
    if (matches.length > 0) return matches;
  }
  return [];
}

function parseDate(groups: Partial<Record<string, string>>, order: DateOrder): Day | null {
  const { year = '', month = '', day = '', monthName, first, second = '' } = groups;
  if (monthName) {
    const monthIndex = MONTH_PREFIXES.findIndex((prefixes) =>
      prefixes.split('|').includes(monthName),
    );
    return createDate(year, String(monthIndex + 1), day);
  }
  if (!first) return createDate(year, month, day);
  if (order === 'yearFirst' && year.length === 2) return createDate(first, second, year);

  const dayFirst = createDate(year, second, first);
  const monthFirst = createDate(year, first, second);
  return order === 'monthFirst' ? (monthFirst ?? dayFirst) : (dayFirst ?? monthFirst);
}

function createDate(year: string, month: string, day: string): Day | null {
  return dayOrNull(`${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`);
}
