import type { Member } from '@/domain/organization/member';

export function formatNames(members: Member[]): string {
  return members
    .map(({ displayName }) => displayName)
    .sort()
    .join(', ');
}
