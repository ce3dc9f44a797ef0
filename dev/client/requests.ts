import { paths } from '@/domain/paths';
import type { RequestFields } from '@/domain/requests/fields';
import type { Payment } from '@/domain/requests/payment';
import type { SubmittedRequest } from '@/domain/requests/request';
import { drawReceipt } from '../demo/receipt';
import { createFields, saveDraft, today, upload, type FileToUpload } from './drafts';
import type { Person } from './person';

// Each step takes the request as the person last saw it, and gives it back as it is afterwards.

type Seen = Pick<SubmittedRequest, 'id' | 'stageIndex' | 'revision'>;

/** The part of a command's input that says which state of the request the person acted on. */
export function seen({ id, stageIndex, revision }: Seen): Omit<Seen, 'id'> & { requestId: string } {
  return { requestId: id, stageIndex, revision };
}

export function reread(person: Person, { id }: { id: string }): Promise<SubmittedRequest> {
  return person.read(paths.requests<SubmittedRequest>(person.orgId), id);
}

/** Saves a draft, attaches `files` and submits. A reimbursement given none gets a drawn receipt. */
export async function submit(
  person: Person,
  given?: Partial<RequestFields>,
  files?: FileToUpload[],
): Promise<SubmittedRequest> {
  const fields = createFields(given);
  const draft = await saveDraft(person, fields);
  const attachmentIds: string[] = [];
  for (const file of files ?? (await receiptsFor(fields, draft.currency))) {
    attachmentIds.push((await upload(person, draft.id, file)).id);
  }
  await person.run('submit', { requestId: draft.id, fields: { ...fields, attachmentIds } });
  return reread(person, draft);
}

async function receiptsFor(fields: RequestFields, currency: string): Promise<FileToUpload[]> {
  const { title, amountMinor, expenseDate: day } = fields;
  if (!day) return [];
  const items = { [title]: amountMinor };
  const bytes = await drawReceipt({ merchant: 'Harbor Street Co.', day, currency, items });
  return [{ name: 'receipt.jpg', bytes }];
}

export async function approve(
  person: Person,
  request: Seen,
  comment = '',
): Promise<SubmittedRequest> {
  await person.run('approve', { ...seen(request), comment });
  return reread(person, request);
}

export async function reject(
  person: Person,
  request: Seen,
  comment = 'Not a business expense',
): Promise<SubmittedRequest> {
  await person.run('reject', { ...seen(request), comment });
  return reread(person, request);
}

export async function requestChanges(
  person: Person,
  request: Seen,
  comment = 'Add the itemized bill',
): Promise<SubmittedRequest> {
  await person.run('requestChanges', { ...seen(request), comment });
  return reread(person, request);
}

export async function resubmit(
  person: Person,
  request: SubmittedRequest,
  changes?: Partial<RequestFields>,
): Promise<SubmittedRequest> {
  await person.run('resubmit', {
    ...seen(request),
    fields: createFields({ ...request, ...changes }),
  });
  return reread(person, request);
}

export async function withdraw(person: Person, request: Seen): Promise<SubmittedRequest> {
  await person.run('withdraw', seen(request));
  return reread(person, request);
}

export async function pay(
  person: Person,
  request: SubmittedRequest,
  given?: Partial<Payment>,
): Promise<SubmittedRequest> {
  const payment: Payment = {
    amountMinor: request.amountMinor,
    paidOn: today(),
    method: 'bank_transfer',
    reference: '',
    offset: null,
    ...given,
  };
  await person.run('pay', { ...seen(request), payment });
  return reread(person, request);
}
