import type { TextBox } from './text-box';

export interface Row {
  /** From left to right. Adjacent boxes are merged, so a cell is a phrase or a table cell. */
  cells: TextBox[];
  text: string;
}

/** Both are in line heights. */
const MAX_VERTICAL_OFFSET = 0.6;
const MAX_WORD_GAP = 1.2;

/** Groups `boxes` into rows, from top to bottom. */
export function groupIntoRows(boxes: TextBox[]): Row[] {
  const groupByBox = new Map(boxes.map((box) => [box, [box]]));
  // The best-aligned pairs merge first, so that an amount between two rows joins the nearer one.
  for (const [first, second] of listAlignedPairs(boxes)) {
    const firstGroup = groupByBox.get(first) ?? [];
    const secondGroup = groupByBox.get(second) ?? [];
    if (firstGroup.some((a) => secondGroup.some((b) => isSameColumn(a, b)))) continue;
    const merged = [...firstGroup, ...secondGroup];
    for (const box of merged) groupByBox.set(box, merged);
  }
  return [...new Set(groupByBox.values())].sort((a, b) => getMeanY(a) - getMeanY(b)).map(createRow);
}

export function isSameColumn(a: TextBox, b: TextBox): boolean {
  return Math.abs(a.x - b.x) <= Math.max(a.width, b.width) / 2;
}

function listAlignedPairs(boxes: TextBox[]): [TextBox, TextBox][] {
  return boxes
    .flatMap((first, index) =>
      boxes
        .slice(index + 1)
        .filter((second) => getVerticalOffset(first, second) < MAX_VERTICAL_OFFSET)
        .map((second): [TextBox, TextBox] => [first, second]),
    )
    .sort((a, b) => getVerticalOffset(...a) - getVerticalOffset(...b));
}

function getVerticalOffset(a: TextBox, b: TextBox): number {
  return (2 * Math.abs(a.y - b.y)) / (a.height + b.height);
}

function getMeanY(boxes: TextBox[]): number {
  return boxes.reduce((sum, { y }) => sum + y, 0) / boxes.length;
}

function createRow(boxes: TextBox[]): Row {
  const cells: TextBox[] = [];
  for (const box of [...boxes].sort((a, b) => a.x - b.x)) {
    const cell = { ...box, text: box.text.normalize('NFKC').trim() };
    const previous = cells.at(-1);
    if (previous && isSamePhrase(previous, cell)) cells.splice(-1, 1, mergeCells(previous, cell));
    else cells.push(cell);
  }
  return { cells, text: cells.map(({ text }) => text).join('  ') };
}

function isSamePhrase(left: TextBox, right: TextBox): boolean {
  const gap = right.x - right.width / 2 - (left.x + left.width / 2);
  const areBothNumbers = /\d$/.test(left.text) && /^\d/.test(right.text);
  return gap < MAX_WORD_GAP * Math.min(left.height, right.height) && !areBothNumbers;
}

function mergeCells(left: TextBox, right: TextBox): TextBox {
  const start = left.x - left.width / 2;
  const end = right.x + right.width / 2;
  const wider = left.width > right.width ? left : right;
  return { ...wider, text: `${left.text} ${right.text}`, x: (start + end) / 2, width: end - start };
}
