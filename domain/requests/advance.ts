import { type Day, getMonth } from '../days';
import { unique } from '../ids';
import type { Step } from '../step';
import { type Tallies, tallyOf } from '../totals';
import { type Change, reviseRequest } from './log';
import type { StoredRequest, SubmittedRequest } from './request';

/** A reduction of a paid advance's open balance. Stored returns may lack `recordedByName`. */
export type Settlement =
  | { kind: 'offset'; amountMinor: number; requestId: string; requestReference: string }
  | { kind: 'returned'; amountMinor: number; returnedOn: Day; recordedByName?: string };

export type ReturnSettlement = Extract<Settlement, { kind: 'returned' }>;

/** Returns 0 unless `request` is a paid advance. */
export function getOpenBalanceMinor(request: SubmittedRequest): number {
  const { type, paidMinor, settlements } = request;
  if (type !== 'advance' || paidMinor === null) return 0;
  return settlements.reduce((balance, { amountMinor }) => balance - amountMinor, paidMinor);
}

/** Returns a member's approved total minus the offsets against their `openAdvances`. */
export function getExpectedTransferMinor(
  memberTallies: Tallies,
  openAdvances: SubmittedRequest[],
): number {
  return openAdvances.reduce((transferMinor, advance) => {
    const claimedMinor = tallyOf(memberTallies, `toOffset:${advance.id}`).sum;
    return transferMinor - Math.min(claimedMinor, getOpenBalanceMinor(advance));
  }, tallyOf(memberTallies, 'approved').sum);
}

export function isOpenAdvance(
  request: StoredRequest | null,
  submitterId: string,
): request is SubmittedRequest & { hasOpenBalance: true } {
  return (
    request?.status === 'paid' && request.hasOpenBalance && request.submitterId === submitterId
  );
}

export function listReturns({ settlements }: SubmittedRequest): ReturnSettlement[] {
  return settlements.filter((settlement) => settlement.kind === 'returned');
}

/** The caller must have checked that `settlement.amountMinor` is within the open balance. */
export function addSettlement(
  advance: SubmittedRequest,
  { settlement, comment }: { settlement: Settlement; comment?: string },
  step: Step,
): Change {
  const updated = { ...advance, settlements: [...advance.settlements, settlement] };
  const hasOpenBalance = getOpenBalanceMinor(updated) > 0;
  const returnMonths = unique(listReturns(updated).map(({ returnedOn }) => getMonth(returnedOn)));
  return reviseRequest(
    { ...updated, hasOpenBalance, returnMonths },
    { action: settlement.kind, settlement, comment },
    step,
  );
}
