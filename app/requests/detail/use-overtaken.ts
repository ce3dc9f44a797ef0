import { useState } from 'react';

import type { LogEvent } from '@/domain/requests/log';
import { canReviewRequest } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useNow } from '@/lib/hooks/use-now';
import { useMember } from '@/lib/stores/session';

/** Whether it was this reviewer's turn while the request was open, and someone else ended it. */
export function useOvertaken(request: SubmittedRequest, events: LogEvent[]): boolean {
  const member = useMember();
  const now = useNow();
  const myTurn = canReviewRequest(member, request, now);
  const [turnSeenAt, setTurnSeenAt] = useState(Infinity);
  if (myTurn && turnSeenAt !== request.eventCount) setTurnSeenAt(request.eventCount);

  const since = events.filter(({ sequence }) => sequence > turnSeenAt);
  return !myTurn && since.length > 0 && since.every(({ actorId }) => actorId !== member.id);
}
