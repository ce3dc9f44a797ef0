import { t } from 'i18next';

import type { AdminChange } from '@/domain/organization/admin-log';
import { listCategoryEdits } from '@/domain/organization/organization';
import { dayText, moneyText } from '@/lib/format';
import { formatRoles } from '@/lib/i18n/format-roles';

/** Returns one line per edit for `categorySaved`, and a single line for every other kind. */
export function formatChange(change: AdminChange, currency: string): string[] {
  switch (change.kind) {
    case 'organizationCreated':
    case 'organizationRenamed':
    case 'memberDeactivated':
    case 'memberReactivated':
    case 'memberLeft':
    case 'absenceCleared':
      return [t(`admin.log.${change.kind}`, { name: change.name })];
    case 'rolesChanged':
    case 'memberJoined':
      return [
        t(`admin.log.${change.kind}`, { name: change.name, roles: formatRoles(change.roles) }),
      ];
    case 'inviteCreated':
    case 'inviteRevoked': {
      const { kind, name } = change;
      const roles = formatRoles(change.roles);
      return [
        name ? t(`admin.log.${kind}For`, { name, roles }) : t(`admin.log.${kind}`, { roles }),
      ];
    }
    case 'absenceSet': {
      const { name, delegateName, until } = change;
      return [t('admin.log.absenceSet', { name, delegateName, day: dayText(until) })];
    }
    case 'invitesImported':
      return [t('admin.log.invitesImported', { count: change.count })];
    case 'managerChanged': {
      const { name, managerName } = change;
      return [
        managerName
          ? t('admin.log.managerSet', { name, managerName })
          : t('admin.log.managerCleared', { name }),
      ];
    }
    case 'workflowSaved': {
      const type = t(`terms.type.${change.requestType}`);
      return [
        t('admin.log.workflowSaved', {
          type,
          version: change.version,
          stages: change.stageNames.join(', '),
        }),
      ];
    }
    case 'categorySaved': {
      const { category, before } = change;
      const values = {
        name: category.name,
        code: category.ledgerCode,
        limit: moneyText(category.limitMinor ?? 0, currency),
        oldName: before?.name ?? '',
      };
      return listCategoryEdits(before, category).map((edit) =>
        t(`admin.log.category.${edit}`, values),
      );
    }
  }
}
