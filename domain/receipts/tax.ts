import { unique } from '../ids';
import { type AmountLine, listCandidates } from './amount-lines';
import { findTaxInTable, MAX_TAX_FRACTION, sumAmounts } from './arithmetic';

/** Returns the tax included in `totalMinor`, or null if none is printed or the figures conflict. */
export function selectTax(lines: AmountLine[], totalMinor: number): number | null {
  const candidates = unique(groupAdjacentTaxes(lines).map(sumComponents)).filter(
    (tax) => tax > 0 && tax < totalMinor * MAX_TAX_FRACTION,
  );
  const subtotals = listCandidates(lines, ['subtotal']);
  const verifiedTax =
    [...candidates, ...listCandidates(lines, ['tax'])].find(
      (tax) => tax > 0 && subtotals.includes(totalMinor - tax),
    ) ?? findTaxInTable(lines, totalMinor);
  if (verifiedTax) return verifiedTax;
  return candidates.length === 1 ? (candidates[0] ?? null) : null;
}

/** Adjacent tax lines are components of one tax: central and state, or one per rate. */
function groupAdjacentTaxes(lines: AmountLine[]): number[][] {
  const groups: number[][] = [[]];
  for (const { kind, amounts } of lines) {
    // Of two amounts, as in "VAT 20% on 50.00  10.00", the larger is the taxable base.
    if (kind === 'tax' && [1, 2].includes(amounts.length))
      groups.at(-1)?.push(Math.min(...amounts));
    else groups.push([]);
  }
  return groups;
}

/** A group of three or more may end with the sum of the others. */
function sumComponents(group: number[]): number {
  const sum = sumAmounts(group);
  return group.length > 2 && group.at(-1) === sum / 2 ? sum / 2 : sum;
}
