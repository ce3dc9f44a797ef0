import { randomUUID } from 'node:crypto';
import { doc, setDoc } from 'firebase/firestore';
import { addDays, dayAt, type Day } from '@/domain/days';
import type { Attachment } from '@/domain/files/attachment';
import { toStored } from '@/domain/instants';
import { typedAmount } from '@/domain/money';
import { paths } from '@/domain/paths';
import type { Draft } from '@/domain/requests/draft';
import type { RequestFields } from '@/domain/requests/fields';
import { settingsFor } from '../stack/stack';
import { UTC_OFFSET_MINUTES, type Person } from './person';

export interface FileToUpload {
  name: string;
  bytes: Uint8Array;
}

export function today(): Day {
  return dayAt(Date.now(), UTC_OFFSET_MINUTES);
}

/** Picks the request fields from `overrides`, with valid defaults for those that are missing. */
export function createFields(overrides: Partial<RequestFields> = {}): RequestFields {
  const {
    type = 'reimbursement',
    title = 'Taxi to the airport',
    category = 'travel',
    amountMinor = 125_000,
    expenseDate = type === 'advance' ? null : addDays(today(), -1),
    neededBy = type === 'advance' ? addDays(today(), 7) : null,
    description = '',
    attachmentIds = [],
    advanceId = null,
    originalAmountMinor = null,
    originalCurrency = null,
    taxMinor = null,
    merchant = null,
  } = overrides;
  return {
    type,
    title,
    category,
    amountMinor,
    expenseDate,
    neededBy,
    description,
    attachmentIds,
    advanceId,
    originalAmountMinor,
    originalCurrency,
    taxMinor,
    merchant,
  };
}

export async function saveDraft(
  person: Person,
  overrides?: Partial<RequestFields>,
  createdAt = Date.now(),
): Promise<Draft> {
  const { currency } = await person.read(paths.organizations(), person.orgId);
  const fields = createFields(overrides);
  const draft: Draft = {
    ...fields,
    id: randomUUID(),
    orgId: person.orgId,
    submitterId: person.id,
    status: 'draft',
    currency,
    amountText: typedAmount(fields.amountMinor, currency, 'en-US'),
    originalAmountText: '',
    taxText: '',
    revision: 1,
    createdAt,
    updatedAt: createdAt,
  };
  await setDoc(doc(person.firestore, paths.requests(person.orgId), draft.id), toStored(draft));
  return draft;
}

export function mediaUrl(person: Person, requestId: string, attachmentId: string): string {
  const { functionsUrl } = settingsFor(person.stack);
  return `${functionsUrl}/media/${person.orgId}/${requestId}/${attachmentId}`;
}

export async function upload(
  person: Person,
  requestId: string,
  { name, bytes }: FileToUpload,
): Promise<Attachment> {
  const url = `${mediaUrl(person, requestId, randomUUID())}?name=${encodeURIComponent(name)}`;
  const reply = await fetch(url, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${await person.idToken()}`,
      'Content-Type': 'application/octet-stream',
    },
    body: new Uint8Array(bytes),
  });
  if (!reply.ok) throw new Error(`${name} was refused with ${reply.status}: ${await reply.text()}`);
  return (await reply.json()) as Attachment;
}
