import type { Instant } from '../days';
import type { Attachment } from '../files/attachment';
import type { Member } from '../organization/member';
import type { RequestFields } from './fields';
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
  | 'rerouted';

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
  requestId: string;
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
  /** On `rerouted`: who it waits on now. */
  approverNames?: string[];
  at: Instant;
}

/** What a rule decided. The server commits all of it or none. */
export interface Change {
  request: SubmittedRequest;
  event: LogEvent;
  payout?: Payout;
}

export interface Cause {
  actor: Member | null;
  operationId: string;
  now: Instant;
}

type Happening = Pick<LogEvent, 'action' | 'snapshot' | 'approverNames'> & {
  stage?: RequestStage;
  comment?: string;
};

/** Logs something that leaves the request's status, stage and content as they were. */
export function note(
  request: SubmittedRequest,
  { stage, comment, ...happening }: Happening,
  { actor, operationId, now }: Cause,
): Change {
  const sequence = request.eventCount + 1;
  return {
    request: { ...request, eventCount: sequence, updatedAt: now },
    event: {
      ...happening,
      id: operationId,
      requestId: request.id,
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

/** Logs a change of status, stage or content, after which commands on the old revision are stale. */
export function revise(request: SubmittedRequest, happening: Happening, cause: Cause): Change {
  const revised = { ...request, revision: request.revision + 1, currentApproverIds: [] };
  return note(revised, happening, cause);
}
