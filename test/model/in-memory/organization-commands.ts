import type { CommandInput } from '@/domain/commands';
import { createAbsence } from '@/domain/organization/absence';
import { holds, type Member } from '@/domain/organization/member';
import { upsertCategory } from '@/domain/organization/organization';
import {
  asReviewer,
  checkAnotherAdmin,
  checkManager,
  stopsBeingAdmin,
} from '@/domain/organization/staffing';
import { nextWorkflow } from '@/domain/organization/workflow';
import { refuse } from '@/domain/problems';
import type { Step } from '@/domain/step';

import type { Command } from '../system';
import type { InMemoryOrganization } from './organization';

/** Mirrors the handlers in functions/src/{accounts,invites,organization}. */
export function runOrganizationCommand(
  organization: InMemoryOrganization,
  command: Command,
  step: Step,
): void {
  const { name, input } = command;
  const { actor, now } = step;
  switch (name) {
    case 'createOrganization':
      if (actor.active) refuse('alreadyMember');
      return organization.saveMember({ ...actor, leftAt: now });
    case 'leaveOrganization':
    case 'deleteAccount':
      return updateMember(organization, actor.id, { active: false, leftAt: now });
    case 'setDisplayName':
      return updateMember(organization, actor.id, input);
    case 'deleteDraft':
      organization.draftIds.delete(input.requestId);
      return;
    case 'exportCsvPage':
      if (!holds(actor, 'finance', 'admin')) refuse('notAllowed');
      return;
    case 'setAbsence':
      return setAbsence(organization, input, step);
    default:
      if (!holds(actor, 'admin')) refuse('notAllowed');
      return runAdminCommand(organization, command);
  }
}

function runAdminCommand(organization: InMemoryOrganization, { name, input }: Command): void {
  const { settings } = organization;
  switch (name) {
    case 'setRoles':
      return updateMember(organization, input.memberId, { roles: input.roles });
    case 'setActive':
      return updateMember(organization, input.memberId, { active: input.active });
    case 'setManager':
      return setManager(organization, input);
    case 'saveWorkflow':
      return saveWorkflow(organization, input);
    case 'saveCategory':
      organization.settings = { ...settings, categories: upsertCategory(settings, input) };
      return;
    // These change nothing in `State`. The histories on the emulators verify that.
    case 'renameOrganization':
    case 'createInvite':
    case 'revokeInvite':
    case 'lookUpInvitees':
    case 'importInvites':
      return;
    default:
      throw new Error(`Command "${name}" has no in-memory handler`);
  }
}

function updateMember(
  organization: InMemoryOrganization,
  memberId: string,
  update: Partial<Member>,
): void {
  const member = organization.getMember(memberId);
  if (member.leftAt !== null) refuse('memberGone');
  const updated = { ...member, ...update };
  if (stopsBeingAdmin(member, updated)) checkAnotherAdmin(member, organization.members);
  organization.saveMember(updated);
}

function setAbsence(
  organization: InMemoryOrganization,
  { memberId, absence }: CommandInput<'setAbsence'>,
  { actor, today }: Step,
): void {
  if (actor.id !== memberId && !holds(actor, 'admin')) refuse('notAllowed');
  const member = organization.getMember(memberId);
  if (absence === null) return organization.saveMember({ ...member, absence });

  const period = { delegate: organization.getMember(absence.delegateId), until: absence.until };
  const clock = { today, utcOffsetMinutes: 0 };
  organization.saveMember({ ...member, absence: createAbsence(member, period, clock) });
}

function setManager(
  organization: InMemoryOrganization,
  { memberId, managerId }: CommandInput<'setManager'>,
): void {
  if (managerId) checkManager(memberId, listManagerChain(organization, managerId));
  updateMember(organization, memberId, { managerId });
  if (managerId) organization.saveMember(asReviewer(organization.getMember(managerId)));
}

function listManagerChain(organization: InMemoryOrganization, memberId: string | null): Member[] {
  if (memberId === null) return [];
  const member = organization.getMember(memberId);
  return [member, ...listManagerChain(organization, member.managerId)];
}

function saveWorkflow(
  organization: InMemoryOrganization,
  { requestType, stages }: CommandInput<'saveWorkflow'>,
): void {
  const approverIds = stages.flatMap((stage) => stage.approverIds);
  const approvers = approverIds.map((id) => organization.getMember(id));
  if (approvers.some(({ active }) => !active)) refuse('approverInactive');

  const { settings, now } = organization;
  const current = organization.getWorkflow(requestType);
  organization.workflows.push(nextWorkflow(current, stages, settings.currency, now));
  for (const approver of approvers) organization.saveMember(asReviewer(approver));
}
