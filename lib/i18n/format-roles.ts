import { t } from 'i18next';

import type { Role } from '@/domain/organization/member';

export function formatRoles(roles: Role[]): string {
  return roles.map((role) => t(`terms.role.${role}`)).join(', ');
}
