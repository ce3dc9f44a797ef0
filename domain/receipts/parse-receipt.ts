import { parseAmountLines } from './amount-lines';
import type { ReadingContext } from './context';
import { selectCurrency } from './currency';
import { selectDate } from './date';
import { selectMerchant } from './merchant';
import type { ReceiptReading } from './reading';
import { resolveKinds } from './resolve-kinds';
import { groupIntoRows } from './rows';
import { selectTax } from './tax';
import type { TextBox } from './text-box';
import { selectTotal } from './total';

/** Row grouping is quadratic in the boxes. A document above either limit is not a receipt. */
const MAX_BOX_COUNT = 2000;
const MAX_CHARACTER_COUNT = 60_000;

export function parseReceipt(boxes: TextBox[], context: ReadingContext): ReceiptReading {
  const characterCount = boxes.reduce((count, { text }) => count + text.length, 0);
  if (boxes.length === 0 || boxes.length > MAX_BOX_COUNT || characterCount > MAX_CHARACTER_COUNT) {
    return { currency: null, totalMinor: null, taxMinor: null, date: null, merchant: null };
  }

  const rows = groupIntoRows(boxes);
  const currency = selectCurrency(rows, context);
  const lines = currency === null ? [] : resolveKinds(parseAmountLines(rows, currency));
  const totalMinor = selectTotal(lines);
  return {
    currency,
    totalMinor,
    taxMinor: totalMinor === null ? null : selectTax(lines, totalMinor),
    date: selectDate(rows, currency, context),
    merchant: selectMerchant(rows),
  };
}
