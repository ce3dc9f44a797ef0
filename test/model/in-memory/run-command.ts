import { commands } from '@/domain/commands';
import { dayAt } from '@/domain/days';
import { parseOrRefuse, Refusal, refuse } from '@/domain/problems';
import type { BulkResult } from '@/domain/requests/commands';
import { rerouteRequest } from '@/domain/requests/routing';
import type { Step } from '@/domain/step';

import type { Command } from '../system';
import type { InMemoryOrganization } from './organization';
import { runOrganizationCommand } from './organization-commands';
import { type RequestCommand, runRequestCommand } from './request-commands';

/** Runs `unparsed` with the rules in domain/, then does the work of the reroute trigger. */
export function runCommand(
  organization: InMemoryOrganization,
  unparsed: Command,
  operationId: string,
): BulkResult | void {
  const command = { ...unparsed, input: parseOrRefuse(commands[unparsed.name], unparsed.input) };
  const { name, actorId, input } = command as Command;
  if (organization.completedOperationIds.has(operationId)) return;

  if (name === 'joinOrganization') {
    const roles = organization.rolesByInviteCode.get(input.code) ?? refuse('inviteUnknown');
    organization.addMember({ name: actorId, roles });
    return completeOperation(organization, operationId);
  }

  const { now } = organization;
  const step = { actor: organization.getMember(actorId), operationId, now, today: dayAt(now, 0) };
  if (!step.actor.active && name !== 'createOrganization') refuse('deactivated');

  if (name === 'approveMany') {
    const approvals = input.requests.map((item): RequestCommand => ({
      name: 'approve',
      actorId,
      input: item,
    }));
    return runBulkCommand(organization, approvals, step);
  }
  if (name === 'payMany') {
    const payments = input.requests.map(({ amountMinor, offset, ...item }): RequestCommand => {
      const payment = { ...input.details, amountMinor, offset };
      return { name: 'pay', actorId, input: { ...item, payment } };
    });
    return runBulkCommand(organization, payments, step);
  }
  if ('requestId' in input && name !== 'deleteDraft') {
    return runRequestCommand(organization, command as RequestCommand, step);
  }
  runOrganizationCommand(organization, command as Command, step);
  completeOperation(organization, operationId);
}

function runBulkCommand(
  organization: InMemoryOrganization,
  items: RequestCommand[],
  step: Step,
): BulkResult {
  const failures: BulkResult['failures'] = [];
  for (const item of items) {
    try {
      runRequestCommand(organization, item, step);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      failures.push({ requestId: item.input.requestId, problems: error.problems });
    }
  }
  return { failures };
}

function completeOperation(organization: InMemoryOrganization, operationId: string): void {
  organization.completedOperationIds.add(operationId);
  const cause = { actor: null, operationId: `reroute-${operationId}`, now: organization.now };
  for (const { request } of organization.recordsByRequestId.values()) {
    const change = rerouteRequest(request, organization.members, cause);
    if (change) organization.commitChange(change);
  }
}
