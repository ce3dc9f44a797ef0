import * as z from 'zod';

import { problemOf, reportProblems } from '../problems';
import { formatOptionalAmount, parseOptionalAmount } from './optional-amount';
import { type StageRule, stageRuleSchema } from './workflow';

/** A blank `minimum` means that the stage applies to every amount. */
export interface StageFormValues extends Omit<StageRule, 'minAmountMinor'> {
  minimum: string;
}

export function getStageFormValues(
  { minAmountMinor, ...rule }: StageRule,
  currency: string,
  locale: string,
): StageFormValues {
  return { ...rule, minimum: formatOptionalAmount(minAmountMinor, { currency, locale }) };
}

export function createStageFormSchema(
  currency: string,
  locale: string,
): z.ZodType<StageRule, StageFormValues> {
  return z.custom<StageFormValues>().transform(({ minimum, ...values }, context) => {
    const minAmountMinor = parseOptionalAmount(minimum, 'minimum', { currency, locale }, context);
    const rule = stageRuleSchema.safeParse({ ...values, minAmountMinor });
    reportProblems(context, rule.error?.issues.map(problemOf) ?? []);
    return rule.data ?? z.NEVER;
  });
}

/** Returns the schema of the "Try an amount" form. */
export function createAmountTrialSchema(
  currency: string,
  locale: string,
): z.ZodType<{ amountMinor: number | null }, { amount: string }> {
  return z.object({ amount: z.string() }).transform(({ amount }, context) => ({
    amountMinor: parseOptionalAmount(amount, 'amount', { currency, locale }, context),
  }));
}
