import * as z from 'zod';

import { type Day, dayOrNull, type Instant } from '../days';
import { parseAmount, typedAmount } from '../money';
import { openCategories, type Organization } from '../organization/organization';
import { type Problem, reportProblems } from '../problems';
import { type FieldContext, listFieldProblems, fieldsSchema, type RequestFields } from './fields';
import { REQUEST_TYPES, type StoredRequest } from './request';

/** A request that its submitter is still writing: private, possibly incomplete, and theirs to save. */
export interface Draft extends Omit<RequestFields, 'amountMinor'> {
  id: string;
  orgId: string;
  submitterId: string;
  status: 'draft';
  currency: string;
  /** Null until `amountText` can be read. */
  amountMinor: number | null;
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
});

/** The editor's values, exactly as typed. */
export type RequestForm = z.infer<typeof formShape>;

export const FORM_FIELDS = formShape.keyof().options;

/** Reads the editor's values into fields, refusing them for the reasons that the server would. */
export function requestFormSchema(
  context: FieldContext,
  locale: string,
): z.ZodType<RequestFields, RequestForm> {
  return formShape.transform(({ amount: amountText, ...form }, issues) => {
    const amount = parseAmount(amountText, context.organization.currency, locale);
    const fields = fieldsSchema.parse({
      ...form,
      amountMinor: amount.ok ? amount.amountMinor : 0,
      expenseDate: dayOrNull(form.expenseDate),
      neededBy: dayOrNull(form.neededBy),
    });
    reportProblems(issues, listFieldProblems(fields, context, amount));
    return fields;
  });
}

// As in firestore.rules: far above a submission's limits, so that a long paste can be trimmed later.
const DRAFT_LENGTHS = [
  ['amount', 1000],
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

export function blankForm(organization: Organization, today: Day): RequestForm {
  return {
    type: 'reimbursement',
    title: '',
    category: openCategories(organization).find(({ id }) => id === 'other')?.id ?? '',
    amount: '',
    expenseDate: today,
    neededBy: '',
    description: '',
    attachmentIds: [],
  };
}

export function formOf(request: StoredRequest, locale: string): RequestForm {
  const { type, title, category, description, attachmentIds, amountMinor, currency } = request;
  const unread = request.status === 'draft' ? request.amountText : '';
  return {
    type,
    title,
    category,
    description,
    attachmentIds,
    // Written afresh, because the device that typed it may read its marks another way.
    amount: amountMinor === null ? unread : typedAmount(amountMinor, currency, locale),
    expenseDate: request.expenseDate ?? '',
    neededBy: request.neededBy ?? '',
  };
}
