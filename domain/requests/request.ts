import type { Day, Instant, Month } from '../days';
import type { Settlement } from './advance';
import type { Delegation } from './delegation';
import type { Draft } from './draft';
import type { RequestFields } from './fields';
import type { Payout } from './payout';
import type { RequestStage, StageDuration } from './stages';
import type { Warning } from './warnings';

export const REQUEST_TYPES = ['reimbursement', 'advance'] as const;
export type RequestType = (typeof REQUEST_TYPES)[number];

export const SUBMITTED_STATUSES = [
  'pending',
  'changes_requested',
  'approved',
  'paid',
  'rejected',
  'withdrawn',
] as const;
export type SubmittedStatus = (typeof SUBMITTED_STATUSES)[number];

export const STATUSES = ['draft', ...SUBMITTED_STATUSES] as const;
export type Status = (typeof STATUSES)[number];

/** A request from its submission on. Only the server writes one. */
export interface SubmittedRequest extends RequestFields {
  id: string;
  orgId: string;
  /** What people call it, such as R-7K3F9Q. */
  reference: string;
  submitterId: string;
  submitterName: string;
  currency: string;
  /** The `reference` of the advance `advanceId`, which a reviewer may be unable to read. */
  advanceReference: string | null;
  status: SubmittedStatus;
  /** Rises with each change of status, stage or content. */
  revision: number;
  workflowVersion: number;
  /** Its own copy of the workflow, skipped stages included, since a resubmit may need them. */
  stages: RequestStage[];
  stageIndex: number;
  /** Empty unless pending. Empty while pending means that nobody can review it. */
  currentApproverIds: string[];
  /** The delegates of `currentApproverIds`. Expired entries are not removed: check `endsAt`. */
  delegations: Delegation[];
  /** `currentApproverIds` plus the delegates, so that the Inbox is a single query. */
  inboxIds: string[];
  /** Everyone it was ever routed to. They can read it for good. */
  participantIds: string[];
  /** Members who approved, rejected or requested changes. */
  deciderIds: string[];
  /** Members who commented. They are notified of later comments. */
  commenterIds: string[];
  stageDurations: StageDuration[];
  warnings: Warning[];
  /** Keys that a duplicate would share. Empty if `status` is `rejected` or `withdrawn`. */
  duplicateKeys: string[];
  searchTerms: string[];
  eventCount: number;
  /** The immutable `payouts` document with all corrections applied. */
  payout: Payout | null;
  paidMinor: number | null;
  paidOn: Day | null;
  /** The offsets and returns of a paid advance. */
  settlements: Settlement[];
  /** True for a paid advance whose `settlements` sum to less than `paidMinor`. */
  hasOpenBalance: boolean;
  /** The months of the returns in `settlements`, so that exports can query by period. */
  returnMonths: Month[];
  createdAt: Instant;
  /** The first submission. */
  submittedAt: Instant;
  stageEnteredAt: Instant;
  remindedAt: Instant | null;
  approvedAt: Instant | null;
  updatedAt: Instant;
}

export type StoredRequest = Draft | SubmittedRequest;

export const REFERENCE_CODE_LENGTH = 6;

export function referenceOf(type: RequestType, code: string): string {
  return `${type === 'advance' ? 'A' : 'R'}-${code}`;
}
