import type { Attachment } from '../files/attachment';
import { unique } from '../ids';
import { findCategory } from '../organization/organization';
import { getReceiptTotalMinor } from '../receipts/reading';
import type { RequestFields } from './fields';
import type { SubmittedRequest } from './request';
import type { Submission } from './submission';

/** Shown to reviewers and never blocking. Exposes only the `reference` of another request. */
export type Warning =
  // `fileNames` are this request's matching files. It is omitted if all of them match.
  | { kind: 'duplicateFile'; reference: string; fileNames?: string[] }
  | { kind: 'duplicateExpense'; reference: string }
  | { kind: 'aboveCategoryLimit'; limitMinor: number }
  | { kind: 'aboveReceiptTotal'; receiptTotalMinor: number };

export type PossibleDuplicate = Pick<SubmittedRequest, 'id' | 'reference' | 'duplicateKeys'>;

function getFileKey({ sha256 }: Attachment): string {
  return `file:${sha256}`;
}

function getExpenseKey(fields: RequestFields, submitterId: string): string {
  const { type, expenseDate, neededBy, amountMinor } = fields;
  return `${type}:${submitterId}:${expenseDate ?? neededBy}:${amountMinor}`;
}

export function listDuplicateKeys(
  { fields, attachments }: Pick<Submission, 'fields' | 'attachments'>,
  submitterId: string,
): string[] {
  return unique([getExpenseKey(fields, submitterId), ...attachments.map(getFileKey)]);
}

export function listWarnings(submission: Submission, submitterId: string): Warning[] {
  const { fields, attachments, organization } = submission;
  return [
    ...listDuplicateWarnings(submission, submitterId),
    ...listCategoryWarnings(submission),
    ...listReceiptWarnings(fields, attachments, organization.currency),
  ];
}

function listDuplicateWarnings(submission: Submission, submitterId: string): Warning[] {
  const { attachments, fields, possibleDuplicates } = submission;
  const expenseKey = getExpenseKey(fields, submitterId);
  const warnings: Warning[] = [];
  for (const { reference, duplicateKeys } of possibleDuplicates) {
    const fileNames = attachments
      .filter((attachment) => duplicateKeys.includes(getFileKey(attachment)))
      .map(({ fileName }) => fileName);
    if (fileNames.length > 0) {
      const isPartialMatch = fileNames.length < attachments.length;
      warnings.push({ kind: 'duplicateFile', reference, ...(isPartialMatch && { fileNames }) });
    }
    if (duplicateKeys.includes(expenseKey)) warnings.push({ kind: 'duplicateExpense', reference });
  }
  return warnings;
}

function listCategoryWarnings({ fields, organization }: Submission): Warning[] {
  const limitMinor = findCategory(organization, fields.category)?.limitMinor ?? null;
  if (limitMinor === null || fields.amountMinor <= limitMinor) return [];
  return [{ kind: 'aboveCategoryLimit', limitMinor }];
}

function listReceiptWarnings(
  { type, amountMinor }: RequestFields,
  attachments: Attachment[],
  currency: string,
): Warning[] {
  const receiptTotalMinor = getReceiptTotalMinor(attachments, currency);
  if (type === 'advance' || receiptTotalMinor === null || amountMinor <= receiptTotalMinor)
    return [];
  return [{ kind: 'aboveReceiptTotal', receiptTotalMinor }];
}

/** For a receipt that is read after submission. Returns null if there is no warning to add. */
export function addReceiptWarning(
  request: SubmittedRequest,
  attachments: Attachment[],
): SubmittedRequest | null {
  if (request.warnings.some(({ kind }) => kind === 'aboveReceiptTotal')) return null;
  const added = listReceiptWarnings(request, attachments, request.currency);
  return added.length === 0 ? null : { ...request, warnings: [...request.warnings, ...added] };
}
