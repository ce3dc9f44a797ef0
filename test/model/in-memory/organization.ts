import type { Dossier } from '@/domain/audit';
import type { CommandInput } from '@/domain/commands';
import { computeTotalsDelta } from '@/domain/contributions';
import { dayAt } from '@/domain/days';
import type { Attachment } from '@/domain/files/attachment';
import { identityOf, type Member, type Role } from '@/domain/organization/member';
import { DEFAULT_CATEGORIES, type Organization } from '@/domain/organization/organization';
import { firstWorkflow, type Workflow } from '@/domain/organization/workflow';
import { refuse } from '@/domain/problems';
import type { RequestFields } from '@/domain/requests/fields';
import type { RequestUpdate } from '@/domain/requests/log';
import { REQUEST_TYPES, type RequestType } from '@/domain/requests/request';
import { sumShards, type Totals } from '@/domain/totals';

import { INITIAL_MEMBERS, type InitialMember, type State } from '../system';

const ORG_ID = 'acme';

/** Holds in memory what the server stores in Firestore. A member's id is their initial name. */
export class InMemoryOrganization {
  now = Date.parse('2026-01-20T09:00:00Z');
  settings: Organization = {
    id: ORG_ID,
    name: 'Acme',
    currency: 'USD',
    categories: DEFAULT_CATEGORIES,
    createdAt: this.now,
  };
  members: Member[] = [];
  readonly workflows = REQUEST_TYPES.map((type) => firstWorkflow(ORG_ID, type, this.now));
  readonly draftIds = new Set<string>();
  readonly attachmentsByRequestId = new Map<string, Attachment[]>();
  readonly recordsByRequestId = new Map<string, Dossier>();
  readonly rolesByInviteCode = new Map<string, Role[]>();
  readonly completedOperationIds = new Set<string>();
  private totals: Totals = {};

  constructor(initialMembers = INITIAL_MEMBERS) {
    for (const member of initialMembers) this.addMember(member);
  }

  addMember({ name, roles, managerName }: InitialMember): void {
    const member: Member = {
      ...identityOf(name, ''),
      id: name,
      orgId: ORG_ID,
      roles,
      managerId: managerName ?? null,
      active: true,
      absence: null,
      joinedAt: this.now,
      leftAt: null,
      signInsValidFrom: 0,
    };
    this.members = [...this.members, member];
  }

  getMember(id: string): Member {
    return this.members.find((member) => member.id === id) ?? refuse('notFound');
  }

  saveMember(updated: Member): void {
    this.members = this.members.map((member) => (member.id === updated.id ? updated : member));
  }

  getWorkflow(type: RequestType): Workflow {
    return this.workflows.findLast(({ requestType }) => requestType === type) ?? refuse('notFound');
  }

  getRecord(requestId: string): Dossier {
    return this.recordsByRequestId.get(requestId) ?? refuse('notFound');
  }

  createDraft(submitterId: string, fields: RequestFields): CommandInput<'submit'> {
    const requestId = `request-${this.attachmentsByRequestId.size}`;
    const receipt = { id: 'receipt', submitterId, sha256: requestId, sealed: true } as Attachment;
    const attachments = fields.type === 'advance' ? [] : [receipt];
    this.attachmentsByRequestId.set(requestId, attachments);
    this.draftIds.add(requestId);
    return { requestId, fields: { ...fields, attachmentIds: attachments.map(({ id }) => id) } };
  }

  commitChange({ request, event, payout }: RequestUpdate): void {
    const before = this.recordsByRequestId.get(request.id);
    const previousEvents = before?.events ?? [];
    this.draftIds.delete(request.id);
    this.recordsByRequestId.set(request.id, {
      request,
      events: event ? [...previousEvents, event] : previousEvents,
      attachments: this.attachmentsByRequestId.get(request.id) ?? [],
      payout: payout ?? before?.payout ?? null,
    });
    const delta = computeTotalsDelta(before?.request ?? null, request);
    const shards = [...Object.entries(this.totals), ...Object.entries(delta)];
    this.totals = sumShards(shards.map(([bucket, tallies]) => ({ bucket, tallies })));
  }

  getState(): State {
    return {
      now: this.now,
      today: dayAt(this.now, 0),
      members: this.members,
      workflows: [...this.workflows],
      draftIds: [...this.draftIds],
      records: [...this.recordsByRequestId.values()],
      totals: this.totals,
    };
  }
}
