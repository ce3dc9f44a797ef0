import type { InviteReason } from '@/domain/invites/reasons';

export const invites = {} as const;

export const inviteProblems: Record<InviteReason, string> = {
  inviteMalformed: 'An invite code is 8 letters and digits, with no 0, O, 1, I or L',
  inviteUnknown: 'There is no invite with this code. Check it, or ask your admin for a new one.',
  inviteUsed: 'This invite has already been used. Ask your admin for a new one.',
  inviteExpired: 'This invite has expired. Ask your admin for a new one.',
};
