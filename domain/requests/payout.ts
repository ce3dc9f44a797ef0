import * as z from 'zod';

import { type Day, dayOrNull, daySchema, type Instant } from '../days';
import { amountProblems, checkAmount, parseAmount, type ParsedAmount } from '../money';
import { holds, type Member } from '../organization/member';
import { type Problem, refuse, refuseIfAny, reportProblems } from '../problems';
import type { Step } from '../step';
import { oneLine } from '../text';
import { type Change, revise } from './log';
import { mayPay } from './permissions';
import type { SubmittedRequest } from './request';

export const PAYOUT_METHODS = ['bank_transfer', 'cash', 'payroll', 'other'] as const;
const REFERENCE_LENGTH = { max: 140 };

export const paymentSchema = z.strictObject({
  amountMinor: z.int(),
  paidOn: daySchema,
  method: z.enum(PAYOUT_METHODS),
  reference: z.string().overwrite(oneLine),
});
export type Payment = z.infer<typeof paymentSchema>;

export interface Payout extends Payment {
  /** The request's id, so that there can be only one. */
  id: string;
  requestId: string;
  recordedBy: string;
  recordedByName: string;
  /** Recorded by the submitter, because nobody else in finance was active. */
  selfPaid: boolean;
  recordedAt: Instant;
}

/** The payout sheet's values, exactly as typed. */
export type PaymentForm = Omit<Payment, 'amountMinor'> & { amount: string };

export function paymentFormSchema(
  request: SubmittedRequest,
  today: Day,
  locale: string,
): z.ZodType<Payment, PaymentForm> {
  return paymentSchema
    .omit({ amountMinor: true })
    .extend({ amount: z.string(), paidOn: z.string() })
    .transform(({ amount: amountText, ...details }, issues) => {
      const amount = parseAmount(amountText, request.currency, locale);
      reportProblems(issues, [
        ...paidAmountProblems(request, amount),
        ...detailProblems(details, today),
      ]);
      return { ...details, amountMinor: amount.ok ? amount.amountMinor : 0 };
    });
}

function paidAmountProblems(
  { type, amountMinor, currency }: SubmittedRequest,
  paid: ParsedAmount,
): Problem[] {
  if (!paid.ok) return amountProblems(paid, currency, 'amount');
  if (type === 'advance' ? paid.amountMinor <= amountMinor : paid.amountMinor === amountMinor)
    return [];
  const reason = type === 'advance' ? 'payoutAboveApproved' : 'payoutNotApprovedAmount';
  return [{ reason, field: 'amount', values: { amountMinor, currency } }];
}

function detailProblems(
  { paidOn, reference }: Omit<Payment, 'amountMinor'>,
  today: Day,
): Problem[] {
  const problems: Problem[] = [];
  if (!dayOrNull(paidOn)) problems.push({ reason: 'dateMissing', field: 'paidOn' });
  else if (paidOn > today) problems.push({ reason: 'dateInFuture', field: 'paidOn' });
  if (reference.length > REFERENCE_LENGTH.max) {
    problems.push({ reason: 'textTooLong', field: 'reference', values: REFERENCE_LENGTH });
  }
  return problems;
}

/** `finance` matters only when the actor pays their own request, and then two of them suffice. */
export function pay(
  request: SubmittedRequest,
  payment: Payment,
  finance: Member[],
  step: Step,
): Change {
  const { actor, now, today } = step;
  if (!mayPay(actor, request)) refuse('notAllowed');
  const selfPaid = actor.id === request.submitterId;
  if (selfPaid && finance.some((other) => other.id !== actor.id && holds(other, 'finance'))) {
    refuse('ownPayout');
  }
  refuseIfAny([
    ...paidAmountProblems(request, checkAmount(payment.amountMinor, request.currency)),
    ...detailProblems(payment, today),
  ]);

  return {
    ...revise(
      { ...request, status: 'paid', paidMinor: payment.amountMinor },
      { action: 'paid' },
      step,
    ),
    payout: {
      ...payment,
      id: request.id,
      requestId: request.id,
      recordedBy: actor.id,
      recordedByName: actor.displayName,
      selfPaid,
      recordedAt: now,
    },
  };
}
