import * as z from 'zod';

import { type Day, dayOrNull, daySchema } from '../days';
import { amountProblems, checkAmount, type ParsedAmount } from '../money';
import type { Member } from '../organization/member';
import { type Problem, refuse, refuseIfAny } from '../problems';
import type { Step } from '../step';
import { addSettlement, getOpenBalanceMinor } from './advance';
import type { Change } from './log';
import { listPastDayProblems } from './payment';
import { canRecordReturn, requiresOtherFinanceMember } from './permissions';
import type { SubmittedRequest } from './request';

/** Money that a submitter paid back from an advance. */
export const advanceReturnSchema = z.strictObject({ amountMinor: z.int(), returnedOn: daySchema });
export type AdvanceReturn = z.infer<typeof advanceReturnSchema>;

export function listReturnProblems(
  advance: SubmittedRequest,
  { amount, returnedOn }: { amount: ParsedAmount; returnedOn: string },
  today: Day,
): Problem[] {
  const { currency, paidOn } = advance;
  const maxMinor = getOpenBalanceMinor(advance);
  const problems = amountProblems(amount, currency, 'amount');
  if (amount.ok && amount.amountMinor > maxMinor) {
    problems.push({
      reason: 'returnAboveBalance',
      field: 'amount',
      values: { maxMinor, currency },
    });
  }
  if (paidOn !== null && dayOrNull(returnedOn) !== null && returnedOn < paidOn) {
    problems.push({ reason: 'returnBeforePayout', field: 'returnedOn' });
  }
  return [...problems, ...listPastDayProblems(returnedOn, 'returnedOn', today)];
}

interface ReturnInput {
  advanceReturn: AdvanceReturn;
  comment: string;
  /** See `requiresOtherFinanceMember`. */
  financeMembers: Member[];
}

export function recordReturn(
  advance: SubmittedRequest,
  { advanceReturn, comment, financeMembers }: ReturnInput,
  step: Step,
): Change {
  if (!canRecordReturn(step.actor, advance)) refuse('notAllowed');
  if (requiresOtherFinanceMember(step.actor, advance, financeMembers)) refuse('ownReturn');
  const amount = checkAmount(advanceReturn.amountMinor, advance.currency);
  refuseIfAny(listReturnProblems(advance, { ...advanceReturn, amount }, step.today));

  const settlement = {
    kind: 'returned',
    ...advanceReturn,
    recordedByName: step.actor.displayName,
  } as const;
  return addSettlement(advance, { settlement, comment }, step);
}
