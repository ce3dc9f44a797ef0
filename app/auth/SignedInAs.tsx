import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useLogin } from '@/lib/api/auth';
import { useSession } from '@/lib/stores/session';

/** Account actions for a user without a membership, who cannot open Settings. */
export function SignedInAs(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signOut } = useLogin();
  const email = useSession(({ user }) => user?.email ?? '');
  return (
    <View style={styles.account}>
      <Text variant="caption" soft style={styles.address}>
        {t('accounts.signedInAs', { email })}
      </Text>
      <Row wrap>
        <Button variant="link" label={t('accounts.signOut.action')} onPress={signOut} />
        <Button
          variant="link"
          label={t('accounts.delete.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  account: { alignItems: 'center', paddingTop: space.sm },
  address: { maxWidth: '100%', textAlign: 'center' },
});
