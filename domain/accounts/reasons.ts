export type AccountReason = 'alreadyMember';
