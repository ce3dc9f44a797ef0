import { unique } from '../ids';
import { type AmountLine, listCandidates } from './amount-lines';
import { type Derivation, findDerivations, findTaxInTable } from './arithmetic';
import type { AmountKind } from './labels';

/** The weight of each kind of evidence that an amount is the total. */
const LABEL_SCORES: Partial<Record<AmountKind, number>> = {
  grandTotal: 3,
  total: 2,
  subtotal: 0.5,
};
const SCORES = {
  tenderedLessChange: 3,
  paidByCard: 2,
  paidExactly: 1.5,
  derivedFromEarlierSum: 2,
  matchesTaxTable: 1,
  repeated: 0.5,
  contradicted: -2,
};
const MIN_SCORE = 2;
const MIN_SCORE_MARGIN = 1;
/** Cash rounding always yields a multiple of this many minor units. */
const ROUNDING_STEP = 5;

/** Scores each amount by its label, the payment and arithmetic. Returns null unless one leads. */
export function selectTotal(lines: AmountLine[]): number | null {
  const derivations = findDerivations(lines);
  const [best, runnerUp] = unique(lines.flatMap(({ candidates }) => candidates))
    .filter((amount) => amount > 0)
    .map((amount) => ({
      amount,
      score:
        scoreLabels(amount, lines) +
        scorePayment(amount, lines) +
        scoreArithmetic(amount, lines, derivations),
    }))
    .sort((a, b) => b.score - a.score);
  if (!best || best.score < MIN_SCORE) return null;
  return best.score - (runnerUp?.score ?? 0) >= MIN_SCORE_MARGIN ? best.amount : null;
}

function scoreLabels(amount: number, lines: AmountLine[]): number {
  const scores = lines
    .filter(({ candidates }) => candidates.includes(amount))
    .map(({ kind, amounts }) => {
      const score = (kind && LABEL_SCORES[kind]) ?? 0;
      // A line with several amounts is a table footer, and a bare integer may be a count.
      return amounts.length === 1 ? score : score / 2;
    });
  return Math.max(...scores) + (scores.length > 1 ? SCORES.repeated : 0);
}

function scorePayment(amount: number, lines: AmountLine[]): number {
  const changeAmounts = listCandidates(lines, ['change']).filter((change) => change > 0);
  const tenderedAmounts = lines
    .filter(
      ({ kind }, index) =>
        kind === 'tendered' || (kind === null && lines[index + 1]?.kind === 'change'),
    )
    .flatMap(({ candidates }) => candidates);

  if (changeAmounts.some((change) => tenderedAmounts.includes(amount + change)))
    return SCORES.tenderedLessChange;
  if (listCandidates(lines, ['card']).includes(amount)) return SCORES.paidByCard;
  return changeAmounts.length === 0 && tenderedAmounts.includes(amount) ? SCORES.paidExactly : 0;
}

function scoreArithmetic(amount: number, lines: AmountLine[], derivations: Derivation[]): number {
  if (derivations.some(({ from }) => from === amount) || isUnrounded(amount, lines))
    return SCORES.contradicted;
  if (derivations.some(({ to }) => to === amount)) return SCORES.derivedFromEarlierSum;
  if (findTaxInTable(lines, amount) !== null) return SCORES.matchesTaxTable;
  return isFarAboveSubtotal(amount, lines) ? SCORES.contradicted : 0;
}

function isUnrounded(amount: number, lines: AmountLine[]): boolean {
  const roundings = listCandidates(lines, ['rounding']);
  return (
    amount % ROUNDING_STEP !== 0 &&
    roundings.some((rounding) => rounding % ROUNDING_STEP !== 0 && rounding < amount)
  );
}

/** Detects a currency symbol that OCR has read as a leading digit, such as ₹472 as 7472. */
function isFarAboveSubtotal(amount: number, lines: AmountLine[]): boolean {
  const parts = listCandidates(lines, ['subtotal', 'tax', 'surcharge']);
  const hasSubtotal = lines.some(({ kind }) => kind === 'subtotal');
  return hasSubtotal && amount > 2 * parts.reduce((sum, part) => sum + part, 0);
}
