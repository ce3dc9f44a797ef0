import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Titles } from '@/components/ui/Titles';
import type { Tone } from '@/constants/palette';
import type { Member, Role } from '@/domain/organization/member';

const ROLE_TONES: Record<Role, Tone> = {
  employee: 'grey',
  approver: 'green',
  finance: 'navy',
  admin: 'gold',
};

export function MemberCard({
  member,
  selected,
  onPress,
}: {
  member: Member;
  selected?: boolean;
  onPress?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { displayName, email, roles, active, leftAt } = member;
  return (
    <Card selected={selected} onPress={onPress}>
      <Row gap="md">
        <Avatar name={displayName} tone={active ? 'navy' : 'grey'} />
        <Titles title={displayName} subtitle={email} />
      </Row>
      <Row wrap gap="xs">
        {active ? (
          roles.map((role) => (
            <Pill key={role} tone={ROLE_TONES[role]} label={t(`terms.role.${role}`)} />
          ))
        ) : (
          <Pill
            tone={leftAt ? 'grey' : 'red'}
            label={t(leftAt ? 'admin.member.left' : 'admin.member.deactivated')}
          />
        )}
      </Row>
    </Card>
  );
}
