import { createFields } from '@/dev/client/drafts';
import type { Dossier } from '@/domain/audit';
import type { CommandInput, CommandName } from '@/domain/commands';
import { MINUTE_MS } from '@/domain/days';
import type { Role } from '@/domain/organization/member';
import type { StageRule } from '@/domain/organization/workflow';
import type { RequestFields } from '@/domain/requests/fields';
import type { Payment } from '@/domain/requests/payment';
import { type Seen, seenOf } from '@/domain/requests/permissions';
import { REQUEST_TYPES, type SubmittedRequest } from '@/domain/requests/request';

import { InMemoryOrganization } from './in-memory/organization';
import { runCommand } from './in-memory/run-command';
import type { Command, InitialMember } from './system';

const ADMIN_ID = 'Ada';
const COMMENT = 'See the travel policy';

/** Returns a manager stage if `approverIds` is empty. */
export function createStage(
  name: string,
  approverIds: string[] = [],
  minAmountMinor: number | null = null,
): StageRule {
  const approverMode = approverIds.length > 0 ? 'members' : 'manager';
  return { name, approverMode, approverIds, minAmountMinor };
}

export interface ScenarioOptions extends Partial<RequestFields> {
  submitterId?: string;
  members?: InitialMember[];
}

/**
 * One request, submitted on construction, in an in-memory organization of `INITIAL_MEMBERS`. Each
 * command advances the clock by one minute.
 */
export class Scenario {
  readonly organization: InMemoryOrganization;
  private readonly requestId: string;

  constructor(stages: StageRule[], options: ScenarioOptions = {}) {
    const { submitterId = 'Dana', members, ...overrides } = options;
    this.organization = new InMemoryOrganization(members);
    this.saveWorkflows(stages);

    const { today } = this.organization.getState();
    const fields = createFields({ expenseDate: today, neededBy: today, ...overrides });
    const input = this.organization.createDraft(submitterId, fields);
    this.requestId = input.requestId;
    this.sendCommand(submitterId, 'submit', input);
  }

  get record(): Dossier {
    return this.organization.getRecord(this.requestId);
  }

  get request(): SubmittedRequest {
    return this.record.request;
  }

  get version(): Seen {
    return seenOf(this.request);
  }

  approveRequest(actorId: string, version = this.version): void {
    this.sendCommand(actorId, 'approve', version);
  }

  rejectRequest(actorId: string): void {
    this.sendCommand(actorId, 'reject', { ...this.version, comment: COMMENT });
  }

  requestChanges(actorId: string, comment = COMMENT): void {
    this.sendCommand(actorId, 'requestChanges', { ...this.version, comment });
  }

  withdrawRequest(): void {
    this.sendCommand(this.request.submitterId, 'withdraw', this.version);
  }

  resubmitRequest(overrides?: Partial<RequestFields>): void {
    const fields = createFields({ ...this.request, ...overrides });
    this.sendCommand(this.request.submitterId, 'resubmit', { ...this.version, fields });
  }

  payRequest(actorId: string, overrides?: Partial<Payment>): void {
    const payment: Payment = {
      amountMinor: this.request.amountMinor,
      paidOn: this.organization.getState().today,
      method: 'cash',
      reference: '',
      offset: null,
      ...overrides,
    };
    this.sendCommand(actorId, 'pay', { ...this.version, payment });
  }

  saveWorkflows(stages: StageRule[]): void {
    for (const requestType of REQUEST_TYPES) {
      const { version } = this.organization.getWorkflow(requestType);
      this.sendCommand(ADMIN_ID, 'saveWorkflow', { requestType, version, stages });
    }
  }

  deactivateMember(memberId: string): void {
    this.sendCommand(ADMIN_ID, 'setActive', { memberId, active: false });
  }

  setRoles(memberId: string, roles: Role[]): void {
    this.sendCommand(ADMIN_ID, 'setRoles', { memberId, roles });
  }

  setSubmitterManager(managerId: string | null): void {
    this.sendCommand(ADMIN_ID, 'setManager', { memberId: this.request.submitterId, managerId });
  }

  sendCommand<Name extends CommandName>(
    actorId: string,
    name: Name,
    input: CommandInput<Name>,
  ): void {
    this.organization.now += MINUTE_MS;
    const operationId = `operation-${this.organization.now}`;
    runCommand(this.organization, { actorId, name, input } as Command, operationId);
  }
}
