import { isRefusal } from '@/domain/problems';
import type { ReadReceiptInput, ReceiptReading } from '@/domain/receipts/reading';

import { callFunction } from '../api/commands';
import { deviceLocale, utcOffsetMinutes } from '../locale';
import type { Services } from '../services';

/**
 * Has the server read the uploaded file at `storagePath` and store the result on its attachment.
 * Idempotent: a repeated call returns the stored reading. Rejects with a `Refusal`.
 */
export async function requestReceiptReading(
  services: Services,
  storagePath: string,
): Promise<ReceiptReading> {
  const input: ReadReceiptInput = {
    storagePath,
    locale: deviceLocale,
    utcOffsetMinutes: utcOffsetMinutes(),
  };
  try {
    return await callFunction(services, 'readReceipt', input);
  } catch (error) {
    // A cold start can outlast the call's timeout, so one retry usually finds the stored reading.
    if (isRefusal(error, 'unreachable')) return callFunction(services, 'readReceipt', input);
    throw error;
  }
}
