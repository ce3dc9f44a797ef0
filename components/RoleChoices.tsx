import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Role, ROLES } from '@/domain/organization/member';

import { CheckRow } from './ui/CheckRow';
import { RowGroup } from './ui/ListRow';

interface Props {
  roles: Role[];
  onChange(roles: Role[]): void;
}

export function RoleChoices({ roles, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {ROLES.map((role) => (
        <CheckRow
          key={role}
          title={t(`terms.role.${role}`)}
          subtitle={t(`admin.roleDuties.${role}`)}
          checked={roles.includes(role)}
          onChange={(held) =>
            onChange(ROLES.filter((each) => (each === role ? held : roles.includes(each))))
          }
        />
      ))}
    </RowGroup>
  );
}
