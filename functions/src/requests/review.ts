import type { CommandInput } from '@/domain/commands';
import { paths } from '@/domain/paths';
import * as rules from '@/domain/requests/review';

import type { Call } from '../caller';
import { doc, readExisting } from '../store';
import { changeSeenRequest } from './change-request';

export function approve(input: CommandInput<'approve'>, call: Call): Promise<void> {
  return changeSeenRequest(call, input, (request, step) =>
    rules.approve(request, input.comment ?? '', step),
  );
}

export function reject(input: CommandInput<'reject'>, call: Call): Promise<void> {
  return object(rules.reject, input, call);
}

export function requestChanges(input: CommandInput<'requestChanges'>, call: Call): Promise<void> {
  return object(rules.requestChanges, input, call);
}

export function withdraw(input: CommandInput<'withdraw'>, call: Call): Promise<void> {
  return changeSeenRequest(call, input, rules.withdraw);
}

function object(
  rule: typeof rules.reject,
  input: CommandInput<'reject'>,
  call: Call,
): Promise<void> {
  return changeSeenRequest(call, input, async (request, step, tx) => {
    const submitter = await readExisting(
      doc(paths.members(request.orgId), request.submitterId),
      tx,
    );
    return rule(request, { comment: input.comment, submitter }, step);
  });
}
