import type { Transaction } from 'firebase-admin/firestore';

import type { CommandInput } from '@/domain/commands';
import type { Member } from '@/domain/organization/member';
import { recordReturn } from '@/domain/requests/advance-return';
import { correctPayout, payRequest } from '@/domain/requests/payout';
import { owns } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';

import { getMailBatch } from '../activity/write-activity';
import type { Call } from '../caller';
import { holdersOf } from '../organization/directory';
import { changeRequestAtRevision } from './change-request';
import { commitChange, readRequestVersion } from './commit';

export function handlePay(input: CommandInput<'pay'>, call: Call): Promise<void> {
  const { payment } = input;
  return changeRequestAtRevision(call, input, async (request, step, tx) => {
    const { orgId } = request;
    const advanceId = payment.offset?.advanceId ?? request.advanceId;
    const [advanceVersion, financeMembers] = await Promise.all([
      advanceId === null ? null : readRequestVersion(orgId, advanceId),
      readFinanceMembers(step.actor, request, tx),
    ]);
    const advance = advanceVersion?.request?.status === 'paid' ? advanceVersion.request : null;

    const change = payRequest(request, { payment, advance, financeMembers }, step);
    // The advance has its own `updateTime` precondition, so a concurrent offset retries.
    if (advanceVersion && change.advanceChange) {
      commitChange(tx, advanceVersion, change.advanceChange, getMailBatch(call, orgId));
    }
    return change;
  });
}

export function handleRecordReturn(input: CommandInput<'recordReturn'>, call: Call): Promise<void> {
  const { advanceReturn, comment } = input;
  return changeRequestAtRevision(call, input, async (advance, step, tx) => {
    const financeMembers = await readFinanceMembers(step.actor, advance, tx);
    return recordReturn(advance, { advanceReturn, comment, financeMembers }, step);
  });
}

export function handleCorrectPayout(
  input: CommandInput<'correctPayout'>,
  call: Call,
): Promise<void> {
  return changeRequestAtRevision(call, input, (request, step) =>
    correctPayout(request, input, step),
  );
}

/** Reads only what `requiresOtherFinanceMember` needs. */
async function readFinanceMembers(
  actor: Member,
  request: SubmittedRequest,
  tx: Transaction,
): Promise<Member[]> {
  return owns(actor, request) ? holdersOf(request.orgId, 'finance', 2, tx) : [];
}
