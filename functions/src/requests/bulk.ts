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

const MAX_CONCURRENT_TRANSACTIONS = 25;

/** One request's transaction. Tasks with the same `sequenceKey` run in order, not concurrently. */
interface Task {
  requestId: string;
  sequenceKey: string;
  run(call: Call): Promise<void>;
}

export async function handleApproveMany(
  { requests }: CommandInput<'approveMany'>,
  call: Call,
): Promise<BulkResult> {
  const actor = await requireMember(call.caller, call.orgId);
  if (!isReviewer(actor)) refuse('notAllowed');

  const tasks = requests.map((expected): Task => ({
    requestId: expected.requestId,
    sequenceKey: expected.requestId,
    run: (bulkCall) => handleApprove(expected, bulkCall),
  }));
  return runBulkCommand(call, actor.orgId, tasks);
}

export async function handlePayMany(
  { requests, details }: CommandInput<'payMany'>,
  call: Call,
): Promise<BulkResult> {
  const actor = await requireMember(call.caller, call.orgId);
  if (!holds(actor, 'finance')) refuse('notAllowed');
  refuseIfAny(listPayoutDetailProblems(details, call.today));

  const tasks = requests.map(({ amountMinor, offset, ...expected }): Task => ({
    requestId: expected.requestId,
    // Each offset depends on the balance that the previous one leaves.
    sequenceKey: offset?.advanceId ?? expected.requestId,
    run: (bulkCall) =>
      handlePay({ ...expected, payment: { ...details, amountMinor, offset } }, bulkCall),
  }));
  return runBulkCommand(call, actor.orgId, tasks);
}

/** Every task uses `call.operationId`, so a retry skips those that have already committed. */
async function runBulkCommand(call: Call, orgId: string, tasks: Task[]): Promise<BulkResult> {
  const bulkCall = { ...call, defersMail: true };
  const sequences = groupItems(tasks, ({ sequenceKey }) => sequenceKey);
  const failures: BulkResult['failures'] = [];
  for (const batch of splitIntoBatches(sequences, MAX_CONCURRENT_TRANSACTIONS)) {
    const results = await Promise.all(batch.map((sequence) => runSequence(sequence, bulkCall)));
    failures.push(...results.flat());
  }
  await queueDeferredMail(getMailBatch(bulkCall, orgId));
  return { failures };
}

async function runSequence(tasks: Task[], call: Call): Promise<BulkResult['failures']> {
  const failures: BulkResult['failures'] = [];
  for (const { requestId, run } of tasks) {
    try {
      await run(call);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      failures.push({ requestId, problems: error.problems });
    }
  }
  return failures;
}
