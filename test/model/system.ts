import type { Dossier } from '@/domain/audit';
import type { CommandInput, CommandName } from '@/domain/commands';
import type { Day, Instant } from '@/domain/days';
import type { Member, Role } from '@/domain/organization/member';
import type { Workflow } from '@/domain/organization/workflow';
import type { RequestFields } from '@/domain/requests/fields';
import type { Totals } from '@/domain/totals';

export interface InitialMember {
  name: string;
  roles: Role[];
  managerName?: string;
}

/** Every history starts with these members. The first creates the organization. */
export const INITIAL_MEMBERS: InitialMember[] = [
  { name: 'Ada', roles: ['employee', 'admin'] },
  { name: 'Bruno', roles: ['employee', 'approver'] },
  { name: 'Chen', roles: ['employee', 'finance'], managerName: 'Bruno' },
  { name: 'Dana', roles: ['employee'], managerName: 'Bruno' },
  { name: 'Emeka', roles: ['employee'] },
];

/** A consistent snapshot of one organization. `members` and `records` are in creation order. */
export interface State {
  now: Instant;
  today: Day;
  members: Member[];
  /** Every version of both workflows. */
  workflows: Workflow[];
  draftIds: string[];
  records: Dossier[];
  totals: Totals;
}

export type Command = {
  [Name in CommandName]: { name: Name; actorId: string; input: CommandInput<Name> };
}[CommandName];

/** The system under test: one organization, in memory or on the emulators. */
export interface System {
  /** Saves a draft with its receipt, and returns the input that submits it. */
  createDraft(memberId: string, fields: RequestFields): Promise<CommandInput<'submit'>>;
  createInviteCode(adminId: string, roles: Role[]): Promise<string>;
  /** Returns the id of a new user who has no organization. */
  createUser(): Promise<string>;
  /** Absent if the system uses the real clock. */
  advanceClock?(elapsedMs: number): void;
  runCommand(command: Command, operationId: string): Promise<unknown>;
  /** Returns the state once `assertState` passes, which it must after all triggers have run. */
  waitForState(assertState: (state: State) => void): Promise<State>;
}
