import * as z from 'zod';

import { currencySchema } from '../currencies';
import { type Day, daySchema } from '../days';
import { MAX_ATTACHMENTS } from '../files/attachment';
import { idSchema, unique } from '../ids';
import { amountProblems, checkAmount, type ParsedAmount } from '../money';
import { findCategory, type Organization } from '../organization/organization';
import type { Problem } from '../problems';
import { oneLine, optionalLine } from '../text';
import { listOriginalAmountProblems, listTaxProblems } from './optional-amounts';
import { REQUEST_TYPES, type SubmittedRequest } from './request';
import { amountCeiling } from './stages';

const TITLE_LENGTH = { min: 3, max: 80 };
const DESCRIPTION_LENGTH = { max: 1000 };

const EMPTY_REIMBURSEMENT_FIELDS = {
  expenseDate: null,
  advanceId: null,
  originalAmountMinor: null,
  originalCurrency: null,
  taxMinor: null,
  merchant: null,
};

/** What a submitter states. This is only its shape: `listFieldProblems` holds the rules. */
export const fieldsSchema = z
  .strictObject({
    type: z.enum(REQUEST_TYPES),
    title: z.string().overwrite(oneLine),
    /** The id of one of the organization's categories. */
    category: z.string(),
    amountMinor: z.int(),
    expenseDate: daySchema.nullable(),
    neededBy: daySchema.nullable(),
    description: z.string().trim(),
    attachmentIds: z.array(idSchema).overwrite(unique),
    /** The submitter's open advance that this reimbursement is offset against. */
    advanceId: idSchema.nullable().default(null),
    /** The price in `originalCurrency`. `amountMinor` stays in the organization's currency. */
    originalAmountMinor: z.int().nullable().default(null),
    originalCurrency: currencySchema.nullable().default(null),
    /** The tax included in `amountMinor`. */
    taxMinor: z.int().nullable().default(null),
    /** As read from the receipt. Used to suggest the submitter's previous category. */
    merchant: optionalLine(80).nullable().default(null),
  })
  .overwrite((fields) =>
    fields.type === 'advance'
      ? { ...fields, ...EMPTY_REIMBURSEMENT_FIELDS }
      : { ...fields, neededBy: null },
  );
export type RequestFields = z.infer<typeof fieldsSchema>;

export interface FieldContext {
  organization: Organization;
  today: Day;
  /** The request as it was sent back, when this is a resubmit. */
  previous?: SubmittedRequest;
}

/** Validates `fields` for submission. A form passes its parse result as `amount`. */
export function listFieldProblems(
  fields: RequestFields,
  context: FieldContext,
  amount: ParsedAmount = checkAmount(fields.amountMinor, context.organization.currency),
): Problem[] {
  return [
    attachmentProblem(fields),
    ...amountProblems(amount, context.organization.currency, 'amount'),
    amount.ok ? resubmitProblem(fields, context) : null,
    titleProblem(fields),
    categoryProblem(fields, context),
    fields.type === 'advance'
      ? neededByProblem(fields, context)
      : expenseDateProblem(fields, context),
    descriptionProblem(fields),
    ...listOriginalAmountProblems(fields, context.organization.currency),
    ...(amount.ok ? listTaxProblems(fields, context.organization.currency) : []),
  ].filter((problem) => problem !== null);
}

function attachmentProblem({ type, attachmentIds: { length } }: RequestFields): Problem | null {
  const field = 'attachmentIds';
  if (length > MAX_ATTACHMENTS)
    return { reason: 'tooManyFiles', field, values: { max: MAX_ATTACHMENTS } };
  return type === 'reimbursement' && length === 0 ? { reason: 'receiptMissing', field } : null;
}

function resubmitProblem(fields: RequestFields, { previous }: FieldContext): Problem | null {
  if (!previous) return null;
  if (fields.type !== previous.type) return { reason: 'typeFixed', field: 'type' };
  const maxMinor = amountCeiling(previous);
  if (fields.amountMinor <= maxMinor) return null;
  return {
    reason: 'raiseTooHigh',
    field: 'amount',
    values: { maxMinor, currency: previous.currency },
  };
}

function titleProblem({ title }: RequestFields): Problem | null {
  const { length } = [...title];
  if (length >= TITLE_LENGTH.min && length <= TITLE_LENGTH.max) return null;
  return { reason: 'titleLength', field: 'title', values: TITLE_LENGTH };
}

function descriptionProblem({ description }: RequestFields): Problem | null {
  if ([...description].length <= DESCRIPTION_LENGTH.max) return null;
  return { reason: 'textTooLong', field: 'description', values: DESCRIPTION_LENGTH };
}

function categoryProblem(
  { category }: RequestFields,
  { organization, previous }: FieldContext,
): Problem | null {
  const found = findCategory(organization, category);
  if (found && (!found.archived || category === previous?.category)) return null;
  return { reason: found ? 'categoryArchived' : 'categoryMissing', field: 'category' };
}

// Days pass while a request is in review, so a resubmit checks a date only if it changed.

function expenseDateProblem(
  { expenseDate }: RequestFields,
  { today, previous }: FieldContext,
): Problem | null {
  if (expenseDate && (expenseDate <= today || expenseDate === previous?.expenseDate)) return null;
  return { reason: expenseDate ? 'dateInFuture' : 'dateMissing', field: 'expenseDate' };
}

function neededByProblem(
  { neededBy }: RequestFields,
  { today, previous }: FieldContext,
): Problem | null {
  if (neededBy && (neededBy >= today || neededBy === previous?.neededBy)) return null;
  return { reason: neededBy ? 'dateInPast' : 'dateMissing', field: 'neededBy' };
}
