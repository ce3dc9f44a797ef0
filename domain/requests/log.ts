import type { Instant } from '../days';
import type { Attachment } from '../files/attachment';
import type { Member } from '../organization/member';
import type { Settlement } from './advance';
import type { RequestFields } from './fields';
import type { PayoutDetails } from './payment';
import type { Payout } from './payout';
import type { SubmittedRequest } from './request';
import type { RequestStage } from './stages';

export type Action =
  // Never logged: drafts are private and can be deleted, so the log starts at `submitted`.
  | 'created'
  | 'submitted'
  | 'approved'
  | 'rejected'
  | 'changes_requested'
  | 'resubmitted'
  | 'withdrawn'
  | 'paid'
  | 'rerouted'
  | 'reassigned'
  | 'reminded'
  | 'commented'
  | 'offset'
  | 'returned'
  | 'payout_corrected';

export type SealedFile = Pick<
  Attachment,
  'id' | 'sha256' | 'fileName' | 'mimeType' | 'storagePath'
>;

/** Exactly what was put before the reviewers. */
export interface Snapshot {
  fields: RequestFields;
  files: SealedFile[];
}

export interface LogEvent {
  /** The operation id of the command that caused it. */
  id: string;
  orgId: string;
  requestId: string;
  requestReference: string;
  /** Orders the log, from 1. Clocks can tie or disagree. */
  sequence: number;
  /** Null when the server acted by itself. */
  actorId: string | null;
  actorName: string | null;
  action: Action;
  stageIndex: number | null;
  stageName: string | null;
  comment: string | null;
  /** On `submitted` and `resubmitted`. */
  snapshot?: Snapshot;
  /** On `rerouted` and `reassigned`: the new approvers. */
  approverNames?: string[];
  /** On a delegate's decision: the approver that the actor represented. */
  onBehalfOf?: { id: string; name: string };
  /** On `paid`. */
  paidMinor?: number;
  /** On `offset` and `returned`. */
  settlement?: Settlement;
  /** On `payout_corrected`. */
  correction?: { before: PayoutDetails; after: PayoutDetails };
  at: Instant;
}

/** What a rule decided. The server commits all of it or none. */
export interface Change {
  request: SubmittedRequest;
  event: LogEvent;
  payout?: Payout;
}

/** A `Change` whose `event` is null if only `delegations` changed, which is not logged. */
export type RequestUpdate = Omit<Change, 'event'> & { event: LogEvent | null };

export interface Cause {
  actor: Member | null;
  operationId: string;
  now: Instant;
}

export interface EventDetails extends Pick<
  LogEvent,
  'action' | 'snapshot' | 'approverNames' | 'onBehalfOf' | 'paidMinor' | 'settlement' | 'correction'
> {
  stage?: RequestStage;
  comment?: string;
}

/** Appends a log event without incrementing `request.revision`. */
export function appendEvent(
  request: SubmittedRequest,
  { stage, comment, ...details }: EventDetails,
  { actor, operationId, now }: Cause,
): Change {
  const sequence = request.eventCount + 1;
  return {
    request: { ...request, eventCount: sequence, updatedAt: now },
    event: {
      ...details,
      id: operationId,
      orgId: request.orgId,
      requestId: request.id,
      requestReference: request.reference,
      sequence,
      actorId: actor?.id ?? null,
      actorName: actor?.displayName ?? null,
      stageIndex: stage?.index ?? null,
      stageName: stage?.name ?? null,
      comment: comment || null,
      at: now,
    },
  };
}

/**
 * Appends a log event and increments `request.revision`, so commands on the previous revision are
 * stale. Clears the routing fields; `routeChange` sets them again if the status is `pending`.
 */
export function reviseRequest(
  request: SubmittedRequest,
  details: EventDetails,
  cause: Cause,
): Change {
  const revised = {
    ...request,
    revision: request.revision + 1,
    currentApproverIds: [],
    delegations: [],
    inboxIds: [],
    remindedAt: null,
  };
  return appendEvent(revised, details, cause);
}
