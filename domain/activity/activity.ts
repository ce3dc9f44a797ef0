import type { Instant } from '../days';
import { unique } from '../ids';
import type { RequestUpdate } from '../requests/log';
import type { StoredRequest, SubmittedRequest } from '../requests/request';

export type ActivityKind =
  | 'review_requested'
  | 'reminded'
  | 'approved'
  | 'rejected'
  | 'changes_requested'
  | 'paid'
  | 'commented';

/** One notification for one member. It copies what a list row shows, so a row costs one read. */
export interface ActivityEntry extends Pick<
  SubmittedRequest,
  'reference' | 'title' | 'amountMinor' | 'currency' | 'submitterName'
> {
  id: string;
  /** Shared by the entries that one mail lists. */
  batchId: string;
  recipientId: string;
  requestId: string;
  kind: ActivityKind;
  /** Null if the server caused the change. */
  actorName: string | null;
  comment: string | null;
  /** If `kind` is `paid`, the part of `amountMinor` that was offset against an advance. */
  offsetMinor: number;
  at: Instant;
}

interface Audience {
  kind: ActivityKind;
  recipientIds: string[];
}

/** Returns the entries for a change to the request `before`. The actor never gets one. */
export function listActivityEntries(
  before: StoredRequest | null,
  change: RequestUpdate,
  now: Instant,
): Omit<ActivityEntry, 'id' | 'batchId'>[] {
  const { request, event } = change;
  const { kind, recipientIds } = getAudience(before, change, now);
  return unique(recipientIds)
    .filter((recipientId) => recipientId !== event?.actorId)
    .map((recipientId) => ({
      recipientId,
      kind,
      requestId: request.id,
      reference: request.reference,
      title: request.title,
      amountMinor: request.paidMinor ?? request.amountMinor,
      offsetMinor: request.payout?.offset?.amountMinor ?? 0,
      currency: request.currency,
      submitterName: request.submitterName,
      actorName: event?.actorName ?? null,
      comment: event?.comment ?? null,
      at: now,
    }));
}

function getAudience(
  before: StoredRequest | null,
  { request, event }: RequestUpdate,
  now: Instant,
): Audience {
  const { status, submitterId, deciderIds, commenterIds } = request;
  const reviewerIds = listReviewerIds(request, now);

  if (event?.action === 'commented') {
    const recipientIds = [submitterId, ...reviewerIds, ...deciderIds, ...commenterIds];
    return { kind: 'commented', recipientIds };
  }
  if (event?.action === 'reminded') return { kind: 'reminded', recipientIds: reviewerIds };
  if (status !== before?.status && status !== 'pending' && status !== 'withdrawn') {
    return { kind: status, recipientIds: [submitterId] };
  }

  // A reroute keeps `revision`, and notifies only the reviewers that it adds.
  const isReroute = before?.status === 'pending' && before.revision === request.revision;
  const notifiedIds = isReroute ? listReviewerIds(before, now) : [];
  const recipientIds = reviewerIds.filter((id) => !notifiedIds.includes(id));
  return { kind: 'review_requested', recipientIds };
}

function listReviewerIds(request: SubmittedRequest, now: Instant): string[] {
  const delegations = request.delegations.filter(({ endsAt }) => now < endsAt);
  return [...request.currentApproverIds, ...delegations.map(({ delegateId }) => delegateId)];
}
