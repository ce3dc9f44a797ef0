import { formatInviteCode, INVITE_DAYS, buildJoinPath } from '@/domain/invites/invite';
import type { Invitee } from '@/domain/invites/invitee';

import { buildWebLink } from '../mail/links';
import type { Mail } from '../mail/mail-sender';

export function buildInviteMail(
  { email, name }: Invitee,
  code: string,
  inviter: { admin: string; organization: string },
): Mail {
  return {
    to: email,
    subject: `You’re invited to “${inviter.organization}” on Pocketback`,
    text: [
      name ? `Hello ${name},` : 'Hello,',
      `${inviter.admin} has invited you to “${inviter.organization}” on Pocketback, where you can claim expenses and ask for advances.`,
      `Join here:\n${buildWebLink(buildJoinPath(code))}`,
      `Or sign up in the app and enter this invite code:\n${formatInviteCode(code)}`,
      `It works once, for ${INVITE_DAYS} days. If you weren’t expecting it, ignore this mail.`,
    ].join('\n\n'),
  };
}
