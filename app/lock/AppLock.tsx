import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Button } from '@/components/ui/Button';
import { ModalLayer } from '@/components/ui/ModalLayer';
import { Screen } from '@/components/ui/Screen';
import { useLogin } from '@/lib/api/auth';

import { Entrance } from '../auth/Entrance';
import { useAppLock } from './use-app-lock';

/** Renders over the app without unmounting it, so that unsaved form state survives a lock. */
export function AppLock(): ReactElement | null {
  const { t } = useTranslation();
  const { signOut } = useLogin();
  const { isLocked, isContentHidden, requestUnlock } = useAppLock();

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  if (!isContentHidden) return null;
  return (
    <TopLayer label={t('accounts.lock.title')}>
      {isLocked ? (
        <Entrance title={t('accounts.lock.title')} message={t('accounts.lock.message')}>
          <Button label={t('accounts.lock.action')} onPress={requestUnlock} />
          <Button variant="link" label={t('accounts.lock.signOut')} onPress={signOut} />
        </Entrance>
      ) : (
        <Screen>{null}</Screen>
      )}
    </TopLayer>
  );
}

function TopLayer({ label, children }: { label: string; children: ReactNode }): ReactElement {
  // iOS cannot present a `Modal` while a sibling one, such as the file viewer, is open.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View aria-modal aria-label={label} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <ModalLayer label={label} onClose={BackHandler.exitApp}>
      {children}
    </ModalLayer>
  );
}
