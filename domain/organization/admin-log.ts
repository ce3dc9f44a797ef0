import type { Day, Instant } from '../days';
import type { RequestType } from '../requests/request';
import type { Step } from '../step';
import type { Role } from './member';
import type { Category } from './organization';

/** Changes keep names, not ids, so that they read the same after people are renamed or gone. */
export type AdminChange =
  | { kind: 'organizationCreated' | 'organizationRenamed'; name: string }
  | { kind: 'categorySaved'; category: Category; before: Category | null }
  | { kind: 'workflowSaved'; requestType: RequestType; version: number; stageNames: string[] }
  | { kind: 'rolesChanged' | 'memberJoined'; name: string; roles: Role[] }
  | { kind: 'managerChanged'; name: string; managerName: string | null }
  | { kind: 'memberDeactivated' | 'memberReactivated' | 'memberLeft'; name: string }
  | { kind: 'absenceSet'; name: string; delegateName: string; until: Day }
  | { kind: 'absenceCleared'; name: string }
  | { kind: 'inviteCreated' | 'inviteRevoked'; name: string | null; roles: Role[] }
  | { kind: 'invitesImported'; count: number };

/** All that one command changed. Its id is the command's operation id. */
export interface AdminLogEntry {
  id: string;
  actorId: string;
  actorName: string;
  changes: AdminChange[];
  at: Instant;
}

export function adminLogEntry(
  { actor, operationId, now }: Step,
  changes: AdminChange[],
): AdminLogEntry {
  return { id: operationId, actorId: actor.id, actorName: actor.displayName, changes, at: now };
}
