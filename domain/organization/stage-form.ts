import * as z from 'zod';

import { amountProblems, parseAmount, typedAmount } from '../money';
import { problemOf, reportProblems } from '../problems';
import { type StageRule, stageRuleSchema } from './workflow';

/** A stage as an admin types it. An empty `minimum` means that it always applies. */
export interface TypedStage extends Omit<StageRule, 'minAmountMinor'> {
  minimum: string;
}

export function typedStage(
  { minAmountMinor, ...rule }: StageRule,
  currency: string,
  locale: string,
): TypedStage {
  const minimum = minAmountMinor === null ? '' : typedAmount(minAmountMinor, currency, locale);
  return { ...rule, minimum };
}

export function stageFormSchema(
  currency: string,
  locale: string,
): z.ZodType<StageRule, TypedStage> {
  return z.custom<TypedStage>().transform(({ minimum, ...typed }, context) => {
    const minAmountMinor = optionalAmount(minimum, 'minimum', { currency, locale }, context);
    const rule = stageRuleSchema.safeParse({ ...typed, minAmountMinor });
    reportProblems(context, rule.error?.issues.map(problemOf) ?? []);
    return rule.data ?? z.NEVER;
  });
}

/** The amount that an admin tries a workflow with. */
export function trialSchema(
  currency: string,
  locale: string,
): z.ZodType<{ amountMinor: number | null }, { amount: string }> {
  return z.object({ amount: z.string() }).transform(({ amount }, context) => ({
    amountMinor: optionalAmount(amount, 'amount', { currency, locale }, context),
  }));
}

function optionalAmount(
  text: string,
  field: string,
  { currency, locale }: { currency: string; locale: string },
  context: z.RefinementCtx,
): number | null {
  if (text.trim() === '') return null;
  const amount = parseAmount(text, currency, locale);
  reportProblems(context, amountProblems(amount, currency, field));
  return amount.ok ? amount.amountMinor : null;
}
