import { t } from 'i18next';

import type { Member, Role } from '@/domain/organization/member';

export function rolesText(roles: Role[]): string {
  return roles.map((role) => t(`terms.role.${role}`)).join(', ');
}

export function namesText(members: Member[]): string {
  return members
    .map(({ displayName }) => displayName)
    .sort()
    .join(', ');
}
