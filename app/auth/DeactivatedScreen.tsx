import { useNavigation } from '@react-navigation/native';
import UserLock from 'lucide-react-native/icons/user-lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

import { SignedInAs } from './SignedInAs';

export function DeactivatedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon={UserLock}
        tone="orange"
        title={t('accounts.deactivated.title')}
        message={t('accounts.deactivated.message')}
        action={{
          label: t('accounts.deactivated.joinAnother'),
          onPress: () => navigation.navigate('Join'),
        }}
      />
      <SignedInAs />
    </Screen>
  );
}
