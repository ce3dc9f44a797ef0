import * as z from 'zod';

import type { Day } from '../days';
import { parseAmount } from '../money';
import { reportProblems } from '../problems';
import { type AdvanceReturn, listReturnProblems } from '../requests/advance-return';
import { optionalCommentSchema } from '../requests/commands';
import {
  listPayoutDetailProblems,
  type PayoutDetails,
  payoutDetailsSchema,
} from '../requests/payment';
import type { SubmittedRequest } from '../requests/request';

export type CorrectionForm = PayoutDetails & { comment: string };
export type ReturnForm = Record<'amount' | 'returnedOn' | 'comment', string>;
export type ParsedReturnForm = AdvanceReturn & { comment: string };

// `paidOn` is any string here, so that an empty date is reported as `dateMissing`.
const detailsFormSchema = payoutDetailsSchema.extend({ paidOn: z.string() });

export function createPayoutDetailsFormSchema(today: Day): z.ZodType<PayoutDetails, PayoutDetails> {
  return detailsFormSchema.superRefine((details, context) =>
    reportProblems(context, listPayoutDetailProblems(details, today)),
  );
}

export function createCorrectionFormSchema(today: Day): z.ZodType<CorrectionForm, CorrectionForm> {
  return detailsFormSchema
    .extend({ comment: optionalCommentSchema })
    .superRefine((details, context) =>
      reportProblems(context, listPayoutDetailProblems(details, today)),
    );
}

export function createReturnFormSchema(
  advance: SubmittedRequest,
  today: Day,
  locale: string,
): z.ZodType<ParsedReturnForm, ReturnForm> {
  return z
    .object({ amount: z.string(), returnedOn: z.string(), comment: optionalCommentSchema })
    .transform(({ amount: amountText, returnedOn, comment }, context) => {
      const amount = parseAmount(amountText, advance.currency, locale);
      reportProblems(context, listReturnProblems(advance, { amount, returnedOn }, today));
      return { amountMinor: amount.ok ? amount.amountMinor : 0, returnedOn, comment };
    });
}
