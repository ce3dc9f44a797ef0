import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TopLayer } from '@/components/ui/TopLayer';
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
    <TopLayer label={t('accounts.lock.title')} onClose={BackHandler.exitApp}>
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
