import type { AccountReason } from '@/domain/accounts/reasons';

export const accounts = {} as const;

export const accountProblems: Record<AccountReason, string> = {
  alreadyMember: 'You already belong to an organization. Leave it first.',
};
