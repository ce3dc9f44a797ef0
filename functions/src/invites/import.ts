import type { Transaction } from 'firebase-admin/firestore';

import type { CommandInput, CommandResult } from '@/domain/commands';
import { DAY_MS } from '@/domain/days';
import type { Invite } from '@/domain/invites/invite';
import { MAX_INVITE_MAILS_PER_DAY, type Invitee, needsInvite } from '@/domain/invites/invitee';
import { holds } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';
import type { Step } from '@/domain/step';

import { type Call, stepOf } from '../caller';
import { queueMail } from '../mail/outbox';
import { runAdminCommand } from '../organization/administer';
import { type Quota, readQuota, type RateLimit } from '../rate-limit';
import { db, doc, readExisting } from '../store';
import { issueInvite } from './codes';
import { findContacts } from './contacts';
import { buildInviteMail } from './invite-mail';
import { findByEmails, queryInvites } from './queries';

const INVITE_MAIL_LIMIT: RateLimit = {
  name: 'inviteMails',
  max: MAX_INVITE_MAILS_PER_DAY,
  windowMs: DAY_MS,
};

export function lookUpInvitees(
  { emails }: CommandInput<'lookUpInvitees'>,
  call: Call,
): Promise<CommandResult<'lookUpInvitees'>> {
  return db.runTransaction(
    async (tx) => {
      const step = await stepOf(call, tx);
      if (!holds(step.actor, 'admin')) refuse('notAllowed');
      const [{ contacts }, quota] = await Promise.all([
        findContacts(emails, step, tx),
        readMailQuota(step, tx),
      ]);
      return { contacts: [...contacts.values()], remainingMailCount: quota.remaining };
    },
    { readOnly: true },
  );
}

/** Re-evaluates `needsInvite` in the transaction, so a stale preview sends no duplicate mail. */
export function importInvites(
  { invitees }: CommandInput<'importInvites'>,
  call: Call,
): Promise<void> {
  return runAdminCommand(call, async (step, tx) => {
    const emails = invitees.map(({ email }) => email);
    const managerEmails = invitees.flatMap(({ managerEmail }) => managerEmail ?? []);
    const [{ contacts, invites }, managerInvites, quota, organization] = await Promise.all([
      findContacts(emails, step, tx),
      findByEmails(queryInvites(step.actor.orgId), managerEmails, tx),
      readMailQuota(step, tx),
      readExisting(doc(paths.organizations(), step.actor.orgId), tx),
    ]);
    const inviteeByEmail = new Map(invitees.map((invitee) => [invitee.email, invitee]));
    const recipients = [...inviteeByEmail.values()].filter(({ email }) =>
      needsInvite(contacts.get(email)),
    );
    if (recipients.length === 0) return [];
    if (recipients.length > quota.remaining) {
      refuse('inviteMailLimit', { values: { max: INVITE_MAIL_LIMIT.max, left: quota.remaining } });
    }

    quota.consume(recipients.length);
    const inviter = { admin: step.actor.displayName, organization: organization.name };
    for (const invitee of recipients) {
      const expiredInvite = invites.get(invitee.email);
      if (expiredInvite) tx.delete(doc(paths.invites(), expiredInvite.code));
      const code = issueInvite(
        { ...resolveJoinedManager(invitee, managerInvites), name: invitee.name || null },
        step,
        tx,
      );
      queueMail(buildInviteMail(invitee, code, inviter), step.now, tx);
    }
    return [{ kind: 'invitesImported', count: recipients.length }];
  });
}

/** Sets `managerId` if the manager has redeemed their invite since the preview. */
function resolveJoinedManager(invitee: Invitee, managerInvites: Invite[]): Invitee {
  const managerId = managerInvites.find(({ email }) => email === invitee.managerEmail)?.usedBy;
  return managerId ? { ...invitee, managerId, managerEmail: null } : invitee;
}

/** Combines the organization's quota with the sender's, which a new organization does not reset. */
async function readMailQuota({ actor, now }: Step, tx: Transaction): Promise<Quota> {
  const quotas = await Promise.all(
    [actor.orgId, actor.id].map((subject) => readQuota(INVITE_MAIL_LIMIT, subject, now, tx)),
  );
  return {
    remaining: Math.min(...quotas.map(({ remaining }) => remaining)),
    consume: (count) => quotas.forEach((quota) => quota.consume(count)),
  };
}
