import { unique } from '../ids';
import { type AmountLine, listCandidates } from './amount-lines';
import { type Derivation, findDerivations, findTaxInTable, sumAmounts } from './arithmetic';
import { getEditDistance } from './edit-distance';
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

/**
 * Scores each amount by its label, the payment and arithmetic, and returns the highest `score`.
 * `totalMinor` is null unless one amount clearly leads.
 */
export function selectTotal(lines: AmountLine[]): { totalMinor: number | null; score: number } {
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
  if (!best) return { totalMinor: null, score: 0 };
  const requiredScore = Math.max(MIN_SCORE, (runnerUp?.score ?? 0) + MIN_SCORE_MARGIN);
  return { totalMinor: best.score >= requiredScore ? best.amount : null, score: best.score };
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
  const cardAmounts = listCandidates(lines, ['card']);
  if (cardAmounts.includes(amount) || sumAmounts(cardAmounts) === amount) return SCORES.paidByCard;
  return changeAmounts.length === 0 && tenderedAmounts.includes(amount) ? SCORES.paidExactly : 0;
}

function scoreArithmetic(amount: number, lines: AmountLine[], derivations: Derivation[]): number {
  const isIntermediate =
    derivations.some(({ from }) => from === amount) ||
    isBeforeRounding(amount, lines) ||
    isBeforeTip(amount, lines);
  if (isIntermediate) return SCORES.contradicted;
  if (derivations.some(({ to }) => to === amount)) return SCORES.derivedFromEarlierSum;
  if (findTaxInTable(lines, amount) !== null) return SCORES.matchesTaxTable;
  return isMisread(amount, lines) ? SCORES.contradicted : 0;
}

function isBeforeRounding(amount: number, lines: AmountLine[]): boolean {
  const hasRounding = listCandidates(lines, ['rounding']).some(
    (rounding) => rounding % ROUNDING_STEP !== 0 && rounding < amount,
  );
  return hasRounding && amount % ROUNDING_STEP !== 0;
}

function isBeforeTip(amount: number, lines: AmountLine[]): boolean {
  const lastIndex = lines.findLastIndex(({ candidates }) => candidates.includes(amount));
  const nextLine = lines[lastIndex + 1];
  return nextLine?.kind === 'tip' && nextLine.candidates.some((tip) => tip > 0);
}

/**
 * Compares `amount` with the subtotal plus its additions. Detects one wrong digit, and a wrong
 * magnitude, as when the symbol of ₹472 is read as a digit.
 */
function isMisread(amount: number, lines: AmountLine[]): boolean {
  const index = lines.findIndex(({ candidates }) => candidates.includes(amount));
  const previousLines = lines.slice(0, index);
  if (!previousLines.some(({ kind }) => kind === 'subtotal')) return false;
  const parts = listCandidates(previousLines, ['subtotal', 'tax', 'surcharge', 'tip']);
  const expected = sumAmounts(parts);
  const hasAdditions = !parts.includes(expected);
  return (
    amount > 2 * expected ||
    amount < expected / 5 ||
    (hasAdditions && getEditDistance([...`${amount}`], [...`${expected}`]) === 1)
  );
}
