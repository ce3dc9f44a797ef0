import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RolePills } from '@/components/RolePills';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Titles } from '@/components/ui/Titles';
import type { Member } from '@/domain/organization/member';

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
      <RolePills roles={active ? roles : []}>
        {!active && (
          <Pill
            tone={leftAt ? 'grey' : 'red'}
            label={t(leftAt ? 'admin.member.left' : 'admin.member.deactivated')}
          />
        )}
      </RolePills>
    </Card>
  );
}
