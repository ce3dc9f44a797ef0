import * as z from 'zod';

import { type Day, dayOrNull, daySchema } from '../days';
import { idSchema } from '../ids';
import { amountProblems, parseAmount, type ParsedAmount } from '../money';
import { type Problem, reportProblems } from '../problems';
import { oneLine } from '../text';
import type { SubmittedRequest } from './request';

export const PAYOUT_METHODS = ['bank_transfer', 'cash', 'payroll', 'other'] as const;
const REFERENCE_LENGTH = { max: 140 };

/** The fields of a payout that `correctPayout` can change. */
export const payoutDetailsSchema = z.strictObject({
  paidOn: daySchema,
  method: z.enum(PAYOUT_METHODS),
  reference: z.string().overwrite(oneLine),
});
export type PayoutDetails = z.infer<typeof payoutDetailsSchema>;

/** The part of a payout that is deducted from an open advance instead of being transferred. */
export const offsetSchema = z.strictObject({ advanceId: idSchema, amountMinor: z.int() });
export type Offset = z.infer<typeof offsetSchema>;

export const paymentSchema = payoutDetailsSchema.extend({
  amountMinor: z.int(),
  /** The offset shown to the caller. The server refuses the payment if it computes another. */
  offset: offsetSchema.nullable().default(null),
});
export type Payment = z.infer<typeof paymentSchema>;

/** The payout sheet's unparsed values. */
export type PaymentForm = PayoutDetails & { amount: string };

export function createPaymentFormSchema(
  request: SubmittedRequest,
  today: Day,
  locale: string,
): z.ZodType<Omit<Payment, 'offset'>, PaymentForm> {
  return payoutDetailsSchema
    .extend({ amount: z.string(), paidOn: z.string() })
    .transform(({ amount: amountText, ...details }, issues) => {
      const amount = parseAmount(amountText, request.currency, locale);
      reportProblems(issues, [
        ...listPaidAmountProblems(request, amount),
        ...listPayoutDetailProblems(details, today),
      ]);
      return { ...details, amountMinor: amount.ok ? amount.amountMinor : 0 };
    });
}

export function listPaidAmountProblems(
  { type, amountMinor, currency }: SubmittedRequest,
  paid: ParsedAmount,
): Problem[] {
  if (!paid.ok) return amountProblems(paid, currency, 'amount');
  if (type === 'advance' ? paid.amountMinor <= amountMinor : paid.amountMinor === amountMinor)
    return [];
  const reason = type === 'advance' ? 'payoutAboveApproved' : 'payoutNotApprovedAmount';
  return [{ reason, field: 'amount', values: { amountMinor, currency } }];
}

export function listPayoutDetailProblems(
  { paidOn, reference }: PayoutDetails,
  today: Day,
): Problem[] {
  const problems = listPastDayProblems(paidOn, 'paidOn', today);
  if (reference.length > REFERENCE_LENGTH.max) {
    problems.push({ reason: 'textTooLong', field: 'reference', values: REFERENCE_LENGTH });
  }
  return problems;
}

/** `day` must be a valid day, no later than `today`. */
export function listPastDayProblems(day: string, field: string, today: Day): Problem[] {
  if (!dayOrNull(day)) return [{ reason: 'dateMissing', field }];
  return day > today ? [{ reason: 'dateInFuture', field }] : [];
}
