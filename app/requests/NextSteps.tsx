import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Landmark from 'lucide-react-native/icons/landmark';
import Network from 'lucide-react-native/icons/network';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { markNextSteps } from '@/lib/stores/next-steps';
import { useMember } from '@/lib/stores/session';

import type { SetupProgress } from './use-next-steps';

const STEPS = [
  { name: 'invite', icon: UserPlus },
  { name: 'managers', icon: Network },
  { name: 'finance', icon: Landmark },
  { name: 'workflows', icon: GitBranch },
] as const;

/** The admin's setup checklist. Renders nothing once every step is done. */
export function NextSteps({ progress }: { progress: SetupProgress }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId } = useMember();
  const count = STEPS.filter(({ name }) => progress[name]).length;
  if (count === STEPS.length) return null;

  const open: Record<keyof SetupProgress, () => void> = {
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
          icon={progress[name] ? Check : icon}
          tone={progress[name] ? 'green' : 'gold'}
          title={t(`admin.nextSteps.${name}.title`)}
          subtitle={progress[name] ? t('common.done') : t(`admin.nextSteps.${name}.why`)}
          onPress={open[name]}
        />
      ))}
    </RowGroup>
  );
}
