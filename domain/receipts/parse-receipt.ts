import { selectAmounts } from './amounts';
import type { ReadingContext } from './context';
import { selectCurrency } from './currency';
import { selectDate } from './date';
import { selectMerchant } from './merchant';
import type { ReceiptReading } from './reading';
import { groupIntoRows } from './rows';
import type { TextBox } from './text-box';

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
  const amounts =
    currency === null ? { totalMinor: null, taxMinor: null } : selectAmounts(boxes, currency);
  return {
    currency,
    ...amounts,
    date: selectDate(rows, currency, context),
    merchant: selectMerchant(rows),
  };
}
