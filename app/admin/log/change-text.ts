import { t } from 'i18next';

import type { AdminChange } from '@/domain/organization/admin-log';
import { listCategoryEdits } from '@/domain/organization/organization';

import { rolesText } from '../words';

/** A change in words: one line, or one for each thing that happened to a category. */
export function changeLines(change: AdminChange): string[] {
  switch (change.kind) {
    case 'organizationCreated':
    case 'organizationRenamed':
    case 'memberDeactivated':
    case 'memberReactivated':
    case 'memberLeft':
      return [t(`admin.log.${change.kind}`, { name: change.name })];
    case 'rolesChanged':
    case 'memberJoined':
      return [t(`admin.log.${change.kind}`, { name: change.name, roles: rolesText(change.roles) })];
    case 'inviteCreated':
    case 'inviteRevoked': {
      const { kind, name } = change;
      const roles = rolesText(change.roles);
      return [
        name ? t(`admin.log.${kind}For`, { name, roles }) : t(`admin.log.${kind}`, { roles }),
      ];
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
        oldName: before?.name ?? '',
      };
      return listCategoryEdits(before, category).map((edit) =>
        t(`admin.log.category.${edit}`, values),
      );
    }
  }
}
