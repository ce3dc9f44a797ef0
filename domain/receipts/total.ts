import { unique } from '../ids';
import { type AmountLine, listCandidates } from './amount-lines';
import {
  type Derivation,
  findDerivations,
  findTaxInTable,
  PAYMENT_KINDS,
  SUM_KINDS,
} from './arithmetic';
import type { AmountKind } from './labels';

const LABEL_SCORES: Partial<Record<AmountKind, number>> = {
  grandTotal: 3,
  total: 2,
  subtotal: 0.5,
};
const MIN_SCORE = 2;
const MIN_SCORE_MARGIN = 1;

/** Scores each candidate by its label, the payment and arithmetic. Returns null unless one wins. */
export function selectTotal(lines: AmountLine[]): number | null {
  const derivations = findDerivations(lines);
  const [best, runnerUp] = unique(listCandidates(lines, [...SUM_KINDS, ...PAYMENT_KINDS]))
    .filter((amount) => amount > 0)
    .map((amount) => ({
      amount,
      score:
        scoreLabel(amount, lines) +
        scorePayment(amount, lines) +
        scoreArithmetic(amount, lines, derivations),
    }))
    .sort((a, b) => b.score - a.score);
  if (!best || best.score < MIN_SCORE) return null;
  return best.score - (runnerUp?.score ?? 0) >= MIN_SCORE_MARGIN ? best.amount : null;
}

function scoreLabel(amount: number, lines: AmountLine[]): number {
  const scores = lines
    .filter(({ candidates }) => candidates.includes(amount))
    .map(({ kind, amounts }) => {
      const score = (kind && LABEL_SCORES[kind]) ?? 0;
      // A line with several amounts is a table footer, and a bare integer may be a count.
      return amounts.length === 1 ? score : score / 2;
    });
  return Math.max(0, ...scores);
}

function scorePayment(amount: number, lines: AmountLine[]): number {
  const changeAmounts = listCandidates(lines, ['change']).filter((change) => change > 0);
  const allAmounts = lines.flatMap(({ candidates }) => candidates);
  if (changeAmounts.some((change) => allAmounts.includes(amount + change))) return 3;
  if (listCandidates(lines, ['card']).includes(amount)) return 2;
  const isExactPayment =
    changeAmounts.length === 0 && listCandidates(lines, ['tendered']).includes(amount);
  return isExactPayment ? 1.5 : 0;
}

function scoreArithmetic(amount: number, lines: AmountLine[], derivations: Derivation[]): number {
  if (derivations.some(({ from }) => from === amount)) return -2;
  if (derivations.some(({ to }) => to === amount)) return 2;
  return findTaxInTable(lines, amount) === null ? 0 : 1;
}
