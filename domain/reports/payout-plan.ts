import { groupItems, splitIntoBatches } from '../batches';
import type { CommandInput } from '../commands';
import { MAX_BULK_SIZE } from '../requests/commands';
import type { Offset, PayoutDetails } from '../requests/payment';
import { computeOffset } from '../requests/payout';
import { seenOf } from '../requests/permissions';
import type { SubmittedRequest } from '../requests/request';
import { sumBy } from './sum';

/** Small enough for frequent progress updates, large enough to keep the server busy. */
const TARGET_BATCH_SIZE = 50;

export interface PlannedPayout {
  request: SubmittedRequest;
  offset: Offset | null;
}

export interface PayoutSums {
  approvedMinor: number;
  offsetMinor: number;
  transferMinor: number;
}

/** All planned payouts of one submitter. */
export interface Transfer extends PayoutSums {
  submitterId: string;
  submitterName: string;
  references: string[];
}

/**
 * Computes each request's offset. The result must be paid in order, because an offset depends on
 * the earlier offsets of the same advance. If `offsetUnnamed` is true, a request whose `advanceId`
 * is null or used up falls back to its submitter's first entry in `openAdvances` with a balance.
 */
export function planPayouts(
  requests: SubmittedRequest[],
  openAdvances: SubmittedRequest[],
  { offsetUnnamed }: { offsetUnnamed: boolean },
): PlannedPayout[] {
  const reservedByAdvanceId = new Map<string, number>();

  function reserveOffset(request: SubmittedRequest): Offset | null {
    const namedAdvances = openAdvances.filter(({ id }) => id === request.advanceId);
    const candidates = offsetUnnamed ? [...namedAdvances, ...openAdvances] : namedAdvances;
    for (const advance of candidates) {
      const reservedMinor = reservedByAdvanceId.get(advance.id) ?? 0;
      const offset = computeOffset(request, advance, reservedMinor);
      if (offset) {
        reservedByAdvanceId.set(advance.id, reservedMinor + offset.amountMinor);
        return offset;
      }
    }
    return null;
  }

  const withAdvance = requests.filter(({ advanceId }) => advanceId !== null);
  const withoutAdvance = requests.filter(({ advanceId }) => advanceId === null);
  return [...withAdvance, ...withoutAdvance].map((request) => ({
    request,
    offset: reserveOffset(request),
  }));
}

export function sumPayouts(payouts: PlannedPayout[]): PayoutSums {
  const approvedMinor = sumBy(payouts, ({ request }) => request.amountMinor);
  const offsetMinor = sumBy(payouts, ({ offset }) => offset?.amountMinor ?? 0);
  return { approvedMinor, offsetMinor, transferMinor: approvedMinor - offsetMinor };
}

/** Returns one transfer per submitter, sorted by name. */
export function listTransfers(payouts: PlannedPayout[]): Transfer[] {
  const namesById = new Map(
    payouts.map(({ request }) => [request.submitterId, request.submitterName]),
  );
  return [...namesById]
    .map(([submitterId, submitterName]) => {
      const ownPayouts = payouts.filter(({ request }) => request.submitterId === submitterId);
      const references = ownPayouts.map(({ request }) => request.reference);
      return { submitterId, submitterName, references, ...sumPayouts(ownPayouts) };
    })
    .sort((left, right) => left.submitterName.localeCompare(right.submitterName));
}

/**
 * Splits `payouts` into `payMany` calls. The server sends one mail per submitter and call, so a
 * submitter's payouts are split only above `MAX_BULK_SIZE`. Their order is preserved.
 */
export function splitIntoPayoutBatches(payouts: PlannedPayout[]): PlannedPayout[][] {
  const groups = groupItems(payouts, ({ request }) => request.submitterId).flatMap((group) =>
    splitIntoBatches(group, MAX_BULK_SIZE),
  );
  const batches: PlannedPayout[][] = [];
  for (const group of groups) {
    const lastBatch = batches.at(-1);
    if (lastBatch && lastBatch.length + group.length <= TARGET_BATCH_SIZE) lastBatch.push(...group);
    else batches.push(group);
  }
  return batches;
}

export function createPayManyInput(
  batch: PlannedPayout[],
  details: PayoutDetails,
): CommandInput<'payMany'> {
  const requests = batch.map(({ request, offset }) => ({
    ...seenOf(request),
    amountMinor: request.amountMinor,
    offset,
  }));
  return { requests, details };
}
