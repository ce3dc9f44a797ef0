import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleChoices } from '@/components/RoleChoices';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import type { HeaderProps } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import type { Member } from '@/domain/organization/member';
import { useMemberById } from '@/lib/api/members';
import { agoText } from '@/lib/format';
import { useGoBack } from '@/lib/hooks/use-go-back';
import { useLeaveGuard } from '@/lib/hooks/use-leave-guard';
import { useNow } from '@/lib/hooks/use-now';
import { problemText } from '@/lib/i18n/problem-text';

import { AccessSection } from './AccessSection';
import { ManagerChoice } from './ManagerChoice';
import { MemberCard } from './MemberCard';
import { useMemberEdits } from './use-member-edits';

export function MemberScreen({ route }: StaticScreenProps<{ memberId: string }>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = useMemberById(route.params.memberId);
  const member = query.data;
  const header = {
    title: t('admin.member.title'),
    subtitle: member
      ? t('admin.member.joined', { when: agoText(member.joinedAt, now) })
      : undefined,
    onBack: useGoBack(),
  };

  if (member?.leftAt === null && !query.error)
    return <MemberEditor key={member.id} member={member} header={header} />;
  return (
    <Screen {...header}>
      <QueryState query={query}>
        {(gone) => (
          <>
            <MemberCard member={gone} />
            <Notice message={t('problems.memberGone')} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function MemberEditor({ member, header }: { member: Member; header: HeaderProps }): ReactElement {
  const { t } = useTranslation();
  const { edited, unsaved, change, save, busy, problem } = useMemberEdits(member);
  useLeaveGuard(unsaved);

  function problemAt(field: 'roles' | 'managerId' | undefined): ReactElement | null {
    return problem && problem.field === field ? (
      <Notice tone="red" message={problemText(problem)} />
    ) : null;
  }

  return (
    <Screen
      {...header}
      footer={
        (unsaved || busy) && (
          <>
            {problemAt(undefined)}
            <Button label={t('common.save')} busy={busy} onPress={save} />
          </>
        )
      }
    >
      <MemberCard member={member} />
      <Section title={t('admin.manager.title')}>
        <ManagerChoice
          member={member}
          managerId={edited.managerId}
          onChange={(managerId) => change({ managerId })}
        />
        {problemAt('managerId')}
      </Section>
      <Section title={t('admin.member.roles')}>
        {problemAt('roles')}
        <RoleChoices roles={edited.roles} onChange={(roles) => change({ roles })} />
      </Section>
      <AccessSection member={member} />
    </Screen>
  );
}
