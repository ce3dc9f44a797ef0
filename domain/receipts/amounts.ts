import { parseAmountLines } from './amount-lines';
import type { ReceiptReading } from './reading';
import { resolveKinds } from './resolve-kinds';
import { groupIntoRows } from './rows';
import { selectTax } from './tax';
import type { TextBox } from './text-box';
import { selectTotal } from './total';

type Amounts = Pick<ReceiptReading, 'totalMinor' | 'taxMinor'>;

/** Vertical shifts of the page's right edge relative to its left, in line heights. */
const SHEARS = [-0.8, 0.8];
/** A sheared parse needs more than a label can score, and a clear gain over the unsheared one. */
const MIN_SHEARED_SCORE = 4;
const MIN_SCORE_GAIN = 2;

/**
 * Curled paper can align each amount with its neighbour's label. So the page is also parsed with
 * each of `SHEARS`, and that result is used if its arithmetic is clearly more consistent.
 */
export function selectAmounts(boxes: TextBox[], currency: string): Amounts {
  let best = parseAmounts(boxes, currency);
  for (const shear of SHEARS) {
    const sheared = parseAmounts(shearBoxes(boxes, shear), currency);
    if (sheared.score >= Math.max(MIN_SHEARED_SCORE, best.score + MIN_SCORE_GAIN)) best = sheared;
  }
  return best.amounts;
}

function parseAmounts(boxes: TextBox[], currency: string): { amounts: Amounts; score: number } {
  const lines = resolveKinds(parseAmountLines(groupIntoRows(boxes), currency));
  const { totalMinor, score } = selectTotal(lines);
  const taxMinor = totalMinor === null ? null : selectTax(lines, totalMinor);
  return { amounts: { totalMinor, taxMinor }, score };
}

function shearBoxes(boxes: TextBox[], shear: number): TextBox[] {
  const centers = boxes.map(({ x }) => x);
  const pageWidth = Math.max(1, Math.max(...centers) - Math.min(...centers));
  const lineHeight = boxes.reduce((sum, { height }) => sum + height, 0) / boxes.length;
  return boxes.map((box) => ({ ...box, y: box.y + (shear * lineHeight * box.x) / pageWidth }));
}
