import type { Instant } from '../days';
import type { Draft } from './draft';
import type { RequestFields } from './fields';
import type { RequestStage } from './stages';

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
  status: SubmittedStatus;
  /** Rises with each change of status, stage or content. */
  revision: number;
  workflowVersion: number;
  /** Its own copy of the workflow, skipped stages included, since a resubmit may need them. */
  stages: RequestStage[];
  stageIndex: number;
  /** Empty unless pending. Empty while pending means that nobody can review it. */
  currentApproverIds: string[];
  /** Everyone it was ever routed to. They can read it for good. */
  participantIds: string[];
  eventCount: number;
  paidMinor: number | null;
  createdAt: Instant;
  /** The first submission. */
  submittedAt: Instant;
  stageEnteredAt: Instant;
  approvedAt: Instant | null;
  updatedAt: Instant;
}

export type StoredRequest = Draft | SubmittedRequest;

export const REFERENCE_CODE_LENGTH = 6;

export function referenceOf(type: RequestType, code: string): string {
  return `${type === 'advance' ? 'A' : 'R'}-${code}`;
}
