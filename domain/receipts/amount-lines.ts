import { minorDigits } from '../currencies';
import { unique } from '../ids';
import { maxAmountMinor } from '../money';
import { type AmountKind, classifyLabel } from './labels';
import { isSameColumn, type Row } from './rows';

/** A label with the amounts that follow it. Amounts are unsigned, in minor units. */
export interface AmountLine {
  kind: AmountKind | null;
  /** Every well-formed amount on the line, from left to right. */
  amounts: number[];
  /** The possible values of the last number: two if OCR may have dropped its decimal mark. */
  candidates: number[];
}

const PERCENTAGE_DATE_OR_TIME =
  /\d+([.,]\d+)? ?%|\d{1,4}([./-])\d\d?\2(\d{4}|\d\d)(?!\d)|\d\d?:\d\d/g;
const NUMBER =
  /(?:\d{1,3}(?:[ '’]\d{3})+(?=[.,]\d\d(?!\d)|\s*\p{Sc})|\d+)(?:[.,]\d+)*|(?<![\p{L}\d])\.\d\d/gu;
const TIP_PERCENTAGE = /(?<![\d.,])(15|18|20|22|25|30)(?=(\.00?)? ?%)/g;
const NEGATIVE_AMOUNT = /[\s\p{Sc}]-\p{Sc}?[\d.,]+\D*$/u;
const AMOUNT_ONLY = /^\D{0,4}\d[\d.,' ]*\D{0,4}$/;

export function parseAmountLines(rows: Row[], currency: string): AmountLine[] {
  const billRows = removeTipSuggestions(rows);
  const texts = billRows.flatMap((row, index) => splitAtLabels(row, billRows[index + 1]));
  const usesDecimals =
    texts.flatMap(findNumbers).filter((number) => hasDecimals(number, currency)).length > 1;
  return texts.flatMap((text) => parseLine(text, currency, usesDecimals) ?? []);
}

export function listCandidates(lines: AmountLine[], kinds: AmountKind[]): number[] {
  return lines.flatMap(({ kind, candidates }) => (kind && kinds.includes(kind) ? candidates : []));
}

/** Removes rows such as "20%  Tip 9.10  Total 58.35" that are next to another such percentage. */
function removeTipSuggestions(rows: Row[]): Row[] {
  if (!rows.some(({ text }) => /\btip|gratuity/i.test(text))) return rows;
  const percentagesByRow = rows.map(({ text }) => text.match(TIP_PERCENTAGE) ?? []);
  return rows.filter((_, index) => {
    const nearbyPercentages = unique(
      percentagesByRow.slice(Math.max(0, index - 1), index + 2).flat(),
    );
    return percentagesByRow[index]?.length === 0 || nearbyPercentages.length === 1;
  });
}

/** Starts a new text at each labelled cell. A label without a number takes the one below it. */
function splitAtLabels(row: Row, nextRow: Row | undefined): string[] {
  const isHeader =
    !/\d[.,]\d\d|\d$/.test(row.text) && nextRow?.cells.every(({ text }) => AMOUNT_ONLY.test(text));
  const texts: string[] = [];
  for (const cell of row.cells) {
    if (classifyLabel(cell.text) === null) {
      texts.push(`${texts.pop() ?? ''}  ${cell.text}`);
    } else {
      const isOnlyPair = row.cells.length === 1 && nextRow?.cells.length === 1;
      const cellBelow = nextRow?.cells.find((other) => isOnlyPair || isSameColumn(cell, other));
      texts.push(isHeader && cellBelow ? `${cell.text}  ${cellBelow.text}` : cell.text);
    }
  }
  return texts;
}

function parseLine(text: string, currency: string, usesDecimals: boolean): AmountLine | null {
  const kind = classifyLabel(text);
  const isRefund = (kind === 'total' || kind === 'grandTotal') && NEGATIVE_AMOUNT.test(text);
  if (isRefund) return null;

  const numbers = findNumbers(text).filter(
    (number) => parseMinor(number, currency) <= maxAmountMinor(currency),
  );
  const amounts = numbers
    .filter((number) => hasDecimals(number, currency))
    .map((number) => parseMinor(number, currency));
  if (amounts.length > 0) return { kind, amounts, candidates: amounts.slice(-1) };

  // An integer counts as money only at the end of a labelled line.
  const integer = numbers.at(-1) ?? '';
  const isAtEnd = /^\D{0,6}$/.test(text.slice(text.lastIndexOf(integer) + integer.length));
  if (!kind || !isAtEnd || /item|artik|articl|[*#]|xx/i.test(text)) return null;
  if (!/^[1-9]\d{0,6}$|^0\d\d$|[.,' ]\d{3}$/.test(integer)) return null;

  const amount = parseMinor(integer, currency);
  if (!usesDecimals) return { kind, amounts: [amount], candidates: [amount] };
  // As in "Visa 4417", the last digits of the card number.
  if (kind === 'card') return null;
  return {
    kind,
    amounts: [],
    candidates: /^\d{3,}$/.test(integer) ? [amount, Number(integer)] : [amount],
  };
}

function findNumbers(text: string): string[] {
  const cleaned = text
    .replace(PERCENTAGE_DATE_OR_TIME, '  ')
    .replace(/(\d) ?([.,]) ?(\d\d)\b/g, '$1$2$3')
    // OCR reads the decimal point of a dot-matrix printer as a hyphen.
    .replace(/(?<=\s\d{1,5})-(?=\d\d$)/, '.');
  return cleaned.match(NUMBER) ?? [];
}

function hasDecimals(number: string, currency: string): boolean {
  // Some tills print two decimal places for a currency that has none.
  return /[.,](\d+)$/.exec(number)?.[1]?.length === (minorDigits(currency) || 2);
}

function parseMinor(number: string, currency: string): number {
  const digitCount = minorDigits(currency);
  const value = Number(number.replace(/\D/g, ''));
  if (!hasDecimals(number, currency)) return value * 10 ** digitCount;
  return digitCount === 0 ? Math.round(value / 100) : value;
}
