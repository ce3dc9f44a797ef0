import type { Transaction } from 'firebase-admin/firestore';

import { unique } from '@/domain/ids';
import { getInviteState, type Invite } from '@/domain/invites/invite';
import type { Contact } from '@/domain/invites/invitee';
import { isReviewer, type Member } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import type { Step } from '@/domain/step';

import { collection, readMany } from '../store';
import { findByEmails, queryInvites } from './queries';

/** Both maps are keyed by email. */
interface ContactIndex {
  contacts: Map<string, Contact>;
  invites: Map<string, Invite>;
}

/** An invite to an address takes precedence over a member's `email`, which is unverified. */
export async function findContacts(
  emails: string[],
  { actor: { orgId }, now }: Step,
  tx: Transaction,
): Promise<ContactIndex> {
  const [matchingInvites, matchingMembers] = await Promise.all([
    findByEmails(queryInvites(orgId), emails, tx),
    findByEmails(collection(paths.members(orgId)), emails, tx),
  ]);
  const relatedIds = unique(matchingInvites.map(({ usedBy, createdBy }) => usedBy ?? createdBy));
  const relatedMembers = await readMany(paths.members(orgId), relatedIds, tx);
  const memberById = new Map(relatedMembers.map((member) => [member.id, member]));

  function createInviteContact(email: string, invite: Invite): Contact {
    const redeemer = invite.usedBy && memberById.get(invite.usedBy);
    if (redeemer) return createMemberContact(email, redeemer);
    const state = getInviteState(invite, memberById.get(invite.createdBy) ?? null, now);
    return { email, name: invite.name ?? '', status: state === 'open' ? 'invited' : 'expired' };
  }

  const invites = new Map(matchingInvites.map((invite) => [invite.email ?? '', invite]));
  const contacts = new Map(
    matchingMembers.map((member) => [member.email, createMemberContact(member.email, member)]),
  );
  for (const [email, invite] of invites) contacts.set(email, createInviteContact(email, invite));
  return { contacts, invites };
}

function createMemberContact(email: string, member: Member): Contact {
  const name = member.displayName;
  return member.active
    ? { email, name, status: 'member', memberId: member.id, isReviewer: isReviewer(member) }
    : { email, name, status: 'inactive' };
}
