export type InviteReason = 'inviteMalformed' | 'inviteUnknown' | 'inviteUsed' | 'inviteExpired';
