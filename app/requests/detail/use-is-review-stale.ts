import { useState } from 'react';

import type { LogEvent } from '@/domain/requests/log';
import { canReviewRequest } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useNow } from '@/lib/hooks/use-now';
import { useMember } from '@/lib/stores/session';

/** True if the member could review `request` since mounting, until another actor changed it. */
export function useIsReviewStale(request: SubmittedRequest, events: LogEvent[]): boolean {
  const member = useMember();
  const now = useNow();
  const canReview = canReviewRequest(member, request, now);
  const [reviewableEventCount, setReviewableEventCount] = useState(Infinity);
  if (canReview && reviewableEventCount !== request.eventCount)
    setReviewableEventCount(request.eventCount);

  const laterEvents = events.filter(({ sequence }) => sequence > reviewableEventCount);
  return (
    !canReview &&
    laterEvents.length > 0 &&
    laterEvents.every(({ actorId }) => actorId !== member.id)
  );
}
