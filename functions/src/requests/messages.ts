import type { CommandInput } from '@/domain/commands';
import { paths } from '@/domain/paths';
import { addComment, sendReminder } from '@/domain/requests/messages';

import type { Call } from '../caller';
import { readMany } from '../store';
import { changeSubmittedRequest } from './change-request';

export function handleAddComment(
  { requestId, comment }: CommandInput<'addComment'>,
  call: Call,
): Promise<void> {
  return changeSubmittedRequest(call, requestId, async (request, step, tx) => {
    const commenters = await readMany(paths.members(request.orgId), request.commenterIds, tx);
    return addComment(request, { comment, commenters }, step);
  });
}

export function handleSendReminder(
  { requestId }: CommandInput<'sendReminder'>,
  call: Call,
): Promise<void> {
  return changeSubmittedRequest(call, requestId, sendReminder);
}
