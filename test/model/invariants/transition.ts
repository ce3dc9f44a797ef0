import type { Dossier } from '@/domain/audit';
import type { Role } from '@/domain/organization/member';
import type { LogEvent } from '@/domain/requests/log';

import type { Command, State } from '../system';

// Invariants do not call the permission and routing functions in domain/, so that a defect in one
// of those cannot also hide its own violation.

export interface Transition {
  before: State;
  after: State;
  command: Command;
  operationId: string;
  /** The ids of the submitted requests for which the caller was told that `command` succeeded. */
  acceptedRequestIds: string[];
}

export interface RecordChange {
  /** Undefined for a first submission. */
  previous: Dossier | undefined;
  current: Dossier;
  newEvents: LogEvent[];
}

export const REVIEWER_ROLES: Role[] = ['approver', 'finance', 'admin'];

export function listActiveMemberIds({ members }: State, anyOfRoles: Role[]): string[] {
  return members
    .filter(({ active, roles }) => active && roles.some((role) => anyOfRoles.includes(role)))
    .map(({ id }) => id);
}

export function findRecord({ records }: State, requestId: string): Dossier | undefined {
  return records.find(({ request }) => request.id === requestId);
}

/** Omits records that are the same object in both states, which keeps in-memory runs fast. */
export function listRecordChanges({ before, after }: Transition): RecordChange[] {
  return after.records
    .filter((current) => !before.records.includes(current))
    .map((current) => {
      const previous = findRecord(before, current.request.id);
      return { previous, current, newEvents: current.events.slice(previous?.events.length ?? 0) };
    });
}

/** Lists the requests on which `command` should log an event, with the revision that it sent. */
export function listTargets({ name, input }: Command): { requestId: string; revision?: number }[] {
  if (name === 'approveMany' || name === 'payMany') return input.requests;
  if (name === 'deleteDraft' || !('requestId' in input)) return [];
  return [{ ...input, requestId: input.requestId }];
}
