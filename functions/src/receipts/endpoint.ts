import { dayAt } from '@/domain/days';
import { parseStoragePath } from '@/domain/files/attachment';
import { parseOrRefuse, refuse } from '@/domain/problems';
import { readReceiptInputSchema } from '@/domain/receipts/reading';

import { createCallable } from '../callable';
import { callerOf, requireMember } from '../caller';
import { readAttachment } from './read-attachment';

/** OCR is CPU-bound, so an instance takes one call at a time and `memory` covers one file. */
export const readReceipt = createCallable(
  { memory: '1GiB', cpu: 1, concurrency: 1, maxInstances: 20 },
  async ({ auth, data }) => {
    if (!auth) refuse('signedOut');
    const { storagePath, locale, utcOffsetMinutes } = parseOrRefuse(readReceiptInputSchema, data);
    const address = parseStoragePath(storagePath) ?? refuse('invalidInput');
    const member = await requireMember(callerOf(auth.token), address.orgId);
    return readAttachment(member, address, { locale, today: dayAt(Date.now(), utcOffsetMinutes) });
  },
);
