import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useLogin } from '@/lib/api/auth';
import { useCommand } from '@/lib/api/commands';
import { useUnsyncedCount } from '@/lib/drafts/use-drafts';
import { errorText } from '@/lib/i18n/problem-text';
import { confirm } from '@/lib/stores/confirm';
import { useOrganization } from '@/lib/stores/session';
import { toast } from '@/lib/stores/toast';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organization = useOrganization().name;
  const login = useLogin();
  const leaveCommand = useCommand('leaveOrganization');
  const unsyncedCount = useUnsyncedCount();

  async function leaveOrganization(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('accounts.leave.question', { organization }),
      message: t('accounts.leave.message'),
      action: t('accounts.leave.action'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await leaveCommand.run({}).then(
      () => toast(t('accounts.leave.done', { organization })),
      (error) => toast(errorText(error), 'red'),
    );
  }

  async function signOut(): Promise<void> {
    const warning = {
      title: t('accounts.signOut.unsyncedTitle'),
      message: t('accounts.signOut.unsynced', { count: unsyncedCount }),
      action: t('accounts.signOut.action'),
    };
    if (unsyncedCount === 0 || (await confirm(warning))) await login.signOut();
  }

  return (
    <Section title={t('accounts.settings.account')}>
      <RowGroup>
        <ListRow
          icon={DoorOpen}
          tone="orange"
          title={t('accounts.leave.title')}
          trailing={leaveCommand.busy && <ActivityIndicator aria-hidden />}
          onPress={leaveOrganization}
        />
        <ListRow
          icon={Trash}
          tone="red"
          title={t('accounts.delete.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <Button
        variant="outline"
        icon={LogOut}
        label={t('accounts.signOut.action')}
        onPress={signOut}
      />
    </Section>
  );
}
