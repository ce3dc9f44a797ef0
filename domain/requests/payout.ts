import type { Instant } from '../days';
import { checkAmount } from '../money';
import type { Member } from '../organization/member';
import { refuse, refuseIfAny } from '../problems';
import type { Step } from '../step';
import { addSettlement, getOpenBalanceMinor, isOpenAdvance, type Settlement } from './advance';
import { type Change, reviseRequest } from './log';
import {
  listPaidAmountProblems,
  listPayoutDetailProblems,
  type Offset,
  type Payment,
  type PayoutDetails,
  payoutDetailsSchema,
} from './payment';
import { canCorrectPayout, mayPay, requiresOtherFinanceMember } from './permissions';
import type { StoredRequest, SubmittedRequest } from './request';

export interface Payout extends Payment {
  /** The request's id, so that there can be only one. */
  id: string;
  requestId: string;
  offset: (Offset & { advanceReference: string }) | null;
  recordedBy: string;
  recordedByName: string;
  /** Recorded by the submitter, because nobody else in finance was active. */
  selfPaid: boolean;
  recordedAt: Instant;
}

export function getTransferMinor(payment: Pick<Payment, 'amountMinor' | 'offset'>): number {
  return payment.amountMinor - (payment.offset?.amountMinor ?? 0);
}

/**
 * Returns null unless `request` is a reimbursement and `advance` is an open advance of the same
 * submitter. `reservedMinor` is the part of the balance that earlier payouts in a batch will use.
 */
export function computeOffset(
  request: SubmittedRequest,
  advance: StoredRequest | null,
  reservedMinor = 0,
): Offset | null {
  if (request.type !== 'reimbursement' || !isOpenAdvance(advance, request.submitterId)) return null;
  const amountMinor = Math.min(request.amountMinor, getOpenBalanceMinor(advance) - reservedMinor);
  return amountMinor > 0 ? { advanceId: advance.id, amountMinor } : null;
}

interface PayoutInput {
  payment: Payment;
  /** The request with the id `payment.offset.advanceId`, or else `request.advanceId`. */
  advance: SubmittedRequest | null;
  /** See `requiresOtherFinanceMember`. */
  financeMembers: Member[];
}

export interface PayoutChange extends Change {
  /** The change to the offset advance. Must be committed in the same transaction. */
  advanceChange: Change | null;
}

export function payRequest(
  request: SubmittedRequest,
  input: PayoutInput,
  step: Step,
): PayoutChange {
  validatePayout(request, input, step);
  const { payment, advance } = input;
  const { actor, now } = step;
  const offset = advance &&
    payment.offset && { ...payment.offset, advanceReference: advance.reference };
  const payout: Payout = {
    ...payment,
    id: request.id,
    requestId: request.id,
    offset,
    recordedBy: actor.id,
    recordedByName: actor.displayName,
    selfPaid: actor.id === request.submitterId,
    recordedAt: now,
  };
  const paidRequest: SubmittedRequest = {
    ...request,
    status: 'paid',
    payout,
    paidMinor: payment.amountMinor,
    paidOn: payment.paidOn,
    hasOpenBalance: request.type === 'advance',
  };
  return {
    ...reviseRequest(paidRequest, { action: 'paid', paidMinor: payment.amountMinor }, step),
    payout,
    advanceChange: advance && offset && offsetAdvance(advance, request, offset, step),
  };
}

function validatePayout(
  request: SubmittedRequest,
  { payment, advance, financeMembers }: PayoutInput,
  { actor, today }: Step,
): void {
  if (!mayPay(actor, request)) refuse('notAllowed');
  if (requiresOtherFinanceMember(actor, request, financeMembers)) refuse('ownPayout');
  refuseIfAny([
    ...listPaidAmountProblems(request, checkAmount(payment.amountMinor, request.currency)),
    ...listPayoutDetailProblems(payment, today),
  ]);
  // The caller transfers the amount that they saw, so a different offset must not be recorded.
  const expectedOffset = computeOffset(request, advance);
  if (payment.offset?.amountMinor !== expectedOffset?.amountMinor) refuse('offsetChanged');
}

function offsetAdvance(
  advance: SubmittedRequest,
  { id: requestId, reference: requestReference }: SubmittedRequest,
  { amountMinor }: Offset,
  step: Step,
): Change {
  const settlement: Settlement = { kind: 'offset', amountMinor, requestId, requestReference };
  // One `payMany` operation can offset an advance several times, and event ids must be unique.
  const operationId = `${step.operationId}-${requestReference}`;
  return addSettlement(advance, { settlement }, { ...step, operationId });
}

/** Updates `request.payout` and logs both versions. The `payouts` document is not modified. */
export function correctPayout(
  request: SubmittedRequest,
  { details, comment }: { details: PayoutDetails; comment: string },
  step: Step,
): Change {
  const { payout } = request;
  if (!payout || !canCorrectPayout(step.actor, request)) refuse('notAllowed');
  const isUnchanged = payoutDetailsSchema
    .keyof()
    .options.every((key) => payout[key] === details[key]);
  if (isUnchanged) refuse('correctionUnchanged');
  refuseIfAny(listPayoutDetailProblems(details, step.today));

  const before = { paidOn: payout.paidOn, method: payout.method, reference: payout.reference };
  return reviseRequest(
    { ...request, payout: { ...payout, ...details }, paidOn: details.paidOn },
    { action: 'payout_corrected', correction: { before, after: details }, comment },
    step,
  );
}
