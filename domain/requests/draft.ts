import * as z from 'zod';

import { type Day, dayOrNull, type Instant } from '../days';
import { amountProblems, parseAmount, typedAmount } from '../money';
import type { Member } from '../organization/member';
import { openCategories, type Organization } from '../organization/organization';
import { type Problem, reportProblems } from '../problems';
import { type FieldContext, listFieldProblems, fieldsSchema, type RequestFields } from './fields';
import { owns } from './permissions';
import { REQUEST_TYPES, type StoredRequest } from './request';

interface DraftFields extends Omit<RequestFields, 'amountMinor'> {
  /** Null if the typed amount cannot be parsed. */
  amountMinor: number | null;
}

/** A request that its submitter is still writing: private, possibly incomplete, and theirs to save. */
export interface Draft extends DraftFields {
  id: string;
  orgId: string;
  submitterId: string;
  status: 'draft';
  currency: string;
  amountText: string;
  originalAmountText: string;
  taxText: string;
  /** Starts at 1 and rises by one with each save, which is how two devices notice each other. */
  revision: number;
  createdAt: Instant;
  updatedAt: Instant;
}

const formShape = z.object({
  type: z.enum(REQUEST_TYPES),
  title: z.string(),
  category: z.string(),
  amount: z.string(),
  expenseDate: z.string(),
  neededBy: z.string(),
  description: z.string(),
  attachmentIds: z.array(z.string()),
  advanceId: z.string(),
  originalAmount: z.string(),
  originalCurrency: z.string(),
  tax: z.string(),
  /** Has no input. It is the `getMerchantKey` of the receipt's merchant. */
  merchant: z.string(),
});

/** The editor's values, exactly as typed. */
export type RequestForm = z.infer<typeof formShape>;

const FORM_FIELDS = formShape.keyof().options;

export function listChangedFields(left: RequestForm, right: RequestForm): (keyof RequestForm)[] {
  return FORM_FIELDS.filter((field) => String(left[field]) !== String(right[field]));
}

/** Converts the typed values to fields. A value that is blank or cannot be parsed becomes null. */
export function parseForm(form: RequestForm, currency: string, locale: string): DraftFields {
  const { amount, originalAmount, tax, ...otherValues } = form;
  // The currency picker has no empty option, so clearing `originalAmount` clears both fields.
  const originalCurrency = originalAmount.trim() === '' ? null : form.originalCurrency || null;

  function parseMinorUnits(text: string, textCurrency: string): number | null {
    const parsed = parseAmount(text, textCurrency, locale);
    return parsed.ok ? parsed.amountMinor : null;
  }

  return {
    ...otherValues,
    amountMinor: parseMinorUnits(amount, currency),
    expenseDate: dayOrNull(form.expenseDate),
    neededBy: dayOrNull(form.neededBy),
    advanceId: form.advanceId || null,
    originalAmountMinor: originalCurrency
      ? parseMinorUnits(originalAmount, originalCurrency)
      : null,
    originalCurrency,
    taxMinor: parseMinorUnits(tax, currency),
    merchant: form.merchant || null,
  };
}

/** Parses the editor's values and validates them with the rules that the server applies. */
export function createRequestFormSchema(
  context: FieldContext,
  locale: string,
): z.ZodType<RequestFields, RequestForm> {
  const { currency } = context.organization;

  function listParseProblems(text: string, textCurrency: string, field: string): Problem[] {
    if (text.trim() === '' || textCurrency === '') return [];
    return amountProblems(parseAmount(text, textCurrency, locale), textCurrency, field);
  }

  return formShape.transform((form, issues) => {
    const parsed = parseForm(form, currency, locale);
    const fields = fieldsSchema.parse({ ...parsed, amountMinor: parsed.amountMinor ?? 0 });
    if (form.type === 'reimbursement') {
      reportProblems(issues, [
        ...listParseProblems(form.originalAmount, form.originalCurrency, 'originalAmount'),
        ...listParseProblems(form.tax, currency, 'tax'),
      ]);
    }
    const amount = parseAmount(form.amount, currency, locale);
    reportProblems(issues, listFieldProblems(fields, context, amount));
    return fields;
  });
}

// As in firestore.rules: far above a submission's limits, so that a long paste can be trimmed later.
const DRAFT_LENGTHS = [
  ['amount', 1000],
  ['originalAmount', 1000],
  ['tax', 1000],
  ['title', 1000],
  ['description', 20_000],
] as const;

/** What keeps the server from storing even a draft of this. */
export function draftProblems(form: RequestForm): Problem[] {
  return DRAFT_LENGTHS.filter(([field, max]) => form[field].length > max).map(([field, max]) => ({
    reason: 'textTooLong',
    field,
    values: { max },
  }));
}

export function createBlankForm(organization: Organization, today: Day): RequestForm {
  return {
    type: 'reimbursement',
    title: '',
    category: openCategories(organization).find(({ id }) => id === 'other')?.id ?? '',
    amount: '',
    expenseDate: today,
    neededBy: '',
    description: '',
    attachmentIds: [],
    advanceId: '',
    originalAmount: '',
    originalCurrency: '',
    tax: '',
    merchant: '',
  };
}

export function createForm(request: StoredRequest, locale: string): RequestForm {
  const { type, title, category, description, attachmentIds, currency, originalCurrency } = request;
  const draft = request.status === 'draft' ? request : null;

  // A parsed amount is reformatted, because it may have been typed in another locale.
  function formatMinorUnits(
    amountMinor: number | null,
    amountCurrency: string | null,
  ): string | null {
    if (amountMinor === null || amountCurrency === null) return null;
    return typedAmount(amountMinor, amountCurrency, locale);
  }

  return {
    type,
    title,
    category,
    description,
    attachmentIds,
    amount: formatMinorUnits(request.amountMinor, currency) ?? draft?.amountText ?? '',
    expenseDate: request.expenseDate ?? '',
    neededBy: request.neededBy ?? '',
    advanceId: request.advanceId ?? '',
    originalAmount:
      formatMinorUnits(request.originalAmountMinor, originalCurrency) ??
      draft?.originalAmountText ??
      '',
    originalCurrency: originalCurrency ?? '',
    tax: formatMinorUnits(request.taxMinor, currency) ?? draft?.taxText ?? '',
    merchant: request.merchant ?? '',
  };
}

/** True if `member` submitted `request` and its status is `rejected` or `withdrawn`. */
export function canCopyRequest(member: Member, request: StoredRequest): boolean {
  return owns(member, request) && (request.status === 'rejected' || request.status === 'withdrawn');
}
