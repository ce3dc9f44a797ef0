import type { Instant } from '../days';
import { appliesTo, type Stage } from '../organization/workflow';
import type { RequestFields } from './fields';
import type { Action, LogEvent } from './log';
import type { Status } from './request';

/** What a request must look like, going by its log alone. */
export interface Replay {
  status: Status;
  stageIndex: number | null;
  submitterId: string | null;
  fields: RequestFields | null;
  /** The amount that each stage approved, by its index. */
  approvals: (number | null)[];
  submittedAt: Instant | null;
  approvedAt: Instant | null;
  /** The sequence numbers of events that no rule could have written where they stand. */
  impossible: number[];
}

// The statuses in which each action is valid. An unlisted action is valid in any status.
const COMES_FROM: Partial<Record<Action, Status[]>> = {
  submitted: ['draft'],
  resubmitted: ['changes_requested'],
  approved: ['pending'],
  changes_requested: ['pending'],
  rejected: ['pending', 'changes_requested'],
  withdrawn: ['pending'],
  paid: ['approved'],
  reassigned: ['pending'],
  reminded: ['pending'],
  offset: ['paid'],
  returned: ['paid'],
  payout_corrected: ['paid'],
};

/** `events` are in the order of their sequence numbers. */
export function replay(events: LogEvent[], stages: Stage[]): Replay {
  const state: Replay = {
    status: 'draft',
    stageIndex: null,
    submitterId: null,
    fields: null,
    approvals: stages.map(() => null),
    submittedAt: null,
    approvedAt: null,
    impossible: [],
  };
  for (const event of events) {
    if (isPossible(event, state)) Object.assign(state, effectOf(event, state, stages));
    else state.impossible.push(event.sequence);
  }
  return state;
}

function isPossible({ action, actorId, stageIndex }: LogEvent, state: Replay): boolean {
  if (COMES_FROM[action]?.includes(state.status) === false) return false;
  return (
    action !== 'approved' || (actorId !== state.submitterId && stageIndex === state.stageIndex)
  );
}

function effectOf(event: LogEvent, state: Replay, stages: Stage[]): Partial<Replay> {
  const { action, actorId, stageIndex, at } = event;
  const fields = event.snapshot?.fields ?? null;
  switch (action) {
    case 'submitted':
      return { status: 'pending', fields, stageIndex, submitterId: actorId, submittedAt: at };
    case 'resubmitted':
      return { status: 'pending', fields };
    case 'approved':
      return afterApproval(state, stages, at);
    case 'changes_requested':
    case 'rejected':
    case 'withdrawn':
    case 'paid':
      return { status: action };
    default:
      return {};
  }
}

function afterApproval(state: Replay, stages: Stage[], at: Instant): Partial<Replay> {
  const amountMinor = state.fields?.amountMinor ?? 0;
  const passed = state.stageIndex ?? 0;
  const approvals = state.approvals.map((each, index) => (index === passed ? amountMinor : each));
  const next = stages.find((stage) => stage.index > passed && appliesTo(stage, amountMinor));
  return next
    ? { approvals, stageIndex: next.index }
    : { approvals, status: 'approved', approvedAt: at };
}
