import { saveDraft, upload } from '@/dev/client/drafts';
import { type Person, UTC_OFFSET_MINUTES } from '@/dev/client/person';
import { submit } from '@/dev/client/requests';
import type { Attachment } from '@/domain/files/attachment';
import { paths } from '@/domain/paths';
import type { ReadReceiptInput, ReceiptReading } from '@/domain/receipts/reading';

export async function uploadToDraft(person: Person, bytes: Buffer): Promise<Attachment> {
  const draft = await saveDraft(person);
  return upload(person, draft.id, { name: 'receipt', bytes });
}

export async function uploadAndSubmit(person: Person, bytes: Buffer): Promise<Attachment> {
  const { id: requestId, attachmentIds } = await submit(person, {}, [{ name: 'receipt', bytes }]);
  return fetchAttachment(person, { requestId, id: attachmentIds[0] ?? '' });
}

export function fetchAttachment(
  person: Person,
  { requestId, id }: Pick<Attachment, 'requestId' | 'id'>,
): Promise<Attachment> {
  return person.read(paths.attachments(person.orgId, requestId), id);
}

export function callReadReceipt(
  person: Person,
  { storagePath }: Pick<Attachment, 'storagePath'>,
  locale = 'en-US',
): Promise<ReceiptReading> {
  const input: ReadReceiptInput = { storagePath, locale, utcOffsetMinutes: UTC_OFFSET_MINUTES };
  return person.call('readReceipt', input);
}
