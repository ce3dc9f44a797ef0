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
import { useLeaveGuard } from '@/lib/hooks/use-leave-guard';
import { useNow } from '@/lib/hooks/use-now';
import { problemText } from '@/lib/i18n/problem-text';

import { AwaySection } from '../../away/AwaySection';
import { AccessSection } from './AccessSection';
import { ManagerChoice } from './ManagerChoice';
import { MemberCard } from './MemberCard';
import { useMemberEdits } from './use-member-edits';

interface Props {
  memberId: string;
  onBack?(): void;
}

/** Independent of the route, so it can fill a screen or the detail pane of the member list. */
export function MemberDetail({ memberId, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = useMemberById(memberId);
  const member = query.data;
  const header = {
    title: t('admin.member.title'),
    subtitle: member
      ? t('admin.member.joined', { when: agoText(member.joinedAt, now) })
      : undefined,
    onBack,
  };

  if (member?.leftAt === null && !query.error)
    return <MemberEditor key={member.id} member={member} header={header} />;
  return (
    <Screen {...header}>
      <QueryState query={query}>
        {(formerMember) => (
          <>
            <MemberCard member={formerMember} />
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

  function renderProblem(field: 'roles' | 'managerId' | undefined): ReactElement | null {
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
            {renderProblem(undefined)}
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
        {renderProblem('managerId')}
      </Section>
      <Section title={t('admin.member.roles')}>
        {renderProblem('roles')}
        <RoleChoices roles={edited.roles} onChange={(roles) => change({ roles })} />
      </Section>
      <AwaySection member={member} />
      <AccessSection member={member} />
    </Screen>
  );
}
