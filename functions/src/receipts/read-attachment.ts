import type { FileAddress } from '@/domain/files/attachment';
import type { Member } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';
import type { ReadingContext } from '@/domain/receipts/context';
import { parseReceipt } from '@/domain/receipts/parse-receipt';
import { READING_RATE_LIMIT, type ReceiptReading } from '@/domain/receipts/reading';

import { readBytes } from '../media/chunks';
import { recordsOf, requireReadableFile } from '../media/records';
import { readQuota } from '../rate-limit';
import { updateReceiptWarning } from '../requests/warnings';
import { doc, read, readExisting, runTransaction } from '../store';
import { extractText } from './extract-text';

/** Returns the attachment's stored reading, first computing and storing it if there is none. */
export async function readAttachment(
  member: Member,
  address: FileAddress,
  deviceContext: Omit<ReadingContext, 'currency'>,
): Promise<ReceiptReading> {
  const { reading, uploadId, mimeType } = await requireReadableFile(member, address);
  if (reading) return reading;

  await consumeQuota(member);
  const [bytes, { currency }] = await Promise.all([
    readBytes({ ...address, uploadId }, 'full'),
    readExisting(doc(paths.organizations(), address.orgId)),
  ]);
  if (!bytes) refuse('fileNotFound');
  const boxes = await extractText(bytes, mimeType);
  const storedReading = await storeReading(
    address,
    parseReceipt(boxes, { ...deviceContext, currency }),
  );
  await updateReceiptWarning(address.orgId, address.requestId);
  return storedReading;
}

function consumeQuota(member: Member): Promise<void> {
  return runTransaction(async (tx) => {
    const quota = await readQuota(READING_RATE_LIMIT, member.id, Date.now(), tx);
    if (quota.remaining < 1) refuse('tooManyAttempts');
    quota.consume();
  });
}

/** The first stored reading wins, and an attachment removed during OCR is not recreated. */
function storeReading(address: FileAddress, reading: ReceiptReading): Promise<ReceiptReading> {
  const ref = doc(recordsOf(address), address.attachmentId);
  return runTransaction(async (tx) => {
    const record = (await read(ref, tx)) ?? refuse('fileNotFound');
    if (record.reading) return record.reading;
    tx.update(ref, { reading });
    return reading;
  });
}
