import { groupItems, splitIntoBatches } from '@/domain/batches';
import type { CommandInput } from '@/domain/commands';
import { holds, isReviewer } from '@/domain/organization/member';
import { Refusal, refuse, refuseIfAny } from '@/domain/problems';
import type { BulkResult } from '@/domain/requests/commands';
import { listPayoutDetailProblems } from '@/domain/requests/payment';

import { getMailBatch, queueDeferredMail } from '../activity/write-activity';
import { type Call, requireMember } from '../caller';
import { handlePay } from './pay';
import { handleApprove } from './review';

// Each request has its own transaction. All use `call.operationId`, so a retry skips those that
// have already committed.

const MAX_CONCURRENT_TRANSACTIONS = 25;

type Failures = BulkResult['failures'];
type PayoutItem = CommandInput<'payMany'>['requests'][number];

export async function handleApproveMany(
  { requests }: CommandInput<'approveMany'>,
  call: Call,
): Promise<BulkResult> {
  const actor = await requireMember(call.caller, call.orgId);
  if (!isReviewer(actor)) refuse('notAllowed');

  const bulkCall = { ...call, defersMail: true };
  const failures = await runSequences(
    groupItems(requests, ({ requestId }) => requestId),
    (item) => handleApprove(item, bulkCall),
  );
  await queueDeferredMail(getMailBatch(bulkCall, actor.orgId));
  return { failures };
}

export async function handlePayMany(
  { requests, details }: CommandInput<'payMany'>,
  call: Call,
): Promise<BulkResult> {
  const actor = await requireMember(call.caller, call.orgId);
  if (!holds(actor, 'finance')) refuse('notAllowed');
  refuseIfAny(listPayoutDetailProblems(details, call.today));

  const bulkCall = { ...call, defersMail: true };
  function payItem({ amountMinor, offset, ...expected }: PayoutItem): Promise<void> {
    return handlePay({ ...expected, payment: { ...details, amountMinor, offset } }, bulkCall);
  }

  // An offset depends on the balance that the previous one leaves, and a request may have no offset
  // only because the others settle its advance. So offsets run first, in order for each advance.
  const withOffset = requests.filter(({ offset }) => offset !== null);
  const withoutOffset = requests.filter(({ offset }) => offset === null);
  const failures: Failures = [];
  for (const items of [withOffset, withoutOffset]) {
    const sequences = groupItems(items, ({ offset, requestId }) => offset?.advanceId ?? requestId);
    failures.push(...(await runSequences(sequences, payItem)));
  }
  await queueDeferredMail(getMailBatch(bulkCall, actor.orgId));
  return { failures };
}

/** Runs `sequences` concurrently, and the items of each sequence in order. */
async function runSequences<Item extends { requestId: string }>(
  sequences: Item[][],
  runItem: (item: Item) => Promise<void>,
): Promise<Failures> {
  const failures: Failures = [];
  async function runSequence(items: Item[]): Promise<void> {
    for (const item of items) {
      try {
        await runItem(item);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        failures.push({ requestId: item.requestId, problems: error.problems });
      }
    }
  }
  for (const batch of splitIntoBatches(sequences, MAX_CONCURRENT_TRANSACTIONS)) {
    await Promise.all(batch.map(runSequence));
  }
  return failures;
}
