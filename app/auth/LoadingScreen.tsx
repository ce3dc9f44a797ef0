import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { usePalette } from '@/contexts/theme';
import { useLogin } from '@/lib/api/auth';
import { useOnline } from '@/lib/hooks/use-online';

/** Shown after sign-in until the account, member and organization documents have loaded. */
export function LoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useLogin();
  const { soft } = usePalette();
  return (
    <Screen>
      {useOnline() ? (
        <ActivityIndicator size="large" color={soft} aria-label={t('common.loading')} />
      ) : (
        <EmptyState
          icon={CloudOff}
          tone="grey"
          title={t('accounts.loading.offlineTitle')}
          message={t('accounts.loading.offlineMessage')}
        />
      )}
      <Button variant="link" label={t('accounts.signOut.action')} onPress={signOut} />
    </Screen>
  );
}
