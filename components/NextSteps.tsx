import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Landmark from 'lucide-react-native/icons/landmark';
import Network from 'lucide-react-native/icons/network';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { holds } from '@/domain/organization/member';
import { useAnyoneHasManager, useAnyoneHolds, useHasColleagues } from '@/lib/api/members';
import { useWorkflow } from '@/lib/api/workflows';
import { markNextSteps, useNextStepMarks } from '@/lib/stores/next-steps';
import { useMember } from '@/lib/stores/session';

import { IconButton } from './ui/IconButton';
import { ListRow, RowGroup } from './ui/ListRow';

const STEPS = [
  { name: 'invite', icon: UserPlus },
  { name: 'managers', icon: Network },
  { name: 'finance', icon: Landmark },
  { name: 'workflows', icon: GitBranch },
] as const;

/** What an admin has yet to set up. Nobody else sees it, and it goes once all is done. */
export function NextSteps(): ReactElement | null {
  const member = useMember();
  const hidden = useNextStepMarks((marks) => marks[member.orgId]?.hidden);
  return holds(member, 'admin') && !hidden ? <Checklist orgId={member.orgId} /> : null;
}

function Checklist({ orgId }: { orgId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workflowsSeen = useNextStepMarks((marks) => marks[orgId]?.workflowsSeen);
  const workflow = useWorkflow('reimbursement').data;
  const done = {
    invite: useHasColleagues(),
    managers: useAnyoneHasManager(),
    finance: useAnyoneHolds('finance'),
    workflows: workflow ? workflowsSeen || workflow.version > 1 : undefined,
  };
  const count = STEPS.filter(({ name }) => done[name]).length;
  if (count === STEPS.length || Object.values(done).includes(undefined)) return null;

  const open: Record<keyof typeof done, () => void> = {
    invite: () => navigation.navigate('Invites'),
    managers: () => navigation.navigate('Members', { show: 'noManager' }),
    finance: () => navigation.navigate('Members'),
    workflows: () => {
      markNextSteps(orgId, 'workflowsSeen');
      navigation.navigate('Workflows');
    },
  };

  return (
    <RowGroup>
      <ListRow
        title={t('admin.nextSteps.title')}
        subtitle={t('admin.nextSteps.progress', { count, total: STEPS.length })}
        trailing={
          <IconButton
            icon={X}
            label={t('admin.nextSteps.hide')}
            onPress={() => markNextSteps(orgId, 'hidden')}
          />
        }
      />
      {STEPS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={done[name] ? Check : icon}
          tone={done[name] ? 'green' : 'gold'}
          title={t(`admin.nextSteps.${name}.title`)}
          subtitle={done[name] ? t('common.done') : t(`admin.nextSteps.${name}.why`)}
          onPress={open[name]}
        />
      ))}
    </RowGroup>
  );
}
