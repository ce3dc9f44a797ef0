import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/palette';
import type { Role } from '@/domain/organization/member';

import { Pill } from './ui/Pill';
import { Row } from './ui/Row';

const ROLE_TONES: Record<Role, Tone> = {
  employee: 'grey',
  approver: 'green',
  finance: 'navy',
  admin: 'gold',
};

interface Props {
  roles: Role[];
  /** Additional pills, rendered after the roles. */
  children?: ReactNode;
}

export function RolePills({ roles, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      {roles.map((role) => (
        <Pill key={role} tone={ROLE_TONES[role]} label={t(`terms.role.${role}`)} />
      ))}
      {children}
    </Row>
  );
}
