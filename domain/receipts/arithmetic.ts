import { unique } from '../ids';
import { type AmountLine, listCandidates } from './amount-lines';
import type { AmountKind } from './labels';

const SUM_KINDS: AmountKind[] = ['subtotal', 'total', 'grandTotal'];
/** Null covers a total whose label is illegible. */
const RESULT_KINDS: (AmountKind | null)[] = [...SUM_KINDS, 'card', 'tendered', null];

/** The signs with which a line may enter a running sum. 0 covers a tax that is already included. */
const SIGNS: Partial<Record<AmountKind, number[]>> = {
  tax: [0, 1],
  surcharge: [0, 1],
  tip: [0, 1],
  discount: [0, -1],
  rounding: [0, 1, -1],
};
const MAX_ADJUSTMENT_COUNT = 8;

/** A printed sum `from` that the adjustments below it turn into the printed amount `to`. */
export interface Derivation {
  from: number;
  to: number;
}

export function sumAmounts(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

export function findDerivations(lines: AmountLine[]): Derivation[] {
  return lines.flatMap((line, index) => {
    const followingLines = lines.slice(index + 1, index + MAX_ADJUSTMENT_COUNT + 2);
    return listCandidates([line], SUM_KINDS).flatMap((from) => deriveAmounts(from, followingLines));
  });
}

function deriveAmounts(from: number, followingLines: AmountLine[]): Derivation[] {
  const derivations: Derivation[] = [];
  let reachableSums = [from];
  for (const line of followingLines) {
    const signs = (line.kind && SIGNS[line.kind]) ?? [0];
    const deltas = line.candidates.flatMap((amount) => signs.map((sign) => sign * amount));
    reachableSums = unique(reachableSums.flatMap((sum) => deltas.map((delta) => sum + delta)));
    if (!RESULT_KINDS.includes(line.kind)) continue;
    for (const to of line.candidates) {
      if (to !== from && reachableSums.includes(to)) derivations.push({ from, to });
    }
  }
  return derivations;
}

/** No tax rate makes up more of a gross amount. */
export const MAX_TAX_FRACTION = 0.3;
const MAX_TAX_RATE_COUNT = 4;

/** Returns the tax from a table whose rows, one per rate, have net and tax summing to `totalMinor`. */
export function findTaxInTable(lines: AmountLine[], totalMinor: number): number | null {
  const tableRows = lines.map(({ amounts }) => splitNetAndTax(amounts));
  for (let startIndex = tableRows.length - 1; startIndex >= 0; startIndex -= 1) {
    let grossSum = 0;
    let taxSum = 0;
    for (const tableRow of tableRows.slice(startIndex, startIndex + MAX_TAX_RATE_COUNT)) {
      if (!tableRow) break;
      grossSum += tableRow.net + tableRow.tax;
      taxSum += tableRow.tax;
      if (grossSum === totalMinor) return taxSum;
    }
  }
  return null;
}

/** The columns come in any order, and may include the rate and the gross amount. */
function splitNetAndTax(amounts: number[]): { net: number; tax: number } | null {
  const pairs = amounts
    .flatMap((net) => amounts.map((tax) => ({ net, tax })))
    .filter(({ net, tax }) => tax < MAX_TAX_FRACTION * (net + tax));
  const lastTwo = amounts.slice(-2);
  return (
    pairs.find(({ net, tax }) => tax > 0 && amounts.includes(net + tax)) ??
    pairs.find(({ net, tax }) => lastTwo.includes(net) && lastTwo.includes(tax)) ??
    null
  );
}
