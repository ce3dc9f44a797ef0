import { type AmountLine, listCandidates } from './amount-lines';
import { MAX_TAX_FRACTION } from './arithmetic';
import type { AmountKind } from './labels';

/** Resolves the labels whose meaning depends on the surrounding lines. */
export function resolveKinds(lines: AmountLine[]): AmountLine[] {
  return lines.map((line, index) => ({
    ...line,
    kind: resolveKind(line, lines.slice(0, index), lines.slice(index + 1)),
  }));
}

function resolveKind(
  line: AmountLine,
  above: AmountLine[],
  below: AmountLine[],
): AmountKind | null {
  switch (line.kind) {
    case 'balance':
      return above.some(({ kind }) => kind === 'tendered') ? 'change' : 'total';
    case 'card':
      // Above the sums it is an item, such as a gift card.
      return !above.some(isSum) && below.some(isSum) ? null : 'card';
    case 'subtotal': {
      // Some tills print no total if it equals the subtotal.
      const isBeforePayment = below[0]?.kind === 'tendered' || below[0]?.kind === 'card';
      return isBeforePayment && ![...above, ...below].some(isSum) ? 'total' : 'subtotal';
    }
    case 'grandTotal': {
      // "Total incl. tax" below a much larger total states the tax itself.
      const wellFormedLines = above.filter(({ amounts }) => amounts.length > 0);
      const maxTax =
        MAX_TAX_FRACTION * Math.max(0, ...listCandidates(wellFormedLines, ['total', 'grandTotal']));
      return line.candidates.every((amount) => amount < maxTax) ? 'ignored' : 'grandTotal';
    }
    default:
      return line.kind;
  }
}

function isSum({ kind, amounts }: AmountLine): boolean {
  return (kind === 'subtotal' || kind === 'total' || kind === 'grandTotal') && amounts.length <= 1;
}
