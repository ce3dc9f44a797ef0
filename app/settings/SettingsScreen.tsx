import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BelowFold } from '@/components/ui/BelowFold';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMember, useOrganization } from '@/lib/stores/session';

import { AwaySection } from '../away/AwaySection';
import { AppLockSection } from '../lock/AppLockSection';
import { AccountSection } from './AccountSection';
import { AdminSection } from './AdminSection';
import { PreferenceSections } from './PreferenceSections';
import { Profile } from './Profile';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const organization = useOrganization();
  const member = useMember();
  return (
    <Screen title={t('terms.tab.Settings')} subtitle={organization.name}>
      <Profile />
      <AdminSection />
      <AwaySection member={member} />
      <PreferenceSections />
      <BelowFold>
        <AppLockSection />
        <AccountSection />
        <Text variant="caption" soft style={styles.version}>
          {t('accounts.settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </BelowFold>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
